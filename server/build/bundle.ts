import { readdir, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { dependencies } from '../../package.json';

/** Bundles the command and its workers, with core inside and the dependencies outside. */
export async function bundleServer(): Promise<void> {
  const sources = await readdir('server/src', { recursive: true });
  const workers = sources.filter(file => file.endsWith('.worker.ts'));

  await rm('dist/server', { recursive: true, force: true });
  await build({
    entryPoints: ['cli.ts', ...workers].map(file => `server/src/${file}`),
    entryNames: '[name]',
    outdir: 'dist/server',
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
}
