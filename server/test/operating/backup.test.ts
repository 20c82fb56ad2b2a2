import { copyFile, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { Client, openTown, scratchFolder } from '../support';
import { ask, thread } from '../support/chat';
import { runCommand } from '../support/process';

async function backedUpTown() {
  const town = await openTown();
  const [giver, seeker] = [await town.signUp(), await town.signUp()];
  const post = await giver.post({ title: 'Brass lamp' });
  const chat = await ask(seeker, post.id, { text: 'Grüße 👋' });
  await town.settle();
  const file = join(await scratchFolder(), 'town.backup');
  const { code, stdout } = await runCommand(['backup', file], town.env);
  expect({ code, stdout }).toEqual({ code: 0, stdout: expect.stringContaining('Photos: 1 of 1') });
  return { town, giver, seeker, post, chat, file };
}

const logOf = town => join(town.env.DATA_DIR, 'deletions.log');

const photoOf = async (person, post) =>
  (await person.send('getPhoto', { params: { key: post.photoKeys[0] } })).arrayBuffer();

test.each([
  ['the same engine', {}],
  ['SQLite', { DATABASE_URL: undefined }],
])('a backup of a running server opens whole in another on %s', async (_, env) => {
  const { town, seeker, post, chat, file } = await backedUpTown();
  expect((await stat(file)).mode & 0o077).toBe(0);
  const other = await openTown(env);
  await copyFile(logOf(town), logOf(other));
  expect(await runCommand(['restore', file], other.env)).toMatchObject({ code: 0, stderr: '' });
  await other.settle();

  const moved = new Client(other, seeker.token);
  expect(await moved.feedTitles({ q: 'lamps' })).toEqual(['Brass lamp']);
  expect(await thread(moved, chat)).toEqual(await thread(seeker, chat));
  expect(Buffer.from(await photoOf(moved, post))).toEqual(Buffer.from(await photoOf(seeker, post)));
  await moved.post({ title: 'Newer vase' });
  expect(await moved.feedTitles()).toEqual(['Newer vase', 'Brass lamp']);
});

test('neither command overwrites anything unasked', async () => {
  const { town, giver, file } = await backedUpTown();
  await giver.post({ title: 'Newer vase' });
  expect(await runCommand(['backup', file], town.env)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already exists'),
  });
  expect(await runCommand(['restore', file], town.env)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('--overwrite'),
  });
  expect(await giver.feedTitles()).toEqual(['Newer vase', 'Brass lamp']);
});

test('a cut, foreign or missing file changes nothing', async () => {
  const { town, giver, file } = await backedUpTown();
  const whole = await readFile(file);
  await writeFile(`${file}.cut`, whole.subarray(0, whole.length / 2));
  await writeFile(`${file}.text`, 'Dear diary, '.repeat(100));
  for (const ending of ['cut', 'text', 'missing']) {
    const result = await runCommand(['restore', '--overwrite', `${file}.${ending}`], town.env);
    expect(result).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Nothing was changed'),
    });
  }
  expect(await giver.feedTitles()).toEqual(['Brass lamp']);
});

test('restoring takes back no deletion and no sign-out, and leaves no stray photo', async () => {
  const { town, giver, seeker, file } = await backedUpTown();
  await seeker.post({ title: 'Newer vase' });
  await seeker.call('signOut');
  await giver.call('deleteMe');
  await town.settle();

  expect((await runCommand(['restore', '--overwrite', file], town.env)).stdout).toContain(
    'stay deleted: 1',
  );
  await town.settle();
  expect([await giver.outcome('getMe'), await seeker.outcome('getMe')]).toEqual([
    '401 signed_out',
    '401 signed_out',
  ]);
  expect(await (await town.signIn(seeker.email)).feedTitles()).toEqual([]);
  expect(JSON.stringify(await town.ctx.db.selectFrom('users').selectAll().execute())).not.toContain(
    giver.email,
  );
  expect(
    (await readdir(town.env.DATA_DIR, { recursive: true })).filter(name => name.endsWith('.jpg')),
  ).toEqual([]);
});
