// Each function compares the served sections of one book with the corpus and describes every difference.
import { isDeepStrictEqual } from 'node:util';

import type { Paragraph, Section } from '@/domain/library/types';

import { extractLetters, getUnitRef, type CorpusVersion, type Segment } from './corpus';

const MARKUP_PATTERN = /<\/?[a-z][a-z0-9]*(\s[^>]*)?>|&(#\w+|[a-z]+);|\{[פס]\}/i;

function listParagraphs(sections: Section[]): Paragraph[] {
  return sections.flatMap(({ paragraphs }) => paragraphs);
}

function indexSegments(versions: CorpusVersion[]): Map<string, Segment[]> {
  return Map.groupBy(
    versions.flatMap(({ segments }) => segments),
    ({ ref }) => ref,
  );
}

export function findMarkup(sections: Section[]): string[] {
  return listParagraphs(sections).flatMap(({ ref, textHe, textEn }) => {
    const match = MARKUP_PATTERN.exec(`${textHe ?? ''}\n${textEn ?? ''}`);
    return match ? [`${ref} contains ${match[0]}`] : [];
  });
}

/** Finds served text that no version has at the paragraph's ref. */
export function findAlteredText(
  sections: Section[],
  versions: CorpusVersion[],
  field: 'textHe' | 'textEn',
): string[] {
  const segmentsByRef = indexSegments(versions);
  return listParagraphs(sections).flatMap((paragraph) => {
    const letters = extractLetters(paragraph[field]);
    const isKnown = segmentsByRef.get(paragraph.ref)?.some((segment) => segment.letters === letters);
    return letters === '' || isKnown ? [] : [`${paragraph.ref} has ${field} that no version has there`];
  });
}

/** Finds each chapter, side or node that is not served, whole and in order, in any one of its versions. */
export function findIncompleteUnits(
  sections: Section[],
  versions: CorpusVersion[],
  field: 'textHe' | 'textEn',
): string[] {
  const served = new Map(
    listParagraphs(sections).map((paragraph, position) => [
      paragraph.ref,
      { position, letters: extractLetters(paragraph[field]) },
    ]),
  );
  const missingRefsByUnit = new Map<string, string[]>();
  for (const version of versions) {
    for (const [unitRef, segments] of Map.groupBy(version.segments, getUnitRef)) {
      const missingRefs = segments
        .filter(({ ref, letters }, index) => {
          const paragraph = served.get(ref);
          const previousPosition = served.get(segments[index - 1]?.ref ?? '')?.position ?? -1;
          return paragraph?.letters !== letters || paragraph.position < previousPosition;
        })
        .map(({ ref }) => ref);
      const fewestSoFar = missingRefsByUnit.get(unitRef)?.length ?? Infinity;
      if (missingRefs.length < fewestSoFar) missingRefsByUnit.set(unitRef, missingRefs);
    }
  }
  return [...missingRefsByUnit]
    .filter(([, refs]) => refs.length > 0)
    .map(
      ([unitRef, refs]) =>
        `${unitRef} lacks or misplaces ${field} of ${refs.length} segments, first ${refs[0]}`,
    );
}

/** Removes from `versions` every chapter, side or node that has text in one of `otherVersions`. */
export function subtractUnits(versions: CorpusVersion[], otherVersions: CorpusVersion[]): CorpusVersion[] {
  const otherUnitRefs = new Set(otherVersions.flatMap(({ segments }) => segments.map(getUnitRef)));
  return versions.map(({ title, segments }) => ({
    title,
    segments: segments.filter((segment) => !otherUnitRefs.has(getUnitRef(segment))),
  }));
}

export function findMisnumberedParagraphs(sections: Section[]): string[] {
  const problems: string[] = [];
  const seenRefs = new Set<string>();
  for (const section of sections) {
    for (const [index, paragraph] of section.paragraphs.entries()) {
      const address = paragraph.ref.slice(paragraph.ref.lastIndexOf(' ') + 1).split(':');
      // The second level is the segment, and in a commentary of three levels it is the base text's segment.
      const expectedNumber = Number(address[1] ?? address[0]);
      const isInSection = [':', ' ', ', '].some((separator) =>
        paragraph.ref.startsWith(section.ref + separator),
      );
      if (paragraph.index !== index)
        problems.push(`${paragraph.ref} has index ${paragraph.index}, not ${index}`);
      if (paragraph.number !== expectedNumber)
        problems.push(`${paragraph.ref} has number ${paragraph.number}`);
      if (!isInSection) problems.push(`${paragraph.ref} is served in section ${section.ref}`);
      if (seenRefs.has(paragraph.ref)) problems.push(`${paragraph.ref} is served twice`);
      seenRefs.add(paragraph.ref);
    }
  }
  return problems;
}

/** Finds sections with no Hebrew paragraph from the version that `editionHe` names. */
export function findWrongEditions(sections: Section[], versions: CorpusVersion[]): string[] {
  const segmentsByEdition = new Map(
    versions.map((version) => [version.title.trim(), indexSegments([version])]),
  );
  return sections
    .filter(({ paragraphs }) => paragraphs.some(({ textHe }) => textHe !== null))
    .filter(({ paragraphs, editionHe }) => {
      const segmentsByRef = segmentsByEdition.get(editionHe?.title.trim() ?? '');
      return !paragraphs.some(
        ({ ref, textHe }) => segmentsByRef?.get(ref)?.[0]?.letters === extractLetters(textHe),
      );
    })
    .map(({ ref, editionHe }) => `${ref} does not have the text of its editionHe, ${editionHe?.title}`);
}

export function findBrokenNavigation(sections: Section[]): string[] {
  return sections.flatMap((section, index) => {
    const actual = [section.previousSectionId, section.nextSectionId];
    const expected = [sections[index - 1]?.id ?? null, sections[index + 1]?.id ?? null];
    if (section.paragraphs.length === 0) return [`${section.ref} is listed but has no paragraphs`];
    return isDeepStrictEqual(actual, expected) ? [] : [`${section.ref} links to ${actual}, not ${expected}`];
  });
}
