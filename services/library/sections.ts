import type { Section } from '@/domain/library/types';
import type { ApiClient } from '@/services/api/client';
import { fetchSection } from '@/services/api/sections';
import { readCachedDocument, writeCachedDocument } from '@/services/storage/cachedDocuments';
import type { Database } from '@/services/storage/database';

import type { InstalledBooks } from './installedBooks';

export interface SectionSources {
  api: ApiClient;
  database: Database;
  books: InstalledBooks;
}

export interface CachedSection {
  section: Section;
  /** The commentators that were requested, including those with no comment on this section. */
  commentatorIds: string[];
}

export function getSectionCacheKey(sectionId: string): string {
  return `section/${sectionId}`;
}

export function includesCommentators(
  cached: CachedSection | undefined,
  commentatorIds: readonly string[],
): boolean {
  return !!cached && commentatorIds.every((commentatorId) => cached.commentatorIds.includes(commentatorId));
}

async function findLocalSection(
  { database, books }: SectionSources,
  sectionId: string,
  commentatorIds: string[],
): Promise<Section | undefined> {
  const downloaded = await books.readSection(sectionId, commentatorIds);
  if (downloaded?.missingCommentatorIds.length === 0) return downloaded.section;
  const cached = (await readCachedDocument<CachedSection>(database, getSectionCacheKey(sectionId)))?.body;
  return includesCommentators(cached, commentatorIds) ? cached?.section : undefined;
}

/** Returns a section with all of `commentatorIds`: from an installed book, else the cache, else the server. */
export async function loadSection(
  sources: SectionSources,
  sectionId: string,
  commentatorIds: string[],
): Promise<Section> {
  return (
    (await findLocalSection(sources, sectionId, commentatorIds)) ??
    fetchSection(sources.api, sectionId, commentatorIds)
  );
}

/** Caches a section with all of `commentatorIds`, unless it is on the phone already. */
export async function prefetchSection(
  sources: SectionSources,
  sectionId: string,
  commentatorIds: string[],
): Promise<void> {
  if (await findLocalSection(sources, sectionId, commentatorIds)) return;
  const body: CachedSection = {
    section: await fetchSection(sources.api, sectionId, commentatorIds),
    commentatorIds,
  };
  await writeCachedDocument(sources.database, getSectionCacheKey(sectionId), { body, fetchedAt: Date.now() });
}
