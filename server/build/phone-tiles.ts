import { writeFileSync } from 'node:fs';
import { SettingError } from '../src/platform/settings';
import { drawTiles, planTiles } from './bundled-tiles';

const [target = ''] = process.argv.slice(2);
try {
  writeFileSync(target, JSON.stringify(await drawTiles(await planTiles(process.env))));
} catch (error) {
  if (!(error instanceof SettingError)) throw error;
  // Xcode lists only lines that start like this.
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
