import type { Api } from '../http/api';
import { nearbyFor, pageOfCandidates, scanNearby } from '../posts/nearby';
import { searchPosts } from '../search/search-posts';

export function registerFeed({ ctx, route }: Api): void {
  route('feed', ({ viewer, query }) => {
    const nearby = nearbyFor(viewer, query);
    return query.q
      ? searchPosts(ctx, nearby, { keywords: query.q, loose: query.loose ?? false })
      : pageOfCandidates(ctx, nearby, scanNearby(ctx, nearby));
  });
}
