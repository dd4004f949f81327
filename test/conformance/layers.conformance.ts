import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import type { Section } from '@/domain/library/types';

import { fetchSections } from './support/api';
import { assertNoProblems } from './support/assertions';
import { booksWithText, extractLetters, readLinks, readVersions, type Segment } from './support/corpus';

const ORACH_CHAYIM = 'Shulchan Arukh, Orach Chayim';

interface PlacedComment {
  sectionRef: string;
  paragraphRef: string | undefined;
  letters: string;
}

function listComments(sections: Section[]): PlacedComment[] {
  return sections.flatMap(({ ref, paragraphs, commentaries }) =>
    commentaries
      .flatMap(({ comments }) => comments)
      .map((comment) => ({
        sectionRef: ref,
        paragraphRef: paragraphs[comment.paragraphIndex]?.ref,
        letters: extractLetters(comment.textHe),
      })),
  );
}

/** A comment on a segment that the base text lacks can be on any paragraph of its section. */
function findLostComments(sections: Section[], baseTitle: string, segments: Segment[]): string[] {
  const commentsByLetters = Map.groupBy(listComments(sections), ({ letters }) => letters);
  const paragraphRefs = new Set(sections.flatMap(({ paragraphs }) => paragraphs.map(({ ref }) => ref)));
  return segments.flatMap(({ ref, address, letters }) => {
    const baseRef = `${baseTitle} ${address.slice(0, 2).join(':')}`;
    const isPlaced = commentsByLetters
      .get(letters)
      ?.some(({ paragraphRef, sectionRef }) =>
        paragraphRefs.has(baseRef) ? paragraphRef === baseRef : sectionRef === `${baseTitle} ${address[0]}`,
      );
    return isPlaced ? [] : [`${ref} is not on ${baseRef}`];
  });
}

describe('commentary with a mapping', () => {
  for (const book of booksWithText.filter(({ base_text_mapping }) => base_text_mapping)) {
    const baseTitle = book.base_text_titles?.[0] ?? '';

    it(`places every comment of ${book.title} by its address`, async () => {
      const segments = readVersions(book.title, 'he').flatMap((version) => version.segments);

      const sections = await fetchSections(baseTitle, book.collectiveTitle);

      assertNoProblems(findLostComments(sections, baseTitle, segments));
    });
  }
});

describe('commentary with no mapping', () => {
  it("places each linked comment of Mishnah Berurah on the se'if that links.csv names", async () => {
    const segments = readVersions('Mishnah Berurah', 'he').flatMap((version) => version.segments);
    const segmentsByRef = Map.groupBy(segments, ({ ref }) => ref);
    const links = readLinks(ORACH_CHAYIM).filter(
      ({ otherRef, type }) => type === 'commentary' && segmentsByRef.has(otherRef),
    );

    const sections = await fetchSections(ORACH_CHAYIM, 'Mishnah Berurah');

    const commentsByRef = Map.groupBy(listComments(sections), ({ paragraphRef }) => paragraphRef);
    const lostLinks = links.filter(({ ref, otherRef }) => {
      // A comment on a range of se'ifim belongs to the first of them.
      const served = new Set(commentsByRef.get(ref.replace(/-.*$/, ''))?.map(({ letters }) => letters));
      return !segmentsByRef.get(otherRef)?.some(({ letters }) => served.has(letters));
    });
    assert.ok(links.some(({ ref }) => ref === `${ORACH_CHAYIM} 9:1`));
    assertNoProblems(lostLinks.map(({ ref, otherRef }) => `${otherRef} is not on ${ref}`));
  });
});

describe('quoted verses', () => {
  const bibleTitles = booksWithText.filter(({ corpus }) => corpus === 'Tanakh').map(({ title }) => title);
  const verses = bibleTitles
    .flatMap((title) => readVersions(title, 'he'))
    .flatMap(({ segments }) => segments);
  const versesByRef = Map.groupBy(verses, ({ ref }) => ref);

  /** Lists the verses of `ref` when it is one verse or a range of up to five within a chapter. */
  function expandQuotation(ref: string): string[] {
    const [, chapterRef, first, last = first] = /^(.+):(\d+)(?:-(\d+))?$/.exec(ref) ?? [];
    const length = Number(last) - Number(first) + 1;
    if (!chapterRef || length > 5) return [];
    return Array.from({ length }, (_, offset) => `${chapterRef}:${Number(first) + offset}`);
  }

  for (const title of ['Berakhot', 'Shabbat']) {
    it(`lists on each line of ${title} the verses that links.csv names`, async () => {
      const linksByRef = Map.groupBy(readLinks(title), ({ ref }) => ref);

      const paragraphs = (await fetchSections(title)).flatMap((section) => section.paragraphs);

      assertNoProblems(
        paragraphs.flatMap(({ ref, quotedVerseRefs }) =>
          (linksByRef.get(ref) ?? [])
            .flatMap(({ otherRef }) => expandQuotation(otherRef))
            .filter((verseRef) => versesByRef.has(verseRef) && !quotedVerseRefs.includes(verseRef))
            .map((verseRef) => `${ref} does not quote ${verseRef}`),
        ),
      );
    });

    it(`gives in full each verse that ${title} quotes`, async () => {
      const quotedVerses = (await fetchSections(title)).flatMap((section) => section.quotedVerses);

      assertNoProblems(
        quotedVerses
          .filter(({ ref, textHe }) =>
            versesByRef.get(ref)?.every(({ letters }) => letters !== extractLetters(textHe)),
          )
          .map(({ ref }) => `${ref} does not have the text of the corpus`),
      );
    });
  }
});
