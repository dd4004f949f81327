import { assignHeadingLevels } from './headings';

it.each<[string, [string, number][], number[]]>([
  ['no headings', [], []],
  [
    'one size, measured with noise',
    [
      ['פתיחה', 1.42],
      ['דיני ציצית', 1.36],
      ['דיני תפילין', 1.45],
    ],
    [1, 1, 1],
  ],
  [
    'two sizes',
    [
      ['שבת', 2],
      ['הדלקה', 1.3],
      ['קידוש', 1.35],
      ['פסח', 1.9],
    ],
    [1, 2, 2, 1],
  ],
  [
    'two division words of one size',
    [
      ['שַׁעַר א', 1.3],
      ['פרק א', 1.3],
      ['פרק ב', 1.3],
    ],
    [1, 2, 2],
  ],
  [
    'one division word, measured with noise',
    [
      ['פרק א', 1.2],
      ['פרק ב', 1.5],
    ],
    [1, 1],
  ],
  [
    'a large title among divisions',
    [
      ['הקדמה', 1.9],
      ['שער א', 1.8],
      ['פרק א', 1.2],
      ['הגהה', 1.2],
    ],
    [1, 1, 2, 2],
  ],
  [
    'a book title above two divisions',
    [
      ['ספר המוסר', 3],
      ['שער א', 2],
      ['פרק א', 1.3],
    ],
    [1, 1, 2],
  ],
])('assigns levels to %s', (_, headings, expected) => {
  const levels = assignHeadingLevels(
    headings.map(([text, relativeSize]) => ({ text, style: { relativeSize } })),
  );

  expect(levels).toEqual(expected);
});
