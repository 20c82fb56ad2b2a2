import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { mercatorX, mercatorY } from '@giveaway/core';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { drawTiles, planTiles } from '../../build/bundled-tiles';
import { palettes } from '../../src/map/render/palette';
import { openTown } from '../support';
import { streetArchive } from './street-archive';

const ATLANTIC = { lat: 30, lng: -40 };
const SAHARA = { lat: 25.3, lng: 12.3 };

function locate({ lat, lng }, z) {
  const [x, y] = [mercatorX(lng) * 2 ** z, mercatorY(lat) * 2 ** z];
  return { tile: { z, x: Math.floor(x), y: Math.floor(y) }, left: x % 1, top: y % 1 };
}

async function picture(town, tile, theme = 'light') {
  const response = await town.stranger.send('mapTile', { params: { theme, ...tile } });
  expect(response.status).toBe(200);
  const pixels = await sharp(Buffer.from(await response.arrayBuffer()))
    .removeAlpha()
    .raw()
    .toBuffer();
  expect(pixels.length).toBe(512 * 512 * 3);
  return (left, top) => {
    const at = (Math.floor(top * 512) * 512 + Math.floor(left * 512)) * 3;
    return [...pixels.subarray(at, at + 3)];
  };
}

async function colourAt(town, point, z, theme) {
  const { tile, left, top } = locate(point, z);
  return (await picture(town, tile, theme))(left, top);
}

/** Pictures have a palette, which shifts a colour by a step or two. */
const about = hex =>
  [...Buffer.from(hex.slice(1), 'hex')].map(channel => expect.closeTo(channel, -0.8));

