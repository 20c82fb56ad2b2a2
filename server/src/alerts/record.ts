import { flag } from '../db/columns';
import type { Tx } from '../platform/transaction';
import type { Found } from '../search/matcher';

/** An alert that matches a post. */
export interface Hit extends Found {
  postSeq: number;
  userId: string;
  alertSeq: number;
}

/** Puts hits on their owners' lists of matches. Doing so twice changes nothing. */
export async function recordHits(tx: Tx, hits: Hit[]): Promise<void> {
  if (hits.length === 0) return;
  await tx.db
    .insertInto('matches')
    .values(
      hits.map(({ userId, postSeq }) => ({
        userId,
        postSeq,
        settled: 0 as const,
        createdAt: tx.now(),
      })),
    )
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await tx.db
    .insertInto('matchReasons')
    .values(
      hits.map(({ postSeq, userId, alertSeq, loose, word }) => ({
        postSeq,
        userId,
        alertSeq,
        loose: flag(loose),
        word,
      })),
    )
    .onConflict(conflict =>
      conflict.columns(['postSeq', 'userId', 'alertSeq']).doUpdateSet(reason => ({
        loose: reason.ref('excluded.loose'),
        word: reason.ref('excluded.word'),
      })),
    )
    .execute();
}
