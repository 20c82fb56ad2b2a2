import { randomInt } from 'node:crypto';
import {
  ApiError,
  DAY_MS,
  HOUR_MS,
  LIMITS,
  MINUTE_MS,
  type ErrorCode,
  type Locale,
} from '@giveaway/core';
import type { Context } from '../platform/context';
import type { Tx } from '../platform/transaction';

/** The limits per address also bound guessing: at most 100 tries a day against a million codes. */
const THROTTLES = [
  { column: 'emailHash', windowMs: HOUR_MS, codes: 6 },
  { column: 'emailHash', windowMs: DAY_MS, codes: 20 },
  // A street party signs up behind one router.
  { column: 'clientHash', windowMs: HOUR_MS, codes: 300 },
] as const;

const MAIL: Record<Locale, (code: string) => { subject: string; text: string }> = {
  en: code => ({
    subject: `${code} is your Giveaway code`,
    text: `Enter ${code} in the app to sign in. It works for ${LIMITS.codeMinutes} minutes.\nIf you did not ask for it, you can ignore this e-mail.`,
  }),
  de: code => ({
    subject: `${code} ist dein Giveaway-Code`,
    text: `Gib ${code} in der App ein, um dich anzumelden. Der Code gilt ${LIMITS.codeMinutes} Minuten.\nFalls du ihn nicht angefordert hast, ignoriere diese E-Mail.`,
  }),
};

async function assertNotThrottled(
  tx: Tx,
  hashes: Record<'emailHash' | 'clientHash', string>,
): Promise<void> {
  for (const { column, windowMs, codes } of THROTTLES) {
    const { sent } = await tx.db
      .selectFrom('signInCodes')
      .select(row => row.fn.countAll<number>().as('sent'))
      .where(column, '=', hashes[column])
      .where('createdAt', '>', tx.now() - windowMs)
      .executeTakeFirstOrThrow();
    if (sent >= codes) throw new ApiError('too_many_codes');
  }
}

export async function sendCode(
  ctx: Context,
  { email, client, locale }: { email: string; client: string; locale: Locale },
): Promise<void> {
  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
  const hashes = {
    emailHash: ctx.keyedHash('sign-in', email),
    clientHash: ctx.keyedHash('client', client),
  };
  const { seq } = await ctx.transact(async tx => {
    await assertNotThrottled(tx, hashes);
    return tx.db
      .insertInto('signInCodes')
      .values({
        ...hashes,
        codeHash: ctx.keyedHash(email, code),
        triesLeft: LIMITS.codeTries,
        createdAt: tx.now(),
      })
      .returning('seq')
      .executeTakeFirstOrThrow();
  });
  try {
    await ctx.mailer.send({ to: email, ...MAIL[locale](code) });
  } catch (cause) {
    // An outage must not use up the person's requests, nor void the code that they already have.
    await ctx.db.deleteFrom('signInCodes').where('seq', '=', seq).execute();
    throw new ApiError('mail_unavailable', undefined, { cause });
  }
}

/** Only the newest code counts, and only once. */
export async function spendCode(ctx: Context, email: string, code: string): Promise<void> {
  // The refusal is returned, since throwing it would roll back the spent try.
  const refusal = await ctx.transact(async (tx): Promise<ErrorCode | undefined> => {
    const newest = await tx.db
      .selectFrom('signInCodes')
      .selectAll()
      .where('emailHash', '=', ctx.keyedHash('sign-in', email))
      .orderBy('seq', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (!newest?.triesLeft || tx.now() >= newest.createdAt + LIMITS.codeMinutes * MINUTE_MS)
      return 'code_expired';
    const isRight = newest.codeHash === ctx.keyedHash(email, code);
    await tx.db
      .updateTable('signInCodes')
      .set({ triesLeft: isRight ? 0 : newest.triesLeft - 1 })
      .where('seq', '=', newest.seq)
      .execute();
    return isRight ? undefined : 'code_wrong';
  });
  if (refusal) throw new ApiError(refusal, 'code');
}

export async function forgetOldCodes(ctx: Context): Promise<void> {
  await ctx.db
    .deleteFrom('signInCodes')
    .where('createdAt', '<', ctx.now() - DAY_MS)
    .execute();
}
