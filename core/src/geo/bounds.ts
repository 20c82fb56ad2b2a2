import { reachInDegrees, wrapLongitude, type Point } from './distance';

/** A box on the map. It crosses ±180° where `west` is greater than `east`. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** A search of the map reaches this far from the middle of the view, which bounds its cost. */
const MAP_REACH_M = 60_000;

const widthOf = ({ west, east }: Bounds): number => east - west + (west > east ? 360 : 0);

export function centreOf(bounds: Bounds): Point {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lng: wrapLongitude(bounds.west + widthOf(bounds) / 2),
  };
}

export function contains({ south, west, north, east }: Bounds, { lat, lng }: Point): boolean {
  const isBetweenSides = west > east ? lng >= west || lng <= east : lng >= west && lng <= east;
  return isBetweenSides && lat >= south && lat <= north;
}

/** From a centre and a size in degrees, as map views report them. */
export function boundsAt(centre: Point, height: number, width: number): Bounds {
  const isAllAround = width >= 360;
  return {
    south: Math.max(-90, centre.lat - height / 2),
    west: isAllAround ? -180 : wrapLongitude(centre.lng - width / 2),
    north: Math.min(90, centre.lat + height / 2),
    east: isAllAround ? 180 : wrapLongitude(centre.lng + width / 2),
  };
}

/** The smallest box that holds the circle. */
export function boundsAround(centre: Point, metres: number): Bounds {
  const { north, east } = reachInDegrees(centre, metres);
  return boundsAt(centre, 2 * north, 2 * east);
}

/** The part of a view that is searched: all of it, or its middle. */
export function searchedPart(view: Bounds): { bounds: Bounds; isWhole: boolean } {
  const reach = boundsAround(centreOf(view), MAP_REACH_M);
  const isTooWide = widthOf(view) > widthOf(reach);
  const { west, east } = isTooWide ? reach : view;
  const south = Math.max(view.south, reach.south);
  const north = Math.min(view.north, reach.north);
  return { bounds: { south, west, north, east }, isWhole: !isTooWide && south === view.south };
}
