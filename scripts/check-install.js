import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

const scratch = mkdtempSync(join(tmpdir(), 'giveaway-install-'));
const npm = (args, cwd) =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, stdio: 'inherit' });

/** Installs outside the checkout, and asks that server for API, web app and a map tile. */
async function check(name, source) {
  const cwd = join(scratch, name);
  mkdirSync(cwd);
  npm(['install', '--prefix', cwd, source], cwd);
  const server = spawn(join(cwd, 'node_modules/.bin/giveaway'), {
    cwd,
    env: { PATH: process.env.PATH, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  try {
    const [greeting] = await Promise.race([once(server.stdout, 'data'), exited]);
    const url = /http\S+/.exec(greeting)?.[0];
    assert(url, 'The server did not start');
    const script = /src="(\/assets\/[^"]+)"/.exec(await (await fetch(url)).text())?.[1];
    for (const path of ['/api/health', script, '/api/map/tiles/light/0/0/0', '/privacy']) {
      assert.equal((await fetch(url + path)).status, 200, path);
    }
    console.log(`Installed from the ${name}, it serves API and web app.`);
  } finally {
    server.kill();
    await exited;
  }
}

try {
  npm(['pack', '--pack-destination', scratch]);
  await check('tarball', join(scratch, readdirSync(scratch)[0]));
  await check('repository', `git+${pathToFileURL(process.cwd())}`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
