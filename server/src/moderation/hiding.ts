import { HIDING_KINDS, type HidingKind, type ReportReason } from '@giveaway/core';
import type { PostRow } from '../db/tables/posts';
import type { ActionRow } from '../db/tables/trust';
import { notify } from '../notifications/notify';
import type { Tx } from '../platform/transaction';
import { changePost, returnToActive } from '../posts/lifecycle';
import { logAction, markUndone, standingActions } from './log';

interface Hiding {
  kind: HidingKind;
  actorId: string | null;
  reason?: ReportReason;
}

/** Hides a post, logs that, and tells its owner the reason but not who acted. */
export async function hidePost(tx: Tx, post: PostRow, hiding: Hiding): Promise<ActionRow> {
  const [earlier] = await standingActions(tx, post.id, HIDING_KINDS);
  if (post.status !== 'deleted') {
    if (post.status !== 'hidden') await changePost(tx, post, { status: 'hidden' });
    await notify(tx, {
      userId: post.ownerId,
      kind: 'postHidden',
      postId: post.id,
      detail: hiding.reason,
    });
  }
  return logAction(tx, {
    ...hiding,
    targetId: post.id,
    subjectId: post.ownerId,
    previous: earlier?.previous ?? post.status,
  });
}

async function restore(tx: Tx, post: PostRow, previous: string | null): Promise<void> {
  if (previous === 'done' || previous === 'lent') await changePost(tx, post, { status: previous });
  else await returnToActive(tx, post);
  await notify(tx, { userId: post.ownerId, kind: 'postRestored', postId: post.id });
}

/**
 * Undoes the hiding of one kind and says whether there was any. The post returns once no other
 * hiding stands, so that a group's admin cannot overrule a moderator.
 */
export async function unhidePost(
  tx: Tx,
  post: PostRow,
  { kind, actorId }: { kind: HidingKind; actorId: string },
): Promise<boolean> {
  const standing = await standingActions(tx, post.id, HIDING_KINDS);
  const lifted = standing.filter(action => action.kind === kind);
  for (const action of lifted) await markUndone(tx, action, actorId);
  if (lifted[0] && lifted.length === standing.length && post.status === 'hidden') {
    await restore(tx, post, lifted[0].previous);
  }
  return lifted.length > 0;
}
