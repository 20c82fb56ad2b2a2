import { expect, test } from 'vitest';
import { groupOf, on, statusOf, threeNeighbours } from './setting';

const SWAP = { type: 'swap', wantsInExchange: 'A lamp' } as const;

async function proposed() {
  const people = await threeNeighbours();
  const [wanted, offered] = [await people.ann.post(SWAP), await people.ben.post()];
  const offer = { ...on(wanted), body: { offeredPostId: offered.id } };
  return { ...people, wanted, offered, offer, swap: await people.ben.call('proposeSwap', offer) };
}

test('accepting reserves both posts and declines the rest; both are handed over and rated', async () => {
  const { ann, ben, cem, wanted, offered, swap } = await proposed();
  const rival = await cem.call('proposeSwap', { ...on(wanted), body: { offeredText: 'Jam' } });
  await ann.call('acceptSwap', on(swap));
  expect([await statusOf(ben, wanted), await statusOf(ann, offered)]).toEqual([
    'reserved',
    'reserved',
  ]);
  expect(await cem.call('getSwapProposal', on(rival))).toMatchObject({ status: 'declined' });
  await ann.call('handOverPost', on(wanted));
  await ben.call('handOverPost', on(offered));
  expect(await ann.outcome('rate', { ...on(offered), body: { stars: 5 } })).toBe('200');
  expect(await ben.outcome('rate', { ...on(wanted), body: { stars: 5 } })).toBe('200');
});

test('each answer belongs to one side, and offers must be own, active and visible', async () => {
  const { ann, ben, cem, wanted, offered, offer, swap } = await proposed();
  expect(await ben.outcome('acceptSwap', on(swap))).toBe('403 forbidden');
  expect(await ben.outcome('declineSwap', on(swap))).toBe('403 forbidden');
  expect(await ann.outcome('withdrawSwap', on(swap))).toBe('403 forbidden');
  expect(await cem.outcome('getSwapProposal', on(swap))).toBe('404 not_found');
  expect((await cem.call('swapProposals', on(wanted))).items).toEqual([]);
  expect(await ben.outcome('proposeSwap', offer)).toBe('409 swap_pending');
  expect(await cem.outcome('proposeSwap', offer)).toBe('409 offer_unavailable');
  const secret = await ben.post({ groupId: (await groupOf(ben)).id });
  expect(await ben.outcome('proposeSwap', { ...offer, body: { offeredPostId: secret.id } })).toBe(
    '409 offer_not_visible',
  );
  await ben.call('handOverPost', on(offered));
  expect(await ann.outcome('acceptSwap', on(swap))).toBe('409 wrong_state');
  expect(await ben.outcome('proposeSwap', offer)).toBe('409 offer_unavailable');
});

test('one item accepted in two swaps at once goes to one', async () => {
  const { ann, ben, cem, offer, swap } = await proposed();
  const second = await ben.call('proposeSwap', { ...offer, ...on(await cem.post(SWAP)) });
  const outcomes = await Promise.all([
    ann.outcome('acceptSwap', on(swap)),
    cem.outcome('acceptSwap', on(second)),
  ]);
  expect(outcomes.sort()).toEqual(['200', '409 wrong_state']);
});

test.each(['releasePost', 'deletePost'] as const)('%s on one side frees the other', async route => {
  const { ann, ben, wanted, offered, swap } = await proposed();
  await ann.call('acceptSwap', on(swap));
  await ben.call(route, on(offered));
  expect(await statusOf(ann, wanted)).toBe('active');
});

test('a block ends pending proposals between the two only', async () => {
  const { ann, ben, cem, wanted, swap } = await proposed();
  const other = await cem.call('proposeSwap', { ...on(wanted), body: { offeredText: 'Jam' } });
  await ann.call('blockUser', { params: { userId: ben.id } });
  expect((await ben.call('getSwapProposal', on(swap))).status).toBe('withdrawn');
  expect((await cem.call('getSwapProposal', on(other))).status).toBe('pending');
});

test.each([
  ['declineSwap', 'ann', 'declined'],
  ['withdrawSwap', 'ben', 'withdrawn'],
] as const)('%s is final, and a repeated create does not undo it', async (answer, who, status) => {
  const { offer, swap, ...people } = await proposed();
  await people[who].call(answer, on(swap));
  const again = { ...offer, body: { ...offer.body, id: swap.id } };
  expect(await people.ben.call('proposeSwap', again)).toMatchObject({ id: swap.id, status });
  expect(await people.cem.outcome('proposeSwap', again)).toBe('409 id_taken');
  expect(await people.ann.outcome('acceptSwap', on(swap))).toBe('409 wrong_state');
});

test('a give post takes proposals, and a repair request does not', async () => {
  const { ann, ben } = await threeNeighbours();
  const body = { offeredText: 'Jam' };
  expect(await ben.outcome('proposeSwap', { ...on(await ann.post()), body })).toBe('200');
  expect(
    await ben.outcome('proposeSwap', { ...on(await ann.post({ type: 'repair' })), body }),
  ).toBe('409 not_swappable');
});
