import { splitsOf } from './compounds';
import { dictionary, isEnglish, isGerman, isName, type Language } from './dictionary';
import { formsOf, rootsOf } from './forms';
import { perWord } from './per-word';
import type { Token } from './tokens';

/**
 * A term is what a text and a keyword must share to match: a spelling, or a thing of the lexicon
 * marked with "=".
 */
export type Term = string;

const LANGUAGES: readonly Language[] = ['english', 'german'];
const SHORTEST_FOREIGN_STEM = 5;

const thingTerm = (thing: string): Term => `=${thing}`;

/** The languages that a text may be in. It decides whether "Hose" is trousers or waters a lawn. */
export function languagesOf(tokens: Token[]): readonly Language[] {
  const lean = tokens.reduce((sum, { spelling }) => sum + readWord(spelling).lean, 0);
  return lean === 0 ? LANGUAGES : [lean > 0 ? 'english' : 'german'];
}

function thingsNamed(word: string, languages: readonly Language[]): string[] {
  const { things, commonEnglish } = dictionary();
  const forms = formsOf(word);
  // The first form that is a name decides: "glasses" may be a name apart from "glass".
  const name = forms.find(isName);
  if (!name) return [];
  const inBoth = things.german.has(name) && (commonEnglish.has(word) || things.english.has(word));
  const meant = (inBoth ? languages : LANGUAGES).flatMap(
    language => things[language].get(name) ?? [],
  );
  // German borrows English names, but English hardly borrows German ones.
  return meant.length > 0 ? meant : [things.english.get(name) ?? []].flat();
}

/** The terms that stand for a word itself: its forms and, if wanted, the thing it names. */
export function ownTerms(word: string, languages: readonly Language[] | null): Term[] {
  const forms = formsOf(word);
  // No list covers other languages, but most of them inflect by the last letter.
  const foreign = word.length > SHORTEST_FOREIGN_STEM && !readWord(word).known && !/\d/.test(word);
  const stems = foreign ? [[...word].slice(0, -1).join('')] : [];
  const things = languages ? thingsNamed(word, languages).map(thingTerm) : [];
  return [...new Set([...forms, ...stems, ...things])];
}

function withKinds(things: string[]): Term[] {
  return things.flatMap(thing => [thing, ...(dictionary().kinds.get(thing) ?? [])]).map(thingTerm);
}

function partTerms(word: string): Term[] {
  // The lexicon knows better what a name is a kind of: a "Handschuh" is no shoe.
  const named = formsOf(word).some(isName);
  const partLanguages = isEnglish(word) ? (['english'] as const) : LANGUAGES;
  return splitsOf(word).flatMap(split =>
    split.flatMap((part, position) => [
      ...formsOf(part),
      ...(named && position > 0 ? [] : withKinds(thingsNamed(part, partLanguages))),
      ...partTerms(part),
    ]),
  );
}

/** What a word or name means and is a kind of. */
export function meaningTerms(word: string, languages: readonly Language[]): Term[] {
  return [...formsOf(word), ...withKinds(thingsNamed(word, languages))];
}

interface Reading {
  /** Whether the word lists explain the word, alone or as a compound. */
  known: boolean;
  /** 1 for a word that is only English, -1 for one that is only German. */
  lean: number;
  terms: Map<string, Term[]>;
}

export const readWord = perWord((word): Reading => ({
  known: formsOf(word).some(form => isEnglish(form) || isGerman(form)) || splitsOf(word).length > 0,
  lean: word.length > 2 ? Number(isEnglish(word)) - Number(isGerman(word)) : 0,
  terms: new Map(),
}));

/** Every term by which a word in a post is found. */
export function termsOfWord(word: string, languages: readonly Language[]): Term[] {
  const cached = readWord(word).terms;
  const key = languages.join();
  let terms = cached.get(key);
  if (!terms) {
    terms = [
      ...new Set([
        ...ownTerms(word, null),
        ...meaningTerms(word, languages),
        ...rootsOf(word),
        ...partTerms(word),
      ]),
    ];
    cached.set(key, terms);
  }
  return terms;
}
