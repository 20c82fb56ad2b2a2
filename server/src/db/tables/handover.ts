import type { Generated, Selectable } from 'kysely';

interface RatingsTable {
  seq: Generated<number>;
  id: string;
  postId: string;
  raterId: string;
  rateeId: string;
  stars: number;
  comment: string | null;
  createdAt: number;
}
export type RatingRow = Selectable<RatingsTable>;

export interface HandoverTables {
  /** One row for each side of a handover. It is what allows `userId` to rate `partnerId`. */
  handovers: {
    seq: Generated<number>;
    postId: string;
    userId: string;
    partnerId: string;
    createdAt: number;
  };
  noShows: { userId: string; postId: string; createdAt: number };
  /** One row for each reserved post. A reminder whose `id` is no longer here is out of date. */
  reservations: { postId: string; id: string; checkAt: number };
  ratings: RatingsTable;
}
