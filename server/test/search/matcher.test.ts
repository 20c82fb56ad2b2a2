import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { match, readQuery, readText } from '../../src/search/matcher';
import { keywordsFrom, specFinds, texts } from './arbitraries';

function outcome(keywords: string, title: string, options = {}) {
  const found = match(readQuery(keywords, options), readText(title));
  return found ? (found.loose ? 'loose' : 'push') : 'none';
}

function casesIn(file: string) {
  const lines = readFileSync(new URL(file, import.meta.url), 'utf8').split('\n');
  return lines
    .slice(1)
    .filter(Boolean)
    .map(line => line.split('\t'));
}

it.each(casesIn('alert-cases.tsv'))('%s in "%s" is %s', (keywords, title, expected) => {
  expect(outcome(keywords, title)).toBe(expected);
});

it('gets at least 90% of the cases that it was not tuned to', () => {
  const cases = casesIn('unseen-cases.tsv');
  const right = cases.filter(
    ([keywords, title, expected]) => outcome(keywords, title) === expected,
  );
  expect(cases.length).toBeGreaterThanOrEqual(200);
  expect(right.length / cases.length).toBeGreaterThanOrEqual(0.9);
});

it('can leave out other names for a thing, but not its plurals and compounds', () => {
  const titles = ['Couch', 'Sofas', 'Ecksofa'];
  expect(titles.map(title => outcome('sofa', title, { similar: false }))).toEqual([
    'none',
    'push',
    'push',
  ]);
});

it('excludes by whole words and their other names, never by accident or by the keyword itself', () => {
  const exclude = 'helmet, table, mountain bike';
  const titles = ['Bike helmets', 'Fahrradhelm', 'Mountain bike', 'Comfortable bike'];
  expect(titles.map(title => outcome('bike', title, { exclude }))).toEqual([
    'none',
    'none',
    'none',
    'push',
  ]);
});

it('finds keywords across title and description, and names the words as they were typed', () => {
  const text = readText('Grüne Couch!', 'Für Kinder.');
  expect(match(readQuery('sofa kids'), text)).toEqual({ loose: false, word: 'Couch Kinder' });
  expect(match(readQuery('waschmaschine'), readText('Washing machine'))?.word).toBe(
    'Washing machine',
  );
});

it('never loses what plain "appears in" finds', () => {
  const anyText = fc.oneof(texts, fc.string({ unit: 'grapheme', minLength: 1 }));
  fc.assert(
    fc.property(
      anyText.chain(text => fc.tuple(fc.constant(text), keywordsFrom([text]))),
      ([text, keywords]) => {
        fc.pre(specFinds(keywords, text));
        expect(outcome(keywords, text)).not.toBe('none');
      },
    ),
    { seed: 4, numRuns: 3000 },
  );
});
