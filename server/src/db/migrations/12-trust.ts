import {
  defaultsTo,
  orderedTable,
  pointsTo,
  primary,
  required,
  unique,
  type Migrating,
} from '../columns';

const INDEXES = [
  ['reports', 'status', 'seq'],
  ['reports', 'targetId'],
  ['reports', 'reporterId', 'createdAt'],
  ['reports', 'subjectId'],
  ['reports', 'actionId'],
  ['reportPhotos', 'reportId'],
  ['moderationActions', 'targetId'],
  ['moderationActions', 'subjectId'],
  ['formerAccounts', 'emailHash'],
  ['formerAccounts', 'successorId'],
] as const;

export async function createTrust(migrating: Migrating): Promise<void> {
  const { schema } = migrating.db;
  await orderedTable(migrating, 'reports')
    .addColumn('id', 'text', unique)
    .addColumn('reporterId', 'text', pointsTo('users'))
    .addColumn('subjectId', 'text', pointsTo('users'))
    .addColumn('targetType', 'text', required)
    .addColumn('targetId', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('status', 'text', defaultsTo('open'))
    .addColumn('snapshot', 'text')
    .addColumn('version', 'text')
    .addColumn('actionId', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('closedAt', 'bigint')
    .execute();

  await orderedTable(migrating, 'moderationActions')
    .addColumn('id', 'text', unique)
    .addColumn('kind', 'text', required)
    .addColumn('actorId', 'text')
    .addColumn('subjectId', 'text')
    .addColumn('targetId', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('previous', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('undoneAt', 'bigint')
    .addColumn('undoneById', 'text')
    .execute();

  await schema
    .createTable('formerAccounts')
    .addColumn('userId', 'text', primary)
    .addColumn('emailHash', 'text', required)
    .addColumn('successorId', 'text')
    .addColumn('deletedAt', 'bigint', required)
    .execute();

  for (const [table, ...columns] of INDEXES) {
    await schema.createIndex(`${table}_${columns[0]}`).on(table).columns(columns).execute();
  }
}
