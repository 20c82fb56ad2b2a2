import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@giveaway/core';
import { expect, test } from 'vitest';
import { kmAway, openTown } from '../support';

const request = { type: 'repair', title: 'Wobbly chair' };

async function postMany(person, count) {
  const posts = [];
  while (posts.length < count) posts.push(await person.call('createPost', { body: request }));
  return posts;
}

test('a photo and a title are enough, and the post is there after a restart', async () => {
  const town = await openTown();
  const [giver, seeker] = [
    await town.signUp({ name: 'Ada' }),
    await town.signUp({ home: kmAway(3) }),
  ];
  const { id, photoKeys } = await giver.post({ title: '  Kids\u0000  bike ' });
  await town.restart();

  const post = await seeker.call('getPost', { params: { id } });
  expect(post).toMatchObject({
    title: 'Kids bike',
    category: 'bikes',
    status: 'active',
    photoKeys,
    owner: { displayName: 'Ada' },
  });
  expect([2.5, 3, 3.5, 4]).toContain(post.distanceKm);
  expect(Date.parse(post.expiresAt) - Date.parse(post.createdAt)).toBe(30 * DAY_MS);
});

test('each wrong field is refused by name', async () => {
  const me = await (await openTown()).signUp();
  const photoKeys = [await me.upload()];
  const cases = [
    [{ title: ' ab ' }, 'title_length', 'title'],
    [{ title: '👨‍👩‍👧👨‍👩‍👧' }, 'title_length', 'title'],
    [{ title: 'x'.repeat(61) }, 'title_length', 'title'],
    [{ description: 'x'.repeat(1001) }, 'description_length', 'description'],
    [{ photoKeys: [] }, 'photo_required', 'photoKeys'],
    [{ photoKeys: Array.from({ length: 7 }, () => randomUUID()) }, 'too_many_photos', 'photoKeys'],
    [{ type: 'swap' }, 'exchange_length', 'wantsInExchange'],
    [{ type: 'lend', maxLendDays: 91 }, 'lend_days_range', 'maxLendDays'],
    [{ lat: 52 }, 'place_invalid', 'lat'],
    [{ groupId: randomUUID() }, 'not_a_member', 'groupId'],
  ];
  for (const [fields, code, field] of cases) {
    const response = await me.send('createPost', {
      body: { type: 'give', title: 'Lamp', photoKeys, ...fields },
    });
    expect(await response.json()).toMatchObject({ error: { code, field } });
  }
  expect((await me.post({ title: '👨‍👩‍👧'.repeat(60), photoKeys })).status).toBe('active');
});

test('a repeated create returns the same post, before the limit, and only to its creator', async () => {
  const town = await openTown();
  const [me, other] = [await town.signUp(), await town.signUp()];
  await postMany(me, 19);
  const body = { ...request, id: randomUUID() };
  const repeats = await Promise.all([1, 2, 3].map(() => me.call('createPost', { body })));
  expect(repeats).toEqual([repeats[0], repeats[0], repeats[0]]);
  expect(await me.feedTitles()).toHaveLength(20);
  expect(await other.outcome('createPost', { body })).toBe('409 id_taken');
});

test('parallel creates at 19 posts let exactly one through', async () => {
  const me = await (await openTown()).signUp();
  await postMany(me, 19);
  const outcomes = await Promise.all(
    Array.from({ length: 8 }, () => me.outcome('createPost', { body: request })),
  );
  expect(outcomes.sort()).toEqual(['200', ...Array(7).fill('409 post_limit')]);
});

test('only the owner edits, renews or deletes', async () => {
  const town = await openTown();
  const [me, other] = [await town.signUp(), await town.signUp()];
  const params = { id: (await me.post()).id };
  expect(await other.outcome('updatePost', { params, body: { title: 'Mine now' } })).toBe(
    '403 forbidden',
  );
  expect(await other.outcome('renewPost', { params })).toBe('403 forbidden');
  expect(await other.outcome('deletePost', { params })).toBe('403 forbidden');

  await me.call('deletePost', { params });
  expect(await me.outcome('getPost', { params })).toBe('404 not_found');
  expect(await other.feedTitles()).toEqual([]);
});

test('an edit changes what it names, but never type or audience', async () => {
  const me = await (await openTown()).signUp();
  const post = await me.post({ type: 'lend', maxLendDays: 14, description: 'Two\nlines' });
  const edit = body => ({ params: { id: post.id }, body });
  expect(await me.call('updatePost', edit({ title: 'Oak chair' }))).toEqual({
    ...post,
    title: 'Oak chair',
  });
  expect(await me.outcome('updatePost', edit({ type: 'give' }))).toBe('400 fixed_once_published');
  expect(await me.outcome('updatePost', edit({ groupId: randomUUID() }))).toBe(
    '400 fixed_once_published',
  );
  expect(await me.outcome('updatePost', edit({ photoKeys: [] }))).toBe('400 photo_required');
  expect(await me.outcome('updatePost', edit({ maxLendDays: null }))).toBe('400 lend_days_range');
});

test('the owner is warned once, the post expires, and renewing does not jump the feed', async () => {
  const town = await openTown();
  const [me, other] = [await town.signUp(), await town.signUp()];
  const old = await me.post({ title: 'Old lamp' });
  const warnings = async () =>
    (
      await town.ctx.db
        .selectFrom('notifications')
        .selectAll()
        .where('kind', '=', 'expiring')
        .execute()
    ).map(row => row.postId);

  await town.advance(27 * DAY_MS - HOUR_MS);
  expect(await warnings()).toEqual([]);
  await town.advance(2 * HOUR_MS);
  await me.post({ title: 'New lamp' });
  await town.advance(3 * DAY_MS);
  expect(await warnings()).toEqual([old.id]);
  expect(await other.feedTitles()).toEqual(['New lamp']);
  expect(await other.outcome('getPost', { params: { id: old.id } })).toBe('404 not_found');
  expect((await me.call('myPosts', { query: { shelf: 'expired' } })).items).toMatchObject([
    { id: old.id, expired: true },
  ]);

  expect(await me.call('renewPost', { params: { id: old.id } })).toMatchObject({
    expired: false,
    createdAt: old.createdAt,
  });
  expect(await other.feedTitles()).toEqual(['New lamp', 'Old lamp']);
});

test('expired posts leave the limit, and renewing one needs a free slot', async () => {
  const town = await openTown();
  const me = await town.signUp();
  const [expired] = await postMany(me, 20);
  await town.advance(31 * DAY_MS);
  await postMany(me, 20);
  expect(await me.outcome('renewPost', { params: { id: expired.id } })).toBe('409 post_limit');
});
