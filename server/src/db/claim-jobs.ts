import type { Database } from './database';

export interface ClaimedJob {
  id: string;
  name: string;
  payload: string;
  attempts: number;
}

/** Takes due jobs by moving them to `leaseEnd`, when they fall due again unless finished. */
export function claimJobs(
  { db, engine }: Database,
  { now, leaseEnd, count }: { now: number; leaseEnd: number; count: number },
): Promise<ClaimedJob[]> {
  return db
    .with(
      cte => cte('due').materialized(),
      query =>
        query
          .selectFrom('jobs')
          .select('id')
          .where('runAt', '<=', now)
          .orderBy('runAt')
          .limit(count)
          .$if(engine === 'postgres', due => due.forUpdate().skipLocked()),
    )
    .updateTable('jobs')
    .set(job => ({ runAt: leaseEnd, attempts: job('attempts', '+', 1) }))
    .where('id', 'in', query => query.selectFrom('due').select('id'))
    .returning(['id', 'name', 'payload', 'attempts'])
    .execute();
}
