export { isFiller, isOnlyFiller } from './filler';
export { fold, mergeUmlauts, spellingOf, wordsOf } from './fold';
export { englishSingulars, germanSingulars } from './plurals';
export { looksLikePrice } from './price';
export { allThings, LONGEST_NAME, thingNamed, type Thing } from './things';
export { suggestKeywords } from './keywords';
export { guessCategory } from './category';
