import fc from 'fast-check';

/** Words that overlap in every way that the matcher knows. */
const WORDS = `bike Bikes bicycle Fahrrad Kinderfahrrad Fahrräder Kinder kids Rad Radio E-Bike table
  Comfortable tablet Tisch Couchtisch praktische sofa Couch chair armchair high highchair Hochstuhl
  Stühle Stuehle washing machine Waschmaschine TV PS4 ps 4 C++ 100% a_b Fußball FUSSBALL hose Hose
  garden für the for Kid’s Cafetière BİSİKLETİ bisiklet 自行车 儿童自行车 🚲 blue bluebell Holzregal`.split(
  /\s+/,
);

const word = fc.constantFrom(...WORDS);

export const texts = fc
  .array(fc.tuple(word, fc.constantFrom(' ', ' ', ' ', ', ', '-', '/', '')), {
    minLength: 2,
    maxLength: 4,
  })
  .map(parts => parts.flat().join(''));

/** One or two keywords: whole words, or letters cut out of the given texts. */
export function keywordsFrom(sources: string[]) {
  const cut = fc
    .tuple(fc.constantFrom(...sources), fc.nat(), fc.integer({ min: 1, max: 12 }))
    .map(([text, start, length]) =>
      [...text]
        .slice(start % [...text].length)
        .slice(0, length)
        .join(''),
    );
  return fc
    .array(fc.oneof(word, cut), { minLength: 1, maxLength: 2 })
    .map(words => words.join(' '));
}

/** The specification's rule: all keywords appear in the text, whatever their case. */
export function specFinds(keywords: string, text: string) {
  return keywords
    .toLowerCase()
    .split(/\s+/)
    .every(keyword => text.toLowerCase().includes(keyword));
}
