import { existsSync, writeFileSync } from 'node:fs';
import { MAP_MAX_ZOOM, MAP_THEMES, mercatorX, mercatorY } from '@giveaway/core';
import * as z from 'zod';
import { createRenderer } from '../src/map/render/renderer';
import { checkedStreetFile, openStreetFile } from '../src/map/street-file';
import { builtPath } from '../src/platform/paths';
import { parseSettings, SettingError } from '../src/platform/settings';

const WORLD_ZOOM = 4;
const MAX_TOWN_TILES = 400;

interface Position {
  z: number;
  x: number;
  y: number;
}

const range = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** The tiles over a box of the unit square. */
function* tilesOver(zooms: number[], [west, north, east, south]: number[]): Generator<Position> {
  for (const z of zooms) {
    const index = (at = 0): number => Math.min(2 ** z - 1, Math.floor(at * 2 ** z));
    for (const x of range(index(west), index(east))) {
      for (const y of range(index(north), index(south))) yield { z, x, y };
    }
  }
}

async function townTiles(streetFile: string | undefined, maxZoom: number): Promise<Position[]> {
  if (!streetFile) throw new SettingError('MAP_FILE', 'is needed with BUNDLE_MAP_ZOOM');
  const { minLon, maxLat, maxLon, minLat } = (await openStreetFile(streetFile)).header;
  const box = [mercatorX(minLon), mercatorY(maxLat), mercatorX(maxLon), mercatorY(minLat)];
  const tiles: Position[] = [];
  for (const tile of tilesOver(range(WORLD_ZOOM + 1, maxZoom), box)) {
    if (tiles.push(tile) > MAX_TOWN_TILES) {
      throw new SettingError('BUNDLE_MAP_ZOOM', `can be ${tile.z - 1} at most for this MAP_FILE`);
    }
  }
  return tiles;
}

const [target = ''] = process.argv.slice(2);
const { MAP_FILE, BUNDLE_MAP_ZOOM } = parseSettings(
  z.object({
    MAP_FILE: z.string().optional(),
    BUNDLE_MAP_ZOOM: z.coerce.number().int().gt(WORLD_ZOOM).max(MAP_MAX_ZOOM).optional(),
  }),
  process.env,
);
const streetFile = await checkedStreetFile(MAP_FILE);
const positions = [
  ...tilesOver(range(0, WORLD_ZOOM), [0, 0, 1, 1]),
  ...(BUNDLE_MAP_ZOOM ? await townTiles(streetFile, BUNDLE_MAP_ZOOM) : []),
];

const mapDataDir = builtPath('map');
if (!existsSync(mapDataDir)) (await import('./map-data')).buildMapData(mapDataDir);
const render = await createRenderer({ mapDataDir, streetFile });
const base64ByPath: Record<string, string> = {};
for (const { z, x, y } of positions) {
  const pictures = MAP_THEMES.map(async theme => {
    const png = await render({ theme, z, x, y });
    return [`${theme}/${z}/${x}/${y}`, png.toString('base64')];
  });
  Object.assign(base64ByPath, Object.fromEntries(await Promise.all(pictures)));
}
writeFileSync(target, JSON.stringify(base64ByPath));
