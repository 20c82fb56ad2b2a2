import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@giveaway/core';
import { expect, test } from 'vitest';
import { TOWN_CENTRE, type Client } from '../support';
import { ask, thread } from '../support/chat';
import { openSocket } from '../support/socket';
import { scene } from './scene';

const listed = async (person: Client) => (await person.call('conversations')).items;

test('there is one conversation per post and visitor, also when started twice at once', async () => {
  const { ada, cleo, post } = await scene();
  const start = () => cleo.call('startConversation', { body: { postId: post.id } });
  const [first, second] = await Promise.all([start(), start()]);
  expect(second.id).toBe(first.id);
  expect(first).toMatchObject({
    externalChatId: first.id,
    participantIds: [ada.id, cleo.id],
    lastMessageAt: null,
  });
  expect((await listed(ada)).map(chat => chat.partner.displayName)).toEqual(['Ben']);
  expect(await ada.outcome('startConversation', { body: { postId: post.id } })).toBe(
    '403 own_post',
  );
});

test('a conversation does not exist for anyone but its two people', async () => {
  const { cleo, inChat: params } = await scene();
  for (const name of ['getConversation', 'messages', 'readConversation'] as const) {
    expect(await cleo.outcome(name, { params })).toBe('404 not_found');
  }
  expect(await cleo.outcome('sendMessage', { params, body: { text: 'Hi' } })).toBe('404 not_found');
});

test('thirty starts in any 24 hours; a repeat is answered before the limit', async () => {
  const { town, ada, ben, cleo, post, chat } = await scene();
  const posts = [];
  for (let n = 0; n < 32; n++)
    posts.push(await (n % 2 ? ada : cleo).post({ type: 'repair', photoKeys: [] }));
  const start = (postId: string, id?: string) =>
    ben.outcome('startConversation', { body: { postId, id } });
  const outcomes = await Promise.all(posts.map(({ id }) => start(id)));
  expect(outcomes.filter(outcome => outcome === '200')).toHaveLength(29);
  expect(await start(post.id, chat)).toBe('200');
  expect(await cleo.outcome('startConversation', { body: { postId: post.id, id: chat } })).toBe(
    '409 id_taken',
  );

  const refused = posts[outcomes.indexOf('409 conversation_limit')]?.id ?? '';
  await town.advance(DAY_MS);
  expect(await start(refused)).toBe('200');
  const { items, nextCursor } = await ben.call('conversations');
  const rest = await ben.call('conversations', { query: { cursor: nextCursor ?? '' } });
  expect(new Set([...items, ...rest.items].map(item => item.id)).size).toBe(31);
});

test('a lost response and its retries store one message', async () => {
  const { ada, ben, chat, inChat: params } = await scene();
  const body = { id: randomUUID(), text: 'Once' };
  const answers = await Promise.all([1, 2, 3].map(() => ben.call('sendMessage', { params, body })));
  expect(answers.map(answer => answer.position)).toEqual([2, 2, 2]);
  expect(await thread(ada, chat)).toHaveLength(2);
  expect(await ada.outcome('sendMessage', { params, body })).toBe('409 id_taken');
});

test('messages sent at once get positions without gaps', async () => {
  const { ada, ben, chat, inChat: params } = await scene();
  await Promise.all(
    [ada, ben, ada, ben, ada].map(who => who.call('sendMessage', { params, body: { text: 'Hi' } })),
  );
  expect((await thread(ada, chat)).map(message => message.position)).toEqual([1, 2, 3, 4, 5, 6]);
  expect(await ben.call('unreadMessages')).toEqual({ count: 3 });
});

test('a message has 1 to 2,000 characters as a person counts them', async () => {
  const { ben, inChat: params } = await scene();
  const send = (text?: string) => ben.outcome('sendMessage', { params, body: { text } });
  expect(await send(` ${'👨‍👩‍👧'.repeat(2000)} `)).toBe('200');
  for (const text of ['x'.repeat(2001), ' \n ', undefined])
    expect(await send(text)).toBe('400 message_length');
});

