/** Terms and pieces of words are stored as hashes, so no text outlives its post here. */
export interface SearchTables {
  /** Which listed posts have a term. `cell` is the post's `largeCell`. */
  postTerms: { term: number; cell: number; seq: number };
  /** Which words hold a run of letters. Loose matches are found through it. */
  wordPieces: { piece: number; term: number };
  /** The matcher that an index was built with. */
  indexVersions: { name: string; version: string };
}
