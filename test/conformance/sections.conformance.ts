import { before, describe, it } from 'node:test';

import type { Section } from '@/domain/library/types';

import { fetchSections } from './support/api';
import { assertNoProblems } from './support/assertions';
import { booksWithText, readVersions, type CorpusVersion } from './support/corpus';
import {
  findAlteredText,
  findBrokenNavigation,
  findIncompleteUnits,
  findMarkup,
  findMisnumberedParagraphs,
  findWrongEditions,
  subtractUnits,
} from './support/sectionChecks';

for (const { title } of booksWithText) {
  describe(title, () => {
    let sections: Section[];
    let hebrew: CorpusVersion[];
    let english: CorpusVersion[];

    before(async () => {
      sections = await fetchSections(title);
      hebrew = readVersions(title, 'he');
      english = readVersions(title, 'en');
    });

    it('has no tag, entity or paragraph sign', () => {
      assertNoProblems(findMarkup(sections));
    });

    it('serves every segment in order, in English where a section has no Hebrew', () => {
      assertNoProblems([
        ...findIncompleteUnits(sections, hebrew, 'textHe'),
        ...findIncompleteUnits(sections, subtractUnits(english, hebrew), 'textEn'),
      ]);
    });

    it('has the letters and marks of the corpus at each ref', () => {
      assertNoProblems([
        ...findAlteredText(sections, hebrew, 'textHe'),
        ...findAlteredText(sections, english, 'textEn'),
      ]);
    });

    it('numbers each paragraph by its address', () => {
      assertNoProblems(findMisnumberedParagraphs(sections));
    });

    it('names the Hebrew edition that it serves', () => {
      assertNoProblems(findWrongEditions(sections, hebrew));
    });

    it('links each section to the previous and the next', () => {
      assertNoProblems(findBrokenNavigation(sections));
    });
  });
}
