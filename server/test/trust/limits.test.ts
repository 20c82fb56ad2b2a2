import { MINUTE_MS } from '@giveaway/core';
import { expect, test } from 'vitest';
import { Client, openTown, outcomeOf } from '../support';

async function outcomes(count, send) {
  const tally = {};
  for (let index = 0; index < count; index++) {
    const outcome = await send(index);
    tally[outcome] = (tally[outcome] ?? 0) + 1;
  }
  return tally;
}

test('each person has a budget for reads, changes and exports, whatever their session', async () => {
  const town = await openTown({ RATE_LIMIT_FACTOR: '0.01' });
  const [ada, ben] = [await town.signIn(), await town.signIn()];
  const sessions = [ada, await town.signIn(ada.email)];
  expect(await outcomes(32, index => sessions[index % 2].outcome('getMe'))).toEqual({
    200: 30,
    '429 too_fast': 2,
  });
  expect(await outcomes(13, () => ada.outcome('updateMe', { body: {} }))).toEqual({
    200: 12,
    '429 too_fast': 1,
  });
  expect(await outcomes(2, () => ada.outcome('exportMe'))).toEqual({
    200: 1,
    '429 export_limit': 1,
  });
  expect(Number((await ada.send('getMe')).headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await ben.outcome('getMe')).toBe('200');
});

test.each([
  ['0', '429 too_fast'],
  ['1', '200'],
])('with TRUST_PROXY=%s, another forwarded address gets %s', async (TRUST_PROXY, other) => {
  const town = await openTown({ RATE_LIMIT_FACTOR: '0.001', TRUST_PROXY });
  const from = async address =>
    outcomeOf(await fetch(`${town.url}/api/health`, { headers: { 'x-forwarded-for': address } }));
  expect(await outcomes(31, () => from('192.0.2.1'))).toEqual({ 200: 30, '429 too_fast': 1 });
  expect(await from('192.0.2.2')).toBe(other);
});

test('an IPv6 household counts as one address, and IPv4 addresses in IPv6 form do not', async () => {
  const town = await openTown({ RATE_LIMIT_FACTOR: '0.0001', TRUST_PROXY: '1' });
  const from = async address =>
    outcomeOf(await fetch(`${town.url}/api/health`, { headers: { 'x-forwarded-for': address } }));
  expect(await outcomes(4, n => from(`2001:db8:0:1::${n}`))).toEqual({ 200: 3, '429 too_fast': 1 });
  expect(await from('2001:db8:0:2::1')).toBe('200');
  expect(await outcomes(4, n => from(`::ffff:192.0.2.${n}`))).toEqual({ 200: 4 });
});

test('a used-up budget is back after its minute', async () => {
  const town = await openTown({ RATE_LIMIT_FACTOR: '0.005' });
  const ada = await town.signIn();
  const change = () => ada.outcome('updateMe', { body: {} });
  for (let minute = 0; minute < 2; minute++) {
    expect(await outcomes(7, change)).toEqual({ 200: 6, '429 too_fast': 1 });
    await town.advance(MINUTE_MS);
  }
});

test('guessing tokens counts against the address', async () => {
  const guesser = new Client(await openTown({ RATE_LIMIT_FACTOR: '0.001' }), 'guess');
  expect(await outcomes(31, () => guesser.outcome('getMe'))).toEqual({
    '401 signed_out': 30,
    '429 too_fast': 1,
  });
});

test('a street party behind one router, one of them clearing out, meets no limit', async () => {
  const town = await openTown();
  const ada = await town.signUp();
  const keys = [];
  for (let count = 0; count < 25; count++) keys.push(await ada.upload());
  for (const key of keys.slice(0, 20)) await ada.post({ photoKeys: [key] });
  const tally = await outcomes(60, async () => {
    const guest = await town.signUp();
    const thumbs = keys
      .slice(0, 20)
      .map(key => guest.outcome('getPhoto', { params: { key }, query: { size: 'thumb' } }));
    return [...new Set([await guest.outcome('feed'), ...(await Promise.all(thumbs))])].join();
  });
  expect(tally).toEqual({ 200: 60 });
});

test('an oversized body is refused with a readable code', async () => {
  const ada = await (await openTown()).signUp();
  expect(await ada.outcome('updateMe', { body: { displayName: 'a'.repeat(129 * 1024) } })).toBe(
    '413 too_large',
  );
});
