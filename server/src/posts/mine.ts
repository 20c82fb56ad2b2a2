import type { MyPost, Page, PostShelf, Received } from '@giveaway/core';
import { sql } from 'kysely';
import { PAGE_PROBE, seqBefore, toPage } from '../platform/records';
import type { Scope } from '../platform/transaction';
import { personVisibleTo, type Condition } from '../visibility/people';
import { postIsOpen } from '../visibility/posts';
import { selectPosts, toPost, type Onlooker } from './queries';

const ON_SHELF: Record<PostShelf | 'any', (now: number) => Condition> = {
  any: () => sql`posts.status <> 'deleted'`,
  active: postIsOpen,
  reserved: () => sql`posts.status in ('reserved', 'lent')`,
  done: () => sql`posts.status in ('done', 'hidden')`,
  expired: now => sql`(posts.status = 'active' and not ${postIsOpen(now)})`,
};

export async function listMyPosts(
  scope: Scope,
  viewer: Onlooker,
  { shelf, cursor }: Received<'myPosts', 'query'>,
): Promise<Page<MyPost>> {
  const now = scope.now();
  const rows = await selectPosts(scope)
    .select(post =>
      post
        .selectFrom('conversations')
        .select(reply => reply.fn.countAll<number>().as('count'))
        .whereRef('conversations.postId', '=', 'posts.id')
        .where('conversations.lastMessageAt', 'is not', null)
        .where(personVisibleTo(sql.ref('conversations.visitorId'), viewer.id))
        .as('replyCount'),
    )
    .where('posts.ownerId', '=', viewer.id)
    .where(ON_SHELF[shelf ?? 'any'](now))
    .where('posts.seq', '<', seqBefore(cursor))
    .orderBy('posts.seq', 'desc')
    .limit(PAGE_PROBE)
    .execute();
  return toPage(rows, row => ({ ...toPost(row, viewer, now), replyCount: row.replyCount ?? 0 }));
}
