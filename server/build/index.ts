import { existsSync } from 'node:fs';
import { bundleServer } from './bundle';
import { buildMapData } from './map-data';

await bundleServer();
if (!existsSync('dist/map')) await buildMapData('dist/map');
