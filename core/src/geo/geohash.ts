import geohash from 'ngeohash';
import type { Point } from './distance';

export function geohash5Of({ lat, lng }: Point): string {
  return geohash.encode(lat, lng, 5);
}

export function centreOfGeohash(hash: string): Point {
  const { latitude, longitude } = geohash.decode(hash);
  return { lat: latitude, lng: longitude };
}
