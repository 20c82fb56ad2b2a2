import { defaultsTo, orderedTable, pointsTo, primary, required, type Migrating } from '../columns';

export async function createAccounts(migrating: Migrating): Promise<void> {
  const { schema } = migrating.db;
  await schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', column => column.unique())
    .addColumn('displayName', 'text', defaultsTo(''))
    .addColumn('avatarKey', 'text')
    .addColumn('homeLat', 'double precision')
    .addColumn('homeLng', 'double precision')
    .addColumn('approxHomeLat', 'double precision')
    .addColumn('approxHomeLng', 'double precision')
    .addColumn('radiusKm', 'integer', defaultsTo(5))
    .addColumn('ratingSum', 'integer', defaultsTo(0))
    .addColumn('ratingCount', 'integer', defaultsTo(0))
    .addColumn('role', 'text', defaultsTo('user'))
    .addColumn('status', 'text', defaultsTo('active'))
    .addColumn('locale', 'text', defaultsTo('en'))
    .addColumn('notifyChat', 'integer', defaultsTo(1))
    .addColumn('notifyAlerts', 'integer', defaultsTo(1))
    .addColumn('notifyGroups', 'integer', defaultsTo(1))
    .addColumn('notifyEmail', 'integer', defaultsTo(1))
    .addColumn('safetyAckAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', primary)
    .addColumn('userId', 'text', pointsTo('users'))
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('sessions_user').on('sessions').column('userId').execute();

  await orderedTable(migrating, 'signInCodes')
    .addColumn('emailHash', 'text', required)
    .addColumn('clientHash', 'text', required)
    .addColumn('codeHash', 'text', required)
    .addColumn('triesLeft', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  for (const column of ['emailHash', 'clientHash']) {
    await schema
      .createIndex(`signInCodes_${column}`)
      .on('signInCodes')
      .columns([column, 'createdAt'])
      .execute();
  }

  await schema
    .createTable('blocks')
    .addColumn('blockerId', 'text', pointsTo('users'))
    .addColumn('blockedId', 'text', pointsTo('users'))
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('blocks_pair', ['blockerId', 'blockedId'])
    .execute();
  await schema
    .createIndex('blocks_blocked')
    .on('blocks')
    .columns(['blockedId', 'blockerId'])
    .execute();
}
