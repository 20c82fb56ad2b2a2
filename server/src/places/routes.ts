import { ApiError, boundsAround, type Bounds, type Place, type Point } from '@giveaway/core';
import { sql } from 'kysely';
import type { PlaceRow } from '../db/tables/places';
import type { Api } from '../http/api';
import type { Neighbour } from '../http/viewer';
import { PAGE_PROBE, toPage } from '../platform/records';
import type { Tx } from '../platform/transaction';
import { decidePlace, editPlace } from './curate';
import { placesIn } from './queries';
import { placeById, toPlace } from './rows';
import { suggestPlace } from './suggest';

/** Places are exact, so their distances from the exact home would give that away. */
function fuzzedHome({ approxHomeLat, approxHomeLng }: Neighbour): Point {
  return { lat: approxHomeLat ?? 0, lng: approxHomeLng ?? 0 };
}

function mayOpen(viewer: Neighbour, place: PlaceRow, now: number): boolean {
  if (viewer.role === 'moderator' || place.suggestedBy === viewer.id) return true;
  return place.status === 'approved' && place.shownUntil > now;
}

export function registerPlaces({ ctx, route }: Api): void {
  async function change(viewer: Neighbour, work: (tx: Tx) => Promise<PlaceRow>): Promise<Place> {
    return toPlace(await ctx.transact(work), fuzzedHome(viewer));
  }

  route('places', async ({ viewer, query: { kinds, cursor, ...box } }) => {
    const view =
      box.south === undefined
        ? boundsAround(fuzzedHome(viewer), viewer.radiusKm * 1000)
        : (box as Bounds);
    const page = await placesIn(ctx, { view, kinds, cursor });
    return { ...page, items: page.items.map(row => toPlace(row, fuzzedHome(viewer))) };
  });

  route('getPlace', async ({ viewer, params }) => {
    const place = await placeById(ctx, params.id);
    if (!mayOpen(viewer, place, ctx.now())) throw new ApiError('not_found');
    return toPlace(place, fuzzedHome(viewer));
  });

  route('suggestPlace', ({ viewer, body }) =>
    change(viewer, tx => suggestPlace(tx, viewer.id, body)),
  );

  route('suggestedPlaces', async ({ viewer, query }) => {
    const rows = await ctx.db
      .selectFrom('places')
      .selectAll()
      .where(sql<boolean>`status = 'suggested'`)
      .where('seq', '>', Number(query.cursor ?? 0))
      .orderBy('seq')
      .limit(PAGE_PROBE)
      .execute();
    return toPage(rows, row => ({
      ...toPlace(row, fuzzedHome(viewer)),
      suggestedBy: row.suggestedBy,
    }));
  });

  route('updatePlace', ({ viewer, params, body }) =>
    change(viewer, tx => editPlace(tx, viewer.id, params.id, body)),
  );
  route('approvePlace', ({ viewer, params }) =>
    change(viewer, tx => decidePlace(tx, viewer.id, params.id, 'approve')),
  );
  route('rejectPlace', ({ viewer, params }) =>
    change(viewer, tx => decidePlace(tx, viewer.id, params.id, 'reject')),
  );
}
