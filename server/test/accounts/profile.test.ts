import { metresBetween } from '@giveaway/core';
import { expect, test } from 'vitest';
import { toPerson } from '../../src/accounts/person';
import { openTown, TOWN_CENTRE } from '../support';

const home = { homeLat: TOWN_CENTRE.lat, homeLng: TOWN_CENTRE.lng };

test('setup can be done in steps, and the feed waits for the last', async () => {
  const me = await (await openTown()).signIn();
  await me.call('updateMe', { body: { displayName: '  Ada \n Byron ' } });
  await me.call('updateMe', { body: { ...home, radiusKm: 12 } });
  expect(await me.call('getMe')).toMatchObject({
    displayName: 'Ada Byron',
    radiusKm: 12,
    setupComplete: false,
  });
  expect(await me.outcome('feed')).toBe('403 setup_required');

  await me.call('updateMe', { body: { safetyAck: true } });
  expect(await me.outcome('feed')).toBe('200');
});

test('my home comes back fuzzed, and sending that back does not move it', async () => {
  const town = await openTown();
  const me = await town.signUp();
  const { homeLat, homeLng } = me.me;
  expect(homeLat).not.toBe(TOWN_CENTRE.lat);
  expect(metresBetween(TOWN_CENTRE, { lat: homeLat, lng: homeLng })).toBeLessThan(750);

  expect(await me.call('updateMe', { body: home })).toMatchObject({ homeLat, homeLng });
  await me.call('updateMe', { body: { homeLat, homeLng } });
  expect(await town.ctx.db.selectFrom('users').selectAll().executeTakeFirst()).toMatchObject(home);
});

test('each wrong field is named, and nobody promotes themselves', async () => {
  const me = await (await openTown()).signUp();
  const cases = [
    [{ displayName: ' A ' }, 'name_length', 'displayName'],
    [{ radiusKm: 51 }, 'radius_range', 'radiusKm'],
    [{ homeLat: 91, homeLng: 0 }, 'place_invalid', 'homeLat'],
    [{ homeLng: 0 }, 'place_invalid', 'homeLat'],
    [{ safetyAck: false }, 'safety_ack_required', 'safetyAck'],
  ];
  for (const [body, code, field] of cases) {
    expect(await (await me.send('updateMe', { body })).json()).toMatchObject({
      error: { code, field },
    });
  }
  expect(await me.call('updateMe', { body: { role: 'moderator', ratingCount: 9 } })).toEqual(me.me);
});

test('a rating average rounds half up', () => {
  const average = (ratingSum, ratingCount) =>
    toPerson({ ratingSum, ratingCount, status: 'active' }).ratingAvg;
  expect([average(87, 20), average(17, 4), average(13, 3), average(0, 0)]).toEqual([
    4.4, 4.3, 4.3, 0,
  ]);
});
