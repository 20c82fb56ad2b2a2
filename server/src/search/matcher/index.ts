export { match, type Found } from './match';
export { readQuery, type Keyword, type Query } from './query';
export type { Term } from './terms';
export { readText, type Text } from './text';
