import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { loadIndexRecords, parseJsonLines } from './indexRecords';
import type {
  CatalogBook,
  CatalogEntry,
  IndexRecord,
  JaggedText,
  Language,
  ManifestEntry,
  ReadCorpusFile,
  SchemaNode,
  Term,
  Title,
} from './types';
import { buildVersions, type Version } from './versions';

export interface Book {
  entry: CatalogBook;
  record: IndexRecord;
  versions: Version[];
}

/** A schema node with its titles resolved and its position in the book. */
export interface BookNode {
  book: Book;
  schema: SchemaNode;
  /** English node titles below the root, with `''` for a default node. */
  path: string[];
  titles: Title[];
  fullTitle: Record<Language, string>;
  depth: number;
  children: BookNode[];
}

export function createDirectoryReader(directory: string): ReadCorpusFile {
  return (path) => readFileSync(join(directory, path), 'utf8');
}

export function getPrimaryTitle(titles: Title[], language: Language): string {
  return titles.find((title) => title.lang === language && title.primary)?.text ?? '';
}

export function listTitleVariants(titles: Title[], language: Language): string[] {
  return titles.filter((title) => title.lang === language).map((title) => title.text);
}

export function listLeaves(node: BookNode): BookNode[] {
  return node.schema.nodes ? node.children.flatMap(listLeaves) : [node];
}

/** Returns the text of `leaf` in every version of its book. */
export function listLeafTexts(leaf: BookNode): JaggedText[] {
  return leaf.book.versions.map((version) => version.getLeafText(leaf.path));
}

/** The catalogue, index records and versions of a corpus. */
export class Corpus {
  readonly catalog: CatalogEntry[];
  readonly books: Book[];
  private readonly terms: Map<string, Term>;
  private readonly booksByTitle = new Map<string, Book>();
  private readonly roots = new Map<Book, BookNode>();

  constructor(readonly readFile: ReadCorpusFile) {
    this.catalog = JSON.parse(readFile('catalog/table_of_contents.json')) as CatalogEntry[];
    const terms = parseJsonLines<Term>(readFile('catalog/terms.jsonl'));
    this.terms = new Map(terms.map((term) => [term.name, term]));

    const entries = listCatalogBooks(this.catalog);
    const records = loadIndexRecords(readFile, entries);
    const manifest = JSON.parse(readFile('manifest.json')) as ManifestEntry[];
    const texts = manifest.filter((entry) => entry.kind === 'text');
    this.books = entries.flatMap((entry) => {
      const record = records.get(entry.title);
      const versions = texts.filter((text) => text.title === entry.title);
      return record ? [{ entry, record, versions: buildVersions(versions, readFile) }] : [];
    });

    for (const book of this.books) {
      for (const { text } of this.resolveTitles(book.record.schema)) this.booksByTitle.set(text, book);
    }
    // Set last, so that a primary title wins over another book's variant.
    for (const book of this.books) this.booksByTitle.set(book.entry.title, book);
  }

  /** Finds a book by its title or by any variant of it. */
  findBook(title: string): Book | undefined {
    return this.booksByTitle.get(title.replaceAll('_', ' '));
  }

  getTermTitles(name: string): Title[] {
    return this.terms.get(name)?.titles ?? [];
  }

  resolveTitles(schema: SchemaNode): Title[] {
    return schema.sharedTitle ? this.getTermTitles(schema.sharedTitle) : (schema.titles ?? []);
  }

  getRoot(book: Book): BookNode {
    const root = this.roots.get(book) ?? this.buildNode(book, book.record.schema);
    this.roots.set(book, root);
    return root;
  }

  private buildNode(book: Book, schema: SchemaNode, parent?: BookNode): BookNode {
    const titles = schema.default ? [] : this.resolveTitles(schema);
    const joinTitles = (language: Language): string =>
      [parent?.fullTitle[language], getPrimaryTitle(titles, language)].filter(Boolean).join(', ');
    const node: BookNode = {
      book,
      schema,
      path: parent ? [...parent.path, getPrimaryTitle(titles, 'en')] : [],
      titles,
      fullTitle: { en: joinTitles('en'), he: joinTitles('he') },
      depth: schema.depth ?? 0,
      children: [],
    };
    node.children = (schema.nodes ?? []).map((child) => this.buildNode(book, child, node));
    return node;
  }
}

function listCatalogBooks(entries: CatalogEntry[]): CatalogBook[] {
  return entries.flatMap((entry) => ('title' in entry ? [entry] : listCatalogBooks(entry.contents ?? [])));
}
