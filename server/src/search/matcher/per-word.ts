import { LRUCache } from 'lru-cache';

/** Posts share most of their words, so what follows from one word alone is worked out once. */
export function perWord<Result extends object>(
  read: (word: string) => Result,
): (word: string) => Result {
  const known = new LRUCache<string, Result>({ max: 20_000 });
  return word => {
    let result = known.get(word);
    if (!result) known.set(word, (result = read(word)));
    return result;
  };
}
