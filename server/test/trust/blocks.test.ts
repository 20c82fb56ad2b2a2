import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { openTown } from '../support';
import { ask, thread } from '../support/chat';
import { openSocket } from '../support/socket';
import { liveFully } from './life';
import { block, report } from './support';

const directions = ['the owner blocks', 'the visitor blocks'];

test.each(directions)('posts vanish and chats close both ways when %s', async direction => {
  const town = await openTown();
  const [ada, ben] = [await town.signUp(), await town.signUp()];
  const [chair, lamp] = [await ada.post({ title: 'Chair' }), await ada.post({ title: 'Lamp' })];
  const bike = await ben.post({ title: 'Bike' });
  const params = { id: await ask(ben, chair.id) };
  const [blocker, blocked] = direction === directions[0] ? [ada, ben] : [ben, ada];
  const sockets = [await openSocket(town, ada), await openSocket(town, ben)];

  await block(blocker, blocked);
  for (const socket of sockets) await socket.next('access:changed');
  expect(await ada.feedTitles()).toEqual(['Lamp', 'Chair']);
  expect(await ben.feedTitles()).toEqual(['Bike']);
  expect(await ben.outcome('startConversation', { body: { postId: lamp.id } })).toBe(
    '404 not_found',
  );
  expect(await ada.outcome('startConversation', { body: { postId: bike.id } })).toBe(
    '404 not_found',
  );
  for (const person of [ada, ben]) {
    expect(await person.outcome('sendMessage', { params, body: { text: 'Hi' } })).toMatch(/^40\d/);
    expect(await thread(person, params.id)).toMatchObject([{ text: 'Is it still there?' }]);
  }

  await blocked.call('unblockUser', { params: { userId: blocker.id } });
  expect(await ben.feedTitles()).toEqual(['Bike']);
  await blocker.call('unblockUser', { params: { userId: blocked.id } });
  expect(await ben.feedTitles()).toEqual(['Bike', 'Lamp', 'Chair']);
  expect(await ben.outcome('sendMessage', { params, body: { text: 'Hi' } })).toBe('200');
});

test('a block releases a reservation, while reporting and an earned rating still work', async () => {
  const town = await openTown();
  const { ada, ben, lamp, gift, message } = await liveFully(town);
  await block(ada, ben);

  expect(await ben.call('getPost', { params: lamp })).toMatchObject({
    status: 'active',
    reservedForId: null,
  });
  expect(await ben.call('rate', { params: gift, body: { stars: 1 } })).toMatchObject({ stars: 1 });
  expect(await report(ben, 'message', message.id)).toMatchObject({ status: 'open' });
  expect(await report(ben, 'user', ada.id)).toMatchObject({ status: 'open' });
});

test('the list holds my own blocks only, once each, and pages', async () => {
  const town = await openTown();
  const ada = await town.signUp();
  const others = [];
  for (let count = 0; count < 31; count++) others.push(await town.signIn());
  for (const other of [...others, others[0]]) await block(ada, other);
  const ben = await town.signUp();
  await block(ben, ada);

  const first = await ada.call('blockedUsers');
  const second = await ada.call('blockedUsers', { query: { cursor: first.nextCursor } });
  const ids = [...first.items, ...second.items].map(({ id }) => id);
  expect(ids.sort()).toEqual(others.map(({ id }) => id).sort());
  expect(second.nextCursor).toBeNull();
});

test('nobody blocks themselves or someone who does not exist', async () => {
  const ada = await (await openTown()).signUp();
  expect(await ada.outcome('blockUser', { params: { userId: ada.id } })).toBe('400 about_yourself');
  expect(await ada.outcome('blockUser', { params: { userId: randomUUID() } })).toBe(
    '404 not_found',
  );
});
