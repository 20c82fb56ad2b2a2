import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const require = createRequire(import.meta.url);
/** Found through the package's own name, so that it holds for source and bundle alike. */
const packageFile = require.resolve('giveaway/package.json');

export const manifest = require(packageFile) as { version: string; description: string };

export function builtPath(...parts: string[]): string {
  return join(dirname(packageFile), 'dist', ...parts);
}

/** The bundle made from `<name>.worker.ts`. */
export function workerFile(name: string): string {
  return builtPath('server', `${name}.worker.js`);
}
