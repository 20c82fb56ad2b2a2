import { orderedTable, pointsTo, required, unique, type Migrating } from '../columns';

export async function createNotifications(migrating: Migrating): Promise<void> {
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
    .addUniqueConstraint('notifications_once', ['userId', 'onceKey'])
    .execute();
  await migrating.db.schema
    .createIndex('notifications_inbox')
    .on('notifications')
    .columns(['userId', 'seq'])
    .execute();
}
