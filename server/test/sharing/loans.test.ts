import { DAY_MS } from '@giveaway/core';
import { expect, test } from 'vitest';
import { on, statusOf, threeNeighbours } from './setting';

const day = (ahead: number) => new Date(Date.now() + ahead * DAY_MS).toISOString().slice(0, 10);

async function lending() {
  const people = await threeNeighbours();
  const post = await people.ann.post({ type: 'lend', maxLendDays: 14 });
  const days = (first: number, last: number) => ({
    ...on(post),
    body: { startDate: day(first), endDate: day(last) },
  });
  return { ...people, post, days };
}

test('both dates count, and the period must be in order, ahead and short enough', async () => {
  const { ben, days } = await lending();
  expect(await ben.outcome('requestLoan', days(1, 15))).toBe('400 loan_too_long');
  expect(await ben.outcome('requestLoan', days(3, 2))).toBe('400 loan_ends_before_start');
  expect(await ben.outcome('requestLoan', days(-2, 2))).toBe('400 loan_in_past');
  expect(await ben.outcome('requestLoan', days(1, 14))).toBe('200');
  expect(await ben.outcome('requestLoan', days(2, 3))).toBe('409 loan_requested');
});

test('a loan is accepted, started and returned by the owner, and rated only then', async () => {
  const { ann, ben, cem, post, days } = await lending();
  const loan = on(await ben.call('requestLoan', days(0, 3)));
  const rating = { ...on(post), body: { stars: 4 } };
  expect(await ann.outcome('startLoan', loan)).toBe('409 wrong_state');
  for (const step of ['acceptLoan', 'startLoan', 'returnLoan'] as const) {
    expect(await ben.outcome(step, loan)).toBe('403 forbidden');
    expect(await cem.outcome(step, loan)).toBe('404 not_found');
  }
  expect(await ann.call('acceptLoan', loan)).toMatchObject({
    status: 'requested',
    acceptedAt: expect.any(String),
  });
  expect(await cem.outcome('requestLoan', days(3, 5))).toBe('409 loan_overlap');
  const next = on(await cem.call('requestLoan', days(4, 5)));
  await ann.call('acceptLoan', next);
  await ann.call('startLoan', loan);
  expect(await statusOf(ben, post)).toBe('lent');
  expect(await ann.outcome('startLoan', next)).toBe('409 loan_not_back');
  expect(await ben.outcome('cancelLoan', loan)).toBe('409 wrong_state');
  expect(await ben.outcome('rate', rating)).not.toBe('200');
  await ann.call('returnLoan', loan);
  expect(await statusOf(ben, post)).toBe('active');
  expect(await ben.outcome('rate', rating)).toBe('200');
});

test('of two overlapping loans accepted at once, one holds', async () => {
  const { ann, ben, cem, days } = await lending();
  const loans = [
    await ben.call('requestLoan', days(1, 3)),
    await cem.call('requestLoan', days(3, 5)),
  ];
  const outcomes = await Promise.all(loans.map(loan => ann.outcome('acceptLoan', on(loan))));
  expect(outcomes.sort()).toEqual(['200', '409 loan_overlap']);
});

test('a block and the post’s deletion cancel unstarted loans', async () => {
  const { ann, ben, cem, post, days } = await lending();
  const loans = [
    await ben.call('requestLoan', days(1, 2)),
    await cem.call('requestLoan', days(3, 4)),
  ];
  const statuses = () =>
    Promise.all(loans.map(async loan => (await ann.call('getLoan', on(loan))).status));
  await ben.call('blockUser', { params: { userId: ann.id } });
  expect(await statuses()).toEqual(['cancelled', 'requested']);
  await ann.call('deletePost', on(post));
  expect(await statuses()).toEqual(['cancelled', 'cancelled']);
});

test.each(['ann', 'ben'] as const)(
  '%s cancels an accepted loan, which frees its days',
  async side => {
    const scene = await lending();
    const { ann, ben, cem, days } = scene;
    const loan = on(await ben.call('requestLoan', days(1, 3)));
    await ann.call('acceptLoan', loan);
    expect(await scene[side].call('cancelLoan', loan)).toMatchObject({ status: 'cancelled' });
    expect(await ann.outcome('acceptLoan', on(await cem.call('requestLoan', days(1, 3))))).toBe(
      '200',
    );
  },
);

test('only a lend post can be borrowed', async () => {
  const { ann, ben, days } = await lending();
  const request = { ...days(1, 3), ...on(await ann.post()) };
  expect(await ben.outcome('requestLoan', request)).toBe('409 not_lendable');
});
