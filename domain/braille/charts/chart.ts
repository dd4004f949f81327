/** Dot notation by print. `-` separates cells, and an empty value writes nothing. */
type DotTable = Readonly<Record<string, string>>;

/** A braille code for the Hebrew script. A mark that no table lists is omitted. */
export interface Chart {
  letters: DotTable;
  /** A letter and one of its marks that are written together, such as bet with dagesh. */
  markedLetters: DotTable;
  /** Pairs of letters that are read as a ligature in `letters`. */
  digraphs: Readonly<Record<string, string>>;
  /** Written before a letter whose dagesh `markedLetters` does not cover. */
  dageshPrefix: string;
  shuruk: string;
  holamVav: string;
  /** A vowel and the unpointed letter after it that are written together, such as hiriq and yod. */
  vowelLetters: DotTable;
  /** Vowels and accents that are written after their letter, in text order. */
  marks: DotTable;
  /** Accents that are written at the end of their word. */
  wordFinalMarks: DotTable;
}
