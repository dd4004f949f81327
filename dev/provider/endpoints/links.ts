import { parse } from 'csv-parse/sync';

import { listLeaves, type BookNode, type Corpus } from '../corpus/Corpus';
import { compareAddresses } from '../corpus/jaggedText';
import { ProviderError } from '../ProviderError';
import { buildRef, checkOverlap, formatRef, listSubrefs, parseRef, type Ref } from '../refs';
import { listVersionsAt } from './versions';

/** A link seen from one of its two ends, the anchor. */
interface DirectedLink {
  rowNumber: number;
  type: string;
  anchor: Ref;
  target: Ref;
}

export type LinkIndex = Map<BookNode, DirectedLink[]>;

/** Indexes each row of `links.csv` under the node of both of its ends. */
export function buildLinkIndex(corpus: Corpus): LinkIndex {
  const index: LinkIndex = new Map();
  function addLink(link: DirectedLink): void {
    const links = index.get(link.anchor.node) ?? [];
    links.push(link);
    index.set(link.anchor.node, links);
  }

  const rows = parse(corpus.readFile('links/links.csv'), { from_line: 2 });
  for (const [rowNumber, [firstCitation = '', secondCitation = '', type = '']] of rows.entries()) {
    const first = parseCitation(corpus, firstCitation);
    const second = parseCitation(corpus, secondCitation);
    if (!first || !second) continue;
    addLink({ rowNumber, type, anchor: first, target: second });
    addLink({ rowNumber, type, anchor: second, target: first });
  }
  return index;
}

/** The provider leaves out a link with a citation that does not parse. */
function parseCitation(corpus: Corpus, citation: string): Ref | undefined {
  try {
    return parseRef(corpus, citation);
  } catch (error) {
    if (error instanceof ProviderError) return undefined;
    throw error;
  }
}

/** Builds the body of `/api/links/{ref}`. An empty `categories` selects every category. */
export function describeLinks(index: LinkIndex, ref: Ref, categories: string[]): object[] {
  const linksByRow = new Map<number, DirectedLink>();
  for (const leaf of listLeaves(ref.node)) {
    const range = leaf === ref.node ? ref : buildRef(leaf, []);
    for (const link of index.get(leaf) ?? []) {
      // A link with both ends inside `ref` is listed once.
      if (checkOverlap(link.anchor, range) && !linksByRow.has(link.rowNumber)) {
        linksByRow.set(link.rowNumber, link);
      }
    }
  }
  return [...linksByRow.values()]
    .filter(({ anchor }) => anchor.start.length === anchor.node.depth)
    .filter(({ target }) => !target.node.schema.nodes && target.start.length >= target.node.depth - 1)
    .filter((link) => categories.length === 0 || categories.includes(getCategory(link)))
    .map(describeLink);
}

function getCategory({ type, target }: DirectedLink): string {
  const category = target.node.book.entry.primary_category;
  return category === 'Commentary' && type !== 'commentary' ? 'Quoting Commentary' : category;
}

function describeLink(link: DirectedLink): object {
  const { anchor, target, type } = link;
  const { entry, record } = target.node.book;
  const isRange = compareAddresses(anchor.start, anchor.end) !== 0;
  const anchorSegments = isRange ? listSubrefs(anchor, anchor.node.depth) : [anchor];
  const [major = 0, minor = 0] = target.start.slice(-2);
  const hasShortName = type === 'commentary' && entry.collectiveTitle !== undefined;
  return {
    _id: link.rowNumber.toString(16).padStart(24, '0'),
    index_title: entry.title,
    category: getCategory(link),
    type,
    ref: formatRef(target),
    anchorRef: formatRef(anchor),
    anchorRefExpanded: anchorSegments.map((segment) => formatRef(segment)),
    sourceRef: formatRef(target),
    sourceHeRef: formatRef(target, 'he'),
    anchorVerse: anchor.start.at(-1),
    sourceHasEn: listVersionsAt(target).some(({ metadata }) => metadata.language === 'en'),
    compDate: record.compDate,
    commentaryNum: Number(`${major}.${String(minor).padStart(4, '0')}`),
    collectiveTitle: hasShortName
      ? { en: entry.collectiveTitle, he: entry.heCollectiveTitle }
      : { en: entry.title, he: entry.heTitle },
    heTitle: record.schema.nodes ? undefined : entry.heTitle,
  };
}
