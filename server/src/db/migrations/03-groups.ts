import { defaultsTo, orderedTable, pointsTo, required, unique, type Migrating } from '../columns';

export async function createGroups(migrating: Migrating): Promise<void> {
  await orderedTable(migrating, 'groups')
    .addColumn('id', 'text', unique)
    .addColumn('name', 'text', required)
    .addColumn('nameKey', 'text', defaultsTo(''))
    .addColumn('kind', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('memberCount', 'integer', defaultsTo(0))
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await orderedTable(migrating, 'memberships')
    .addColumn('groupId', 'text', pointsTo('groups'))
    .addColumn('userId', 'text', pointsTo('users'))
    .addColumn('status', 'text', required)
    .addColumn('isAdmin', 'integer', defaultsTo(0))
    .addColumn('message', 'text', defaultsTo(''))
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('memberships_pair', ['userId', 'groupId'])
    .execute();
  for (const column of ['status', 'isAdmin']) {
    await migrating.db.schema
      .createIndex(`memberships_${column}`)
      .on('memberships')
      .columns(['groupId', column, 'seq'])
      .execute();
  }
}
