import { randomUUID } from 'node:crypto';
import { ApiError, DAY_MS, LIMITS } from '@giveaway/core';
import { sql } from 'kysely';
import type { ConversationRow } from '../db/tables/chat';
import { found, isRepeat } from '../platform/records';
import { signal } from '../platform/signal';
import type { Scope, Tx } from '../platform/transaction';
import { visiblePost } from '../posts/queries';
import { isActiveUser, type Condition } from '../visibility/people';
import { inAudience } from '../visibility/posts';
import { moveToTop } from './seats';

type Pair = Pick<ConversationRow, 'ownerId' | 'visitorId'>;

/** Broadcast: these people's view of the conversation is out of date. */
export const conversationChanged = signal<{ id: string; userIds: string[] }>('chat.changed');

const visitor = sql.ref<string>('conversations.visitorId');

/** For queries on "conversations" joined with "posts". */
export const takesMessages: Condition = sql`(${isActiveUser(visitor)} and ${inAudience(visitor)})`;

export function partnerOf({ ownerId, visitorId }: Pair, userId: string): string {
  return userId === ownerId ? visitorId : ownerId;
}

export function findConversation(
  { db }: Scope,
  postId: string,
  visitorId: string,
): Promise<ConversationRow | undefined> {
  return db
    .selectFrom('conversations')
    .selectAll()
    .where(row => row.and({ postId, visitorId }))
    .executeTakeFirst();
}

function conversationById({ db }: Scope, id: string): Promise<ConversationRow | undefined> {
  return db.selectFrom('conversations').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Answers 404 to anyone but its two people. */
export async function ownConversation(
  scope: Scope,
  userId: string,
  id: string,
): Promise<ConversationRow> {
  const row = await conversationById(scope, id);
  return found(row?.ownerId === userId || row?.visitorId === userId ? row : undefined);
}

export async function isClosed({ db }: Scope, conversationId: string): Promise<boolean> {
  const open = await db
    .selectFrom('conversations')
    .innerJoin('posts', 'posts.id', 'conversations.postId')
    .select('conversations.id')
    .where('conversations.id', '=', conversationId)
    .where(takesMessages)
    .executeTakeFirst();
  return !open;
}

async function assertMayStart(tx: Tx, visitorId: string): Promise<void> {
  const { starts } = await tx.db
    .selectFrom('conversations')
    .select(row => row.fn.countAll<number>().as('starts'))
    .where('visitorId', '=', visitorId)
    .where('createdAt', '>', tx.now() - DAY_MS)
    .executeTakeFirstOrThrow();
  if (starts >= LIMITS.conversationStartsPerDay) throw new ApiError('conversation_limit');
}

/** Finds or starts the visitor's conversation. A post that they may not see answers 404. */
export async function openConversation(
  tx: Tx,
  visitorId: string,
  postId: string,
  id: string = randomUUID(),
): Promise<ConversationRow> {
  const earlier = await conversationById(tx, id);
  if (earlier && isRepeat(earlier.visitorId, visitorId)) return earlier;
  const { ownerId, title } = await visiblePost(tx, visitorId, postId);
  if (ownerId === visitorId) throw new ApiError('own_post', 'postId');
  const existing = await findConversation(tx, postId, visitorId);
  if (existing) return existing;

  await assertMayStart(tx, visitorId);
  const conversation = await tx.db
    .insertInto('conversations')
    .values({ id, postId, ownerId, visitorId, postTitle: title, createdAt: tx.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
  await moveToTop(tx, id, visitorId, 0);
  return conversation;
}
