import { centreOfGeohash, geohash5Of, type Point } from '@giveaway/core';
import type { Api } from '../http/api';
import type { Neighbour } from '../http/viewer';
import { seqBefore } from '../platform/records';
import { pageOfCandidates, scanNearby } from '../posts/nearby';
import { searchPosts } from '../search/search-posts';

/** The app knows only its fuzzed home, so that point's cell also means "from home". */
function centreFor({ home, approxHomeLat, approxHomeLng }: Neighbour, geohash5?: string): Point {
  if (!geohash5) return home;
  const homes = [home, { lat: approxHomeLat ?? home.lat, lng: approxHomeLng ?? home.lng }];
  return homes.some(point => geohash5Of(point) === geohash5) ? home : centreOfGeohash(geohash5);
}

export function registerFeed({ ctx, route }: Api): void {
  route('feed', ({ viewer, query }) => {
    const nearby = {
      viewerId: viewer.id,
      centre: centreFor(viewer, query.geohash5),
      radiusKm: query.radiusKm ?? viewer.radiusKm,
      before: seqBefore(query.cursor),
      type: query.type,
      category: query.category,
    };
    return query.q
      ? searchPosts(ctx, nearby, { keywords: query.q, loose: query.loose ?? false })
      : pageOfCandidates(ctx, nearby, scanNearby(ctx, nearby));
  });
}
