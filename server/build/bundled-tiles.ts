import { existsSync } from 'node:fs';
import { MAP_MAX_ZOOM, MAP_THEMES, mercatorX, mercatorY } from '@giveaway/core';
import * as z from 'zod';
import { createRenderer } from '../src/map/render/renderer';
import { checkedStreetFile, openStreetFile } from '../src/map/street-file';
import { builtPath } from '../src/platform/paths';
import { parseSettings, SettingError, type Environment } from '../src/platform/settings';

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

const error = `must be a whole number from ${WORLD_ZOOM + 1} to ${MAP_MAX_ZOOM}`;
const settings = z.object({
  MAP_FILE: z.string().optional(),
  BUNDLE_MAP_ZOOM: z.coerce
    .number({ error })
    .int({ error })
    .gt(WORLD_ZOOM, { error })
    .max(MAP_MAX_ZOOM, { error })
    .optional(),
});

interface Plan {
  streetFile?: string;
  positions: Position[];
}

/** The tiles that a phone build takes: the world, and the town if the settings ask for it. */
export async function planTiles(env: Environment): Promise<Plan> {
  const { MAP_FILE, BUNDLE_MAP_ZOOM } = parseSettings(settings, env);
  const world = [...tilesOver(range(0, WORLD_ZOOM), [0, 0, 1, 1])];
  if (!BUNDLE_MAP_ZOOM) return { positions: world };
  const streetFile = await checkedStreetFile(MAP_FILE);
  return { streetFile, positions: [...world, ...(await townTiles(streetFile, BUNDLE_MAP_ZOOM))] };
}

/** Gives each picture in base64, by `theme/z/x/y`. */
export async function drawTiles({ streetFile, positions }: Plan): Promise<Record<string, string>> {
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
  return base64ByPath;
}
