import type { Generated } from 'kysely';

export interface ChatTables {
  conversations: {
    seq: Generated<number>;
    id: string;
    postId: string;
    ownerId: string;
    visitorId: string;
    createdAt: number;
    /** Null until somebody has written. */
    lastMessageAt: number | null;
  };
}
