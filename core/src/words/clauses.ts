import { isFiller, isVague, startsAside } from './filler';
import { spellingOf, wordsOf } from './fold';
import { LONGEST_NAME } from './things';

const SHORTEST_PART = 4;
const CHILD_WORD =
  /^(?:kids?|child|childs|childrens?|baby|babies|toddlers?|boys?|girls?|kind|kinder)$/;

export function saysLittle(word: string): boolean {
  return isFiller(word) || isVague(word);
}

export function meansChild(spelling: string): boolean {
  return CHILD_WORD.test(spelling);
}

/** A title in pieces: "Desk with lamp, white" is "Desk", "with lamp" and "white". */
export function clausesOf(title: string): string[][] {
  const clauses: string[][] = [];
  for (const phrase of title.split(/[,;:!?()&]|\s[-–—+/]\s|\s(?:and|und|or|oder)\s/i)) {
    clauses.push([]);
    for (const word of wordsOf(phrase)) {
      if (startsAside(word)) clauses.push([]);
      clauses[clauses.length - 1]?.push(word);
    }
  }
  return clauses.filter(clause => !clause.every(saysLittle));
}

/** What a compound may end in, longest first: "Holzregal" ends in "regal". */
function endingsOf(spelling: string): string[] {
  const shortest = spelling.length >= 2 * SHORTEST_PART - 1 ? SHORTEST_PART - 1 : SHORTEST_PART;
  const count = Math.max(0, spelling.length - shortest - 2);
  return Array.from({ length: count }, (_, index) => spelling.slice(index + 3));
}

/** What a compound may start with, longest first: "Fahrradklingel" starts with "fahrrad". */
export function beginningsOf(spelling: string): string[] {
  const count = Math.max(0, spelling.length - 2 * SHORTEST_PART + 1);
  return Array.from({ length: count }, (_, index) => spelling.slice(0, -SHORTEST_PART - index));
}

/**
 * The spellings that may name a clause's thing, likeliest first. The last name says what the thing
 * is: a "bike helmet" is a helmet. The ends of compounds come after whole words.
 */
export function headsOf(clause: string[]): string[] {
  const spellings = clause.flatMap(word => word.split('-')).map(spellingOf);
  const names = spellings.flatMap((_, last) =>
    Array.from({ length: Math.min(LONGEST_NAME, last + 1) }, (_, extra) =>
      spellings.slice(last - extra, last + 1).join(''),
    ),
  );
  const endings = spellings.reverse().flatMap(endingsOf);
  return [...names.reverse(), ...endings].filter(name => !meansChild(name));
}
