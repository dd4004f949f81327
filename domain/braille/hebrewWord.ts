import type { CompiledChart } from './charts';
import { DAGESH, HOLAM, QAMATS_QATAN, QUBUTS, SHEVA } from './charts/marks';

const FIRST_LETTER = 'א';
const VAV = 'ו';

/** A letter and its marks. `letter` is empty for the marks that precede the first letter. */
interface Cluster {
  letter: string;
  /** Every mark except dagesh, in text order. */
  marks: string;
  /** The vowels among `marks`. */
  vowels: string;
  hasDagesh: boolean;
}

function isVowel(mark: string): boolean {
  return (mark >= SHEVA && mark <= QUBUTS) || mark === QAMATS_QATAN;
}

function isUnpointed(cluster: Cluster): boolean {
  return cluster.vowels === '' && !cluster.hasDagesh;
}

function parseClusters(word: string): Cluster[] {
  const clusters: Cluster[] = [];
  let cluster: Cluster | undefined;
  for (let index = 0; index < word.length; index += 1) {
    const character = word.charAt(index);
    const isLetter = character >= FIRST_LETTER;
    if (isLetter || !cluster) {
      cluster = { letter: isLetter ? character : '', marks: '', vowels: '', hasDagesh: false };
      clusters.push(cluster);
    }
    if (character === DAGESH) {
      cluster.hasDagesh = true;
    } else if (!isLetter) {
      cluster.marks += character;
      if (isVowel(character)) cluster.vowels += character;
    }
  }
  return clusters;
}

/** Returns the ligature that `first` and `second` spell, unless a mark separates the two letters. */
function joinDigraph(first: Cluster, second: Cluster, chart: CompiledChart): Cluster | undefined {
  const letter = chart.digraphs.get(first.letter + second.letter);
  if (!letter || first.hasDagesh || second.hasDagesh) return undefined;
  const vowels = first.vowels + second.vowels;
  if (vowels && !chart.markedLetters.get(letter)?.has(vowels)) return undefined;
  return { letter, marks: first.marks + second.marks, vowels, hasDagesh: false };
}

function mergeDigraphs(clusters: Cluster[], chart: CompiledChart): Cluster[] {
  if (chart.digraphs.size === 0) return clusters;
  const merged: Cluster[] = [];
  for (const cluster of clusters) {
    const previous = merged.at(-1);
    const ligature = previous && joinDigraph(previous, cluster, chart);
    if (ligature) merged.pop();
    merged.push(ligature ?? cluster);
  }
  return merged;
}

/** A vav with a dagesh is a doubled consonant, not shuruk, when a vav that is a vowel follows it. */
function isShuruk(vav: Cluster, next: Cluster | undefined): boolean {
  if (!vav.hasDagesh || vav.vowels) return false;
  return !(next?.letter === VAV && (next.hasDagesh || next.vowels === HOLAM));
}

/** After a letter with its own vowel, a vav with holam is a consonant, except at the end of a word. */
function isHolamVav(vav: Cluster, previous: Cluster | undefined, next: Cluster | undefined): boolean {
  return vav.vowels === HOLAM && !vav.hasDagesh && (!previous?.vowels || !next);
}

/** The cells of a letter, and those of its marks that the cells do not cover. */
interface LetterCells {
  cells: string;
  remainingMarks: string;
}

function translateConsonant({ letter, marks, hasDagesh }: Cluster, chart: CompiledChart): LetterCells {
  const cellsByMark = chart.markedLetters.get(letter);
  const dageshCells = hasDagesh ? cellsByMark?.get(DAGESH) : undefined;
  if (dageshCells) return { cells: dageshCells, remainingMarks: marks };
  const prefix = hasDagesh ? chart.dageshPrefix : '';
  for (let index = 0; cellsByMark && index < marks.length; index += 1) {
    const mark = marks.charAt(index);
    const markedCells = cellsByMark.get(mark);
    if (markedCells) return { cells: prefix + markedCells, remainingMarks: marks.replace(mark, '') };
  }
  return { cells: prefix + (chart.letters.get(letter) ?? ''), remainingMarks: marks };
}

function translateVav(
  vav: Cluster,
  previous: Cluster | undefined,
  next: Cluster | undefined,
  chart: CompiledChart,
): LetterCells {
  if (isShuruk(vav, next)) return { cells: chart.shuruk, remainingMarks: vav.marks };
  if (isHolamVav(vav, previous, next)) {
    return { cells: chart.holamVav, remainingMarks: vav.marks.replace(HOLAM, '') };
  }
  const consonant = translateConsonant(vav, chart);
  if (vav.vowels.length < 2 || !vav.vowels.includes(HOLAM)) return consonant;
  // Beside a second vowel, the holam belongs to the previous letter.
  return {
    cells: (chart.marks.get(HOLAM) ?? '') + consonant.cells,
    remainingMarks: consonant.remainingMarks.replace(HOLAM, ''),
  };
}

/** Translates `word`, which holds only Hebrew letters and their marks, in any order within a letter. */
export function translateHebrewWord(word: string, chart: CompiledChart): string {
  const clusters = mergeDigraphs(parseClusters(word), chart);
  let cells = '';
  let wordFinalCells = '';
  // The cell for a vowel of the previous cluster together with the letter of the current one.
  let vowelLetterCells: string | undefined;

  clusters.forEach((cluster, index) => {
    const next = clusters[index + 1];
    let letter: LetterCells;
    if (vowelLetterCells) letter = { cells: vowelLetterCells, remainingMarks: cluster.marks };
    else if (cluster.letter === VAV) letter = translateVav(cluster, clusters[index - 1], next, chart);
    else letter = translateConsonant(cluster, chart);
    cells += letter.cells;

    const unpointedLetter = next && isUnpointed(next) ? next.letter : undefined;
    vowelLetterCells = undefined;
    for (let markIndex = 0; markIndex < letter.remainingMarks.length; markIndex += 1) {
      const mark = letter.remainingMarks.charAt(markIndex);
      const pairCells = unpointedLetter && chart.vowelLetters.get(mark)?.get(unpointedLetter);
      if (pairCells && !vowelLetterCells) vowelLetterCells = pairCells;
      else cells += chart.marks.get(mark) ?? '';
      wordFinalCells += chart.wordFinalMarks.get(mark) ?? '';
    }
  });
  return cells + wordFinalCells;
}
