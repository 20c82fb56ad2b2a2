import { metresBetween, type Point, type PostType } from '@giveaway/core';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { AlertRow } from '../db/tables/alerts';
import type { PostRow } from '../db/tables/posts';
import { approxPointOf } from '../posts/place';
import { readQuery, type Query } from '../search/matcher';
import type { Condition } from '../visibility/people';

/** The columns that decide what an alert finds. */
export const CRITERIA = [
  'keywords',
  'exclude',
  'similar',
  'category',
  'types',
  'radiusKm',
  'centerLat',
  'centerLng',
] as const;
export type Criteria = Pick<AlertRow, (typeof CRITERIA)[number]>;

const queries = new LRUCache<string, Query>({ max: 5000 });

/** Many people look for the same thing, and they share one query. */
export function queryOf({ keywords, exclude, similar }: Criteria): Query {
  const key = `${similar}\n${keywords}\n${exclude}`;
  const query = queries.get(key) ?? readQuery(keywords, { exclude, similar: similar === 1 });
  queries.set(key, query);
  return query;
}

export function centreOf(alert: Criteria): Point {
  return { lat: alert.centerLat, lng: alert.centerLng };
}

export function typesOf(alert: Criteria): PostType[] {
  return JSON.parse(alert.types) as PostType[];
}

/** Everything but the words: type, category, and the distance to the post's fuzzed point. */
export function isInScope(alert: Criteria, post: PostRow): boolean {
  return (
    typesOf(alert).includes(post.type) &&
    (alert.category ?? post.category) === post.category &&
    metresBetween(centreOf(alert), approxPointOf(post)) <= alert.radiusKm * 1000
  );
}

/** For the table "alerts": its Wanted post is done, deleted, hidden or expired. */
export function alertIsPaused(now: number): Condition {
  return sql`(alerts."postId" is not null and not exists (select 1 from posts as wanted
    where wanted.id = alerts."postId"
    and (wanted.status = 'reserved' or (wanted.status = 'active' and wanted."expiresAt" > ${now}))))`;
}

export function alertIsWatching(now: number): Condition {
  return sql`(alerts.enabled = 1 and not ${alertIsPaused(now)})`;
}
