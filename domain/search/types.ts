import type { components } from '@/domain/api.generated';
import type { Catalog } from '@/domain/library/types';

/** The body of `GET /aliases`. Outside `domain/search/`, only `isComplete` is of use. */
export type AliasCatalog = components['schemas']['AliasCatalog'];
export type BookAliases = components['schemas']['BookAliases'];

/** A name that the user gave to a book or to one of its sections, or a heading of a scan. */
export interface ExtraName {
  bookId: string;
  sectionId?: string;
  name: string;
  /** The section's reference in a result. The default is `name`. */
  ref?: string;
}

export interface NameSources {
  /** The library as the user arranged it. A book that is absent here is never a result. */
  catalog: Catalog;
  aliases: AliasCatalog | undefined;
  extraNames: readonly ExtraName[];
}

export interface SectionReference {
  id: string;
  ref: string;
  refHe: string;
  /** The verse, mishnah or se'if within the section, if the query has one. */
  segmentNumber?: number;
}

export interface NameSearchResult {
  bookId: string;
  /** Null if the query names the whole book, or an address that cannot be resolved. */
  section: SectionReference | null;
  /** True if the query has an address that the book is known not to have. */
  isAddressOutOfRange: boolean;
}
