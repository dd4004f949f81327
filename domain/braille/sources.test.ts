import { BASE_LAYER, TRANSLATION_LAYER } from '@/domain/cycles/cycle';
import { buildCommentary, buildParagraph, buildQuotedVerse, buildSection } from '@/test/builders';

import { omitUnusedSources } from './sources';

const editionEn = { title: 'English Edition', titleHe: null, license: 'CC-BY-NC' };

it('omits every source but the Hebrew edition from an export of the Hebrew base text', () => {
  const section = buildSection({
    editionEn,
    commentaries: [buildCommentary('rashi', [])],
    quotedVerses: [buildQuotedVerse()],
  });

  expect(omitUnusedSources(section, [BASE_LAYER], 'he')).toMatchObject({
    editionHe: { title: 'Test Edition' },
    editionEn: null,
    commentaries: [],
    quotedVerses: [],
  });
});

it('keeps the edition of a translation layer', () => {
  const section = buildSection({ editionEn });

  expect(omitUnusedSources(section, [BASE_LAYER, TRANSLATION_LAYER], 'he').editionEn).toEqual(editionEn);
});

it('keeps the edition that supplies a paragraph missing in textLang', () => {
  const section = buildSection({ editionEn, paragraphs: [buildParagraph(0, { textHe: null })] });

  expect(omitUnusedSources(section, [BASE_LAYER], 'he').editionEn).toEqual(editionEn);
});
