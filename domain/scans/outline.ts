import type { BlockKind } from './scan';

/** A longer run of pages under one heading continues in another section, since the Reader mounts a section whole. */
const MAX_SECTION_PAGE_COUNT = 12;

export interface BlockAddress {
  pageId: number;
  blockId: number;
}

/** What sectioning needs to know of a block. */
export interface OutlineBlock extends BlockAddress {
  /** Counted from 1, including pages without text. */
  pageNumber: number;
  endsMidParagraph: boolean;
  kind: BlockKind;
  /** Empty for a paragraph. */
  headingText: string;
}

export interface OutlineSection {
  /** Derived from the first block, so that it survives edits elsewhere in the book. */
  key: string;
  pageNumber: number;
  /** Null for a single page in a book without headings, and for the text before the first heading. */
  label: string | null;
  /** Greater than 1 where a long section continues. */
  partNumber: number;
  /** Index in `ScanOutline.groupLabels`. */
  groupIndex: number | null;
  /** The blocks of each paragraph; one that runs over a page break has several. */
  paragraphs: BlockAddress[][];
}

export interface ScanOutline {
  hasHeadings: boolean;
  /** The first-level headings of a book with two levels. */
  groupLabels: string[];
  sections: OutlineSection[];
}

/** Sections a book by its headings, or by page if it has none. `blocks` are in reading order. */
export function buildScanOutline(blocks: readonly OutlineBlock[]): ScanOutline {
  const lastParagraphIndex = blocks.map(({ kind }) => kind).lastIndexOf('paragraph');
  // A heading with no text after it starts no section, and is kept as a paragraph.
  const effectiveBlocks = blocks.map((block, index): OutlineBlock =>
    index > lastParagraphIndex ? { ...block, kind: 'paragraph' } : block,
  );
  return effectiveBlocks.some(({ kind }) => kind !== 'paragraph')
    ? buildOutlineByHeadings(effectiveBlocks)
    : buildOutlineByPages(effectiveBlocks);
}

function buildOutlineByPages(blocks: readonly OutlineBlock[]): ScanOutline {
  const sections: OutlineSection[] = [];
  for (const block of blocks) {
    let section = sections.at(-1);
    if (section?.pageNumber !== block.pageNumber) {
      section = { ...createSection(block), key: String(block.pageId) };
      sections.push(section);
    }
    section.paragraphs.push([block]);
  }
  return { hasHeadings: false, groupLabels: [], sections };
}

function buildOutlineByHeadings(blocks: readonly OutlineBlock[]): ScanOutline {
  const kinds = new Set(blocks.map(({ kind }) => kind));
  const groupKind = kinds.has('heading1') && kinds.has('heading2') ? 'heading1' : undefined;
  const groupLabels: string[] = [];
  const sections: OutlineSection[] = [];
  let headings: OutlineBlock[] = [];
  for (const [blockIndex, block] of blocks.entries()) {
    if (block.kind !== 'paragraph') {
      headings.push(block);
      continue;
    }
    let section = sections.at(-1);
    const previousBlock = blocks[blockIndex - 1];
    const startsPage = previousBlock?.pageId !== block.pageId;
    if (!section || headings.length > 0) {
      const groupLabel = joinHeadings(headings.filter(({ kind }) => kind === groupKind));
      if (groupLabel) groupLabels.push(groupLabel);
      section = {
        ...createSection(headings[0] ?? block),
        label: joinHeadings(headings.filter(({ kind }) => kind !== groupKind)) ?? groupLabel,
        groupIndex: groupLabels.length > 0 ? groupLabels.length - 1 : null,
      };
      sections.push(section);
      headings = [];
    } else if (startsPage && block.pageNumber - section.pageNumber >= MAX_SECTION_PAGE_COUNT) {
      const { label, groupIndex, partNumber } = section;
      section = { ...createSection(block), label, groupIndex, partNumber: partNumber + 1 };
      sections.push(section);
    }
    const lastParagraph = section.paragraphs.at(-1);
    if (lastParagraph && startsPage && previousBlock && continuesParagraph(previousBlock, block)) {
      lastParagraph.push(block);
    } else {
      section.paragraphs.push([block]);
    }
  }
  return { hasHeadings: true, groupLabels, sections };
}

function continuesParagraph(previousBlock: OutlineBlock, block: OutlineBlock): boolean {
  return (
    previousBlock.endsMidParagraph && block.pageNumber === previousBlock.pageNumber + 1 && !block.headingText
  );
}

function createSection({ pageId, blockId, pageNumber }: OutlineBlock): OutlineSection {
  return {
    key: `${pageId}-${blockId}`,
    pageNumber,
    label: null,
    partNumber: 1,
    groupIndex: null,
    paragraphs: [],
  };
}

/** Consecutive headings of one level are the lines of one title. */
function joinHeadings(headings: readonly OutlineBlock[]): string | null {
  return headings.map(({ headingText }) => headingText).join(' · ') || null;
}

/** Returns the paragraph that holds the block at `address`, else the nearest one on or after its page, else the last. */
export function locateBlock(
  outline: ScanOutline,
  { pageId, blockId }: BlockAddress,
): { section: OutlineSection; paragraphIndex: number } | undefined {
  const locations = outline.sections.flatMap((section) =>
    section.paragraphs.map((addresses, paragraphIndex) => ({ section, paragraphIndex, addresses })),
  );
  const findLocation = (
    matches: (address: BlockAddress) => boolean,
  ): (typeof locations)[number] | undefined => locations.find(({ addresses }) => addresses.some(matches));
  return (
    findLocation((address) => address.pageId === pageId && address.blockId === blockId) ??
    findLocation(
      (address) => address.pageId > pageId || (address.pageId === pageId && address.blockId > blockId),
    ) ??
    locations.at(-1)
  );
}
