import { notificationText } from '@giveaway/core';
import { expect, it } from 'vitest';
import { ask } from '../support/chat';
import { openSocket } from '../support/socket';
import { openWatching } from './support';

it("sends a match once to each of the seeker's sockets, as the inbox has it", async () => {
  const { town, seeker, giver, inbox } = await openWatching();
  const [phone, laptop, others] = await Promise.all(
    [seeker, seeker, giver].map(person => openSocket(town, person)),
  );
  await giver.post({ title: 'Kids bike' });
  const { items } = await inbox();
  expect(items).toHaveLength(1);
  expect(await phone.received('notification:new')).toEqual(items);
  expect(await laptop.received('notification:new')).toEqual(items);
  expect(await others.received('notification:new')).toEqual([]);

  await seeker.call('markSeen', { body: {} });
  expect(await laptop.next('notification:seen')).toEqual({});
});

it('checks visibility again at delivery', async () => {
  const { town, seeker, giver, store } = await openWatching();
  const { id: postId } = await giver.post({ title: 'Oak chair' });
  await giver.call('blockUser', { params: { userId: seeker.id } });
  const socket = await openSocket(town, seeker);
  expect(await store({ kind: 'alert', postId })).toBe(true);
  await town.settle();
  expect(await socket.received('notification:new')).toEqual([]);
});

it('words what the server wrote into a chat as that news', async () => {
  const { seeker, giver, inbox } = await openWatching();
  const { id } = await giver.post({ title: 'Oak chair' });
  await ask(seeker, id);
  await giver.call('handOverPost', { params: { id }, body: { userId: null } });
  expect(notificationText((await inbox()).items[0], 'en')).toEqual({
    title: 'This one is gone. Thank you for writing.',
    body: 'Oak chair',
  });
});
