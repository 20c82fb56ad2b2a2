import { ApiError } from '@giveaway/core';
import { sql } from 'kysely';
import type { MembershipRow } from '../db/tables/groups';
import { notify } from '../notifications/notify';
import { found } from '../platform/records';
import type { Scope, Tx } from '../platform/transaction';
import { isActiveUser } from '../visibility/people';
import type { SeatAction } from './joining';
import { changeSeat, requireAdmin, seatOf } from './membership';

/** Who would run the group without this person: another admin, else the longest-standing member. */
function nextInCharge({ db }: Scope, seat: MembershipRow): Promise<MembershipRow | undefined> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where('groupId', '=', seat.groupId)
    .where('status', '=', 'member')
    .where('userId', '<>', seat.userId)
    .orderBy(isActiveUser(sql.ref('memberships.userId')), 'desc')
    .orderBy('isAdmin', 'desc')
    .orderBy('seq')
    .limit(1)
    .executeTakeFirst();
}

/** Declines a request or removes a member; on oneself, withdraws the request or leaves. */
export async function removeMember(tx: Tx, action: SeatAction): Promise<void> {
  const { groupId, actorId, userId } = action;
  if (actorId !== userId) await requireAdmin(tx, groupId, actorId);
  const seat = found(await seatOf(tx, groupId, userId));
  if (seat.status === 'removed') return;
  if (seat.isAdmin && !(await nextInCharge(tx, seat))?.isAdmin) throw new ApiError('last_admin');
  await changeSeat(tx, seat, { status: 'removed', isAdmin: 0 });
  if (actorId === userId) return;
  const kind = seat.status === 'pending' ? 'groupDeclined' : 'groupRemoved';
  await notify(tx, { userId, groupId, kind });
}

async function handOverGroup(tx: Tx, seat: MembershipRow): Promise<void> {
  const { groupId } = seat;
  const heir = await nextInCharge(tx, seat);
  if (!heir) {
    await tx.db.deleteFrom('memberships').where('groupId', '=', groupId).execute();
    await tx.db
      .updateTable('groups')
      .set({ name: '', nameKey: '', description: '' })
      .where('id', '=', groupId)
      .execute();
  } else if (!heir.isAdmin) {
    await changeSeat(tx, heir, { isAdmin: 1 });
    await notify(tx, { userId: heir.userId, groupId, kind: 'groupAdmin' });
  }
}

/** For a deleted account, which being the last admin never holds up. */
export async function leaveAllGroups(tx: Tx, userId: string): Promise<void> {
  const seats = await tx.db
    .deleteFrom('memberships')
    .where('userId', '=', userId)
    .returningAll()
    .execute();
  for (const seat of seats) {
    await changeSeat(tx, seat, { status: 'removed' });
    if (seat.isAdmin) await handOverGroup(tx, seat);
  }
}
