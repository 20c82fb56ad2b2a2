import { ApiError, refusalsOf, storedPlaceSchema, type PlaceFields } from '@giveaway/core';
import type { PlaceRow } from '../db/tables/places';
import { signal } from '../platform/signal';
import type { Tx } from '../platform/transaction';
import { placeById, toColumns, toPlace } from './rows';

export interface PlaceChange {
  moderatorId: string;
  action: 'approve' | 'reject' | 'edit';
  before: PlaceRow;
  after: PlaceRow;
}

export const placeCurated = signal<PlaceChange>('placeCurated');

/** Also puts back the `before` of a change. */
export function savePlace(tx: Tx, { seq: _seq, id, ...columns }: PlaceRow): Promise<PlaceRow> {
  return tx.db
    .updateTable('places')
    .set(columns)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function decidePlace(
  tx: Tx,
  moderatorId: string,
  id: string,
  action: 'approve' | 'reject',
): Promise<PlaceRow> {
  const before = await placeById(tx, id);
  const status = action === 'approve' ? 'approved' : 'rejected';
  if (before.status === status) throw new ApiError('wrong_state');
  const after = await savePlace(tx, { ...before, status });
  await tx.emit(placeCurated, { moderatorId, action, before, after });
  return after;
}

export async function editPlace(
  tx: Tx,
  moderatorId: string,
  id: string,
  changes: Partial<PlaceFields>,
): Promise<PlaceRow> {
  const before = await placeById(tx, id);
  const edited = storedPlaceSchema.safeParse({ ...toPlace(before, before), ...changes });
  if (!edited.success) throw refusalsOf(edited.error)[0];
  const after = await savePlace(tx, { ...before, ...toColumns(edited.data) });
  await tx.emit(placeCurated, { moderatorId, action: 'edit', before, after });
  return after;
}
