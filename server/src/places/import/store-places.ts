import { createHash } from 'node:crypto';
import type { PlaceFields } from '@giveaway/core';
import type { Tx } from '../../platform/transaction';
import { toColumns, type PlaceContent } from '../rows';

const ROWS_PER_INSERT = 500;

/**
 * The same kind, name, spot (to about a metre) and start give the same id. A second import thus
 * adds nothing, and does not bring back what a moderator has since corrected or removed.
 */
function importedId({ kind, nameKey, lat, lng, startsAt }: PlaceContent): string {
  const identity = JSON.stringify([kind, nameKey, lat.toFixed(5), lng.toFixed(5), startsAt]);
  const hex = createHash('sha256').update(identity).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** Returns how many of the places are new. */
export async function storePlaces(tx: Tx, places: PlaceFields[]): Promise<number> {
  let added = 0;
  for (let start = 0; start < places.length; start += ROWS_PER_INSERT) {
    const rows = places
      .slice(start, start + ROWS_PER_INSERT)
      .map(toColumns)
      .map(content => ({
        ...content,
        id: importedId(content),
        status: 'approved' as const,
        createdAt: tx.now(),
      }));
    const { numInsertedOrUpdatedRows } = await tx.db
      .insertInto('places')
      .values(rows)
      .onConflict(conflict => conflict.column('id').doNothing())
      .executeTakeFirstOrThrow();
    added += Number(numInsertedOrUpdatedRows);
  }
  return added;
}