async function fileOf(content) {
  const folder = await mkdtemp(join(tmpdir(), 'giveaway-map-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'town.pmtiles'), content);
  return join(folder, 'town.pmtiles');
}

test('the world layer shows land and sea to anyone, in both themes and across ±180°', async () => {
  const town = await openTown();
  for (const theme of ['light', 'dark']) {
    const { land, water } = palettes[theme];
    for (const z of [3, 8]) {
      expect(await colourAt(town, SAHARA, z, theme)).toEqual(about(land));
      expect(await colourAt(town, ATLANTIC, z, theme)).toEqual(about(water));
    }
  }
  for (const z of [2, 6]) {
    const [chukotkaEast, chukotkaWest, antarctica] = [
      [67, -177],
      [67, 177],
      [-82, 60],
    ];
    for (const [lat, lng] of [chukotkaEast, chukotkaWest, antarctica]) {
      expect(await colourAt(town, { lat, lng }, z)).toEqual(about(palettes.light.land));
    }
    expect(await colourAt(town, { lat: 67, lng: 0 }, z)).toEqual(about(palettes.light.water));
  }
});

test('a tile may be kept by anyone, and one outside the world does not exist', async () => {
  const { stranger } = await openTown();
  const { headers } = await stranger.send('mapTile', {
    params: { theme: 'dark', z: 0, x: 0, y: 0 },
  });
  expect(headers.get('content-type')).toBe('image/png');
  expect(headers.get('cache-control')).toMatch(/^public, max-age=\d+/);
  for (const wrong of [{ x: 4 }, { y: -1 }, { z: 19 }, { x: 1.5 }, { theme: 'sepia' }]) {
    const params = { theme: 'light', z: 2, x: 0, y: 0, ...wrong };
    expect(await stranger.outcome('mapTile', { params })).toBe('404 not_found');
  }
});

test('MAP_FILE gives named streets, also zoomed past its depth, and the world layer around it', async () => {
  const { tile } = locate(ATLANTIC, 14);
  const town = await openTown({ MAP_FILE: await fileOf(streetArchive(tile)) });
  const { land, road, water } = palettes.light;

  const near = await picture(town, { z: 15, x: tile.x * 2, y: tile.y * 2 });
  expect(near(0.9, 0.2)).toEqual(about(land));
  expect(near(0.9, 0.5)).toEqual(about(road));
  const alongRoad = Array.from({ length: 512 }, (_, left) => near(left / 512, 0.5));
  expect(alongRoad.filter(([red]) => red < 140).length).toBeGreaterThan(10);

  const closest = await picture(town, { z: 18, x: tile.x * 16 + 9, y: tile.y * 16 + 4 });
  expect(closest(0.5, 0.5)).toEqual(about(land));
  expect(closest(0.99, 0.03)).toEqual(about(road));

  const beside = await picture(town, { z: 15, x: tile.x * 2 + 2, y: tile.y * 2 });
  expect(beside(0.9, 0.5)).toEqual(about(water));
  expect(await colourAt(town, ATLANTIC, 12)).toEqual(about(water));
});

const anyTile = { z: 1, x: 0, y: 0 };
test.each([
  ['is not a PMTiles file', 'name,lat,lng'],
  ['is not a PMTiles file', ''],
  ['is cut short', streetArchive(anyTile).subarray(0, -10)],
  ['holds pictures, not vector tiles', streetArchive(anyTile, { tileType: 2 })],
  [
    'does not have the layers of the Protomaps basemap',
    streetArchive(anyTile, { layers: ['poi'] }),
  ],
])('start-up stops at a MAP_FILE that %s', async (fault, content) => {
  const MAP_FILE = await fileOf(content);
  await expect(openTown({ MAP_FILE })).rejects.toThrow(`MAP_FILE: ${MAP_FILE} ${fault}`);
});

test('start-up stops at a MAP_FILE that does not exist', async () => {
  await expect(openTown({ MAP_FILE: 'nowhere.pmtiles' })).rejects.toThrow(
    'MAP_FILE: nowhere.pmtiles does not exist',
  );
});

const TOWN = locate(ATLANTIC, 14).tile;
const townFile = () => fileOf(streetArchive(TOWN, { bounds: [-40, 29.999, -39.999, 30] }));

test('BUNDLE_MAP_ZOOM adds the town to a phone build, drawn as the server draws it', async () => {
  const MAP_FILE = await townFile();
  const world = (await planTiles({ MAP_FILE, BUNDLE_MAP_ZOOM: '' })).positions;
  const plan = await planTiles({ MAP_FILE, BUNDLE_MAP_ZOOM: '15' });
  expect(world).toHaveLength(341);
  expect(plan.positions.slice(0, world.length)).toEqual(world);
  for (let z = 5; z <= 15; z++) expect(plan.positions).toContainEqual(locate(ATLANTIC, z).tile);

  const { tile } = locate(ATLANTIC, 15);
  const drawn = await drawTiles({ ...plan, positions: [tile] });
  const { stranger } = await openTown({ MAP_FILE });
  for (const theme of ['light', 'dark']) {
    const served = await stranger.send('mapTile', { params: { theme, ...tile } });
    expect(drawn[`${theme}/15/${tile.x}/${tile.y}`]).toBe(
      Buffer.from(await served.arrayBuffer()).toString('base64'),
    );
  }
});

test('a BUNDLE_MAP_ZOOM that cannot be built names the cause', async () => {
  const MAP_FILE = await fileOf(streetArchive(TOWN, { bounds: [13.1, 52.3, 13.8, 52.7] }));
  for (const [env, message] of [
    [{ MAP_FILE, BUNDLE_MAP_ZOOM: '18' }, 'BUNDLE_MAP_ZOOM: can be 13 at most for this MAP_FILE'],
    [{ MAP_FILE, BUNDLE_MAP_ZOOM: 'high' }, 'BUNDLE_MAP_ZOOM: must be a whole number from 5 to 18'],
    [{ BUNDLE_MAP_ZOOM: '13' }, 'MAP_FILE: is needed with BUNDLE_MAP_ZOOM'],
  ]) {
    await expect(planTiles(env)).rejects.toThrow(message);
  }
});
