import type { LoanStatus, SwapStatus } from '@giveaway/core';
import type { Generated, Selectable } from 'kysely';

export interface SharingTables {
  swapProposals: {
    seq: Generated<number>;
    id: string;
    postId: string;
    ownerId: string;
    proposerId: string;
    conversationId: string;
    offeredPostId: string | null;
    offeredText: string | null;
    status: SwapStatus;
    createdAt: number;
  };
  loans: {
    seq: Generated<number>;
    id: string;
    postId: string;
    ownerId: string;
    borrowerId: string;
    conversationId: string;
    /** YYYY-MM-DD, which sorts as text. Both days count. */
    startDate: string;
    endDate: string;
    status: LoanStatus;
    acceptedAt: number | null;
    createdAt: number;
  };
  identities: {
    provider: 'google' | 'apple';
    subject: string;
    userId: string;
    /** Which of our client ids the provider answered; Apple wants it named again to revoke. */
    clientId: string;
    /** Apple's, kept only to revoke it when the account is deleted. */
    refreshToken: string | null;
    createdAt: number;
  };
  signInNonces: { nonce: string; expiresAt: number };
}

export type SwapRow = Selectable<SharingTables['swapProposals']>;
export type LoanRow = Selectable<SharingTables['loans']>;
