import { setImmediate as letOthersRun } from 'node:timers/promises';
import { metresBetween } from '@giveaway/core';
import { sql } from 'kysely';
import { isAmong, newestWithTerms } from '../db/index-tables';
import type { Scope } from '../platform/transaction';
import { scanNearby, type NearbyQuery } from '../posts/nearby';
import { POST_GRIDS } from '../posts/place';
import type { Condition } from '../visibility/people';

const FIRST_SCAN = 128;
const LARGEST_SCAN = 2048;

/** How to narrow the posts before the matcher reads them. */
export interface Plan {
  /** Each is a list of hashed terms of which every result has at least one. */
  leads: number[][];
  /** Holds for every result, as a condition on the table "posts". */
  condition: Condition;
}

/** Batches of `seq`, newest first, with the first one already read. */
interface Source {
  first: number[];
  rest: AsyncIterable<number[]>;
  /** The share of all posts that it lists, judged by its first batch. */
  density: number;
}

async function* scanTerms(
  scope: Scope,
  nearby: NearbyQuery,
  terms: number[],
): AsyncGenerator<number[]> {
  const cells = POST_GRIDS.largeCell.cellsAround(nearby.centre, nearby.radiusKm * 1000);
  let { before } = nearby;
  for (let count = FIRST_SCAN; ; count = Math.min(count * 2, LARGEST_SCAN)) {
    const found = await newestWithTerms(scope, { terms, cells, before, count });
    yield found;
    const oldest = found[count - 1];
    if (!oldest) return;
    before = oldest;
    await letOthersRun();
  }
}

async function open(scan: AsyncGenerator<number[]>): Promise<Source> {
  const first: number[] = (await scan.next()).value ?? [];
  const span = (first[0] ?? 0) - (first.at(-1) ?? 0) + 1;
  return { first, rest: scan, density: first.length / span };
}

/** The shortest list to walk: that of the rarest keyword, or simply all posts in a small circle. */
async function sparsestSource(
  scope: Scope,
  nearby: NearbyQuery,
  leads: number[][],
): Promise<Source> {
  const sources: Source[] = [];
  for (const terms of leads) {
    const source = await open(scanTerms(scope, nearby, terms));
    if (source.first.length < FIRST_SCAN) return source;
    sources.push(source);
  }
  sources.push(await open(scanNearby(scope, nearby)));
  return sources.reduce((best, source) => (source.density < best.density ? source : best));
}

async function narrow(
  scope: Scope,
  nearby: NearbyQuery,
  condition: Condition,
  batch: number[],
): Promise<number[]> {
  if (batch.length === 0) return [];
  const { type, category, centre, radiusKm } = nearby;
  let query = scope.db
    .selectFrom('posts')
    .select(['seq', 'approxLat as lat', 'approxLng as lng'])
    .where(isAmong(scope.engine, sql`posts.seq`, batch))
    .where(condition);
  if (type) query = query.where('type', '=', type);
  if (category) query = query.where('category', '=', category);
  return (await query.execute())
    .filter(post => metresBetween(centre, post) <= radiusKm * 1000)
    .map(post => post.seq)
    .sort((one, other) => other - one);
}

/** The `seq` of the posts in the circle that fit the plan, newest first, in batches of bounded cost. */
export async function* scanPlan(
  scope: Scope,
  nearby: NearbyQuery,
  plan: Plan,
): AsyncGenerator<number[]> {
  const { first, rest } = await sparsestSource(scope, nearby, plan.leads);
  yield await narrow(scope, nearby, plan.condition, first);
  for await (const batch of rest) yield await narrow(scope, nearby, plan.condition, batch);
}
