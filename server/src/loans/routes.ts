import { memberLeft } from '../groups/membership';
import type { Api } from '../http/api';
import { postChanged } from '../posts/lifecycle';
import { accountDeleted, userBlocked } from '../safety/events';
import { listLoans, ownLoan, showLoan } from './queries';
import { requestLoan } from './request';
import { acceptLoan, cancelLoan, cancelLoansOf, returnLoan, startLoan } from './steps';

const STEPS = [
  ['acceptLoan', acceptLoan],
  ['startLoan', startLoan],
  ['returnLoan', returnLoan],
  ['cancelLoan', cancelLoan],
] as const;

export function registerLoans({ ctx, route }: Api): void {
  route('getLoan', ({ viewer, params }) => showLoan(ctx, viewer.id, params.id));
  route('loans', ({ viewer, params, query }) => listLoans(ctx, viewer.id, params.id, query.cursor));
  route('requestLoan', ({ viewer, params, body }) =>
    ctx.transact(async tx =>
      showLoan(tx, viewer.id, await requestLoan(tx, viewer.id, params.id, body)),
    ),
  );

  for (const [name, step] of STEPS) {
    route(name, ({ viewer, params }) =>
      ctx.transact(async tx => {
        await step(tx, await ownLoan(tx, viewer.id, params.id), viewer.id);
        return showLoan(tx, viewer.id, params.id);
      }),
    );
  }

  ctx.events.on(postChanged, async ({ after: { id: postId, ownerId, type, status } }, tx) => {
    if (type === 'lend' && (status === 'done' || status === 'deleted'))
      await cancelLoansOf(tx, ownerId, { postId });
  });
  ctx.events.on(accountDeleted, ({ userId }, tx) => cancelLoansOf(tx, userId));
  ctx.events.on(memberLeft, ({ userId, groupId }, tx) => cancelLoansOf(tx, userId, { groupId }));
  ctx.events.on(userBlocked, ({ blockerId, blockedId }, tx) =>
    cancelLoansOf(tx, blockerId, { partnerId: blockedId }),
  );
}
