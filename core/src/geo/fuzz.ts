import { travel, type Point } from './distance';
import { Grid } from './grid';

const MAX_OFFSET_M = 250;
const privacyGrid = new Grid(500);

/** The circle drawn around a fuzzed point always holds the exact one. */
export const AREA_RADIUS_M = 750;

/** The result depends on the exact point only through its cell, so it reveals no more than that. */
export function fuzz(exact: Point, random: () => number): Point {
  const centre = privacyGrid.centreOf(privacyGrid.cellOf(exact));
  return travel(centre, MAX_OFFSET_M * Math.sqrt(random()), 360 * random());
}

export function inSamePrivacyCell(first: Point, second: Point): boolean {
  return privacyGrid.cellOf(first) === privacyGrid.cellOf(second);
}
