import { buildParagraph, buildSection } from '@/test/builders';

import { bracketInstructions } from './instructions';

function bracketText(textEn, spansEn, categoryId = 'liturgy.siddur') {
  const section = buildSection({ categoryId, paragraphs: [buildParagraph(0, { textEn, spansEn })] });
  return bracketInstructions(section).paragraphs[0];
}

const buildSpan = (start, end, style = 'small') => ({ start, end, style });

it('brackets an instruction and moves the spans after it', () => {
  expect(bracketText('Bow: Blessed', [buildSpan(0, 4), buildSpan(5, 12, 'bold')])).toMatchObject({
    textEn: '[Bow:] Blessed',
    spansEn: [buildSpan(0, 6), buildSpan(7, 14, 'bold')],
  });
});

it.each([
  ['small letters inside a word', 'LORD', buildSpan(1, 4)],
  ['an instruction in parentheses', '(Bow)', buildSpan(0, 5)],
])('leaves %s alone', (_description, text, span) => {
  expect(bracketText(text, [span]).textEn).toBe(text);
});

it('leaves small print outside a prayer book alone', () => {
  expect(bracketText('Gloss', [buildSpan(0, 5)], 'halakhah').textEn).toBe('Gloss');
});

it.each([
  ['בקיץ: מוֹרִיד הַטָּל', '[בקיץ:] מוֹרִיד הַטָּל'],
  ['בָּרוּךְ יי לְעוֹלָם', 'בָּרוּךְ יי לְעוֹלָם'],
])('does not bracket the prayer in the small print %s', (textHe, expected) => {
  const paragraphs = [buildParagraph(0, { textHe, spansHe: [buildSpan(0, textHe.length)] })];

  const section = bracketInstructions(buildSection({ categoryId: 'liturgy.siddur', paragraphs }));

  expect(section.paragraphs[0].textHe).toBe(expected);
});
