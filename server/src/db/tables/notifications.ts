import type { NotificationKind } from '@giveaway/core';
import type { Generated } from 'kysely';

export interface NotificationTables {
  notifications: {
    seq: Generated<number>;
    id: string;
    userId: string;
    kind: NotificationKind;
    actorId: string | null;
    postId: string | null;
    conversationId: string | null;
    groupId: string | null;
    detail: string | null;
    onceKey: string | null;
    createdAt: number;
    seenAt: number | null;
  };
}
