import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import * as shapes from '@mdi/js';

const MODULE = 'virtual:icon-paths';
const exportName = name => `mdi-${name}`.replace(/-(.)/g, (_, letter) => letter.toUpperCase());

/**
 * The icon font weighs more than the rest of the app, so browsers get only the outlines of those
 * icons whose names appear in quotes somewhere in the source.
 */
export function iconPaths(sourceFolder) {
  return {
    name: 'icon-paths',
    resolveId: id => (id === MODULE ? `\0${MODULE}` : null),
    load(id) {
      if (id !== `\0${MODULE}`) return null;
      const paths = readdirSync(sourceFolder, { recursive: true })
        .filter(file => /\.tsx?$/.test(file))
        .map(file => readFileSync(join(sourceFolder, file), 'utf8'))
        .flatMap(source => [...source.matchAll(/['"]([a-z0-9-]+)(?=['"])/g)])
        .map(([, name]) => [name, shapes[exportName(name)]]);
      return `export default ${JSON.stringify(Object.fromEntries(paths))}`;
    },
  };
}
