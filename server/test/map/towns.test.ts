import { metresBetween } from '@giveaway/core';
import { expect, test } from 'vitest';
import { openTown } from '../support';

const search = async (town, q, locale) =>
  (await town.stranger.call('searchTowns', { query: { q, locale } })).items;

test('a town is found first by each way of typing it', async () => {
  const town = await openTown();
  const spellings = [
    [
      { lat: 48.14, lng: 11.58 },
      ['München', 'munchen', 'MUENCHEN', 'Mu\u0308nchen', 'Munich', ' 80331 München ', 'Münch'],
    ],
    [{ lat: 50.93, lng: 6.95 }, ['Köln', 'Koeln', 'koln', 'Cologne']],
    [{ lat: 48.21, lng: 16.37 }, ['Wien', 'Vienna', 'Vienne, Österreich']],
    [{ lat: 47.42, lng: 9.37 }, ['St. Gallen', 'Sankt Gallen', 'st-gallen']],
    [{ lat: 50.59, lng: 8.67 }, ['Gießen', 'Giessen']],
    [{ lat: 39.8, lng: -89.64 }, ['Springfield, IL']],
    [{ lat: 43.73, lng: 7.42 }, ['Monaco']],
    [{ lat: 55.75, lng: 37.62 }, ['Москва']],
  ];
  for (const [point, typings] of spellings) {
    for (const typed of typings) {
      const [first] = await search(town, typed);
      expect(metresBetween(first, point), typed).toBeLessThan(3000);
    }
  }
});

test('a result is named as typed, and told apart in the language asked for', async () => {
  const town = await openTown();
  expect((await search(town, 'Wien', 'de'))[0]).toEqual({
    kind: 'town',
    name: 'Wien (Vienna)',
    detail: 'Österreich',
    lat: 48.20849,
    lng: 16.37208,
  });
  expect((await search(town, 'Dachau'))[0].detail).toBe('near Munich, Germany');
});

test('text that names no town finds nothing, and an overlong one is refused', async () => {
  const town = await openTown();
  for (const q of ['', 'x', '%%', '12345', "'; drop table towns; --", 'Qqqqzzzz']) {
    expect(await search(town, q), q).toEqual([]);
  }
  expect(await town.stranger.outcome('searchTowns', { query: { q: 'a'.repeat(101) } })).toBe(
    '400 invalid',
  );
});
