import type { Category } from '../vocabulary';
import { spellingOf } from './fold';
import { books, clothing, electronics, kids } from './lexicon/belongings';
import { food, furniture, household, kitchen } from './lexicon/home';
import { bikes, garden, other, sports, tools } from './lexicon/outdoors';
import { lookUp } from './plurals';

/** A household thing. Its first English name identifies it. */
export interface Thing {
  id: string;
  category: Category;
  english: string[];
  german: string[];
}

/** The most words that a name in the lexicon has. */
export const LONGEST_NAME = 3;

// A line reads "English names = German names". English compounds are written apart ("tea pot"),
// which tells them from words that only look like one ("carpet").
const LEXICON: Record<Category, string> = {
  furniture,
  household,
  kitchen,
  electronics,
  clothing,
  kids,
  books,
  bikes,
  sports,
  tools,
  garden,
  food,
  other,
};

function parseLine(line: string, category: Category): Thing {
  const [english = [], german = []] = line.split(' = ').map(names => names.split(', '));
  return { id: spellingOf(english[0] ?? line), category, english, german };
}

export function allThings(): Thing[] {
  return (Object.keys(LEXICON) as Category[]).flatMap(category =>
    LEXICON[category]
      .trim()
      .split('\n')
      .map(line => parseLine(line, category)),
  );
}

let thingsByName: Map<string, Thing> | undefined;

function indexByName(): Map<string, Thing> {
  const things = allThings();
  // English comes last, so it wins where both languages use a spelling ("hose").
  return new Map(
    (['german', 'english'] as const).flatMap(language =>
      things.flatMap(thing => thing[language].map(name => [spellingOf(name), thing] as const)),
    ),
  );
}

/** The thing that a spelling (see `spellingOf`) names, in the singular or plural. */
export function thingNamed(spelling: string): Thing | undefined {
  return lookUp((thingsByName ??= indexByName()), spelling);
}
