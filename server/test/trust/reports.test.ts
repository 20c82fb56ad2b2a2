import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@giveaway/core';
import { expect, test } from 'vitest';
import { openTown } from '../support';
import { ask, thread } from '../support/chat';
import { liveFully } from './life';
import { moderatorOf, queueOf, report, storedPhotos, tablesHolding } from './support';

async function scene() {
  const town = await openTown();
  const owner = await town.signUp({ name: 'Olga' });
  const post = await owner.post({ title: 'Fireworks' });
  const reporters = [await town.signUp(), await town.signUp(), await town.signUp()];
  const status = async () => (await owner.call('getPost', { params: post })).status;
  const allReport = () =>
    Promise.all(reporters.map(one => report(one, 'post', post.id, { reason: 'prohibited' })));
  return { town, owner, post, reporters, status, allReport, moderator: await moderatorOf(town) };
}

test('three distinct people hide a post, and its owner learns why but not who', async () => {
  const { owner, post, reporters, status, moderator } = await scene();
  for (const index of [0, 0, 0, 1]) await report(reporters[index], 'post', post.id);
  expect(await status()).toBe('active');
  await report(reporters[2], 'post', post.id);
  expect(await status()).toBe('hidden');
  expect(await reporters[0].feedTitles()).toEqual([]);
  expect((await queueOf(moderator))[0]).toMatchObject({ targetId: post.id, postHidden: true });

  const inbox = await owner.call('notifications');
  expect(inbox.items).toMatchObject([{ kind: 'postHidden', detail: 'spam' }]);
  for (const { id } of reporters) expect(JSON.stringify(inbox)).not.toContain(id);
});

test('dismissing restores the post, and the same people cannot hide it again until it changes', async () => {
  const { owner, post, status, allReport, moderator } = await scene();
  const [first] = await allReport();
  expect(await status()).toBe('hidden');
  await moderator.call('dismissReport', { params: first });
  expect(await status()).toBe('active');
  expect(await queueOf(moderator)).toEqual([]);

  const [again] = await allReport();
  expect(await status()).toBe('active');
  await moderator.call('dismissReport', { params: again });
  await owner.call('updatePost', { params: post, body: { title: 'More fireworks' } });
  await allReport();
  expect(await status()).toBe('hidden');
});

test('three other people can hide a post whose reports were dismissed', async () => {
  const { town, post, status, allReport, moderator } = await scene();
  await moderator.call('dismissReport', { params: (await allReport())[0] });
  for (let count = 0; count < 3; count++) await report(await town.signUp(), 'post', post.id);
  expect(await status()).toBe('hidden');
});

test('undoing the automatic hiding holds against the same people', async () => {
  const { status, allReport, moderator } = await scene();
  await allReport();
  const [hiding] = (await moderator.call('moderationLog')).items;
  expect(hiding).toMatchObject({ kind: 'autoHide', actor: null, label: 'Fireworks' });
  await moderator.call('undoAction', { params: hiding });
  await allReport();
  expect(await status()).toBe('active');
});

test('the owner cannot bring a hidden post back', async () => {
  const { owner, post, status, allReport } = await scene();
  await allReport();
  await owner.send('renewPost', { params: post });
  await owner.send('releasePost', { params: post });
  await owner.send('handOverPost', { params: post, body: { userId: null } });
  await owner.send('updatePost', { params: post, body: { title: 'Harmless' } });
  expect(await status()).toBe('hidden');
});

test('a snapshot outlives edits and deletion, and goes 30 days after the case closed', async () => {
  const { town, owner, post, reporters, moderator } = await scene();
  const [key] = post.photoKeys;
  const filed = await report(reporters[0], 'post', post.id);
  await owner.call('updatePost', { params: post, body: { title: 'Harmless' } });
  await owner.call('deletePost', { params: post });
  await town.advance(40 * DAY_MS);
  expect((await queueOf(moderator))[0].snapshot).toEqual({
    title: 'Fireworks',
    text: '',
    photoKeys: [key],
  });
  expect(await moderator.outcome('getPhoto', { params: { key } })).toBe('200');
  expect(await reporters[0].outcome('getPhoto', { params: { key } })).toBe('404 not_found');

  await moderator.call('dismissReport', { params: filed });
  await town.advance(29 * DAY_MS);
  await town.advance(2 * HOUR_MS);
  expect(await tablesHolding(town.ctx, /Fireworks/)).toEqual([]);
  expect(await storedPhotos(town.ctx)).toEqual([]);
});

test('a moderator sees one reported message and its photo, and nothing else of the chat', async () => {
  const { owner, post, reporters, moderator } = await scene();
  const [visitor, outsider] = reporters;
  const key = await visitor.upload();
  const id = await ask(visitor, post.id, { text: 'Look at this', photoKey: key });
  await visitor.call('sendMessage', { params: { id }, body: { text: 'Private matters' } });
  const [message] = await thread(owner, id);
  const body = { targetType: 'message', targetId: message.id, reason: 'harassment' };
  expect(await moderator.outcome('getPhoto', { params: { key } })).toBe('404 not_found');
  expect(await outsider.outcome('createReport', { body })).toBe('404 not_found');
  expect(await moderator.outcome('createReport', { body })).toBe('404 not_found');
  expect(await visitor.outcome('createReport', { body })).toBe('400 about_yourself');

  await owner.call('createReport', { body });
  expect(await queueOf(moderator)).toMatchObject([
    { subject: { id: visitor.id }, snapshot: { text: 'Look at this', photoKeys: [key] } },
  ]);
  expect(await moderator.outcome('getPhoto', { params: { key } })).toBe('200');
  expect(await moderator.outcome('messages', { params: { id } })).toBe('404 not_found');
});

test('a report on a person shows the ratings and groups that they wrote', async () => {
  const { ada, ben, moderator, groupPost } = await liveFully(await openTown());
  await report(ada, 'user', ben.id);
  expect((await queueOf(moderator)).at(-1).snapshot).toMatchObject({
    title: 'Ben',
    text: expect.stringMatching(/★★★★ Lovely\nElm Street/),
  });
  const body = { targetType: 'post', targetId: groupPost.id, reason: 'spam' };
  expect(await moderator.outcome('createReport', { body })).toBe('404 not_found');
});

test('a repeated id returns the report, also past the limit of 50 a day', async () => {
  const { town, post, reporters, moderator } = await scene();
  const [ada, ben] = reporters;
  const body = { id: randomUUID(), targetType: 'post', targetId: post.id, reason: 'other' };
  const first = await ada.call('createReport', { body });
  for (let count = 1; count < 50; count++) await report(ada, 'user', moderator.id);
  expect(await ada.call('createReport', { body })).toEqual(first);
  expect(await ben.outcome('createReport', { body })).toBe('409 id_taken');
  const fresh = { body: { ...body, id: randomUUID() } };
  expect(await ada.outcome('createReport', fresh)).toBe('409 report_limit');
  await town.advance(DAY_MS);
  expect(await ada.outcome('createReport', fresh)).toBe('200');
});
