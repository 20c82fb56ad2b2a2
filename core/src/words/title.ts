import type { Category } from '../vocabulary';
import { isFiller, isVague, startsAside } from './filler';
import { spellingOf, wordsOf } from './fold';
import { LONGEST_NAME, thingNamed, type Thing } from './things';

const MOST_SUGGESTED_KEYWORDS = 3;
const SHORTEST_PART = 4;
const CHILD_WORDS = /^(?:kid|child|baby|babies|toddler|boys?$|girls?$|kinder|jungen|madchen)/;
const CHILDRENS_WHEN_SAID: readonly Category[] = ['clothing', 'furniture', 'household', 'other'];
const MAKES_GARDEN_FURNITURE = /^(?:garden|patio|outdoor|garten|balkon|terrasse)/;

/** A title in pieces: "Desk with lamp, white" is "Desk", "with lamp" and "white". */
function clausesOf(title: string): string[][] {
  const clauses: string[][] = [];
  for (const phrase of title.split(/[,;:!?()/&]|\s[-–—+]\s|\s(?:and|und|or|oder)\s/i)) {
    clauses.push([]);
    for (const word of wordsOf(phrase)) {
      if (startsAside(word)) clauses.push([]);
      clauses[clauses.length - 1]?.push(word);
    }
  }
  return clauses.filter(clause => clause.some(word => !isFiller(word) && !isVague(word)));
}

/** The last name in a clause says what the thing is: a "bike helmet" is a helmet. */
function lastThingIn(spellings: string[]): Thing | undefined {
  for (let end = spellings.length; end > 0; end--) {
    for (let start = Math.max(0, end - LONGEST_NAME); start < end; start++) {
      const thing = thingNamed(spellings.slice(start, end).join(''));
      if (thing) return thing;
    }
  }
  return undefined;
}

/** The thing that a compound ends in ("Holzregal") or else starts with ("Fahrradklingel"). */
function thingInCompound(spelling: string): Thing | undefined {
  const endings: string[] = [];
  const beginnings: string[] = [];
  for (let cut = 3; cut <= spelling.length - 3; cut++) {
    const ending = spelling.slice(cut);
    if (ending.length >= SHORTEST_PART || cut > SHORTEST_PART) endings.push(ending);
    if (cut >= SHORTEST_PART) beginnings.unshift(spelling.slice(0, cut));
  }
  return [...endings, ...beginnings].map(thingNamed).find(Boolean);
}

function thingIn(clause: string[]): Thing | undefined {
  const spellings = clause.filter(word => !isVague(word) || word === 'set').map(spellingOf);
  const named = lastThingIn(spellings);
  if (named && !CHILD_WORDS.test(named.id)) return named;
  return spellings.reverse().map(thingInCompound).find(Boolean) ?? named;
}

/** The category that a title most likely belongs to, or `other`. */
export function guessCategory(title: string): Category {
  const category = clausesOf(title).map(thingIn).find(Boolean)?.category ?? 'other';
  const mentions = (pattern: RegExp): boolean =>
    wordsOf(title).some(word => pattern.test(spellingOf(word)));
  if (CHILDRENS_WHEN_SAID.includes(category) && mentions(CHILD_WORDS)) return 'kids';
  if (category === 'furniture' && mentions(MAKES_GARDEN_FURNITURE)) return 'garden';
  return category;
}

/**
 * The words of a Wanted title that an alert should look for, as typed. Every keyword must be found,
 * so it keeps to the clause that names the thing.
 */
export function suggestKeywords(title: string): string[] {
  const clauses = clausesOf(title);
  const namesThing = (clause: string[]): boolean =>
    !['kid', undefined].includes(thingIn(clause)?.id);
  const clause = clauses.find(namesThing) ?? clauses[0] ?? [];
  const inName = (index: number): boolean =>
    index + 1 < clause.length && !!thingNamed(spellingOf(clause.slice(index, index + 2).join(' ')));
  const words = clause.filter((word, index) => inName(index) || !(isFiller(word) || isVague(word)));
  const lastName = words.map(word => !!thingIn([word])).lastIndexOf(true);
  const end = Math.max(lastName + 1, MOST_SUGGESTED_KEYWORDS);
  return [...new Set(words.slice(0, end).slice(-MOST_SUGGESTED_KEYWORDS))];
}
