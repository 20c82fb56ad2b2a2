import type { MapTheme } from '@giveaway/core';

/** In points. Pictures have twice as many pixels, for sharp phone screens. */
export const TILE_SIZE = 256;

export interface Tile {
  theme: MapTheme;
  z: number;
  x: number;
  y: number;
}

export interface PixelBox {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** The tile with a margin, in points from the world's north-west corner. */
export function tileBox({ x, y }: Tile, margin: number): PixelBox {
  return {
    minX: x * TILE_SIZE - margin,
    minY: y * TILE_SIZE - margin,
    maxX: (x + 1) * TILE_SIZE + margin,
    maxY: (y + 1) * TILE_SIZE + margin,
  };
}

export const overlaps = (a: PixelBox, b: PixelBox): boolean =>
  a.minX <= b.maxX && a.maxX >= b.minX && a.minY <= b.maxY && a.maxY >= b.minY;
