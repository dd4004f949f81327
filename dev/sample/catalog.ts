import { buildPrimaryTitles } from '@/dev/provider/corpus/indexRecords';
import type {
  CatalogBook,
  CatalogCategory,
  CatalogEntry,
  IndexRecord,
  Term,
} from '@/dev/provider/corpus/types';

import { HEBREW_CATEGORY_NAMES } from './books';
import { SECTION_NAMES } from './schemas';
import type { SampleBook } from './types';

export function buildTableOfContents(books: SampleBook[]): CatalogEntry[] {
  const rootEntries: CatalogEntry[] = [];
  for (const book of books) {
    let entries = rootEntries;
    for (const name of book.categories) entries = getCategoryContents(entries, name);
    entries.push(buildCatalogBook(book));
  }
  return rootEntries;
}

/** Returns the contents of the category `name` among `entries`, adding the category when it is absent. */
function getCategoryContents(entries: CatalogEntry[], name: string): CatalogEntry[] {
  const category = entries.find(
    (entry): entry is CatalogCategory => 'category' in entry && entry.category === name,
  );
  if (category?.contents) return category.contents;
  const contents: CatalogEntry[] = [];
  entries.push({ category: name, heCategory: HEBREW_CATEGORY_NAMES[name] ?? name, contents });
  return contents;
}

function buildCatalogBook({
  title,
  heTitle,
  categories,
  description,
  osisId,
  commentary,
}: SampleBook): CatalogBook {
  return {
    title,
    heTitle,
    categories,
    primary_category: commentary?.dependence ?? categories[0] ?? '',
    enShortDesc: description?.en ?? '',
    heShortDesc: description?.he ?? '',
    corpus: osisId && 'Tanakh',
    dependence: commentary?.dependence,
    collectiveTitle: commentary?.nameEn,
    heCollectiveTitle: commentary?.nameHe,
    base_text_titles: commentary && [commentary.baseTitle],
    base_text_mapping: commentary?.mapping,
  };
}

export function buildIndexRecord(book: SampleBook): IndexRecord {
  const { title, heTitle, categories, variants = [], commentary } = book;
  const titles = [
    ...buildPrimaryTitles(title, heTitle),
    ...variants.map((text) => ({ lang: 'en' as const, text })),
  ];
  return {
    title,
    categories,
    schema: { ...book.schema, key: title, titles },
    alt_structs: book.altStructs,
    dependence: commentary?.dependence,
    collective_title: commentary?.nameEn,
    base_text_titles: commentary && [commentary.baseTitle],
    base_text_mapping: commentary?.mapping,
  };
}

export function buildTerms(): Term[] {
  const sectionNames = Object.entries(SECTION_NAMES).map(([name, { hebrew }]) => [name, hebrew] as const);
  return [...Object.entries(HEBREW_CATEGORY_NAMES), ...sectionNames].map(([name, hebrew]) => ({
    name,
    titles: buildPrimaryTitles(name, hebrew),
  }));
}
