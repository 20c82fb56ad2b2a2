import { clausesOf, headsOf, saysLittle } from './clauses';
import { spellingOf } from './fold';
import { thingNamed } from './things';

const MOST_SUGGESTED = 3;

const namesThing = (words: string[]): boolean => headsOf(words).some(thingNamed);

/**
 * The words of a Wanted title that an alert should look for, as typed. Every keyword must be found,
 * so it keeps to the clause that names the thing, and to few words.
 */
export function suggestKeywords(title: string): string[] {
  const clauses = clausesOf(title);
  const clause = clauses.find(namesThing) ?? clauses[0] ?? [];
  const startsName = (word: string, next?: string): boolean =>
    !!next && !!thingNamed(spellingOf(`${word} ${next}`));
  const words = clause.filter(
    (word, index) => !saysLittle(word) || startsName(word, clause[index + 1]),
  );
  const lastName = words.map(word => namesThing([word])).lastIndexOf(true);
  return [
    ...new Set(words.slice(0, Math.max(lastName + 1, MOST_SUGGESTED)).slice(-MOST_SUGGESTED)),
  ];
}
