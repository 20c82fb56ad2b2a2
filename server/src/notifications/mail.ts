import { DAY_MS, LIMITS } from '@giveaway/core';
import type { Context } from '../platform/context';
import { signal } from '../platform/signal';
import type { Tx } from '../platform/transaction';
import { deliverable } from './inbox';
import { composeMail } from './mail-texts';
import { unsubscribeUrl } from './unsubscribe';

const SWEEP_MS = 10_000;
const MAILS_PER_DAY = LIMITS.alertPushesPerDay;
const ENTRIES_PER_MAIL = 30;

interface Batch {
  userId: string;
  ids: string[];
}

const sendMail = signal<Batch>('notifications.sendMail');

/** When the daily cap lets the next mail go, or undefined if it does so now. */
async function cappedUntil(tx: Tx, userId: string): Promise<number | undefined> {
  const recent = await tx.db
    .selectFrom('notificationMails')
    .select('sentAt')
    .where('userId', '=', userId)
    .where('sentAt', '>', tx.now() - DAY_MS)
    .orderBy('sentAt', 'desc')
    .execute();
  const oldest = recent[MAILS_PER_DAY - 1];
  return oldest && oldest.sentAt + DAY_MS;
}

/** Once one notification is due, all that wait for the same person go along in its mail. */
async function bundle(tx: Tx, userId: string): Promise<void> {
  const later = await cappedUntil(tx, userId);
  const waiting = await tx.db
    .updateTable('notifications')
    .set({ mailDueAt: later ?? null })
    .where('userId', '=', userId)
    .where('seenAt', 'is', null)
    .where('mailDueAt', 'is not', null)
    .returning('id')
    .execute();
  const ids = waiting.map(({ id }) => id).slice(-ENTRIES_PER_MAIL);
  if (later || ids.length === 0) return;
  await tx.enqueue(sendMail, { userId, ids });
}

async function bundleDue(ctx: Context): Promise<void> {
  const due = await ctx.db
    .selectFrom('notifications')
    .select('userId')
    .where('mailDueAt', '<=', ctx.now())
    .execute();
  for (const userId of new Set(due.map(row => row.userId))) {
    await ctx.transact(tx => bundle(tx, userId));
    await new Promise(setImmediate);
  }
}

/** Checks everything afresh, since a mail server that is down makes this run much later. */
async function send(ctx: Context, { userId, ids }: Batch): Promise<void> {
  const reader = await ctx.db
    .selectFrom('users')
    .select(['email', 'locale'])
    .where(row => row.and({ id: userId, notifyEmail: 1 }))
    .executeTakeFirst();
  const [newest, ...older] = await deliverable(ctx, userId, ids);
  if (!reader?.email || !newest) return;
  await ctx.mailer.send(
    composeMail(newest, older, {
      to: reader.email,
      locale: reader.locale,
      publicUrl: ctx.publicUrl,
      unsubscribeUrl: unsubscribeUrl(ctx, userId),
    }),
  );
  await ctx.db.insertInto('notificationMails').values({ userId, sentAt: ctx.now() }).execute();
}

export function mailUnseen(ctx: Context): void {
  ctx.jobs.every('notifications.bundleMail', SWEEP_MS, () => bundleDue(ctx));
  ctx.jobs.handle(sendMail, batch => send(ctx, batch));
}
