import { defaultsTo, primary, required, type Migrating } from '../columns';

export async function createPlatform({ db }: Migrating): Promise<void> {
  await db.schema
    .createTable('secrets')
    .addColumn('name', 'text', primary)
    .addColumn('value', 'text', required)
    .execute();
  await db.schema
    .createTable('jobs')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('payload', 'text', required)
    .addColumn('runAt', 'bigint', required)
    .addColumn('attempts', 'integer', defaultsTo(0))
    .execute();
  await db.schema.createIndex('jobs_due').on('jobs').column('runAt').execute();
}
