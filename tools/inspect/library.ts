import { findBookByRef } from '@/domain/library/catalog';
import type { Catalog, SectionSummary } from '@/domain/library/types';
import { fetchBookContents } from '@/services/api/books';
import { createApiClient } from '@/services/api/client';

export const api = createApiClient(process.env.API_URL ?? 'http://127.0.0.1:4100');

/** Replaces each run of white space or underscores in `rawRef` with one space. */
export function normalizeRef(rawRef: string): string {
  return rawRef.replace(/[\s_]+/g, ' ').trim();
}

/** Resolves the provider's English reference to a section, such as `Berakhot 2a`. */
export async function resolveSectionRef(catalog: Catalog, rawRef: string): Promise<SectionSummary> {
  const ref = normalizeRef(rawRef);
  const book = findBookByRef(catalog, ref);
  if (!book) throw new Error(`REF "${ref}" does not start with the title of a book in the catalogue`);
  const { sections } = await fetchBookContents(api, book.id);
  const section = sections.find((candidate) => candidate.ref.toLowerCase() === ref.toLowerCase());
  if (!section) {
    throw new Error(
      `REF "${ref}" is not a section of ${book.titleEn}, which runs from "${sections[0]?.ref}" to "${sections.at(-1)?.ref}"`,
    );
  }
  return section;
}
