import { HOUR_MS } from '@giveaway/core';
import type { Logger } from 'pino';
import { claimJobs, type ClaimedJob } from '../db/claim-jobs';
import type { Database } from '../db/database';
import { Listeners, signal, type Signal } from './signal';

const AT_ONCE = 8;
const POLL_MS = 1000;
/** How long the jobs of a process that died stay untouched. */
const LEASE_MS = 30_000;

/** Runs the jobs table. A job is retried until it succeeds and may run twice, so make it idempotent. */
export class Jobs {
  private readonly handlers = new Listeners<void>();
  private readonly intervals = new Map<string, number>();
  private readonly running = new Map<string, Promise<void>>();
  private claiming: Promise<void> = Promise.resolve();
  private claimWaiting = false;
  private timers: NodeJS.Timeout[] = [];

  constructor(
    private readonly database: Database,
    private readonly now: () => number,
    private readonly log: Logger,
  ) {}

  handle<Payload>(job: Signal<Payload>, run: (payload: Payload) => Promise<void>): void {
    this.handlers.on(job, run);
  }

  /** Runs in one process at a time, `intervalMs` after its last run ended. */
  every(name: string, intervalMs: number, run: () => Promise<void>): void {
    this.intervals.set(name, intervalMs);
    this.handle(signal<null>(name), run);
  }

  async start(): Promise<void> {
    for (const name of this.intervals.keys()) {
      await this.database.db
        .insertInto('jobs')
        .values({ id: name, name, payload: 'null', runAt: this.now() })
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
    this.timers = [
      setInterval(() => this.wake(), POLL_MS),
      setInterval(() => this.renewLeases().catch(this.report), LEASE_MS / 3),
    ];
    this.wake();
  }

  wake(): void {
    if (this.claimWaiting || this.timers.length === 0) return;
    this.claimWaiting = true;
    this.claiming = this.claiming.then(() => this.claim()).catch(this.report);
  }

  /** Resolves once nothing is due or running. */
  async drain(): Promise<void> {
    this.wake();
    for (let claiming; claiming !== this.claiming;) {
      await (claiming = this.claiming);
      await Promise.all(this.running.values());
    }
  }

  async stop(): Promise<void> {
    this.timers.splice(0).forEach(clearInterval);
    await this.drain();
  }

  private readonly report = (error: unknown): void =>
    this.log.error({ err: error }, 'jobs are held up');

  private async claim(): Promise<void> {
    this.claimWaiting = false;
    const now = this.now();
    const count = AT_ONCE - this.running.size;
    if (count <= 0) return;
    for (const job of await claimJobs(this.database, { now, leaseEnd: now + LEASE_MS, count })) {
      if (this.running.has(job.id)) continue;
      const run = this.run(job)
        .catch(this.report)
        .finally(() => {
          this.running.delete(job.id);
          this.wake();
        });
      this.running.set(job.id, run);
    }
  }

  private async run({ id, name, payload, attempts }: ClaimedJob): Promise<void> {
    const { db } = this.database;
    const reschedule = db.updateTable('jobs').where('id', '=', id);
    try {
      await this.handlers.call(name, JSON.parse(payload));
    } catch (error) {
      this.log.error({ err: error, job: name, attempts }, 'job failed');
      await reschedule
        .set({ runAt: this.now() + Math.min(1000 * 2 ** attempts, HOUR_MS) })
        .execute();
      return;
    }
    const interval = this.intervals.get(name);
    if (interval) await reschedule.set({ runAt: this.now() + interval, attempts: 0 }).execute();
    else await db.deleteFrom('jobs').where('id', '=', id).execute();
  }

  private async renewLeases(): Promise<void> {
    if (this.running.size === 0) return;
    const leaseEnd = this.now() + LEASE_MS;
    await this.database.db
      .updateTable('jobs')
      .set({ runAt: leaseEnd })
      .where('id', 'in', [...this.running.keys()])
      .where('runAt', '<', leaseEnd)
      .execute();
  }
}
