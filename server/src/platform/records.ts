import { ApiError, LIMITS, type Page } from '@giveaway/core';

/** Ask for this many rows: the one past the page shows that another page follows. */
export const PAGE_PROBE = LIMITS.pageSize + 1;

/** The `seq` below which a newest-first list goes on. */
export function seqBefore(cursor: string | undefined): number {
  return cursor ? Number(cursor) : Number.MAX_SAFE_INTEGER;
}

export function toPage<Row extends { seq: number }, Item>(
  rows: Row[],
  toItem: (row: Row) => Item,
  size: number = LIMITS.pageSize,
): Page<Item> {
  const shown = rows.slice(0, size);
  const last = rows.length > shown.length ? shown.at(-1) : undefined;
  return { items: shown.map(toItem), nextCursor: last ? String(last.seq) : null };
}

/** What is missing and what may not be seen answer alike. */
export function found<Row>(row: Row | undefined | null): Row {
  if (row == null) throw new ApiError('not_found');
  return row;
}

/** Whether a create repeats the caller's own earlier one. Someone else's id is refused. */
export function isRepeat(earlierCreatorId: string | null | undefined, callerId: string): boolean {
  if (earlierCreatorId === undefined) return false;
  if (earlierCreatorId !== callerId) throw new ApiError('id_taken', 'id');
  return true;
}

export function isoTime(milliseconds: number): string {
  return new Date(milliseconds).toISOString();
}

export function isoTimeOrNull(milliseconds: number | null): string | null {
  return milliseconds === null ? null : isoTime(milliseconds);
}
