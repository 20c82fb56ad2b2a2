import { defaultsTo, orderedTable, pointsTo, required, unique, type Migrating } from '../columns';

export async function createGroups(migrating: Migrating): Promise<void> {
  await orderedTable(migrating, 'groups')
    .addColumn('id', 'text', unique)
    .addColumn('name', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await orderedTable(migrating, 'memberships')
    .addColumn('groupId', 'text', pointsTo('groups'))
    .addColumn('userId', 'text', pointsTo('users'))
    .addColumn('status', 'text', required)
    .addColumn('isAdmin', 'integer', defaultsTo(0))
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('memberships_pair', ['userId', 'groupId'])
    .execute();
}
