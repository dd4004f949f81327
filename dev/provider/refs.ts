import { listLeafTexts, listTitleVariants, type BookNode, type Corpus } from './corpus/Corpus';
import { compareAddresses, listAddresses } from './corpus/jaggedText';
import type { Language } from './corpus/types';
import { formatHebrewNumeral } from './hebrewNumerals';
import { ProviderError } from './ProviderError';

/** An inclusive range within one node. `start` and `end` are 1-based and have the same length. */
export interface Ref {
  node: BookNode;
  start: number[];
  end: number[];
}

const ADDRESS_PATTERN = /^[ .](\d+[ab]?(?:[ .:]\d+)*)(?:-(\d+[ab]?(?:[ .:]\d+)*))?$/;

export function buildRef(node: BookNode, address: number[]): Ref {
  return { node, start: address, end: address };
}

/** Parses a ref such as `Berakhot_2a.1-3`. Throws a ProviderError with status 200 for an invalid one. */
export function parseRef(corpus: Corpus, input: string): Ref {
  const text = input.replaceAll('_', ' ');
  const wholeNode = findNode(corpus, text);
  if (wholeNode) return buildRef(wholeNode, []);

  // A node title can end in a number, as in `Principle 1 2`, so the longest title is tried first.
  for (let titleLength = text.length - 1; titleLength > 0; titleLength--) {
    const [, start, end] = ADDRESS_PATTERN.exec(text.slice(titleLength)) ?? [];
    const node = start && findNode(corpus, text.slice(0, titleLength));
    if (node) return parseRange(node, start.split(/[ .:]/), end?.split(/[ .:]/) ?? [], text);
  }
  throw new ProviderError(`Could not find title in reference: ${text}`);
}

function parseRange(node: BookNode, startParts: string[], endParts: string[], text: string): Ref {
  if (startParts.length > node.depth || endParts.length > startParts.length) {
    throw new ProviderError(`Couldn't understand text sections: '${text}'.`);
  }
  const sharedParts = startParts.slice(0, startParts.length - endParts.length);
  const ref = {
    node,
    start: parseAddress(node, startParts, 'a'),
    end: parseAddress(node, [...sharedParts, ...endParts], 'b'),
  };
  validateRange(ref, text);
  return ref;
}

function validateRange({ node, start, end }: Ref, text: string): void {
  if (start.some((position) => position < 1) || compareAddresses(start, end) > 0) {
    throw new ProviderError(`Couldn't understand text sections: '${text}'.`);
  }
  const length = node.schema.lengths?.[0];
  if (length !== undefined && (start[0] ?? 0) > length) {
    const lastSection = `${node.schema.sectionNames?.[0]} ${formatAddress(node, [length])[0]}`;
    throw new ProviderError(`${node.fullTitle.en} ends at ${lastSection}.`);
  }
}

/** Matches the longest known book title, because a book title can itself contain commas. */
function findNode(corpus: Corpus, title: string): BookNode | undefined {
  const parts = title.split(', ');
  for (let partCount = parts.length; partCount > 0; partCount--) {
    const book = corpus.findBook(parts.slice(0, partCount).join(', '));
    const node = book && findDescendant(corpus.getRoot(book), parts.slice(partCount).join(', '));
    if (node) return node;
  }
  return undefined;
}

function findDescendant(node: BookNode, title: string): BookNode | undefined {
  if (title === '') return node.children.find((child) => child.schema.default) ?? node;
  for (const child of node.children) {
    for (const variant of listTitleVariants(child.titles, 'en')) {
      if (title.trim() === variant.trim()) return findDescendant(child, '');
      const prefix = `${variant}, `;
      const descendant = title.startsWith(prefix) && findDescendant(child, title.slice(prefix.length));
      if (descendant) return descendant;
    }
  }
  return undefined;
}

function isTalmudLevel(node: BookNode, level: number): boolean {
  return node.schema.addressTypes?.[level] === 'Talmud';
}

/** `defaultSide` completes a daf with no side, so that `Berakhot 2` covers 2a and 2b. */
function parseAddress(node: BookNode, parts: string[], defaultSide: 'a' | 'b'): number[] {
  return parts.map((part, level) => {
    const number = Number.parseInt(part, 10);
    if (!isTalmudLevel(node, level)) return number;
    const side = /[ab]$/.exec(part)?.[0] ?? defaultSide;
    return side === 'a' ? 2 * number - 1 : 2 * number;
  });
}

export function formatAddress(node: BookNode, address: number[], language: Language = 'en'): string[] {
  return address.map((position, level) => {
    if (!isTalmudLevel(node, level)) return language === 'en' ? `${position}` : formatHebrewNumeral(position);
    const daf = Math.ceil(position / 2);
    const isSideA = position % 2 === 1;
    if (language === 'en') return `${daf}${isSideA ? 'a' : 'b'}`;
    return `${formatHebrewNumeral(daf)} ${isSideA ? 'א' : 'ב'}`;
  });
}

export function formatRef({ node, start, end }: Ref, language: Language = 'en'): string {
  if (start.length === 0) return node.fullTitle[language];
  const startRef = `${node.fullTitle[language]} ${formatAddress(node, start, language).join(':')}`;
  const firstDifference = start.findIndex((position, level) => position !== end[level]);
  if (firstDifference === -1) return startRef;
  return `${startRef}-${formatAddress(node, end, language).slice(firstDifference).join(':')}`;
}

/** Returns the section or sections that contain `ref`. A ref above section level is unchanged. */
export function getSectionRef({ node, start, end }: Ref): Ref {
  return { node, start: start.slice(0, node.depth - 1), end: end.slice(0, node.depth - 1) };
}

export function checkOverlap(left: Ref, right: Ref): boolean {
  return (
    left.node === right.node &&
    compareAddresses(left.start, right.end) <= 0 &&
    compareAddresses(left.end, right.start) >= 0
  );
}

/** Lists the refs of `levelCount` levels that overlap `ref` and have text in any version. */
export function listSubrefs(ref: Ref, levelCount: number): Ref[] {
  return listAddresses(listLeafTexts(ref.node), levelCount)
    .map((address) => buildRef(ref.node, address))
    .filter((subref) => checkOverlap(subref, ref));
}
