import { ApiError, type Page, type Person } from '@giveaway/core';
import { PERSON_COLUMNS, toPerson } from '../accounts/person';
import { found, PAGE_PROBE, toPage } from '../platform/records';
import type { Scope, Tx } from '../platform/transaction';
import { blocksChanged, userBlocked } from './events';
import { currentAccountOf, isCarriedOver } from './former-accounts';

async function accountsOf(tx: Tx, userId: string): Promise<string[]> {
  found(await tx.db.selectFrom('users').select('id').where('id', '=', userId).executeTakeFirst());
  return [...new Set([userId, await currentAccountOf(tx, userId)])];
}

export async function block(tx: Tx, blockerId: string, userId: string): Promise<void> {
  const accounts = await accountsOf(tx, userId);
  if (accounts.includes(blockerId)) throw new ApiError('about_yourself');
  for (const blockedId of accounts) {
    const added = await tx.db
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: tx.now() })
      .onConflict(conflict => conflict.doNothing())
      .returning(['blockerId', 'blockedId'])
      .executeTakeFirst();
    if (!added) continue;
    await tx.emit(userBlocked, added);
    await tx.broadcast(blocksChanged, added);
  }
}

export async function unblock(tx: Tx, blockerId: string, userId: string): Promise<void> {
  const lifted = await tx.db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', 'in', await accountsOf(tx, userId))
    .returning(['blockerId', 'blockedId'])
    .execute();
  for (const pair of lifted) await tx.broadcast(blocksChanged, pair);
}

/** Someone who rejoined stays "deleted user" here: a block must not give their new name away. */
export async function listBlocked(
  { db }: Scope,
  blockerId: string,
  cursor = '0',
): Promise<Page<Person>> {
  const offset = Number(cursor);
  const rows = await db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(PERSON_COLUMNS)
    .where('blockerId', '=', blockerId)
    .where(row => row.not(isCarriedOver))
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('blockedId')
    .limit(PAGE_PROBE)
    .offset(offset)
    .execute();
  return toPage(
    rows.map((row, index) => ({ ...row, seq: offset + index + 1 })),
    toPerson,
  );
}
