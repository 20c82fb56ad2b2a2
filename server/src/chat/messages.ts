import { randomUUID } from 'node:crypto';
import { ApiError, type NoticeCode, type NotificationKind } from '@giveaway/core';
import type { ConversationRow, MessageRow } from '../db/tables/chat';
import { notify } from '../notifications/notify';
import { signal } from '../platform/signal';
import type { Tx } from '../platform/transaction';
import { isClosed, partnerOf } from './conversations';
import { moveToTop } from './seats';

/** Broadcast. */
export const messageAdded = signal<{ id: string; userIds: string[] }>('chat.message');

/** Broadcast, to those whose devices still hold a deleted account's words. */
export const wordsErased = signal<{ userId: string }>('chat.wordsErased');

export type Content = Pick<MessageRow, 'kind'> &
  Partial<Pick<MessageRow, 'id' | 'text' | 'photoKey' | 'lat' | 'lng' | 'refId'>>;

type Addressed = Content &
  Pick<MessageRow, 'senderId' | 'recipientId'> &
  Partial<Pick<MessageRow, 'code' | 'pickupAt'>>;

async function append(tx: Tx, conversation: ConversationRow, content: Addressed): Promise<string> {
  const { id: conversationId, ownerId, visitorId } = conversation;
  const { id = randomUUID(), senderId, recipientId } = content;
  const update = tx.db.updateTable('conversations').where('id', '=', conversationId);
  const { position, askedSeq } = await update
    .set(row => ({ lastPosition: row('lastPosition', '+', 1), lastMessageAt: tx.now() }))
    .returning(['lastPosition as position', 'askedSeq'])
    .executeTakeFirstOrThrow();
  const { seq } = await tx.db
    .insertInto('messages')
    .values({ ...content, id, conversationId, position, createdAt: tx.now() })
    .returning('seq')
    .executeTakeFirstOrThrow();
  if (askedSeq === null && senderId === visitorId) await update.set({ askedSeq: seq }).execute();

  await moveToTop(tx, conversationId, recipientId, 1);
  if (senderId) await moveToTop(tx, conversationId, senderId, 0);
  await tx.broadcast(messageAdded, { id, userIds: [ownerId, visitorId] });
  return id;
}

/** Adds someone's message or card and notifies the other side. Returns the message's id. */
export async function addMessage(
  tx: Tx,
  conversation: ConversationRow,
  senderId: string,
  content: Content,
): Promise<string> {
  const { id: conversationId, postId } = conversation;
  if (await isClosed(tx, conversationId)) throw new ApiError('chat_closed');
  const recipientId = partnerOf(conversation, senderId);
  const id = await append(tx, conversation, { ...content, senderId, recipientId });
  await notify(tx, {
    userId: recipientId,
    kind: 'chat',
    actorId: senderId,
    postId,
    conversationId,
  });
  return id;
}

export interface Notice {
  code: NoticeCode;
  /** The person to whom it is news. The other side sees it too, but not as unread. */
  recipientId: string;
  pickupAt?: number | null;
  /** The kind of notification; `chat` unless given, and none for null. */
  notifyAs?: NotificationKind | null;
}

/** Adds a system message. A closed conversation stays silent. */
export async function addNotice(
  tx: Tx,
  conversation: ConversationRow,
  { notifyAs = 'chat', ...notice }: Notice,
): Promise<void> {
  if (await isClosed(tx, conversation.id)) return;
  await append(tx, conversation, { ...notice, kind: 'system', senderId: null });
  if (!notifyAs) return;
  await notify(tx, {
    userId: notice.recipientId,
    kind: notifyAs,
    actorId: partnerOf(conversation, notice.recipientId),
    postId: conversation.postId,
    conversationId: conversation.id,
    detail: notice.code,
  });
}

/** For a deleted account: empties all that it wrote, and leaves the other side's messages. */
export async function eraseChatsOf(tx: Tx, userId: string): Promise<void> {
  await tx.db
    .updateTable('messages')
    .set({ kind: 'removed', text: '', photoKey: null, lat: null, lng: null, refId: null })
    .where('senderId', '=', userId)
    .execute();
  await tx.db
    .updateTable('conversations')
    .set({ postTitle: '' })
    .where('ownerId', '=', userId)
    .execute();
  const partners = await tx.db
    .selectFrom('chatSeats as own')
    .innerJoin('chatSeats as other', 'other.conversationId', 'own.conversationId')
    .select('other.userId')
    .distinct()
    .where('own.userId', '=', userId)
    .where('other.userId', '!=', userId)
    .execute();
  for (const partner of partners) await tx.broadcast(wordsErased, partner);
  await tx.db.deleteFrom('chatSeats').where('userId', '=', userId).execute();
}
