import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { Client, jpeg, outcomeOf, signUp } from '../support';
import { ask } from '../support/chat';
import { runSql } from '../support/postgres';
import { openSocket } from '../support/socket';
import { twoProcesses } from './support';

/** One person, whose requests go to both processes in turn and all at once. */
async function personOnBoth(settings = {}) {
  const { env, east, west } = await twoProcesses(settings);
  const me = await signUp(east);
  const clients = [me, new Client(west, me.token)];
  async function tally(count, send) {
    const sent = Array.from({ length: count }, (_, n) => send(clients[n % 2], n));
    const counts = {};
    for (const outcome of await Promise.all(sent)) counts[outcome] = (counts[outcome] ?? 0) + 1;
    return counts;
  }
  return { env, east, west, me, tally };
}

test('the post limit holds across processes', async () => {
  const { tally } = await personOnBoth();
  const body = { type: 'wanted', title: 'Ladder' };
  expect(await tally(26, me => me.outcome('createPost', { body }))).toEqual({
    200: 20,
    '409 post_limit': 6,
  });
});

test('so do the limits on sign-in codes and on guessing one', async () => {
  const { tally } = await personOnBoth();
  const body = { email: 'ada@example.org' };
  expect(await tally(10, me => me.outcome('requestCode', { body }))).toEqual({
    200: 6,
    '429 too_many_codes': 4,
  });
  const guess = { body: { ...body, code: '000000' } };
  expect(await tally(8, me => me.outcome('verifyCode', guess))).toEqual({
    '400 code_wrong': 5,
    '400 code_expired': 3,
  });
});

test('so does the limit on uploads', async () => {
  const { env, me, tally } = await personOnBoth();
  await runSql(
    env.DATABASE_URL,
    `insert into photos (key, "uploaderId", thumbhash, "createdAt")
      select gen_random_uuid(), '${me.id}', '', ${Date.now()} from generate_series(1, 497)`,
  );
  const photo = await jpeg();
  expect(await tally(10, async me => outcomeOf(await me.sendPhoto(photo)))).toEqual({
    200: 3,
    '429 upload_limit': 7,
  });
});

test('so does the limit on reports', async () => {
  const { west, tally } = await personOnBoth();
  const body = { targetType: 'user', targetId: (await signUp(west)).id, reason: 'spam' };
  const report = me => me.outcome('createReport', { body });
  for (let round = 0; round < 6; round++) expect(await tally(8, report)).toEqual({ 200: 8 });
  expect(await tally(8, report)).toEqual({ 200: 2, '409 report_limit': 6 });
});

test('changes and exports share one budget, and reading has one in each process', async () => {
  const { tally } = await personOnBoth({ RATE_LIMIT_FACTOR: '0.01' });
  // Profile setup was the first of twelve changes.
  expect(await tally(16, me => me.outcome('updateMe', { body: {} }))).toEqual({
    200: 11,
    '429 too_fast': 5,
  });
  expect(await tally(2, me => me.outcome('exportMe'))).toEqual({ 200: 1, '429 export_limit': 1 });
  expect(await tally(62, me => me.outcome('getMe'))).toEqual({ 200: 60, '429 too_fast': 2 });
});

test('messages spend that budget on any socket', async () => {
  const { east, west, me, tally } = await personOnBoth({ RATE_LIMIT_FACTOR: '0.01' });
  const conversationId = await ask(me, (await (await signUp(west)).post()).id);
  const sockets = [await openSocket(east, me), await openSocket(west, me)];
  for (let n = 0; n < 14; n++)
    sockets[n % 2].send('message:send', { conversationId, id: randomUUID(), text: 'Hello' });

  const answers = async event =>
    (await Promise.all(sockets.map(socket => socket.received(event)))).flat();
  // Profile setup and asking were three of the twelve.
  expect(await answers('message:ack')).toHaveLength(9);
  expect((await answers('error')).map(({ error }) => error.code)).toEqual(
    Array(5).fill('too_fast'),
  );
  const message = { params: { id: conversationId }, body: { text: 'Hello' } };
  expect(await tally(2, me => me.outcome('sendMessage', message))).toEqual({ '429 too_fast': 2 });
});
