import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Writes the service worker, with the list of the files that the app needs to start offline. */
export function offline() {
  return {
    name: 'offline',
    enforce: 'post',
    generateBundle(_options, bundle) {
      const assets = Object.keys(bundle).filter(name => name.startsWith('assets/'));
      const files = JSON.stringify(['/', '/icon.svg', ...assets.sort().map(name => `/${name}`)]);
      const version = createHash('sha256').update(files).digest('hex').slice(0, 12);
      const worker = readFileSync(join(import.meta.dirname, 'service-worker.js'), 'utf8');
      this.emitFile({
        type: 'asset',
        fileName: 'service-worker.js',
        source: `const APP_FILES = ${files};\nconst APP_CACHE = 'app-${version}';\n${worker}`,
      });
    },
  };
}
