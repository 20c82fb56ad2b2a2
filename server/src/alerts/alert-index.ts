import {
  EARTH_RADIUS_M,
  Grid,
  RADIANS_PER_DEGREE,
  type Category,
  type Point,
} from '@giveaway/core';
import { sql } from 'kysely';
import { addRows, isAmong } from '../db/index-tables';
import type { AlertRow } from '../db/tables/alerts';
import type { PostRow } from '../db/tables/posts';
import type { Scope } from '../platform/transaction';
import { approxPointOf } from '../posts/place';
import { hashTerm, piecesOf } from '../search/hashing';
import { leadsOf, type Text } from '../search/matcher';
import { centreOf, queryOf, type Criteria } from './criteria';

export type IndexedAlert = Criteria & Pick<AlertRow, 'seq'>;

/** Cells are large, so that an alert's circle touches only one or two. */
const GRID = new Grid(100_000);
const LONGEST_PIECE = 8;
/** Covers the rounding of both points to whole metres. */
const SLACK_METRES = 2;

const pieceTerm = (piece: string): string => `~${piece}`;
const categoryTerm = (category: Category | null): string => `category:${category}`;

/** In these coordinates, SQL can test a distance by plain arithmetic anywhere on Earth. */
function inSpace({ lat, lng }: Point): { x: number; y: number; z: number } {
  const fromAxis = EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: Math.round(fromAxis * Math.cos(lng * RADIANS_PER_DEGREE)),
    y: Math.round(fromAxis * Math.sin(lng * RADIANS_PER_DEGREE)),
    z: Math.round(EARTH_RADIUS_M * Math.sin(lat * RADIANS_PER_DEGREE)),
  };
}

/** Every keyword must be found, so an alert is filed under just one: the longest is the rarest. */
function termsOf(alert: Criteria): number[] {
  const [keyword] = queryOf(alert).keywords.toSorted(
    (one, other) => other.needle.length - one.needle.length,
  );
  if (!keyword) return [hashTerm(categoryTerm(alert.category))];
  const piece = keyword.needle.slice(0, LONGEST_PIECE);
  return [pieceTerm(piece), ...(leadsOf(keyword)[0] ?? [])].map(hashTerm);
}

function cellsOf(alert: Criteria): number[] {
  return GRID.cellsAround(centreOf(alert), alert.radiusKm * 1000);
}

export async function indexAlerts(scope: Scope, alerts: IndexedAlert[]): Promise<void> {
  const rows = alerts.flatMap(alert => {
    const circle = { ...inSpace(centreOf(alert)), metres: alert.radiusKm * 1000 + SLACK_METRES };
    const cells = cellsOf(alert);
    return termsOf(alert).flatMap(term =>
      cells.map(cell => ({ term, cell, alertSeq: alert.seq, ...circle })),
    );
  });
  await addRows(
    scope,
    'alertTerms',
    rows.sort((one, other) => one.term - other.term),
  );
}

export async function unindexAlert({ db }: Scope, alertSeq: number): Promise<void> {
  await db.deleteFrom('alertTerms').where('alertSeq', '=', alertSeq).execute();
}

/** The `seq` of every enabled alert that may match the post. */
export async function alertsThatMayMatch(
  { db, engine }: Scope,
  post: PostRow,
  text: Text,
): Promise<number[]> {
  const pieces = text.tokens.flatMap(token => piecesOf(token.folded, LONGEST_PIECE));
  const terms = new Set([
    categoryTerm(post.category),
    ...text.terms.keys(),
    ...pieces.map(pieceTerm),
  ]);
  const point = approxPointOf(post);
  const { x, y, z } = inSpace(point);
  const rows = await db
    .selectFrom('alertTerms')
    .select('alertSeq')
    .distinct()
    .where(isAmong(engine, sql`term`, [...terms].map(hashTerm)))
    .where('cell', '=', GRID.cellOf(point))
    .where(
      sql<boolean>`(x - ${x}) * (x - ${x}) + (y - ${y}) * (y - ${y}) + (z - ${z}) * (z - ${z}) <= metres * metres`,
    )
    .execute();
  return rows.map(row => row.alertSeq);
}
