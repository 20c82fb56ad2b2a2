import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { SOCKET_CLOSE } from '@giveaway/core';
import { expect, inject, onTestFinished, test, vi } from 'vitest';
import { SESSION_COOKIE } from '../../src/http/viewer';
import { broadcastsMissed } from '../../src/platform/bus';
import { HEARTBEAT_MS, startHeartbeat } from '../../src/socket/heartbeat';
import { thread } from '../support/chat';
import { openSocket, SocketClient } from '../support/socket';
import { Town } from '../support/town';
import { scene } from './scene';

test('the handshake needs a session, and a cookie only from our own pages', async () => {
  const { town, ada } = await scene();
  const cookie = `${SESSION_COOKIE}=${ada.token}`;
  await expect(SocketClient.dial(town.url, {})).rejects.toThrow('401');
  await expect(
    SocketClient.dial(town.url, { cookie, origin: 'https://other.example' }),
  ).rejects.toThrow('403');
  await openSocket(town, { headers: { cookie, origin: town.url } });
});

test('a message is acknowledged, reaches the two only, and its reading is reported', async () => {
  const { town, ada, ben, cleo, chat: conversationId } = await scene();
  const [toAda, toBen, toCleo] = [
    await openSocket(town, ada),
    await openSocket(town, ben),
    await openSocket(town, cleo),
  ];
  const sent = { id: randomUUID(), conversationId, text: 'Hello' };
  toBen.send('message:send', sent);
  expect(await toBen.next('message:ack')).toMatchObject(sent);
  expect(await thread(ada, conversationId)).toHaveLength(2);
  expect(await toAda.next('message:new')).toMatchObject({ ...sent, senderId: ben.id });
  expect(await toAda.next('conversation:update')).toMatchObject({ unreadCount: 2 });

  toAda.send('read', { conversationId });
  expect(await toBen.next('read')).toEqual({ conversationId, userId: ada.id, position: 2 });
  toCleo.send('message:send', { ...sent, id: randomUUID() });
  expect(await toCleo.next('error')).toMatchObject({ error: { code: 'not_found' } });
  await town.settle();
  expect(await toCleo.received('message:new')).toEqual([]);
});

test('after a reconnect, the cursor gives what was missed and a resend changes nothing', async () => {
  const { town, ada, ben, chat: conversationId, inChat: params } = await scene();
  const sent = { id: randomUUID(), conversationId, text: 'Before' };
  const first = await openSocket(town, ben);
  first.send('message:send', sent);
  const { position: after } = await first.next<{ position: number }>('message:ack');
  await town.restart();
  await first.closed;
  for (const text of ['One', 'Two']) await ada.call('sendMessage', { params, body: { text } });

  const second = await openSocket(town, ben);
  second.send('message:send', sent);
  expect(await second.next('message:ack')).toMatchObject({ position: after });
  const { items } = await ben.call('messages', { params, query: { after } });
  expect(items.map(message => message.text)).toEqual(['Two', 'One']);
});

test.runIf(inject('postgresUrl'))('a message reaches a socket of another process', async () => {
  const { town, ada, ben, inChat: params } = await scene();
  const second = await Town.open({ DATABASE_URL: town.env.DATABASE_URL });
  onTestFinished(() => second.close());
  const socket = await openSocket(second, ada);
  await ben.call('sendMessage', { params, body: { text: 'Across' } });
  expect(await socket.next('message:new')).toMatchObject({ text: 'Across' });
});

test('a block reaches open sockets, and refuses their sends', async () => {
  const { town, ada, ben, chat: conversationId } = await scene();
  const socket = await openSocket(town, ben);
  await ada.call('blockUser', { params: { userId: ben.id } });
  await socket.next('access:changed');
  const id = randomUUID();
  socket.send('message:send', { id, conversationId, text: 'Hi' });
  expect(await socket.next('error')).toMatchObject({ id, error: { code: 'chat_closed' } });
});

test('sign-out and missed broadcasts close sockets', async () => {
  const { town, ada, ben } = await scene();
  const [toAda, toBen] = [await openSocket(town, ada), await openSocket(town, ben)];
  await ada.call('signOut');
  expect(await toAda.closed).toBe(SOCKET_CLOSE.signedOut);
  expect(await toBen.received('error')).toEqual([]);
  town.ctx.bus.deliverHere(broadcastsMissed.name, null);
  expect(await toBen.closed).toBe(SOCKET_CLOSE.reconnect);
});

test('malformed frames are refused and an oversized one closes its socket', async () => {
  const { town, ben } = await scene();
  const socket = await openSocket(town, ben);
  const frames = [
    '',
    '{',
    'null',
    '[]',
    '{"event":"constructor"}',
    '{"event":"read","data":7}',
    '{"event":"message:send","data":{"id":{}}}',
    Buffer.from([0, 255]),
  ];
  for (const frame of frames) {
    socket.raw.send(frame);
    expect(await socket.next('error')).toMatchObject({ error: { code: 'invalid' } });
  }
  socket.raw.send('x'.repeat(200_000));
  expect(await socket.closed).toBe(1009);
  await openSocket(town, ben);
});

test('frames per socket and sockets per person are limited', async () => {
  const { town, ben } = await scene();
  const socket = await openSocket(town, ben);
  for (let more = 1; more < 10; more++) await openSocket(town, ben);
  expect(await (await SocketClient.dial(town.url, ben.headers)).closed).toBe(SOCKET_CLOSE.tooMuch);

  for (let frame = 0; frame < 101; frame++) socket.send('ping');
  expect(await socket.next('error')).toMatchObject({ error: { code: 'too_fast' } });
  expect(socket.frames).toHaveLength(100);
  for (let frame = 0; frame < 201; frame++) socket.send('ping');
  expect(await socket.closed).toBe(SOCKET_CLOSE.tooMuch);
});

test('the heartbeat drops a socket that has gone silent, and keeps the others', async () => {
  const { town, ada, ben } = await scene();
  const [alive, silent] = [await openSocket(town, ada), await openSocket(town, ben)];
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const stop = startHeartbeat(town.server.fastify.websocketServer);
  silent.raw.pause();
  vi.advanceTimersByTime(HEARTBEAT_MS);
  await once(alive.raw, 'ping');
  await alive.received('error');
  vi.advanceTimersByTime(HEARTBEAT_MS);
  stop();
  vi.useRealTimers();
  silent.raw.resume();
  expect(await silent.closed).toBe(1006);
  expect(await alive.received('error')).toEqual([]);
});
