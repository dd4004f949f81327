// Reads the corpus files directly. It shares no code with the mock provider, so it can catch the mock's errors.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';
import { defaultTreeAdapter, parseFragment, type DefaultTreeAdapterTypes } from 'parse5';

import { getSharedCorpusDirectory } from '@/dev/stack/environment';

interface ManifestEntry {
  kind: string;
  path: string;
  title: string;
  actual_language: string;
  version_title: string;
  merged_from?: string[];
}

export interface CatalogBook {
  title: string;
  categories: string[];
  corpus?: string;
  collectiveTitle?: string;
  base_text_titles?: string[];
  base_text_mapping?: string | null;
}

export interface Segment {
  /** The book title and node titles. */
  nodeRef: string;
  address: string[];
  ref: string;
  letters: string;
}

export interface CorpusVersion {
  title: string;
  segments: Segment[];
}

export interface CorpusLink {
  ref: string;
  otherRef: string;
  otherTitle: string;
  type: string;
}

export type Text = string | Text[] | { [nodeTitle: string]: Text };
type CatalogEntry = CatalogBook | { contents?: CatalogEntry[] };

/** Footnotes, their markers and paragraph signs are not part of the text. */
const OMITTED_CLASS_PATTERN = /^(footnote|mam-spi-)/;

export function readCorpusJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(join(getSharedCorpusDirectory(), path), 'utf8')) as Content;
}

function flattenCatalog(entries: CatalogEntry[]): CatalogBook[] {
  return entries.flatMap((entry) => ('title' in entry ? [entry] : flattenCatalog(entry.contents ?? [])));
}

const manifestTexts = readCorpusJson<ManifestEntry[]>('manifest.json').filter(({ kind }) => kind === 'text');

export const catalogBooks = flattenCatalog(readCorpusJson('catalog/table_of_contents.json'));
export const booksWithText = catalogBooks.filter((book) =>
  manifestTexts.some(({ title }) => title === book.title),
);

/** Reduces `text` to its letters, marks and digits, so that spacing and punctuation do not count. */
export function extractLetters(text: string | null): string {
  return (text ?? '')
    .replaceAll('\u034F', '')
    .normalize('NFKD')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

export function collectText(node: DefaultTreeAdapterTypes.ChildNode): string {
  if (defaultTreeAdapter.isTextNode(node)) return node.value;
  if (!defaultTreeAdapter.isElementNode(node)) return '';
  const className = node.attrs.find(({ name }) => name === 'class')?.value ?? '';
  return OMITTED_CLASS_PATTERN.test(className) ? '' : node.childNodes.map(collectText).join('');
}

function listSegments(text: Text, nodeRef: string, address: string[], isTalmud: boolean): Segment[] {
  if (typeof text === 'string') {
    // The corpus has an entity that is escaped twice.
    const html = text.replaceAll('&amp;apos;', '&apos;');
    const letters = extractLetters(parseFragment(html).childNodes.map(collectText).join(''));
    return letters ? [{ nodeRef, address, ref: `${nodeRef} ${address.join(':')}`, letters }] : [];
  }
  if (Array.isArray(text)) {
    return text.flatMap((child, index) => {
      const side = `${Math.floor(index / 2) + 1}${index % 2 === 0 ? 'a' : 'b'}`;
      const part = isTalmud && address.length === 0 ? side : `${index + 1}`;
      return listSegments(child, nodeRef, [...address, part], isTalmud);
    });
  }
  return Object.entries(text).flatMap(([title, child]) =>
    listSegments(child, title === '' ? nodeRef : `${nodeRef}, ${title}`, [], isTalmud),
  );
}

/** Returns the versions of the book `title` in `language`, each with its non-empty segments in order. */
export function readVersions(title: string, language: 'he' | 'en'): CorpusVersion[] {
  const isTalmud = booksWithText.some((book) => book.title === title && book.categories.includes('Bavli'));
  return manifestTexts
    .filter((entry) => entry.title === title && entry.actual_language === language)
    .map((entry) => ({
      title: entry.merged_from?.at(-1) ?? entry.version_title,
      segments: listSegments(readCorpusJson<{ text: Text }>(entry.path).text, title, [], isTalmud),
    }));
}

/** Returns the ref of the chapter, folio side, siman or named node that holds `segment`. */
export function getUnitRef({ nodeRef, address }: Segment): string {
  return address.length === 1 ? nodeRef : `${nodeRef} ${address[0]}`;
}

/** Lists the rows of links.csv with an end in the book `title`, seen from that end. */
export function readLinks(title: string): CorpusLink[] {
  const rows = parse(readFileSync(join(getSharedCorpusDirectory(), 'links/links.csv')), { from_line: 2 });
  return rows.flatMap(([firstRef = '', secondRef = '', type = '', firstTitle = '', secondTitle = '']) => {
    if (firstTitle === title) return [{ ref: firstRef, otherRef: secondRef, otherTitle: secondTitle, type }];
    if (secondTitle === title) return [{ ref: secondRef, otherRef: firstRef, otherTitle: firstTitle, type }];
    return [];
  });
}
