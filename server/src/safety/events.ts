import { signal } from '../platform/signal';

export interface Block {
  blockerId: string;
  blockedId: string;
}

/** Event, once the block is stored: end whatever is arranged between the two. */
export const userBlocked = signal<Block>('user.blocked');

/** Broadcast, after a block was made or lifted. */
export const blocksChanged = signal<Block>('blocks.changed');

/**
 * Event, once the account's status is "deleted": end what others have arranged with it. Its rows
 * and posts are still there; the purge removes them afterwards.
 */
export const accountDeleted = signal<{ userId: string }>('user.deleted');
