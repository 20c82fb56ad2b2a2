import type { Page, Post } from '@giveaway/core';
import type { Scope } from '../platform/transaction';
import { pageOfCandidates, scanNearby, type NearbyQuery } from '../posts/nearby';

export function searchPosts(
  scope: Scope,
  nearby: NearbyQuery,
  search: { keywords: string; loose: boolean },
): Promise<Page<Post>> {
  const keywords = search.keywords.toLowerCase().split(' ');
  return pageOfCandidates(scope, nearby, scanNearby(scope, nearby), post => {
    const text = `${post.title} ${post.description}`.toLowerCase();
    return !search.loose && keywords.every(keyword => text.includes(keyword));
  });
}
