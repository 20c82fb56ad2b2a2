import { expect, test } from 'vitest';
import { builtPath, manifest } from '../../src/platform/paths';
import { openTown, outcomeOf, scratchFolder, signUp } from '../support';
import { freePort } from '../support/postgres';
import { runCommand, ServerProcess } from '../support/process';

test.each([
  ['PORT', { PORT: 'eighty' }],
  ['TRUST_PROXY', { TRUST_PROXY: 'true' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'town.example' }],
  ['SMTP_URL', { PUBLIC_URL: 'https://town.example' }],
  ['MAIL_FROM', { SMTP_URL: 'smtp://127.0.0.1:25' }],
  ['S3_ENDPOINT', { S3_BUCKET: 'photos' }],
  ['DATA_DIR', { DATA_DIR: builtPath('server', 'cli.js') }],
  ['DATABASE_URL', { DATABASE_URL: `postgres://me:hunter2@127.0.0.1:${await freePort()}/town` }],
])('a wrong or missing %s stops start-up with one line', async (name, env) => {
  const { code, stderr } = await runCommand([], { DATA_DIR: await scratchFolder(), ...env });
  expect(code).toBe(1);
  expect(stderr).toMatch(new RegExp(`^${name}: [^\\n]+\\n$`));
  expect(stderr).not.toContain('hunter2');
});

test('a port in use is named', async () => {
  const { PORT } = (await openTown()).env;
  expect((await runCommand([], { PORT, DATA_DIR: await scratchFolder() })).stderr).toMatch(
    /^PORT: [^\n]+\n$/,
  );
});

test('the command explains itself', async () => {
  expect((await runCommand(['--version'], {})).stdout.trim()).toBe(manifest.version);
  const { stdout } = await runCommand(['--help'], {});
  for (const name of ['moderator', 'places', 'backup', 'restore', 'move-to-postgres'])
    expect(stdout).toContain(name);
});

test('it starts empty, logs JSON without private data, and shuts down cleanly', async () => {
  const server = await ServerProcess.start({ DATA_DIR: await scratchFolder(), LOG_LEVEL: 'debug' });
  const me = await signUp(server, { email: 'ada@example.org' });
  expect(await me.feedTitles({ radiusKm: 50 })).toEqual([]);
  await me.post({ title: 'Secret lamp' });
  await me.feedTitles({ q: 'secret', geohash5: 'u33dc' });

  expect(await server.stop()).toBe(0);
  const entries = server.log
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  expect(entries).toContainEqual(expect.objectContaining({ route: '/api/feed', statusCode: 200 }));
  expect(server.log).not.toMatch(new RegExp(`ada@|secret|u33dc|52\\.5|${me.token}`, 'i'));
});

test('broken requests get a readable error', async () => {
  const town = await openTown();
  const send = async (body, type = 'application/json') =>
    outcomeOf(
      await fetch(`${town.url}/api/auth/code`, {
        method: 'POST',
        headers: { 'content-type': type },
        body,
      }),
    );
  expect(await send('{"email":')).toBe('400 invalid');
  expect(await send(JSON.stringify({ email: 'x'.repeat(200_000) }))).toBe('413 too_large');
  expect(await send('<a/>', 'application/xml')).toBe('415 unsupported_type');
  expect(await outcomeOf(await fetch(`${town.url}/api/nothing`))).toBe('404 not_found');
  expect(await outcomeOf(await fetch(`${town.url}/api/posts/%E0%A4%A`))).toBe('400 invalid');
});

test('the OpenAPI file describes the routes', async () => {
  const { paths } = await (await (await openTown()).stranger.send('openApi')).json();
  expect(paths['/api/posts'].post.requestBody.content['application/json'].schema.required).toEqual(
    expect.arrayContaining(['title', 'type']),
  );
});
