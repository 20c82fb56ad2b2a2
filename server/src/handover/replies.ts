import {
  DAY_MS,
  HANDOVER_LIMITS,
  type Handover,
  type Page,
  type Reply,
  type ReplyState,
} from '@giveaway/core';
import { sql, type RawBuilder } from 'kysely';
import { loadPeople, PERSON_COLUMNS, toPerson } from '../accounts/person';
import { findConversation, takesMessages } from '../chat/conversations';
import type { PostRow } from '../db/tables/posts';
import { isoTime, isoTimeOrNull, PAGE_PROBE, toPage } from '../platform/records';
import type { Scope } from '../platform/transaction';
import { holds } from '../visibility/check';
import { personVisibleTo } from '../visibility/people';
import { handoverCount } from './profile';
import { ratingChance } from './ratings';
import { mayReportNoShow } from './reservations';

const state: RawBuilder<ReplyState> = sql`case
  when posts."reservedForId" = users.id then 'chosen'
  when conversations.withdrew = 1 then 'withdrew'
  when exists (select 1 from "noShows" where "userId" = users.id and "postId" = posts.id) then 'noShow'
  else 'waiting' end`;

export async function listReplies(
  scope: Scope,
  postId: string,
  { cursor, onlyWaiting = false }: { cursor?: string; onlyWaiting?: boolean },
): Promise<Page<Reply>> {
  const recentNoShows = sql<number>`(select count(*) from "noShows" where "userId" = users.id
    and "noShows"."createdAt" > ${scope.now() - HANDOVER_LIMITS.noShowDays * DAY_MS})`;
  const rows = await scope.db
    .selectFrom('conversations')
    .innerJoin('posts', 'posts.id', 'conversations.postId')
    .innerJoin('users', 'users.id', 'conversations.visitorId')
    .innerJoin('messages', 'messages.seq', 'conversations.askedSeq')
    .leftJoin('chatSeats', join =>
      join
        .onRef('chatSeats.conversationId', '=', 'conversations.id')
        .onRef('chatSeats.userId', '=', 'conversations.ownerId'),
    )
    .select([...PERSON_COLUMNS, 'conversations.collect', 'conversations.collectSaidAt'])
    .select(['messages.seq', 'messages.conversationId', 'messages.text', 'messages.createdAt'])
    .select(['chatSeats.unread', state.as('state'), handoverCount.as('handovers')])
    .select(recentNoShows.as('recentNoShows'))
    .where('conversations.postId', '=', postId)
    .where('conversations.askedSeq', '>', Number(cursor ?? 0))
    .where(takesMessages)
    .$if(onlyWaiting, query => query.where(state, '=', 'waiting'))
    .orderBy('conversations.askedSeq')
    .limit(PAGE_PROBE)
    .execute();
  return toPage(rows, row => ({
    user: toPerson(row),
    conversationId: row.conversationId,
    askedAt: isoTime(row.createdAt),
    text: row.text,
    collect: row.collect,
    collectSaidAt: isoTimeOrNull(row.collectSaidAt),
    handovers: row.handovers,
    recentNoShows: row.recentNoShows,
    unreadCount: row.unread ?? 0,
    state: row.state,
  }));
}

type OwnersPart = Omit<Handover, 'conversationId' | 'ratingChance'>;

const HIDDEN_FROM_VISITORS: OwnersPart = {
  chosen: null,
  replyCount: 0,
  askIfCollected: false,
  mayReportNoShow: false,
  next: null,
};

async function ownersPart(scope: Scope, post: PostRow): Promise<OwnersPart> {
  const { replyCount } = await scope.db
    .selectFrom('conversations')
    .innerJoin('posts', 'posts.id', 'conversations.postId')
    .select(row => row.fn.countAll<number>().as('replyCount'))
    .where('conversations.postId', '=', post.id)
    .where('conversations.askedSeq', 'is not', null)
    .where(takesMessages)
    .executeTakeFirstOrThrow();
  const reservation = await scope.db
    .selectFrom('reservations')
    .select('checkAt')
    .where('postId', '=', post.id)
    .executeTakeFirst();
  const waiting = await listReplies(scope, post.id, { onlyWaiting: true });
  const chosenId = post.reservedForId;
  const showsChosen = chosenId && (await holds(scope, personVisibleTo(chosenId, post.ownerId)));
  return {
    chosen: showsChosen ? (await loadPeople(scope, [chosenId]))(chosenId) : null,
    replyCount,
    askIfCollected: reservation !== undefined && reservation.checkAt <= scope.now(),
    mayReportNoShow: mayReportNoShow(post, scope.now()),
    next: waiting.items[0] ?? null,
  };
}

export async function showHandover(
  scope: Scope,
  viewerId: string,
  post: PostRow,
): Promise<Handover> {
  const isOwner = viewerId === post.ownerId;
  const visitorId = isOwner ? post.reservedForId : viewerId;
  const conversation = visitorId ? await findConversation(scope, post.id, visitorId) : undefined;
  return {
    ...(isOwner ? await ownersPart(scope, post) : HIDDEN_FROM_VISITORS),
    conversationId: conversation?.lastMessageAt ? conversation.id : null,
    ratingChance: await ratingChance(scope, viewerId, post.id),
  };
}