test('unread counts follow the read mark, which never moves back', async () => {
  const { ada, ben, cleo, post, chat, inChat: params } = await scene();
  const other = await ask(cleo, post.id);
  await ben.call('sendMessage', { params, body: { text: 'Hello?' } });
  const counts = async () => (await listed(ada)).map(item => [item.id, item.unreadCount]);
  expect(await counts()).toEqual([
    [chat, 2],
    [other, 1],
  ]);

  await ada.call('readConversation', { params, body: { position: 1 } });
  expect(await ada.call('unreadMessages')).toEqual({ count: 2 });
  await ada.call('readConversation', { params, body: { position: 99 } });
  await ada.call('readConversation', { params, body: { position: 1 } });
  expect(await counts()).toEqual([
    [chat, 0],
    [other, 1],
  ]);
  expect(await ben.call('getConversation', { params })).toMatchObject({ partnerReadPosition: 2 });
  const { items } = await ada.call('notifications');
  expect(items.filter(item => !item.seen).map(item => item.conversationId)).toEqual([other]);
});

test('a chat photo is its uploader’s own, and is served to the two only', async () => {
  const { ada, ben, cleo, inChat: params } = await scene();
  const body = { photoKey: await ben.upload() };
  expect(await ada.outcome('sendMessage', { params, body })).toBe('400 photo_unknown');
  expect(await ben.call('sendMessage', { params, body })).toMatchObject({ kind: 'photo', ...body });
  expect(await ada.outcome('getPhoto', { params: { key: body.photoKey } })).toBe('200');
  expect(await cleo.outcome('getPhoto', { params: { key: body.photoKey } })).toBe('404 not_found');
});

test('only the owner sends the exact spot', async () => {
  const { ada, ben, inChat: params } = await scene();
  expect(await ben.outcome('sendMessage', { params, body: { pin: true } })).toBe('403 forbidden');
  expect((await ada.call('sendMessage', { params, body: { pin: true } })).pin).toEqual(TOWN_CENTRE);
  const pin = { lat: 52.5, lng: 13.4 };
  expect(await ada.call('sendMessage', { params, body: { pin } })).toMatchObject({
    kind: 'pin',
    pin,
  });
});

test('an offered post is the sender’s own and visible to the recipient', async () => {
  const { ben, cleo, inChat: params } = await scene();
  const offer = (offeredPostId: string) =>
    ben.outcome('sendMessage', { params, body: { offeredPostId } });
  const own = await ben.post();
  expect(await offer(own.id)).toBe('200');
  expect(await offer((await cleo.post()).id)).toBe('403 forbidden');
  await ben.call('handOverPost', { params: { id: own.id }, body: {} });
  expect(await offer(own.id)).toBe('409 offer_not_visible');
});

test('the safety banner belongs to the first chat of a pair, whoever owns the post', async () => {
  const { ada, ben, cleo, chat } = await scene();
  const { id } = await ben.post();
  const banner = async (person: Client, id: string) =>
    (await person.call('getConversation', { params: { id } })).safetyBanner;
  expect(await banner(ada, await ask(ada, id))).toBe(false);
  expect(await banner(cleo, await ask(cleo, id))).toBe(true);
  expect([await banner(ada, chat), await banner(ben, chat)]).toEqual([true, true]);
});

test('a block closes the chat both ways, leaves it readable, and hides later edits', async () => {
  const { ada, ben, chat, params, inChat } = await scene();
  await ada.call('blockUser', { params: { userId: ben.id } });
  await ada.call('updatePost', { params, body: { title: 'Secret chair' } });
  for (const person of [ada, ben]) {
    expect(await person.outcome('sendMessage', { params: inChat, body: { text: 'Hi' } })).toBe(
      '403 chat_closed',
    );
    expect(await thread(person, chat)).toHaveLength(1);
  }
  expect(await listed(ben)).toMatchObject([
    { closed: true, post: { title: 'Wooden chair', photoKey: null, visible: false } },
  ]);
  const postId = (await ada.post()).id;
  expect(await ben.outcome('startConversation', { body: { postId } })).toBe('404 not_found');
});

test('a chat outlives its post, and a deleted account’s words vanish', async () => {
  const { ada, ben, chat, params, inChat } = await scene();
  await ada.call('deletePost', { params });
  await ada.call('sendMessage', { params: inChat, body: { text: 'Sorry, it broke' } });
  await ada.call('deleteMe');
  expect(
    (await thread(ben, chat)).map(message => [message.kind, message.code ?? message.text]),
  ).toEqual([
    ['text', 'Is it still there?'],
    ['system', 'gone'],
    ['removed', ''],
  ]);
  expect(await listed(ben)).toMatchObject([
    { closed: true, partner: { deleted: true, displayName: '' }, post: { title: '' } },
  ]);
});

test('an open chat is told to forget the words of a deleted account', async () => {
  const { town, ada, ben } = await scene();
  const socket = await openSocket(town, ben);
  await ada.call('deleteMe');
  expect(await socket.next('access:changed')).toEqual({});
});
