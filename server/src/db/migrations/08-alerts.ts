import { defaultsTo, orderedTable, pointsTo, required, unique, type Migrating } from '../columns';
import { indexTable } from '../index-tables';

export async function createAlerts(migrating: Migrating): Promise<void> {
  const { schema } = migrating.db;
  await orderedTable(migrating, 'alerts')
    .addColumn('id', 'text', unique)
    .addColumn('userId', 'text', pointsTo('users'))
    .addColumn('postId', 'text')
    .addColumn('keywords', 'text', required)
    .addColumn('exclude', 'text', required)
    .addColumn('similar', 'integer', required)
    .addColumn('category', 'text')
    .addColumn('types', 'text', required)
    .addColumn('radiusKm', 'integer', required)
    .addColumn('centerLat', 'double precision', required)
    .addColumn('centerLng', 'double precision', required)
    .addColumn('enabled', 'integer', required)
    .addColumn('lastNotifiedAt', 'bigint')
    .addColumn('lastMatchAt', 'bigint')
    .addColumn('watchingSince', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('alerts_user').on('alerts').column('userId').execute();

  await indexTable(
    migrating,
    'alertTerms',
    ['term', 'cell', 'question', 'alertSeq'],
    ['x', 'y', 'z', 'reach'],
  ).execute();

  await schema.createIndex('alertTerms_alert').on('alertTerms').column('alertSeq').execute();

  await orderedTable(migrating, 'matches')
    .addColumn('userId', 'text', pointsTo('users'))
    .addColumn('postSeq', 'bigint', required)
    .addColumn('settled', 'integer', required)
    .addColumn('notifiedAt', 'bigint')
    .addColumn('dismissed', 'integer', defaultsTo(0))
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('matches_once', ['postSeq', 'userId'])
    .execute();
  await schema.createIndex('matches_list').on('matches').columns(['userId', 'seq']).execute();
  await schema
    .createIndex('matches_notified')
    .on('matches')
    .columns(['userId', 'notifiedAt'])
    .where('notifiedAt', 'is not', null)
    .execute();

  await schema
    .createTable('matchReasons')
    .addColumn('postSeq', 'bigint', required)
    .addColumn('userId', 'text', required)
    .addColumn('alertSeq', 'bigint', required)
    .addColumn('loose', 'integer', required)
    .addColumn('word', 'text', required)
    .addPrimaryKeyConstraint('matchReasons_key', ['postSeq', 'userId', 'alertSeq'])
    .execute();
  await schema.createIndex('matchReasons_alert').on('matchReasons').column('alertSeq').execute();
}
