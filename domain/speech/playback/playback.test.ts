import { BASE_LAYER, QUOTED_VERSES_LAYER } from '@/domain/cycles/cycle';
import { findFollowOffset } from '@/domain/reader/scrollGeometry';
import { buildParagraph, buildQuotedVerse, buildSection } from '@/test/builders';

import { findEnglishVoiceId, splitEnglishText } from './english';
import { findPreviousParagraph, listPassages } from './passages';
import { applyVowels } from './vowelledTexts';

const OPTIONS = { layers: [BASE_LAYER, QUOTED_VERSES_LAYER], textLang: 'he' };

function listTextPassages(...texts) {
  const paragraphs = texts.map((textHe, index) => buildParagraph(index, { textHe, textEn: null }));
  return listPassages(buildSection({ paragraphs }), OPTIONS);
}

it('speaks a quoted verse without its reference', () => {
  const section = buildSection({
    paragraphs: [buildParagraph(0, { quotedVerseRefs: ['Deuteronomy 6:7'] })],
    quotedVerses: [buildQuotedVerse()],
  });

  expect(listPassages(section, OPTIONS)[1].text).toEqual({
    language: 'he',
    text: 'ובשכבך ובקומך',
    spans: [],
  });
});

it('goes back past a paragraph that has no text', () => {
  expect(findPreviousParagraph(listTextPassages('אחד', 'שנים', '', 'ארבעה'), 3).paragraphIndex).toBe(1);
});

it('does not use stored vowels for a text that has changed', () => {
  const storedTexts = [
    { text: 'אֶחָד', spans: [] },
    { text: 'שְׁנַיִם', spans: [] },
  ];

  const { passages, unvowelledPassages } = applyVowels(listTextPassages('אחד', 'שתים'), storedTexts);

  expect(passages.map(({ text }) => text.text)).toEqual(['אֶחָד']);
  expect(unvowelledPassages.map(({ text }) => text.text)).toEqual(['שתים']);
});

it.each([
  ['com.apple.voice.compact.en-GB.Daniel', 'en-GB', true],
  ['com.apple.ttsbundle.siri_Aaron_en-US_compact', 'en-US', true],
  ['com.apple.voice.compact.en-US.Samantha', 'en-US', false],
  ['com.apple.eloquence.de-DE.Reed', 'de-DE', false],
  ['en-us-x-iom-local', 'en-US', true],
  ['en-us-x-iom-network', 'en-US', false],
  ['en-us-x-sfg#female_1-local', 'en-US', false],
])('decides whether %s is an offline male English voice', (identifier, language, isAccepted) => {
  const name = identifier.replace(/^com\.apple.*\.(?:siri_)?([A-Z][a-z]+).*/, '$1');

  expect(findEnglishVoiceId([{ identifier, name, language }]) !== undefined).toBe(isAccepted);
});

it('splits long English at the last sentence that fits', () => {
  const segments = splitEnglishText('God said: Let there be light. '.repeat(12));

  expect(segments.map((segment) => segment.length)).toEqual([299, 59]);
});

it.each([
  ['is in view', 1, 0, undefined],
  ['runs below the viewport', 3, 2, 552],
  ['follows one that the user has scrolled away from', 5, 4, undefined],
])('follows a spoken paragraph that %s', (_case, spokenIndex, previousIndex, expected) => {
  const geometry = { paragraphHeights: Array(6).fill(200), scrollOffset: 0, viewportHeight: 700 };

  expect(findFollowOffset(geometry, spokenIndex, previousIndex)).toBe(expected);
});
