import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { thread } from '../support/chat';
import { groupOf, openWithPair } from './support';

const chatsOf = async person => (await person.call('conversations')).items;

it('offers a new post to someone who asked, once however often it is sent', async () => {
  const { seeker, giver, ask } = await openWithPair();
  const wanted = await ask('bike');
  const offer = { id: randomUUID(), title: 'Kids bike', offerTo: [wanted.id, wanted.id] };
  expect((await giver.post(offer)).offerRefusal).toBeUndefined();
  await giver.post(offer);

  const chats = await chatsOf(seeker);
  expect(chats).toMatchObject([{ postId: wanted.id, unreadCount: 1 }]);
  expect(await thread(seeker, chats[0].id)).toMatchObject([
    { kind: 'offer', refId: offer.id, senderId: giver.id },
  ]);
});

it('publishes the post and says why when it cannot be offered', async () => {
  const { town, seeker, giver, ask } = await openWithPair();
  const [wanted, closed, notWanted] = [await ask('bike'), await ask('bike'), await seeker.post()];
  await seeker.call('deletePost', { params: { id: closed.id } });
  const outcome = async fields => {
    const { status, offerRefusal } = await giver.post(fields);
    return `${status} ${offerRefusal}`;
  };

  expect(await outcome({ offerTo: [closed.id] })).toBe('active not_found');
  expect(await outcome({ offerTo: [notWanted.id] })).toBe('active invalid');
  const groupId = await groupOf(town, giver);
  expect(await outcome({ offerTo: [wanted.id], groupId })).toBe('active offer_not_visible');
  await seeker.call('blockUser', { params: { userId: giver.id } });
  expect(await outcome({ offerTo: [wanted.id] })).toBe('active not_found');
  expect([await chatsOf(seeker), await chatsOf(giver)]).toEqual([[], []]);
});
