import { randomUUID } from 'node:crypto';
import { boundsAround, DAY_MS, MAP_PAGE_SIZE } from '@giveaway/core';
import { expect, test } from 'vitest';
import { kmAway, openTown, TOWN_CENTRE } from '../support';

const TOWN = boundsAround(TOWN_CENTRE, 5000);
const titlesIn = async (person, query) =>
  (await person.call('mapPosts', { query })).items.map(post => post.title);
const fuzzedPoint = post => ({ lat: post.approxLat, lng: post.approxLng });

test('the map shows active posts in the box, newest first, at their fuzzed points', async () => {
  const town = await openTown();
  const [giver, seeker] = [await town.signUp(), await town.signUp({ home: kmAway(3) })];
  const post = await giver.post({ title: 'Armchair' });
  await giver.post({ title: 'Far away', ...kmAway(8) });
  await giver.post({ title: 'Lamp', ...kmAway(2) });
  const gone = await giver.post({ title: 'Deleted' });
  await giver.call('deletePost', { params: { id: gone.id } });

  expect(await titlesIn(giver, TOWN)).toEqual(['Lamp', 'Armchair']);
  const { items } = await seeker.call('mapPosts', { query: TOWN });
  const { id, type, title, category, photoKeys, thumbhash, approxLat, approxLng, distanceKm } =
    await seeker.call('getPost', { params: { id: post.id } });
  expect(items[1]).toEqual({
    id,
    type,
    title,
    category,
    photoKeys,
    thumbhash,
    approxLat,
    approxLng,
    distanceKm,
  });

  await town.advance(31 * DAY_MS);
  expect(await titlesIn(seeker, TOWN)).toEqual([]);
});

test('a box around the exact point does not find the post; one around the fuzzed point does', async () => {
  const town = await openTown({}, { random: () => 0.999 });
  const [giver, seeker] = [await town.signUp(), await town.signUp()];
  const post = await giver.post();
  expect(await titlesIn(seeker, boundsAround(TOWN_CENTRE, 5))).toEqual([]);
  expect(await titlesIn(seeker, boundsAround(fuzzedPoint(post), 5))).toEqual([post.title]);
});

test('a thin strip finds only the posts on it', async () => {
  const person = await (await openTown()).signUp();
  const { approxLat } = await person.post({ title: 'On the strip' });
  await person.post({ title: 'North of it', lat: TOWN_CENTRE.lat + 0.02, lng: TOWN_CENTRE.lng });
  const strip = { ...TOWN, south: approxLat - 0.001, north: approxLat + 0.001 };
  expect(await titlesIn(person, strip)).toEqual(['On the strip']);
});

test('a box across ±180° finds posts on both sides', async () => {
  const town = await openTown();
  const person = await town.signUp({ home: { lat: -16.8, lng: 179.98 } });
  await person.post({ title: 'West side' });
  await person.post({ title: 'East side', lat: -16.8, lng: -179.98 });
  await person.post({ title: 'Outside', lat: -16.8, lng: 179.8 });
  const box = { south: -16.9, north: -16.7, west: 179.9, east: -179.9 };
  expect(await titlesIn(person, box)).toEqual(['East side', 'West side']);
});

test('a view of the whole world searches only its middle, also at a pole', async () => {
  const town = await openTown();
  const person = await town.signUp();
  await person.post({ title: 'Middle', lat: 0.1, lng: 0.1 });
  await person.post({ title: 'Pole', lat: 89.95, lng: 100 });
  expect(await titlesIn(person, { south: -90, north: 90, west: -180, east: 180 })).toEqual([
    'Middle',
  ]);
  expect(await titlesIn(person, { south: 89.8, north: 90, west: -180, east: 180 })).toEqual([
    'Pole',
  ]);
});

test('a full box comes in pages that hold each post once', async () => {
  const town = await openTown();
  const person = await town.signUp();
  await person.post();
  const { seq, ...row } = await town.ctx.db.selectFrom('posts').selectAll().executeTakeFirst();
  const copies = Array.from({ length: 650 }, () => ({ ...row, id: randomUUID() }));
  await town.ctx.db.insertInto('posts').values(copies).execute();

  const pages = [];
  for (let cursor; cursor !== null; cursor = pages.at(-1).nextCursor) {
    pages.push(await person.call('mapPosts', { query: { ...TOWN, cursor } }));
  }
  expect(pages.map(page => page.items.length)).toEqual([
    MAP_PAGE_SIZE,
    MAP_PAGE_SIZE,
    MAP_PAGE_SIZE,
    51,
  ]);
  expect(new Set(pages.flatMap(page => page.items.map(post => post.id))).size).toBe(651);
});

test('strangers and impossible boxes are refused', async () => {
  const town = await openTown();
  const person = await town.signUp();
  expect(await town.stranger.outcome('mapPosts', { query: TOWN })).toBe('401 signed_out');
  for (const wrong of [{ south: 60 }, { north: 91 }, { west: 'left' }, { east: undefined }]) {
    expect(await person.outcome('mapPosts', { query: { ...TOWN, ...wrong } })).toMatch(/^400 /);
  }
});

test('the map hides the posts of a closed group, and of someone who blocked you', async () => {
  const town = await openTown();
  const [admin, blocker, outsider] = [
    await town.signUp(),
    await town.signUp(),
    await town.signUp(),
  ];
  const group = await admin.call('createGroup', {
    body: { name: 'Allotments', kind: 'club', description: '' },
  });
  await admin.post({ title: 'For members', groupId: group.id });
  await blocker.post({ title: 'For most' });
  expect(await titlesIn(outsider, TOWN)).toEqual(['For most']);

  await blocker.call('blockUser', { params: { userId: outsider.id } });
  expect(await titlesIn(outsider, TOWN)).toEqual([]);
  expect(await titlesIn(admin, TOWN)).toEqual(['For most', 'For members']);
});
