import { applyBlockEdit } from './blocks';

const BLOCKS = ['אחד', 'שנים'].map((text, id) => ({
  id,
  kind: 'paragraph',
  text,
  doubtfulWords: [{ start: 0, end: 3 }],
  headingStyle: null,
}));

it('makes a paragraph of each further line', () => {
  const blocks = applyBlockEdit(BLOCKS, 0, { kind: 'heading1', text: 'כותרת\r\n\n  גוף   הטקסט ' });

  expect(blocks.map(({ id, kind, text }) => [id, kind, text])).toEqual([
    [0, 'heading1', 'כותרת'],
    [2, 'paragraph', 'גוף הטקסט'],
    [1, 'paragraph', 'שנים'],
  ]);
});

it('deletes a block whose text is cleared', () => {
  expect(applyBlockEdit(BLOCKS, 0, { kind: 'paragraph', text: ' ' })).toEqual([BLOCKS[1]]);
});

it('treats the words of an edited block as checked', () => {
  expect(applyBlockEdit(BLOCKS, 0, { kind: 'paragraph', text: 'אחת' })[0].doubtfulWords).toEqual([]);
});

it('keeps the doubtful words when only the kind changes', () => {
  expect(applyBlockEdit(BLOCKS, 0, { kind: 'heading1', text: 'אחד' })[0].doubtfulWords).toEqual([
    { start: 0, end: 3 },
  ]);
});
