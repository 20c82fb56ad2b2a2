import { LIMITS } from '@giveaway/core';

export const JPEG_QUALITY = 0.85;

interface Size {
  width: number;
  height: number;
}

export function shrunkSize({ width, height }: Size): Size {
  const scale = Math.min(1, LIMITS.photoEdgePx / Math.max(width, height));
  const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}
