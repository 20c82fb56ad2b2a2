import { geohash5Of, metresBetween, travel } from '@giveaway/core';
import { expect, test } from 'vitest';
import { kmAway, openTown, TOWN_CENTRE } from '../support';

test('lists posts within the radius, newest first, own ones included', async () => {
  const town = await openTown();
  const [me, near, far] = await Promise.all([0, 2, 9].map(km => town.signUp({ home: kmAway(km) })));
  await near.post({ title: 'Near lamp' });
  await far.post({ title: 'Far lamp' });
  await me.post({ title: 'My lamp' });

  expect(await me.feedTitles()).toEqual(['My lamp', 'Near lamp']);
  expect(await me.feedTitles({ radiusKm: 1 })).toEqual(['My lamp']);
  expect(await me.feedTitles({ radiusKm: 50 })).toEqual(['My lamp', 'Far lamp', 'Near lamp']);
});

test('filters by type, category and words', async () => {
  const town = await openTown();
  const me = await town.signUp();
  await me.post({ title: 'Oak table', category: 'furniture' });
  await me.post({ title: 'Drill', type: 'wanted', category: 'tools' });

  expect(await me.feedTitles({ type: 'wanted' })).toEqual(['Drill']);
  expect(await me.feedTitles({ category: 'furniture' })).toEqual(['Oak table']);
  expect(await me.feedTitles({ q: ' TABLE  oak' })).toEqual(['Oak table']);
  expect(await me.feedTitles({ type: 'give', category: 'tools' })).toEqual([]);
});

test('geohash5 moves the centre only when it names another cell', async () => {
  const town = await openTown();
  const me = await town.signUp({ radiusKm: 1 });
  await me.post({ title: 'At home' });
  await me.post({ title: 'At the lake', ...kmAway(30) });

  expect(await me.feedTitles({ geohash5: geohash5Of(TOWN_CENTRE) })).toEqual(['At home']);
  expect(await me.feedTitles({ geohash5: geohash5Of(kmAway(30)), radiusKm: 5 })).toEqual([
    'At the lake',
  ]);
});

test.each([
  ['a city', TOWN_CENTRE],
  ['the date line', { lat: -16.8, lng: 179.999 }],
  ['the pole', { lat: 89.99, lng: 20 }],
])('paging around %s gives exactly the posts whose fuzzed point is in reach', async (_, home) => {
  const town = await openTown();
  const posts = [];
  for (let person = 0; person < 8; person++) {
    const giver = await town.signUp({ home });
    for (let n = 0; n < 20; n++) {
      const place = travel(home, ((n * 8 + person) * 977) % 6500, n * 47 + person * 13);
      posts.unshift(await giver.post({ type: 'repair', photoKeys: [], ...place }));
    }
  }
  const me = await town.signUp({ home });

  for (const radiusKm of [1, 4, 13]) {
    const seen = [];
    for (let cursor; cursor !== null;) {
      const page = await me.call('feed', { query: { radiusKm, cursor } });
      seen.push(...page.items.map(post => post.id));
      cursor = page.nextCursor;
    }
    const inReach = posts.filter(
      post => metresBetween(home, { lat: post.approxLat, lng: post.approxLng }) <= radiusKm * 1000,
    );
    expect(seen).toEqual(inReach.map(post => post.id));
  }
});
