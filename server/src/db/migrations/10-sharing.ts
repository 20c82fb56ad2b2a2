import { orderedTable, pointsTo, primary, required, unique, type Migrating } from '../columns';

const INDEXES = [
  ['swapProposals', 'postId'],
  ['swapProposals', 'offeredPostId'],
  ['swapProposals', 'ownerId'],
  ['swapProposals', 'proposerId'],
  ['loans', 'postId'],
  ['loans', 'ownerId'],
  ['loans', 'borrowerId'],
  ['identities', 'userId'],
] as const;

export async function createSharing(migrating: Migrating): Promise<void> {
  const { schema } = migrating.db;
  await orderedTable(migrating, 'swapProposals')
    .addColumn('id', 'text', unique)
    .addColumn('postId', 'text', pointsTo('posts'))
    .addColumn('ownerId', 'text', pointsTo('users'))
    .addColumn('proposerId', 'text', pointsTo('users'))
    .addColumn('conversationId', 'text', pointsTo('conversations'))
    .addColumn('offeredPostId', 'text', column => column.references('posts.id'))
    .addColumn('offeredText', 'text')
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await orderedTable(migrating, 'loans')
    .addColumn('id', 'text', unique)
    .addColumn('postId', 'text', pointsTo('posts'))
    .addColumn('ownerId', 'text', pointsTo('users'))
    .addColumn('borrowerId', 'text', pointsTo('users'))
    .addColumn('conversationId', 'text', pointsTo('conversations'))
    .addColumn('startDate', 'text', required)
    .addColumn('endDate', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('acceptedAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await schema
    .createTable('identities')
    .addColumn('provider', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('userId', 'text', pointsTo('users'))
    .addColumn('clientId', 'text', required)
    .addColumn('refreshToken', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('identities_subject', ['provider', 'subject'])
    .execute();

  await schema
    .createTable('signInNonces')
    .addColumn('nonce', 'text', primary)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  for (const [table, column] of INDEXES) {
    await schema.createIndex(`${table}_${column}`).on(table).column(column).execute();
  }
}
