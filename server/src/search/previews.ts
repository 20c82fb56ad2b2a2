import { isOffer, type Page, type Post } from '@giveaway/core';
import { isFiller, isOnlyFiller, suggestKeywords } from '@giveaway/core/words';
import { sql } from 'kysely';
import type { Scope } from '../platform/transaction';
import { pageOfCandidates, type NearbyQuery } from '../posts/nearby';
import { scanPlan } from './candidates';
import { match, readQuery, readText } from './matcher';
import { planForAnyOf } from './plans';
import { findPosts } from './search-posts';

const NOTHING: Page<Post> = { items: [], nextCursor: null };

/** Other people's offers that an alert with these keywords would match. */
export async function offersFor(
  scope: Scope,
  nearby: NearbyQuery,
  keywords: string,
): Promise<Page<Post>> {
  if (isOnlyFiller(keywords)) return NOTHING;
  return findPosts(scope, nearby, {
    query: readQuery(keywords),
    loose: false,
    accepts: post => isOffer(post.type) && post.ownerId !== nearby.viewerId,
  });
}

/** Other people's Wanted posts that ask for this thing, going by their public titles alone. */
export async function wantedFor(
  scope: Scope,
  around: NearbyQuery,
  { q: title, groupId }: { q: string; groupId?: string },
): Promise<Page<Post>> {
  const nearby = { ...around, type: 'wanted' } as const;
  const offer = readText(title);
  const terms = [...offer.terms.keys()].filter(term => !isFiller(term));
  const plan = planForAnyOf(scope, terms);
  if (groupId) plan.condition = sql`posts."groupId" = ${groupId} and ${plan.condition}`;
  const candidates = scanPlan(scope, nearby, plan);
  return pageOfCandidates(scope, nearby, candidates, post => {
    const keywords = suggestKeywords(post.title).join(' ');
    if (keywords === '' || post.ownerId === nearby.viewerId) return false;
    return match(readQuery(keywords), offer)?.loose === false;
  });
}
