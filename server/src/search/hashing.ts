import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';

const hashes = new LRUCache<string, number>({
  max: 50_000,
  memoMethod: term => hash('sha256', term, 'buffer').readIntBE(0, 6),
});

/** 48 bits: small in the index, and exact in a JavaScript number. */
export function hashTerm(term: string): number {
  return hashes.memo(term);
}

/** Every run of up to `longest` letters in a word. */
export function piecesOf(word: string, longest: number): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < word.length; start++) {
    const last = Math.min(word.length, start + longest);
    for (let end = start + 1; end <= last; end++) pieces.push(word.slice(start, end));
  }
  return pieces;
}
