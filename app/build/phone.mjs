// Makes the release bundles for both platforms in dist-phone/, as Xcode and Gradle do: Metro writes
// JavaScript, and Hermes compiles it.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const { resolve } = createRequire(import.meta.url);
const appDir = join(import.meta.dirname, '..');
const hermesFolder = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[
  process.platform
];
const hermesc = join(
  dirname(resolve('hermes-compiler/package.json')),
  'hermesc',
  hermesFolder,
  'hermesc',
);
const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NODE_ENV: 'production',
};

const run = (program, args) => execFileSync(program, args, { cwd: appDir, env, stdio: 'inherit' });

const hermesRunsHere = process.platform !== 'linux' || process.arch === 'x64';
if (!hermesRunsHere)
  console.warn('Hermes has no compiler for Arm Linux, so only JavaScript is written.');

rmSync(join(appDir, 'dist-phone'), { recursive: true, force: true });

for (const platform of ['ios', 'android']) {
  const folder = join(appDir, 'dist-phone', platform);
  const [script, bytecode] = ['main.js', 'main.hbc'].map(name => join(folder, name));
  mkdirSync(folder, { recursive: true });
  run(process.execPath, [
    resolve('expo/bin/cli'),
    'export:embed',
    `--platform=${platform}`,
    `--entry-file=${join(appDir, 'index.ts')}`,
    '--dev=false',
    '--minify=false',
    '--unstable-transform-profile=hermes-stable',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    `--assets-dest=${folder}`,
  ]);
  if (!hermesRunsHere) continue;
  run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, script]);
  console.log(`${bytecode}: ${(statSync(bytecode).size / 2 ** 20).toFixed(1)} MB`);
}
