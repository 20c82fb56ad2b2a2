import {
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
  reachInDegrees,
  wrapLongitude,
  type Point,
} from './distance';

/** More than any row of a 500 m grid has, so that a cell's number is unique. */
const COLUMN_SLOTS = 100_000;

/**
 * A fixed global grid of nearly square cells. Each row has its own number of columns, so cells
 * keep their size at every latitude and meet exactly at ±180°.
 */
export class Grid {
  private readonly rows: number;

  constructor(readonly cellMetres: number) {
    this.rows = Math.round((Math.PI * EARTH_RADIUS_M) / cellMetres);
  }

  cellOf(point: Point): number {
    const row = this.rowAt(point.lat);
    const columns = this.columnsIn(row);
    const column = Math.floor(((wrapLongitude(point.lng) + 180) / 360) * columns) % columns;
    return row * COLUMN_SLOTS + column;
  }

  centreOf(cell: number): Point {
    const row = Math.floor(cell / COLUMN_SLOTS);
    const column = cell % COLUMN_SLOTS;
    return { lat: this.middleOf(row), lng: ((column + 0.5) / this.columnsIn(row)) * 360 - 180 };
  }

  /** Every cell that may hold a point within the circle. */
  cellsAround(centre: Point, metres: number): number[] {
    const { north, east } = reachInDegrees(centre, metres);
    return this.cellsInBox(
      { lat: centre.lat - north, lng: centre.lng - east },
      { lat: centre.lat + north, lng: centre.lng + east },
    );
  }

  /** Every cell that touches the box. Longitudes may run past ±180°, with west below east. */
  cellsInBox(southWest: Point, northEast: Point): number[] {
    const cells: number[] = [];
    for (let row = this.rowAt(southWest.lat); row <= this.rowAt(northEast.lat); row++) {
      const columns = this.columnsIn(row);
      const first = Math.floor(((southWest.lng + 180) / 360) * columns);
      const last = Math.floor(((northEast.lng + 180) / 360) * columns);
      for (let column = first; column <= Math.min(last, first + columns - 1); column++) {
        cells.push(row * COLUMN_SLOTS + (((column % columns) + columns) % columns));
      }
    }
    return cells;
  }

  private rowAt(lat: number): number {
    return Math.max(0, Math.min(this.rows - 1, Math.floor(((lat + 90) / 180) * this.rows)));
  }

  private middleOf(row: number): number {
    return ((row + 0.5) / this.rows) * 180 - 90;
  }

  private columnsIn(row: number): number {
    return Math.round(2 * this.rows * Math.cos(this.middleOf(row) * RADIANS_PER_DEGREE));
  }
}
