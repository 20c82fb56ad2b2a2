import type { PlaceKind, PlaceStatus } from '@giveaway/core';
import type { Generated, Selectable } from 'kysely';

interface PlacesTable {
  seq: Generated<number>;
  id: string;
  kind: PlaceKind;
  name: string;
  /** The name as the town search compares it. */
  nameKey: string;
  lat: number;
  lng: number;
  addressText: string;
  hours: string | null;
  startsAt: number | null;
  endsAt: number | null;
  /** When an event drops off the map; for other kinds, the far future. */
  shownUntil: number;
  status: PlaceStatus;
  /** Nobody, for an imported place. */
  suggestedBy: string | null;
  createdAt: number;
}
export type PlaceRow = Selectable<PlacesTable>;

export interface PlaceTables {
  places: PlacesTable;
}
