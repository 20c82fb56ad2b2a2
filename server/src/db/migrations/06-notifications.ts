import { sql, type CreateIndexBuilder } from 'kysely';
import {
  defaultsTo,
  orderedTable,
  pointsTo,
  primary,
  required,
  unique,
  type Migrating,
} from '../columns';

export async function createNotifications(migrating: Migrating): Promise<void> {
  const { schema } = migrating.db;
  await orderedTable(migrating, 'notifications')
    .addColumn('id', 'text', unique)
    .addColumn('userId', 'text', pointsTo('users'))
    .addColumn('kind', 'text', required)
    .addColumn('actorId', 'text')
    .addColumn('postId', 'text')
    .addColumn('conversationId', 'text')
    .addColumn('groupId', 'text')
    .addColumn('detail', 'text')
    .addColumn('onceKey', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('seenAt', 'bigint')
    .addColumn('count', 'integer', defaultsTo(1))
    .addColumn('mailDueAt', 'bigint')
    .addUniqueConstraint('notifications_once', ['userId', 'onceKey'])
    .execute();
  const index = (name: string): CreateIndexBuilder<string> =>
    schema.createIndex(`notifications_${name}`).on('notifications');
  await index('inbox').columns(['userId', 'seq']).execute();
  await index('unseen').columns(['userId', 'seq']).where(sql.ref('seenAt'), 'is', null).execute();
  await index('chat')
    .columns(['userId', 'conversationId'])
    .where('conversationId', 'is not', null)
    .execute();
  await index('mail').column('mailDueAt').where('mailDueAt', 'is not', null).execute();
  await index('age').column('createdAt').execute();

  await schema
    .createTable('notificationMails')
    .addColumn('userId', 'text', pointsTo('users'))
    .addColumn('sentAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('notificationMails_user')
    .on('notificationMails')
    .columns(['userId', 'sentAt'])
    .execute();

  await schema
    .createTable('pushTokens')
    .addColumn('sessionId', 'text', column =>
      primary(column).references('sessions.tokenHash').onDelete('cascade'),
    )
    .addColumn('userId', 'text', pointsTo('users'))
    .addColumn('token', 'text', unique)
    .addColumn('platform', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('pushTokens_user').on('pushTokens').column('userId').execute();
}
