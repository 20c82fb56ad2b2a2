import { copyFile, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createBackup } from '../../src/backup/create';
import { deleteAccount } from '../../src/privacy/deletion';
import { Client, openTown, scratchFolder } from '../support';
import { runCommand } from '../support/process';
import { block } from '../trust/support';

/** Ada leaves between Monday's and Tuesday's backup, and Ben after both. Cem has blocked Ada. */
async function lostTown() {
  const folder = await scratchFolder();
  const [monday, tuesday, log] = ['mo.backup', 'tu.backup', 'log'].map(name => join(folder, name));
  const town = await openTown({ DELETION_LOG: log });
  const [ada, ben, cem] = [await town.signUp(), await town.signUp(), await town.signUp()];
  await ada.post({ title: 'Brass lamp' });
  await ben.post({ title: 'Oak chair' });
  await cem.post({ title: 'Blue vase' });
  await block(cem, ada);
  await copyFile(log, `${log}-of-monday`);
  const leftAt = new Map();
  for (const [file, leaving] of [
    [monday, ada],
    [tuesday, ben],
  ]) {
    await createBackup(town.ctx, file, () => {});
    leftAt.set(leaving, town.now());
    await leaving.call('deleteMe');
    await town.settle();
  }

  const next = await openTown();
  async function restore(args, env = {}) {
    const result = await runCommand(['restore', ...args], { ...next.env, ...env });
    await next.settle();
    return result;
  }
  const titles = async () => (await next.signUp()).feedTitles();
  return { next, ada, ben, leftAt, monday, tuesday, log, restore, titles };
}

const knownUntil = stdout => Date.parse(/known up to (\S+Z)/.exec(stdout)[1]);

test('with the deletion log, nobody who left comes back, and rejoining escapes no block', async () => {
  const { next, ada, ben, leftAt, monday, log, restore, titles } = await lostTown();
  const { stdout } = await restore([monday], { DELETION_LOG: log });
  expect(stdout).toContain('stay deleted: 2.');
  expect(knownUntil(stdout)).toBeGreaterThanOrEqual(leftAt.get(ben));
  expect(await titles()).toEqual(['Blue vase']);
  expect(await new Client(next, ben.token).outcome('getMe')).toBe('401 signed_out');
  expect(await (await next.signUp({ email: ada.email })).feedTitles()).toEqual([]);
  expect(await readFile(join(next.env.DATA_DIR, 'deletions.log'), 'utf8')).toContain(ben.id);
});

test('another town’s log, none, or one older than the backup restores nothing', async () => {
  const { tuesday, log, restore, titles } = await lostTown();
  for (const DELETION_LOG of [undefined, `${log}-missing`, `${log}-of-monday`]) {
    expect(await restore([tuesday], { DELETION_LOG })).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/would come back.*--without-deletion-log/),
    });
  }
  expect(await titles()).toEqual([]);
});

test('without the log, newer backups in the folder still count, and the rest is said', async () => {
  const { ada, ben, leftAt, monday, restore, titles } = await lostTown();
  await writeFile(monday.replace('mo.backup', 'damaged.backup'), 'Dear diary, '.repeat(100));
  const { stdout } = await restore(['--without-deletion-log', monday]);
  expect(stdout).toMatch(/stay deleted: 1\.\n.*are back/);
  expect(knownUntil(stdout)).toBeGreaterThan(leftAt.get(ada));
  expect(knownUntil(stdout)).toBeLessThanOrEqual(leftAt.get(ben));
  expect(await titles()).toEqual(['Blue vase', 'Oak chair']);
});

test('with an earlier copy of the log, it says from when deletions are unknown', async () => {
  const { ada, leftAt, monday, tuesday, log, restore } = await lostTown();
  await rm(tuesday);
  const { stdout } = await restore([monday], { DELETION_LOG: `${log}-of-monday` });
  expect(stdout).toMatch(/stay deleted: 0\.\n.*are back/);
  expect(knownUntil(stdout)).toBeLessThanOrEqual(leftAt.get(ada));
});

test('many deletions at once are logged once each', async () => {
  const town = await openTown();
  const ids = [];
  for (let count = 0; count < 12; count++) ids.push((await town.signIn()).id);
  await town.ctx.transact(async tx => {
    for (const id of ids) await deleteAccount(town.ctx, tx, id);
  });
  await town.settle();
  const log = await readFile(join(town.env.DATA_DIR, 'deletions.log'), 'utf8');
  expect(log.match(/^[\w-]{36}$/gm).sort()).toEqual(ids.sort());
});

test('a start makes up for what the log lacks, and names a log that cannot be written', async () => {
  const town = await openTown();
  const ada = await town.signUp();
  await ada.call('deleteMe');
  await town.settle();
  const log = join(town.env.DATA_DIR, 'deletions.log');
  await rm(log);
  await town.restart();
  expect(await readFile(log, 'utf8')).toContain(ada.id);
  await expect(openTown({ DELETION_LOG: join(log, 'below') })).rejects.toThrow(/^DELETION_LOG: /);
});
