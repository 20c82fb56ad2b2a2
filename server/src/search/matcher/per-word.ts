import { LRUCache } from 'lru-cache';

// Scripts without spaces make one "word" of a whole text.
const LONGEST_WORD = 48;
const MOST_LETTERS = 200_000;

/** Posts share most of their words, so what follows from one word alone is worked out once. */
export function perWord<Result extends object>(
  read: (word: string) => Result,
): (word: string) => Result {
  const known = new LRUCache<string, Result>({
    max: 20_000,
    maxSize: MOST_LETTERS,
    maxEntrySize: LONGEST_WORD,
    sizeCalculation: (_, word) => word.length + 1,
  });
  return word => {
    let result = known.get(word);
    if (!result) known.set(word, (result = read(word)));
    return result;
  };
}
