import type { Point } from '@giveaway/core';
import { signal } from '../platform/signal';
import type { Tx } from '../platform/transaction';
import type { PostChange } from '../posts/lifecycle';
import { isOpen } from '../posts/queries';
import { dropLapsedReasons } from './announce';
import { listExistingPosts } from './existing';
import { alertsOf, centredOn, changeAlert, placeOf } from './write';

/** Job. */
export const matchPost = signal<{ postSeq: number }>('alert.matchPost');

/** Moves the alerts of one Wanted post, or with `postId` null those centred on home. */
export async function moveAlerts(
  tx: Tx,
  userId: string,
  postId: string | null,
  centre: Point,
): Promise<void> {
  for (const alert of await alertsOf(tx, userId)) {
    if (
      alert.postId === postId &&
      (await changeAlert(tx, alert, { ...alert, ...centredOn(centre) }))
    ) {
      await tx.enqueue(listExistingPosts, { alertId: alert.id });
    }
  }
}

async function resumeAlerts(tx: Tx, userId: string, postId: string): Promise<void> {
  const alerts = await tx.db
    .updateTable('alerts')
    .set({ watchingSince: tx.now() })
    .where('userId', '=', userId)
    .where('postId', '=', postId)
    .returning('id')
    .execute();
  for (const { id } of alerts) await tx.enqueue(listExistingPosts, { alertId: id });
}

export async function followPost({ before, after, edited }: PostChange, tx: Tx): Promise<void> {
  const appeared = after.listed === 1 && !(before && isOpen(before, tx.now()));
  if (edited) await dropLapsedReasons(tx, after);
  if (appeared || (edited && after.listed)) await tx.enqueue(matchPost, { postSeq: after.seq });
  if (after.status === 'deleted') {
    await tx.db.deleteFrom('matchReasons').where('postSeq', '=', after.seq).execute();
  }

  if (!before || after.type !== 'wanted') return;
  if (edited) await moveAlerts(tx, after.ownerId, after.id, placeOf(after));
  if (appeared) await resumeAlerts(tx, after.ownerId, after.id);
}
