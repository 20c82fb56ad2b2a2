import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject, onTestFinished } from 'vitest';
import { runSql } from './postgres';
import { ServerProcess } from './process';
import { Town } from './town';

export * from './client';

/** The settings for an empty database on the engine that this run tests. */
export async function emptyDatabase(template = 'migrated') {
  const cluster = inject('postgresUrl');
  if (!cluster) return {};
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(`${cluster}postgres`, `create database ${name} template ${template}`);
  onTestFinished(() => runSql(`${cluster}postgres`, `drop database ${name} with (force)`));
  return { DATABASE_URL: cluster + name };
}

/** A fresh server for one test, closed when that ends. */
export async function openTown(env = {}, replacements = {}): Promise<Town> {
  const town = await Town.open({ ...(await emptyDatabase()), ...env }, replacements);
  onTestFinished(() => town.close());
  return town;
}

/** An empty folder, removed when the test ends. */
export async function scratchFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'giveaway-test-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** The built server as a process of its own, ended with the test. */
export async function spawnServer(env, command?): Promise<ServerProcess> {
  const server = await ServerProcess.start(env, command);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}
