import type { Standing } from '@giveaway/core';
import type { PostRow } from '../db/tables/posts';

type PostState = Pick<PostRow, 'status' | 'listed' | 'reservedForId'>;

export function standingOf(
  { status, listed, reservedForId }: PostState,
  visitorId: string,
): Standing {
  const isChosen = reservedForId === visitorId;
  switch (status) {
    case 'active':
      return listed ? 'open' : 'expired';
    case 'reserved':
      return isChosen ? 'chosen' : 'taken';
    case 'lent':
      return isChosen ? 'borrowed' : 'lent';
    case 'done':
      return isChosen ? 'received' : 'gone';
    default:
      return 'gone';
  }
}
