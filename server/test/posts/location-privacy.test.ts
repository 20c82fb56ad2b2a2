import { Grid, travel } from '@giveaway/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { kmAway, openTown, TOWN_CENTRE } from '../support';

const grid = new Grid(500);
const degrees = limit => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map(n => n / 1e6);
const step = fc.tuple(fc.integer({ min: 1, max: 400 }), fc.integer({ min: 0, max: 359 }));
const twoPointsInOneCell = fc
  .tuple(
    fc.oneof(degrees(90), fc.constantFrom(90, -90, 89.999, -89.997, 0)),
    fc.oneof(degrees(180), fc.constantFrom(180, -180, 179.9995, -179.9995)),
  )
  .map(([lat, lng]) => ({ lat, lng }))
  .chain(first => step.map(([metres, bearing]) => [first, travel(first, metres, bearing)]))
  .filter(([first, second]) => grid.cellOf(first) === grid.cellOf(second));

const IDS_AND_TIMES = /[0-9a-f-]{36}|\d{4}-\d\d-\d\dT[\d:.]+Z/g;

/** All that the snooper is told about someone who lives and posts at `exact`. */
async function everythingSeen(town, snooper, exact, bounds) {
  const giver = await town.signUp({ home: exact });
  const { id } = await giver.post({ title: 'Oak table' });
  const wanted = await giver.post({
    type: 'wanted',
    title: 'Garden hose',
    photoKeys: [],
    ...exact,
  });
  await town.settle();

  const answers = await Promise.all([
    ...[1, 2, 3, 50].map(radiusKm => snooper.call('feed', { query: { radiusKm } })),
    snooper.call('feed', { query: { q: 'table', radiusKm: 2 } }),
    snooper.call('getPost', { params: { id } }),
    snooper.call('previewOffers', { query: { q: 'table' } }),
    snooper.call('previewWanted', { query: { q: 'Garden hose' } }),
    snooper.call('mapPosts', { query: bounds }),
    snooper.call('matches').then(page => page.items.filter(match => match.post.id === id)),
  ]);
  for (const post of [id, wanted.id]) await giver.call('deletePost', { params: { id: post } });
  return JSON.stringify(answers).replace(IDS_AND_TIMES, '');
}

test('two exact points in one cell give another person the same answers, anywhere on Earth', async () => {
  // With the random offset held still, any difference could only come from the exact point.
  const town = await openTown({}, { random: () => 0.37 });
  await fc.assert(
    fc.asyncProperty(twoPointsInOneCell, step, async ([first, second], [metres, bearing]) => {
      const snooper = await town.signUp({ home: travel(first, metres * 5, bearing) });
      await snooper.call('createAlert', { body: { keywords: 'table', radiusKm: 2 } });
      // One edge of the map runs between the two points.
      const south = (first.lat + second.lat) / 2;
      const bounds = {
        south,
        north: Math.min(90, south + 0.02),
        west: travel(first, 900, 270).lng,
        east: travel(first, 900, 90).lng,
      };

      const seen = await everythingSeen(town, snooper, first, bounds);
      expect(seen).toContain('Oak table');
      expect(await everythingSeen(town, snooper, second, bounds)).toBe(seen);
    }),
    { seed: 11, numRuns: 25, endOnFailure: true },
  );
});

test('not even the owner gets the exact point back', async () => {
  const me = await (await openTown()).signUp();
  const answers = [
    await me.post(),
    await me.call('myPosts'),
    await me.call('getMe'),
    await me.call('feed'),
  ];
  expect(JSON.stringify(answers)).not.toMatch(
    new RegExp(`exact|${TOWN_CENTRE.lat}\\b|${TOWN_CENTRE.lng}\\b`),
  );
});

test('the fuzzed point stays on edits, unless the cell changes', async () => {
  const me = await (await openTown()).signUp();
  const centre = grid.centreOf(grid.cellOf(TOWN_CENTRE));
  const { id, approxLat, approxLng } = await me.post(centre);
  const moveTo = body => me.call('updatePost', { params: { id }, body });
  expect(await moveTo(kmAway(0.2, centre))).toMatchObject({ approxLat, approxLng });
  expect((await moveTo(kmAway(2, centre))).approxLng).toBeGreaterThan(approxLng + 0.01);
});
