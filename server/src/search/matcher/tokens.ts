import { fold, mergeUmlauts } from '@giveaway/core/words';
import { perWord } from './per-word';

export interface Token {
  /** Folded letter by letter; loose matches look inside this. */
  folded: string;
  spelling: string;
  /** The piece of text that holds the token, as it was typed. */
  typed: string;
  /** How it follows the token before: only after a space or hyphen can the two be one word. */
  after: 'space' | 'hyphen' | 'break';
}

// Scripts written without spaces are read character by character, as are symbols such as % and +.
const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}`;
const SYMBOL = String.raw`\p{S}%#_*@\\`;
const TOKEN = new RegExp(
  String.raw`[${UNSPACED}${SYMBOL}]|(?:(?![${UNSPACED}])[\p{L}\p{N}\p{M}])+`,
  'gu',
);
const HAS_SYMBOL = new RegExp(`[${SYMBOL}]`, 'u');
const OUTER_PUNCTUATION = /^(?:(?![%#_*@\\])\p{P})+|(?<!\p{P})(?:(?![%#_*@\\])\p{P})+$/gu;

export function trimPunctuation(piece: string): string {
  return piece.replace(OUTER_PUNCTUATION, '');
}

export function hasSymbol(text: string): boolean {
  return HAS_SYMBOL.test(text);
}

interface Piece {
  /** The first one's `after` holds if the piece before left nothing over. */
  tokens: Token[];
  /** Punctuation follows the last token. */
  trails: boolean;
}

/** Reads what stands between two spaces. */
const readPiece = perWord((piece): Piece => {
  const folded = fold(piece);
  const typed = trimPunctuation(piece);
  const tokens: Token[] = [];
  let end = 0;
  for (const { 0: word, index } of folded.matchAll(TOKEN)) {
    const gap = (end === 0 ? ' ' : '') + folded.slice(end, index);
    const after = gap === ' ' ? 'space' : /^\p{Pd}$/u.test(gap) ? 'hyphen' : 'break';
    tokens.push({ folded: word, spelling: mergeUmlauts(word), typed, after });
    end = index + word.length;
  }
  return { tokens, trails: end === 0 || end < folded.length };
});

export function tokensOf(text: string): Token[] {
  const tokens: Token[] = [];
  let broken = true;
  for (const piece of text.replaceAll('\n', ' . ').split(/\s+/).map(readPiece)) {
    for (const token of piece.tokens) {
      // A copy, since a word that occurs twice is two tokens.
      tokens.push({ ...token, after: broken ? 'break' : token.after });
      broken = false;
    }
    broken = piece.trails;
  }
  return tokens;
}

/** Every run of two or more neighbouring tokens that could be one name or word. */
export function runsOf(tokens: Token[], longest: number): Token[][] {
  const runs: Token[][] = [];
  for (let start = 0; start < tokens.length; start++) {
    for (let end = start + 1; end < start + longest; end++) {
      if ((tokens[end]?.after ?? 'break') === 'break') break;
      runs.push(tokens.slice(start, end + 1));
    }
  }
  return runs;
}

export function joined(run: Token[]): string {
  return run.map(token => token.spelling).join('');
}
