import { hash } from 'node:crypto';
import { allThings } from '@giveaway/core/words';

/** Raise this with any change of rules or word lists that gives a text other terms. */
const RULES_VERSION = 1;

/** Changes whenever stored texts need indexing again. The lexicon counts by itself. */
export function matcherVersion(): string {
  return `${RULES_VERSION}:${hash('sha256', JSON.stringify(allThings()), 'base64url')}`;
}
