import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  AREA_RADIUS_M,
  distanceLabel,
  fuzz,
  Grid,
  metresBetween,
  roundedDistanceKm,
  travel,
} from '../src';

const within = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map(n => n / 1e6);
const point = fc.record({
  lat: fc.oneof(within(-90, 90), within(89, 90), within(-90, -89)),
  lng: fc.oneof(within(-180, 180), fc.constantFrom(-180, 180, 179.9999, -179.9999)),
});
const seeded = { seed: 7, numRuns: 3000 };

test('the area circle always holds the exact point', () => {
  fc.assert(
    fc.property(point, within(0, 1), within(0, 1), (exact, far, turn) => {
      const draws = [far, turn];
      expect(
        metresBetween(
          exact,
          fuzz(exact, () => draws.shift()),
        ),
      ).toBeLessThanOrEqual(AREA_RADIUS_M);
    }),
    seeded,
  );
});

test('the cells around a circle hold every point in it', () => {
  const grid = new Grid(6000);
  fc.assert(
    fc.property(point, within(0, 1), within(0, 360), (centre, share, bearing) => {
      const cells = grid.cellsAround(centre, 12_000);
      expect(cells).toContain(grid.cellOf(travel(centre, 11_999 * share, bearing)));
      expect(cells.length).toBeLessThan(60);
    }),
    seeded,
  );
});

test.each([
  [0, '<1 km'],
  [999, '<1 km'],
  [1000, '1 km'],
  [1001, '1.5 km'],
  [2500, '2.5 km'],
  [2501, '3 km'],
])('%i m reads "%s"', (metres, label) => {
  expect(distanceLabel(roundedDistanceKm(metres), 'en')).toBe(label);
});
