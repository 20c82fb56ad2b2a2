import { DAY_MS, SOCKET_CLOSE } from '@giveaway/core';
import { expect, test } from 'vitest';
import { ask } from '../support/chat';
import { runCommand } from '../support/process';
import { openSocket } from '../support/socket';
import { moderatedTown } from './moderated';
import { block, moderatorOf, queueOf, report, suspend } from './support';

test('hiding is logged, tells the owner the reason, and can be undone once', async () => {
  const { town, owner, visitor, moderator, undo, seen, post } = await moderatedTown();
  const filed = await report(visitor, 'post', post.id);
  const action = await moderator.call('hideReported', {
    params: filed,
    body: { reason: 'unsafe' },
  });
  expect(await visitor.feedTitles()).toEqual([]);
  expect((await owner.call('notifications')).items).toMatchObject([
    { kind: 'postHidden', detail: 'unsafe' },
  ]);
  expect(await moderator.outcome('dismissReport', { params: filed })).toBe('409 wrong_state');
  expect((await moderator.call('moderationLog')).items).toMatchObject([
    { kind: 'hide', actor: { id: moderator.id }, subject: { id: owner.id }, undoneAt: null },
  ]);

  await town.advance(40 * DAY_MS);
  expect((await undo(action)).undoneAt).not.toBeNull();
  expect(await visitor.feedTitles()).toEqual([post.title]);
  expect(Date.parse((await seen(post)).expiresAt)).toBeGreaterThan(town.now() + 6.9 * DAY_MS);
  expect(await queueOf(moderator)).toMatchObject([{ id: filed.id, snapshot: null }]);
  expect(await moderator.outcome('undoAction', { params: action })).toBe('409 wrong_state');
});

test('unhiding puts a reservation or a handover back, unless a block came between', async () => {
  const { owner, visitor, undo, hide, seen, post } = await moderatedTown();
  const given = await owner.post();
  for (const { id } of [post, given]) {
    await ask(visitor, id);
    await owner.call('reservePost', { params: { id }, body: { userId: visitor.id } });
  }
  await owner.call('handOverPost', { params: given });
  for (const one of [post, given]) await undo(await hide(one));
  expect(await seen(post)).toMatchObject({ status: 'reserved', reservedForId: visitor.id });
  expect(await seen(given)).toMatchObject({ status: 'done' });

  const action = await hide(post);
  await block(owner, visitor);
  expect((await seen(post)).status).toBe('hidden');
  await undo(action);
  expect(await seen(post)).toMatchObject({ status: 'active', reservedForId: null });
});

test('undo never brings back a post that its owner deleted', async () => {
  const { owner, undo, hide, post } = await moderatedTown();
  const action = await hide(post);
  await owner.call('deletePost', { params: post });
  await undo(action);
  expect(await owner.outcome('getPost', { params: post })).toBe('404 not_found');
});

test('undoing a dismissal hides the post again and reopens its reports', async () => {
  const { town, moderator, undo, seen, post } = await moderatedTown();
  for (let count = 0; count < 3; count++) await report(await town.signUp(), 'post', post.id);
  await undo(await moderator.call('dismissReport', { params: (await queueOf(moderator))[0] }));
  expect((await seen(post)).status).toBe('hidden');
  expect(await queueOf(moderator)).toHaveLength(3);
});

test('a suspension holds at once, is explained by mail, and can be undone', async () => {
  const { town, owner, visitor, moderator, undo, post } = await moderatedTown();
  const socket = await openSocket(town, owner);
  const filed = await report(visitor, 'user', owner.id, { reason: 'harassment' });
  expect(await moderator.outcome('hideReported', { params: filed })).toBe('409 not_a_post');
  const action = await moderator.call('suspendReported', { params: filed });

  expect(await socket.closed).toBe(SOCKET_CLOSE.signedOut);
  expect(await owner.outcome('getMe')).toBe('403 suspended');
  expect(await visitor.feedTitles()).toEqual([]);
  await town.settle();
  expect(town.mails.at(-1)).toMatchObject({
    to: owner.email,
    text: expect.stringContaining('harassment'),
  });
  expect(town.mails.at(-1).text).not.toContain('Vic');
  await expect(town.signIn(owner.email)).rejects.toThrow('suspended');

  await undo(action);
  expect(await owner.outcome('getMe')).toBe('200');
  expect(await visitor.feedTitles()).toEqual([post.title]);
});

test('an account stays suspended until every suspension is undone', async () => {
  const { owner, visitor, moderator, undo, post } = await moderatedTown();
  const filed = await report(visitor, 'post', post.id);
  const actions = [
    await suspend(moderator, owner),
    await moderator.call('suspendReported', { params: filed }),
  ];
  await undo(actions[0]);
  expect(await owner.outcome('getMe')).toBe('403 suspended');
  await undo(actions[1]);
  expect(await owner.outcome('getMe')).toBe('200');
});

test('moderators neither see nor judge what is about themselves', async () => {
  const { town, visitor, moderator } = await moderatedTown();
  const colleague = await moderatorOf(town);
  const filed = await report(visitor, 'post', (await moderator.post()).id);
  expect(await queueOf(moderator)).toEqual([]);
  expect(await moderator.outcome('dismissReport', { params: filed })).toBe('404 not_found');
  const action = await colleague.call('hideReported', { params: filed });
  expect((await moderator.call('moderationLog')).items).toEqual([]);
  expect(await moderator.outcome('undoAction', { params: action })).toBe('404 not_found');
});

test('changes to a place are logged and undone, the newest first', async () => {
  const { visitor, moderator, undo } = await moderatedTown();
  const body = {
    kind: 'freeshop',
    name: 'Shelf',
    addressText: 'Elm Street 1',
    lat: 52.52,
    lng: 13.4,
  };
  const params = await visitor.call('suggestPlace', { body });
  await moderator.call('updatePlace', { params, body: { name: 'Book shelf' } });
  await moderator.call('approvePlace', { params });
  await moderator.call('rejectPlace', { params });
  const { items } = await moderator.call('moderationLog');
  expect(items.map(({ kind }) => kind)).toEqual(['rejectPlace', 'approvePlace', 'editPlace']);
  expect(await moderator.outcome('undoAction', { params: items[1] })).toBe('409 undo_newer_first');

  const states = [];
  for (const action of items) {
    await undo(action);
    const { status, name } = await moderator.call('getPlace', { params });
    states.push(`${status} ${name}`);
  }
  expect(states).toEqual(['approved Book shelf', 'suggested Book shelf', 'suggested Shelf']);
});

test('only the operator’s command makes a moderator, while the server runs', async () => {
  const { town, visitor } = await moderatedTown();
  await visitor.send('updateMe', { body: { role: 'moderator' } });
  expect(await visitor.outcome('openReports')).toBe('403 forbidden');
  const run = (...args) => runCommand(['moderator', ...args], town.env);

  expect((await run('add', ` ${visitor.email.toUpperCase()} `)).code).toBe(0);
  expect(await visitor.outcome('openReports')).toBe('200');
  expect((await run('remove', visitor.email)).code).toBe(0);
  expect(await visitor.outcome('openReports')).toBe('403 forbidden');
  expect(await run('add', 'nobody@example.org')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No account has the address nobody@example.org'),
  });
});
