import { expect, test } from 'vitest';
import { openTown } from '../support';
import { liveFully } from './life';
import { moderatedTown } from './moderated';
import { block, groupOf, report } from './support';

test.each(['a block', 'a deletion'])(
  '%s cancels pending swaps and unstarted loans',
  async cause => {
    const town = await openTown();
    const { ada, ben, swap, loan } = await liveFully(town);
    await (cause === 'a block' ? block(ada, ben) : ada.call('deleteMe'));
    const statusIn = async (table, { id }) =>
      (await town.ctx.db.selectFrom(table).select('status').where('id', '=', id).execute())[0]
        .status;
    expect(await statusIn('swapProposals', swap)).toMatch(/withdrawn|declined/);
    expect(await statusIn('loans', loan)).toBe('cancelled');
  },
);

test('a loan that ends while its post is hidden does not unhide it', async () => {
  const { town, owner, visitor, undo, hide, seen } = await moderatedTown();
  const drill = await owner.post({ type: 'lend', maxLendDays: 5 });
  const today = new Date(town.now()).toISOString().slice(0, 10);
  const loan = await visitor.call('requestLoan', {
    params: drill,
    body: { startDate: today, endDate: today },
  });
  for (const step of ['acceptLoan', 'startLoan']) await owner.call(step, { params: loan });
  await undo(await hide(drill));
  expect((await seen(drill)).status).toBe('lent');

  const action = await hide(drill);
  await owner.call('returnLoan', { params: loan });
  expect((await seen(drill)).status).toBe('hidden');
  await undo(action);
  expect((await seen(drill)).status).toBe('active');
});

test('a group admin cannot overrule a moderator, whose log names no unreported group post', async () => {
  const { town, owner, visitor: admin, moderator, seen } = await moderatedTown();
  const group = await groupOf(town, [admin, owner]);
  const [first, second] = [
    await owner.post({ groupId: group.id }),
    await owner.post({ groupId: group.id, title: 'Secret' }),
  ];
  const filed = await report(admin, 'post', first.id);
  for (const { id } of [first, second])
    await admin.call('hideGroupPost', { params: { id: group.id, postId: id } });
  await moderator.call('hideReported', { params: filed });
  await admin.send('restoreGroupPost', { params: { id: group.id, postId: first.id } });
  expect((await seen(first)).status).toBe('hidden');
  const { items } = await moderator.call('moderationLog');
  expect(items.find(({ targetId }) => targetId === second.id)).toMatchObject({
    kind: 'groupHide',
    label: '',
  });
});

test('being the last admin never blocks deletion', async () => {
  const town = await openTown();
  const { ada, ben, group } = await liveFully(town);
  await ben.call('deleteMe');
  await town.settle();
  expect(await ada.call('getGroup', { params: group })).toMatchObject({
    memberCount: 1,
    adminIds: [ada.id],
  });
});

test('a group lists its posts to members only', async () => {
  const { town, owner, visitor, moderator } = await moderatedTown();
  const params = await groupOf(town, [owner], [visitor]);
  const { id } = await owner.post({ groupId: params.id });
  expect((await owner.call('groupPosts', { params })).items).toMatchObject([{ id }]);
  for (const outsider of [visitor, moderator]) {
    expect(await (await outsider.send('groupPosts', { params })).text()).not.toContain(id);
  }
});
