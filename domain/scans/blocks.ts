import type { RecognizedBlock, TextRange } from '@/domain/ocr/types';

import type { BlockKind, ScanBlock } from './scan';

export interface BlockEdit {
  kind: BlockKind;
  text: string;
}

/** Every heading starts on level 1, until the levels are assigned over the whole book. */
export function convertRecognizedBlocks(blocks: readonly RecognizedBlock[]): ScanBlock[] {
  return blocks.map(({ text, doubtfulWords, heading }, id) => ({
    id,
    kind: heading ? 'heading1' : 'paragraph',
    text,
    doubtfulWords,
    headingStyle: heading,
  }));
}

/**
 * Replaces the block with `blockId`, whose words then count as checked unless only its kind changes.
 * Each further line of `edit.text` becomes a new paragraph, and an empty text deletes the block.
 */
export function applyBlockEdit(blocks: readonly ScanBlock[], blockId: number, edit: BlockEdit): ScanBlock[] {
  const lines = edit.text
    .split(/[\n\r\u2028\u2029]/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter((line) => line !== '');
  const keepsMarks = (block: ScanBlock): boolean => block.text === edit.text && block.kind !== edit.kind;
  const lastId = Math.max(...blocks.map(({ id }) => id));
  return blocks.flatMap((block) =>
    block.id === blockId
      ? lines.map((text, lineIndex): ScanBlock =>
          lineIndex === 0
            ? { ...block, kind: edit.kind, text, doubtfulWords: keepsMarks(block) ? block.doubtfulWords : [] }
            : { id: lastId + lineIndex, kind: 'paragraph', text, doubtfulWords: [], headingStyle: null },
        )
      : block,
  );
}

/** Splits `text` at the boundaries of `doubtfulWords`, which are in order and do not overlap. */
export function splitAtDoubtfulWords(
  text: string,
  doubtfulWords: readonly TextRange[],
): { text: string; isDoubtful: boolean }[] {
  const offsets = [0, ...doubtfulWords.flatMap(({ start, end }) => [start, end])];
  return offsets
    .map((offset, index) => ({ text: text.slice(offset, offsets[index + 1]), isDoubtful: index % 2 === 1 }))
    .filter((part) => part.text !== '');
}

export function listDoubtfulWords({ text, doubtfulWords }: ScanBlock): string[] {
  return doubtfulWords.map(({ start, end }) => text.slice(start, end));
}

/**
 * Returns the headings that open a page with the same words as one of the two pages before. These are running
 * heads, which one page alone cannot tell from a heading when no page number stands beside them.
 */
export function listRunningHeads<Heading extends { pageId: number; blockId: number; text: string }>(
  headings: readonly Heading[],
): Heading[] {
  const openingHeadings = headings.filter(({ blockId }) => blockId === 0);
  const textsByPageId = new Map(openingHeadings.map(({ pageId, text }) => [pageId, text]));
  return openingHeadings.filter(
    ({ pageId, text }) => textsByPageId.get(pageId - 1) === text || textsByPageId.get(pageId - 2) === text,
  );
}
