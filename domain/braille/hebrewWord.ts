import type { CellTable } from './cells';
import type { CompiledChart } from './charts';
import { DAGESH, HOLAM } from './charts/marks';
import { SYMBOLS } from './charts/symbols';
import { parseClusters, type Cluster } from './clusters';

const VAV = 'ו';

/** What the letter of a cluster is, given its neighbours. A `vowelLetter` is written with the vowel before it. */
type LetterRole = 'consonant' | 'shuruk' | 'holamVav' | 'vowelLetter';

/** The cells of a letter, and those of its marks that the cells do not cover. */
interface LetterCells {
  cells: string;
  remainingMarks: string;
}

interface ClusterCells {
  cells: string;
  /** Replace `cells` before an unpointed letter that shares a cell with the vowel, and include that letter. */
  cellsByVowelLetter: CellTable | undefined;
  wordFinalCells: string;
}

/** Returns the ligature that `first` and `second` spell, unless a mark separates the two letters. */
function joinDigraph(first: Cluster, second: Cluster, chart: CompiledChart): Cluster | undefined {
  const letter = chart.digraphs.get(first.letter + second.letter);
  if (!letter || first.hasDagesh || second.hasDagesh) return undefined;
  const vowels = first.vowels + second.vowels;
  if (vowels && !chart.markedLetters.get(letter)?.has(vowels)) return undefined;
  return parseClusters(letter + first.marks + second.marks)?.[0];
}

function mergeDigraphs(clusters: readonly Cluster[], chart: CompiledChart): Cluster[] {
  const merged: Cluster[] = [];
  for (const cluster of clusters) {
    const previous = merged.at(-1);
    const ligature = previous && joinDigraph(previous, cluster, chart);
    if (ligature) merged.pop();
    merged.push(ligature ?? cluster);
  }
  return merged;
}

function getVavRole(vav: Cluster, previous: Cluster | undefined, next: Cluster | undefined): LetterRole {
  if (vav.hasDagesh) {
    // Before a vav that is a vowel, a vav with a dagesh is a doubled consonant.
    const precedesVowelVav = next?.letter === VAV && (next.hasDagesh || next.vowels === HOLAM);
    return vav.vowels || precedesVowelVav ? 'consonant' : 'shuruk';
  }
  // After a letter with its own vowel, a vav with holam is a consonant, except at the end of a word.
  return vav.vowels === HOLAM && (!previous?.vowels || !next || next.isPunctuation)
    ? 'holamVav'
    : 'consonant';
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

function translateLetter(cluster: Cluster, role: LetterRole, chart: CompiledChart): LetterCells {
  const { letter, marks, vowels } = cluster;
  if (cluster.isPunctuation) return { cells: SYMBOLS.get(letter) ?? '', remainingMarks: '' };
  if (role === 'vowelLetter') return { cells: '', remainingMarks: marks };
  if (role === 'shuruk') return { cells: chart.shuruk, remainingMarks: marks };
  if (role === 'holamVav') return { cells: chart.holamVav, remainingMarks: marks.replace(HOLAM, '') };
  const consonant = translateConsonant(cluster, chart);
  if (letter !== VAV || vowels.length < 2 || !vowels.includes(HOLAM)) return consonant;
  // Beside a second vowel, the holam of a vav belongs to the previous letter.
  return {
    cells: (chart.marks.get(HOLAM) ?? '') + consonant.cells,
    remainingMarks: consonant.remainingMarks.replace(HOLAM, ''),
  };
}

function translateMarks(marks: string, table: CellTable): string {
  let cells = '';
  for (let index = 0; index < marks.length; index += 1) cells += table.get(marks.charAt(index)) ?? '';
  return cells;
}

function translateCluster(cluster: Cluster, role: LetterRole, chart: CompiledChart): ClusterCells {
  const { cells, remainingMarks } = translateLetter(cluster, role, chart);
  let cellsByVowelLetter: Map<string, string> | undefined;
  for (const mark of remainingMarks) {
    chart.vowelLetters.get(mark)?.forEach((pairCells, vowelLetter) => {
      cellsByVowelLetter ??= new Map();
      if (cellsByVowelLetter.has(vowelLetter)) return;
      const otherMarkCells = translateMarks(remainingMarks.replace(mark, ''), chart.marks);
      cellsByVowelLetter.set(vowelLetter, cells + otherMarkCells + pairCells);
    });
  }
  return {
    cells: cells + translateMarks(remainingMarks, chart.marks),
    cellsByVowelLetter,
    wordFinalCells: translateMarks(remainingMarks, chart.wordFinalMarks),
  };
}

/**
 * Translates `word`, whose marks can be in any order within a letter. Returns undefined if it holds anything
 * but Hebrew letters, their marks and Hebrew punctuation.
 */
export type HebrewWordTranslator = (word: string) => string | undefined;

export function createHebrewWordTranslator(chart: CompiledChart): HebrewWordTranslator {
  const hasDigraphs = chart.digraphs.size > 0;
  /** By role, then by cluster id. */
  const cache: Record<LetterRole, ClusterCells[]> = {
    consonant: [],
    shuruk: [],
    holamVav: [],
    vowelLetter: [],
  };

  return (word) => {
    const parsedClusters = parseClusters(word);
    if (!parsedClusters) return undefined;
    const clusters = hasDigraphs ? mergeDigraphs(parsedClusters, chart) : parsedClusters;
    let cells = '';
    let wordFinalCells = '';
    let pairCells: string | undefined;
    let previous: Cluster | undefined;
    let cluster = clusters[0];
    for (let nextIndex = 1; cluster; nextIndex += 1) {
      const next = clusters[nextIndex];
      let role: LetterRole = 'consonant';
      if (pairCells) role = 'vowelLetter';
      else if (cluster.letter === VAV) role = getVavRole(cluster, previous, next);
      const translated = (cache[role][cluster.id] ??= translateCluster(cluster, role, chart));
      pairCells =
        translated.cellsByVowelLetter && next && !next.vowels && !next.hasDagesh
          ? translated.cellsByVowelLetter.get(next.letter)
          : undefined;
      cells += pairCells ?? translated.cells;
      if (translated.wordFinalCells) wordFinalCells += translated.wordFinalCells;
      if (wordFinalCells && (!next || next.isPunctuation)) {
        cells += wordFinalCells;
        wordFinalCells = '';
      }
      previous = cluster;
      cluster = next;
    }
    return cells;
  };
}
