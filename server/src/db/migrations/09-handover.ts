import { orderedTable, pointsTo, required, unique, type Migrating } from '../columns';

export async function createHandover(migrating: Migrating): Promise<void> {
  const { schema } = migrating.db;
  await orderedTable(migrating, 'handovers')
    .addColumn('postId', 'text', pointsTo('posts'))
    .addColumn('userId', 'text', pointsTo('users'))
    .addColumn('partnerId', 'text', pointsTo('users'))
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('handovers_once', ['userId', 'postId', 'partnerId'])
    .execute();

  await schema
    .createTable('noShows')
    .addColumn('userId', 'text', pointsTo('users'))
    .addColumn('postId', 'text', pointsTo('posts'))
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('noShows_once', ['userId', 'postId'])
    .execute();

  await schema
    .createTable('reservations')
    .addColumn('postId', 'text', column => pointsTo('posts')(column).primaryKey())
    .addColumn('id', 'text', required)
    .addColumn('checkAt', 'bigint', required)
    .execute();

  await orderedTable(migrating, 'ratings')
    .addColumn('id', 'text', unique)
    .addColumn('postId', 'text', pointsTo('posts'))
    .addColumn('raterId', 'text', pointsTo('users'))
    .addColumn('rateeId', 'text', pointsTo('users'))
    .addColumn('stars', 'integer', required)
    .addColumn('comment', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('ratings_once', ['raterId', 'postId'])
    .execute();
  await schema.createIndex('ratings_ratee').on('ratings').columns(['rateeId', 'seq']).execute();
}
