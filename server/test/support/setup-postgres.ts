import { pino } from 'pino';
import { migrate } from '../../src/db/migrate';
import { openPostgres } from '../../src/db/postgres';
import { runSql, startPostgres } from './postgres';

/** One cluster for the run. Each test copies the migrated template database. */
export default async function setup({ provide }) {
  const postgres = await startPostgres(['fsync=off', 'max_connections=200']);
  await runSql(`${postgres.url}postgres`, 'create database migrated');
  const template = openPostgres(`${postgres.url}migrated`, pino());
  await migrate(template.db, 'postgres');
  await template.close();
  provide('postgresUrl', postgres.url);
  return postgres.remove;
}
