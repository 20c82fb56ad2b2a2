import {
  EARTH_RADIUS_M,
  Grid,
  RADIANS_PER_DEGREE,
  type Category,
  type Point,
} from '@giveaway/core';
import { sql } from 'kysely';
import { addRows, isAmong, numbersIn, numbersOf } from '../db/index-tables';
import { planOnce } from '../db/plan-once';
import type { AlertRow } from '../db/tables/alerts';
import type { PostRow } from '../db/tables/posts';
import type { Scope } from '../platform/transaction';
import { approxPointOf } from '../posts/place';
import { hashTerm, piecesOf } from '../search/hashing';
import { leadsOf, readText, type Found } from '../search/matcher';
import { answer, centreOf, queryOf, QUESTION, type Criteria } from './criteria';

export type IndexedAlert = Criteria & Pick<AlertRow, 'seq'>;

/** Cells are large, so that an alert's circle touches only one or two. */
const GRID = new Grid(100_000);
const LONGEST_PIECE = 8;
const EARTH_RADIUS_MM = EARTH_RADIUS_M * 1000;

const pieceTerm = (piece: string): string => `~${piece}`;
const categoryTerm = (category: Category | null): string => `category:${category}`;

/** In these coordinates, SQL can test a distance by plain arithmetic anywhere on Earth. */
function inSpace({ lat, lng }: Point): { x: number; y: number; z: number } {
  const fromAxis = EARTH_RADIUS_MM * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: Math.round(fromAxis * Math.cos(lng * RADIANS_PER_DEGREE)),
    y: Math.round(fromAxis * Math.sin(lng * RADIANS_PER_DEGREE)),
    z: Math.round(EARTH_RADIUS_MM * Math.sin(lat * RADIANS_PER_DEGREE)),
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

export async function indexAlerts(scope: Scope, alerts: IndexedAlert[]): Promise<void> {
  const rows = alerts.flatMap(alert => {
    const metres = alert.radiusKm * 1000;
    const entry = {
      question: hashTerm(JSON.stringify(QUESTION.map(column => alert[column]))),
      alertSeq: alert.seq,
      ...inSpace(centreOf(alert)),
      reach: Math.round(2 * EARTH_RADIUS_MM * Math.sin(metres / EARTH_RADIUS_M / 2)),
    };
    const cells = GRID.cellsAround(centreOf(alert), metres);
    return termsOf(alert).flatMap(term => cells.map(cell => ({ term, cell, ...entry })));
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

/** Every enabled alert that matches the post, by its `seq`, whoever owns it. */
export async function matchingAlerts(
  { db, engine }: Scope,
  post: PostRow,
): Promise<Map<number, Found>> {
  const text = readText(post.title, post.description);
  const pieces = text.tokens.flatMap(token => piecesOf(token.folded, LONGEST_PIECE));
  const terms = new Set([
    categoryTerm(post.category),
    ...text.terms.keys(),
    ...pieces.map(pieceTerm),
  ]);
  const point = approxPointOf(post);
  const { x, y, z } = inSpace(point);
  const inReach = db
    .selectFrom('alertTerms')
    .select(row => row.fn.min('alertSeq').as('firstSeq'))
    .select(numbersOf('alertSeq').as('seqs'))
    .where(isAmong(engine, sql`term`, [...terms].map(hashTerm)))
    .where('cell', '=', GRID.cellOf(point))
    .where(
      sql<boolean>`(x - ${x}) * (x - ${x}) + (y - ${y}) * (y - ${y}) + (z - ${z}) * (z - ${z}) <= reach * reach`,
    )
    .groupBy(['term', 'question']);
  const questions = await db
    .selectFrom(inReach.as('asked'))
    .innerJoin('alerts', 'alerts.seq', 'asked.firstSeq')
    .select(['asked.firstSeq', 'asked.seqs', ...QUESTION])
    .modifyEnd(planOnce)
    .execute();

  const matching = new Map<number, Found>();
  // A question comes once for each of its terms that the post has.
  for (const question of new Map(questions.map(row => [row.firstSeq, row])).values()) {
    const found = answer(question, post, text);
    if (found) for (const seq of numbersIn(question.seqs)) matching.set(seq, found);
  }
  return matching;
}
