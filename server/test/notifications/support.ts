import type { Client } from '../support';
import { notify, type NewNotification } from '../../src/notifications/notify';
import { openWithPair } from '../alerts/support';

/** A seeker with an alert for "bike", and a giver 3 km away. */
export async function openWatching() {
  const pair = await openWithPair();
  const { town, seeker, giver } = pair;
  await pair.watch({ keywords: 'bike' });

  async function inbox(person: Client = seeker) {
    await town.settle();
    return person.call('notifications');
  }

  /** The giver writes to the seeker about one of the seeker's posts. */
  async function openChat(title = 'Oak table') {
    const post = await seeker.post({ title });
    const { id } = await giver.call('startConversation', { body: { postId: post.id } });
    const write = (text: string) => giver.call('sendMessage', { params: { id }, body: { text } });
    return { id, post, write };
  }

  return {
    ...pair,
    inbox,
    openChat,
    store: (fields: Omit<NewNotification, 'userId'>) =>
      town.ctx.transact(tx => notify(tx, { userId: seeker.id, ...fields })),
    mails: () => town.mails.filter(mail => mail.headers?.['List-Unsubscribe']),
  };
}
