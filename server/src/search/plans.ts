import { sql } from 'kysely';
import { isAmong } from '../db/index-tables';
import type { Scope } from '../platform/transaction';
import type { Condition } from '../visibility/people';
import type { Plan } from './candidates';
import { hashTerm } from './hashing';
import { leadsOf, type Keyword, type Query } from './matcher';
import { wordsHolding } from './post-index';

/** Letters that sit in more words than this are in most posts too, so reading posts is quicker. */
const MOST_HOLDERS = 1500;
/** The longest keywords are the rarest. The matcher checks the others. */
const MOST_PLANNED_KEYWORDS = 4;

const anyOf = (conditions: Condition[]): Condition => sql`(${sql.join(conditions, sql` or `)})`;
const allOf = (conditions: Condition[]): Condition => sql`(${sql.join(conditions, sql` and `)})`;

function hasAny({ engine }: Scope, terms: string[]): Condition {
  // The offset keeps PostgreSQL from reading every post with the term to answer for one post.
  return sql`exists (select 1 from "postTerms" where ${isAmong(engine, sql`term`, terms.map(hashTerm))}
    and cell = posts."largeCell" and "postTerms".seq = posts.seq limit 1 offset 0)`;
}

function hasKeyword(scope: Scope, { terms, splits }: Keyword): Condition {
  const inParts = splits.map(parts => allOf(parts.map(part => hasAny(scope, part))));
  return anyOf([hasAny(scope, terms), ...inParts]);
}

function longestOf(keywords: Keyword[]): Keyword[] {
  return keywords
    .toSorted((one, other) => other.needle.length - one.needle.length)
    .slice(0, MOST_PLANNED_KEYWORDS);
}

export function planFor(scope: Scope, { keywords }: Query): Plan {
  const planned = longestOf(keywords);
  return {
    leads: planned.flatMap(leadsOf).map(terms => terms.map(hashTerm)),
    condition: allOf([sql`1 = 1`, ...planned.map(keyword => hasKeyword(scope, keyword))]),
  };
}

export async function loosePlanFor(scope: Scope, { keywords }: Query): Promise<Plan> {
  const leads: number[][] = [];
  for (const keyword of longestOf(keywords)) {
    const holders = await wordsHolding(scope, keyword.needle, MOST_HOLDERS);
    if (!holders) continue;
    const proper = (leadsOf(keyword)[0] ?? []).map(hashTerm);
    const own = new Set(keyword.terms.map(hashTerm));
    // Beside others, a keyword may be found properly while another one is loose.
    leads.push(
      keywords.length > 1 ? [...holders, ...proper] : holders.filter(term => !own.has(term)),
    );
  }
  const allPlanned = keywords.length <= MOST_PLANNED_KEYWORDS;
  const properMatch = allOf([sql`1 = 1`, ...keywords.map(keyword => hasKeyword(scope, keyword))]);
  return { leads, condition: allPlanned ? sql`not ${properMatch}` : sql`1 = 1` };
}
