import type { Category } from '../vocabulary';
import { beginningsOf, clausesOf, headsOf, meansChild } from './clauses';
import { spellingOf, wordsOf } from './fold';
import { HINTS } from './lexicon/hints';
import { lookUp } from './plurals';
import { thingNamed } from './things';

/** A word that moves things of some categories to another: a "garden chair" is not furniture. */
const SHIFTS: readonly { word: RegExp; from: readonly Category[]; to: Category }[] = [
  {
    word: /^(?:fahrrad|bikes?$|bicycle|cycl)/,
    from: ['household', 'clothing', 'other'],
    to: 'bikes',
  },
  {
    word: /^(?:garden|patio|outdoor|garten|balkon|terrasse|terracotta)/,
    from: ['furniture', 'household', 'kitchen'],
    to: 'garden',
  },
  {
    word: /^(?:camping|yoga|gym|fitness|ski$)/,
    from: ['furniture', 'household', 'kitchen', 'other'],
    to: 'sports',
  },
  {
    word: /^(?:camera|kamera|laptop|phone|handy|ipad)/,
    from: ['clothing', 'household'],
    to: 'electronics',
  },
  { word: /(?:player|recorder|rekorder|deck|radio|system)s?$/, from: ['books'], to: 'electronics' },
  {
    word: /(?:maker|machine|maschine|cutter|timer|bereiter|kocher|gerat|platte|dose)s?$/,
    from: ['food'],
    to: 'kitchen',
  },
  {
    word: /^(?:toy|play)$|^(?:spielzeug|kinder|baby|jungen|madchen)/,
    from: ['furniture', 'household', 'kitchen', 'clothing', 'other'],
    to: 'kids',
  },
];
const CONTAINER_OF = /\b(?:bag|box|jar|tin|bottle|crate|basket|bucket)(?:e?s)? of\b/i;
const CHILDRENS_WHEN_SAID: readonly Category[] = ['clothing', 'furniture', 'household', 'other'];

let hints: Map<string, Category> | undefined;

function hintedBy(spelling: string): Category | undefined {
  hints ??= new Map(
    Object.entries(HINTS).flatMap(([category, words]) =>
      words.split(/\s+/).map(word => [spellingOf(word), category as Category] as const),
    ),
  );
  return lookUp(hints, spelling);
}

const namedBy = (spelling: string): Category | undefined => thingNamed(spelling)?.category;

function categoryOf(clause: string[]): Category | undefined {
  const heads = headsOf(clause);
  const beginnings = clause
    .map(spellingOf)
    .flatMap(beginningsOf)
    .filter(start => !meansChild(start));
  const words = clause.map(spellingOf).reverse();
  return [
    ...heads.map(namedBy),
    ...words.map(hintedBy),
    ...beginnings.map(namedBy),
    ...[...heads, ...beginnings].map(hintedBy),
  ].find(Boolean);
}

/** The category that a title most likely belongs to, or `other`. */
export function guessCategory(title: string): Category {
  const category =
    clausesOf(title.replace(CONTAINER_OF, '')).map(categoryOf).find(Boolean) ?? 'other';
  const spellings = wordsOf(title).map(spellingOf);
  if (CHILDRENS_WHEN_SAID.includes(category) && spellings.some(meansChild)) return 'kids';
  const shift = SHIFTS.find(
    ({ word, from }) => from.includes(category) && spellings.some(spelling => word.test(spelling)),
  );
  return shift?.to ?? category;
}
