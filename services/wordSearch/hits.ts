import type { Section } from '@/domain/library/types';
import { buildContext } from '@/domain/search/words/context';
import { findDocumentText, type DocumentAddress } from '@/domain/search/words/documents';
import { parseWordQueries, type WordQuery } from '@/domain/search/words/query';
import { createYielder } from '@/domain/timeSlice';
import type { InstalledBooks } from '@/services/library/installedBooks';

import type { WordSearchDependencies } from './dependencies';
import type { WordHit, WordHitSource, WordSearchOptions, WordSearchResult } from './types';
import type { DocumentLocation } from './wordStore';

/** Rows requested beyond the limit, so that a rejected candidate seldom causes a second query. */
const SPARE_ROW_COUNT = 20;

export async function findHits(
  { store, books }: WordSearchDependencies,
  input: string,
  { bookIds, limit }: WordSearchOptions,
): Promise<WordSearchResult> {
  const readSection = createSectionReader(books);
  const yieldIfDue = createYielder();
  const hitsByLocation = new Map<string, WordHit>();
  const pageSize = limit + SPARE_ROW_COUNT;

  for (const query of parseWordQueries(input)) {
    for (let offset = 0; ; offset += pageSize) {
      const locations = await store.findDocuments({ query, bookIds, offset, limit: pageSize });
      for (const location of locations) {
        const locationKey = JSON.stringify(location);
        if (hitsByLocation.has(locationKey)) continue;
        await yieldIfDue();
        const section = await readSection(location);
        const hit = section && buildHit(section, location, query);
        if (!hit) continue;
        if (hitsByLocation.size >= limit) return { hits: [...hitsByLocation.values()], hasMore: true };
        hitsByLocation.set(locationKey, hit);
      }
      if (locations.length < pageSize) break;
    }
  }
  return { hits: [...hitsByLocation.values()], hasMore: false };
}

/** Returns a function that reads a section with only the commentary of a location, and each such pair once. */
function createSectionReader(
  books: InstalledBooks,
): (location: DocumentLocation) => Promise<Section | undefined> {
  const sectionsByKey = new Map<string, Section | undefined>();
  return async ({ sectionId, commentatorId }) => {
    const key = `${sectionId} ${commentatorId}`;
    if (!sectionsByKey.has(key)) {
      const downloadedSection = await books.readSection(sectionId, commentatorId ? [commentatorId] : []);
      sectionsByKey.set(key, downloadedSection?.section);
    }
    return sectionsByKey.get(key);
  };
}

/** Returns undefined if the installed text at `address` does not match, as when the index is outdated. */
function buildHit(section: Section, address: DocumentAddress, query: WordQuery): WordHit | undefined {
  const paragraph = section.paragraphs[address.paragraphIndex];
  const richText = findDocumentText(section, address);
  const context = richText && buildContext(richText, query);
  if (!paragraph || !context) return undefined;
  return {
    bookId: section.bookId,
    sectionId: section.id,
    ref: section.ref,
    refHe: section.refHe,
    paragraphIndex: paragraph.index,
    paragraphNumber: paragraph.number,
    source: buildSource(section, address),
    context,
  };
}

function buildSource(section: Section, address: DocumentAddress): WordHitSource {
  const { commentIndex, language } = address;
  const commentary = section.commentaries.find(
    ({ commentatorId }) => commentatorId === address.commentatorId,
  );
  if (!commentary) return { kind: 'text', language };
  const { commentatorId, nameEn, nameHe } = commentary;
  return { kind: 'commentary', commentatorId, nameEn, nameHe, commentIndex, language };
}
