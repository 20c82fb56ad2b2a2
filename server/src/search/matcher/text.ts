import { englishSingulars, fold, isFiller, LONGEST_NAME } from '@giveaway/core/words';
import { dictionary, isName } from './dictionary';
import { languagesOf, meaningTerms, readWord, termsOfWord, type Term } from './terms';
import { joined, runsOf, tokensOf, type Token } from './tokens';

/** A post's words, prepared for matching. */
export interface Text {
  folded: string;
  tokens: Token[];
  /** Each term with the words that it came from, as typed. */
  terms: Map<Term, string>;
}

/**
 * Whether someone might type these words as one. Two known words need no joining, since a keyword
 * like "highchair" is taken apart instead.
 */
function mayBeOneWord(run: Token[]): boolean {
  const word = joined(run);
  if (isName(word) || englishSingulars(word).some(isName)) return true;
  if (run.slice(1).every(token => token.after === 'hyphen')) return true;
  if (run.length > 2 || run.some(token => isFiller(token.folded))) return false;
  return (
    dictionary().english.has(word) ||
    run.some(({ spelling }) => spelling.length <= 3 || !readWord(spelling).known)
  );
}

export function readText(title: string, description = ''): Text {
  const whole = `${title}\n${description}`;
  const tokens = tokensOf(whole);
  const languages = languagesOf(tokens);
  const terms = new Map<Term, string>();
  const add = (found: Term[], typed: string): void => {
    for (const term of found) if (!terms.has(term)) terms.set(term, typed);
  };
  for (const token of tokens) add(termsOfWord(token.spelling, languages), token.typed);
  for (const run of runsOf(tokens, LONGEST_NAME).filter(mayBeOneWord)) {
    add(
      meaningTerms(joined(run), languages),
      [...new Set(run.map(token => token.typed))].join(' '),
    );
  }
  return { folded: fold(whole), tokens, terms };
}
