import { orderedTable, pointsTo, required, unique, type Migrating } from '../columns';

export async function createChat(migrating: Migrating): Promise<void> {
  await orderedTable(migrating, 'conversations')
    .addColumn('id', 'text', unique)
    .addColumn('postId', 'text', pointsTo('posts'))
    .addColumn('ownerId', 'text', pointsTo('users'))
    .addColumn('visitorId', 'text', pointsTo('users'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('lastMessageAt', 'bigint')
    .addUniqueConstraint('conversations_pair', ['postId', 'visitorId'])
    .execute();
}
