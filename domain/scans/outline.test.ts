import { buildScanOutline, locateBlock } from './outline';

const KINDS = { '#': 'heading1', '##': 'heading2' };

/** Each page lists its blocks as in Markdown. A last block `...` means that the page ends in mid-paragraph. */
function buildOutline(...pages) {
  return buildScanOutline(
    pages.flatMap((lines, pageIndex) =>
      lines.map((line, blockId) => {
        const [marker, headingText = ''] = line.split(' ');
        return {
          pageId: pageIndex + 1,
          pageNumber: pageIndex + 1,
          endsMidParagraph: lines.at(-1) === '...',
          blockId,
          kind: KINDS[marker] ?? 'paragraph',
          headingText,
        };
      }),
    ),
  );
}

const listLabels = ({ sections }) => sections.map(({ label }) => label);
const countParagraphs = ({ sections }) => sections.map(({ paragraphs }) => paragraphs.length);

it('sections a book without headings by page', () => {
  expect(countParagraphs(buildOutline(['text', '...'], [], ['text']))).toEqual([2, 1]);
});

it('groups the second level under the first', () => {
  const outline = buildOutline(['# A', '## a', 'text', '## b', 'text'], ['# B', '## c', 'text']);

  expect(outline.sections.map(({ groupIndex, label }) => [outline.groupLabels[groupIndex], label])).toEqual([
    ['A', 'a'],
    ['A', 'b'],
    ['B', 'c'],
  ]);
});

it('has no groups with one level of headings', () => {
  expect(buildOutline(['## a', 'text', '## b', 'text']).groupLabels).toEqual([]);
});

it('names the text directly under a first-level heading after that heading', () => {
  expect(listLabels(buildOutline(['# A', 'text', '## a', 'text']))).toEqual(['A', 'a']);
});

it('keeps the text before the first heading', () => {
  expect(listLabels(buildOutline(['text', '# A', 'text']))).toEqual([null, 'A']);
});

it('keeps a heading at the end of the book as a paragraph', () => {
  expect(countParagraphs(buildOutline(['# A', 'text', '# End']))).toEqual([2]);
});

it('joins a paragraph that runs over a page break', () => {
  expect(countParagraphs(buildOutline(['# A', '...'], ['text', 'text']))).toEqual([2]);
});

it('does not join a paragraph across a page without text', () => {
  expect(countParagraphs(buildOutline(['# A', '...'], [], ['text']))).toEqual([2]);
});

it('continues a section in another after twelve pages', () => {
  expect(countParagraphs(buildOutline(['# A', 'text'], ...Array(14).fill(['text'])))).toEqual([12, 3]);
});

it('locates a block that became a heading at the paragraph after it', () => {
  const location = locateBlock(buildOutline(['# A', 'text', '# B', 'text']), { pageId: 1, blockId: 2 });

  expect([location.section.label, location.paragraphIndex]).toEqual(['B', 0]);
});
