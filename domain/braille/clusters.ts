import { DAGESH, HEBREW_MARKS, QAMATS_QATAN, QUBUTS, SHEVA } from './charts/marks';

/** The first code unit of the Hebrew block. Arrays by character are indexed from it. */
const HEBREW_BLOCK_START = 0x0590;
const MARK_PATTERN = new RegExp(`[${HEBREW_MARKS}]`);

/**
 * A letter and its marks, or a punctuation sign. Clusters are interned in a trie: a book has only a few
 * thousand distinct ones, so whatever is derived from a cluster can be cached by its `id`.
 */
export interface Cluster {
  /** Counts from 0. */
  id: number;
  /** Empty for the marks that precede the first letter. */
  letter: string;
  /** Every mark except dagesh, in text order. */
  marks: string;
  /** The vowels among `marks`. */
  vowels: string;
  hasDagesh: boolean;
  isPunctuation: boolean;
  /** The clusters that have one more mark, by that mark. */
  children: Cluster[];
}

let clusterCount = 0;

function createCluster(letter: string, isPunctuation: boolean): Cluster {
  return { id: clusterCount++, letter, marks: '', vowels: '', hasDagesh: false, isPunctuation, children: [] };
}

function isVowel(mark: string): boolean {
  return (mark >= SHEVA && mark <= QUBUTS) || mark === QAMATS_QATAN;
}

const EMPTY_CLUSTER = createCluster('', false);

/** The clusters that have no marks, by their character. */
const ROOT_CLUSTERS: Cluster[] = [];
for (const letter of 'אבגדהוזחטיךכלםמןנסעףפץצקרשתװױײ') {
  ROOT_CLUSTERS[letter.charCodeAt(0) - HEBREW_BLOCK_START] = createCluster(letter, false);
}
for (const sign of '־׀׃׆׳״') {
  ROOT_CLUSTERS[sign.charCodeAt(0) - HEBREW_BLOCK_START] = createCluster(sign, true);
}

/** Interns `parent` with `character` added. Returns undefined unless that is a mark on a letter. */
function addChild(parent: Cluster, character: string): Cluster | undefined {
  if (parent.isPunctuation || !MARK_PATTERN.test(character)) return undefined;
  const child = createCluster(parent.letter, false);
  child.hasDagesh = parent.hasDagesh || character === DAGESH;
  child.marks = character === DAGESH ? parent.marks : parent.marks + character;
  child.vowels = isVowel(character) ? parent.vowels + character : parent.vowels;
  parent.children[character.charCodeAt(0) - HEBREW_BLOCK_START] = child;
  return child;
}

/** Returns undefined if `word` holds anything but Hebrew letters, their marks and Hebrew punctuation. */
export function parseClusters(word: string): Cluster[] | undefined {
  const clusters: Cluster[] = [];
  let lastIndex = -1;
  let cluster: Cluster | undefined = EMPTY_CLUSTER;
  for (let index = 0; index < word.length; index += 1) {
    const offset = word.charCodeAt(index) - HEBREW_BLOCK_START;
    const root = ROOT_CLUSTERS[offset];
    if (root || index === 0) lastIndex += 1;
    cluster = root ?? cluster.children[offset] ?? addChild(cluster, word.charAt(index));
    if (!cluster) return undefined;
    clusters[lastIndex] = cluster;
  }
  return clusters;
}
