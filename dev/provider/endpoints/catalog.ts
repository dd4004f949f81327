import { getPrimaryTitle, listTitleVariants, type Book, type Corpus } from '../corpus/Corpus';
import type { SchemaNode } from '../corpus/types';
import { ProviderError } from '../ProviderError';

/** Fields that the export has and the live table of contents lacks. */
const EXPORT_ONLY_FIELDS = new Set(['firstSection', 'enComplete', 'heComplete']);

/** Builds the body of `/api/index`. */
export function serializeTableOfContents(corpus: Corpus): string {
  return JSON.stringify(corpus.catalog, (key, value: unknown) =>
    EXPORT_ONLY_FIELDS.has(key) ? undefined : value,
  );
}

export function getBook(corpus: Corpus, title: string): Book {
  const book = corpus.findBook(title);
  if (!book) throw new ProviderError(`No book named '${title}'.`);
  return book;
}

/** Builds the body of `/api/v2/index/{title}`: the stored record with its terms resolved. */
export function expandIndexRecord(corpus: Corpus, book: Book): object {
  const { alt_structs: altStructs, ...record } = book.record;
  const titles = corpus.resolveTitles(record.schema);
  const alts = Object.entries(altStructs ?? {}).map(([name, struct]) => [
    name,
    // A structure can be a single node, as the Daf Yomi pages of Shekalim are.
    struct.nodes ? { nodes: struct.nodes.map((node) => expandNode(corpus, node)) } : struct,
  ]);
  return {
    ...record,
    schema: expandNode(corpus, record.schema),
    alts: altStructs && Object.fromEntries(alts),
    heTitle: book.entry.heTitle,
    titleVariants: listTitleVariants(titles, 'en'),
    heTitleVariants: listTitleVariants(titles, 'he'),
    heCategories: record.categories.map((category) => translateTerm(corpus, category)),
    sectionNames: record.schema.sectionNames,
    addressTypes: record.schema.addressTypes,
    depth: record.schema.depth,
  };
}

function expandNode(corpus: Corpus, node: SchemaNode): object {
  const titles = corpus.resolveTitles(node);
  return {
    ...node,
    titles,
    title: getPrimaryTitle(titles, 'en'),
    heTitle: getPrimaryTitle(titles, 'he'),
    heSectionNames: node.sectionNames?.map((name) => translateTerm(corpus, name)),
    nodes: node.nodes?.map((child) => expandNode(corpus, child)),
  };
}

function translateTerm(corpus: Corpus, name: string): string {
  return getPrimaryTitle(corpus.getTermTitles(name), 'he') || name;
}
