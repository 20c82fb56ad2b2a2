import { ApiError, DAY_MS, LIMITS } from '@giveaway/core';
import type { Updateable } from 'kysely';
import { flag } from '../db/columns';
import type { Tables } from '../db/database';
import type { PostRow } from '../db/tables/posts';
import { notify } from '../notifications/notify';
import { releasePhotos } from '../photos/usage';
import { signal } from '../platform/signal';
import type { Tx } from '../platform/transaction';
import { postIsOpen } from '../visibility/posts';
import { isOpen } from './queries';

export const POST_LIFE_MS = LIMITS.postLifeDays * DAY_MS;

export interface PostChange {
  /** Absent for a post that was just published. */
  before?: PostRow;
  after: PostRow;
  /** Set when the owner changed its text, photos or place. */
  edited?: boolean;
}

/** Event, for every write to a post: publishing, edits, any change of status, expiry, renewal. */
export const postChanged = signal<PostChange>('post.changed');

/** The one way to write to a post. Read `before` in the same transaction. */
export async function changePost(
  tx: Tx,
  before: PostRow,
  changes: Updateable<Tables['posts']>,
): Promise<PostRow> {
  const { status = before.status, expiresAt = before.expiresAt } = changes;
  const after = await tx.db
    .updateTable('posts')
    .set({
      ...changes,
      listed: flag(isOpen({ status, expiresAt }, tx.now())),
      ...(expiresAt !== before.expiresAt && { expiryWarned: 0 }),
    })
    .where('seq', '=', before.seq)
    .returningAll()
    .executeTakeFirstOrThrow();
  await tx.emit(postChanged, { before, after, edited: changes.editedAt !== undefined });
  return after;
}

export async function hasFreeSlot(tx: Tx, ownerId: string): Promise<boolean> {
  const { open } = await tx.db
    .selectFrom('posts')
    .select(post => post.fn.countAll<number>().as('open'))
    .where('ownerId', '=', ownerId)
    .where(postIsOpen(tx.now()))
    .executeTakeFirstOrThrow();
  return open < LIMITS.activePosts;
}

/** After a release, a loan's return or unhiding. Without a free slot it is parked as expired. */
export async function returnToActive(tx: Tx, post: PostRow): Promise<PostRow> {
  const fits = await hasFreeSlot(tx, post.ownerId);
  if (!fits) await notify(tx, { userId: post.ownerId, kind: 'parked', postId: post.id });
  return changePost(tx, post, {
    status: 'active',
    reservedForId: null,
    pickupAt: null,
    expiresAt: fits
      ? Math.max(post.expiresAt, tx.now() + LIMITS.daysAfterReturn * DAY_MS)
      : tx.now(),
  });
}

export async function renewPost(tx: Tx, post: PostRow): Promise<PostRow> {
  if (post.status !== 'active') throw new ApiError('wrong_state');
  if (!isOpen(post, tx.now()) && !(await hasFreeSlot(tx, post.ownerId)))
    throw new ApiError('post_limit');
  return changePost(tx, post, { expiresAt: tx.now() + POST_LIFE_MS });
}

/** Leaves a stub with the title, so that chats, ratings and reports survive. */
export async function deletePost(tx: Tx, post: PostRow): Promise<PostRow> {
  await releasePhotos(tx, 'post', post.id);
  return changePost(tx, post, {
    status: 'deleted',
    description: '',
    wantsInExchange: null,
    photoKeys: '[]',
    thumbhash: null,
    exactLat: post.approxLat,
    exactLng: post.approxLng,
  });
}
