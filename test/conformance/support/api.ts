import assert from 'node:assert/strict';

import type { BookContents, Catalog, Section } from '@/domain/library/types';

let catalog: Promise<Catalog> | undefined;

async function fetchJson<Body>(path: string): Promise<Body> {
  assert.ok(process.env.API_URL, 'API_URL is not set. Run this file through "npm run test:conformance".');
  const response = await fetch(`${process.env.API_URL}${path}`);
  const body = await response.text();
  assert.ok(response.ok, `GET ${path} returned status ${response.status}: ${body.slice(0, 500)}`);
  return JSON.parse(body) as Body;
}

export function fetchCatalog(): Promise<Catalog> {
  catalog ??= fetchJson<Catalog>('/books');
  return catalog;
}

export async function fetchContents(title: string): Promise<BookContents> {
  const book = (await fetchCatalog()).books.find(({ titleEn }) => titleEn === title);
  assert.ok(book, `The catalogue has no book with titleEn ${title}`);
  return fetchJson(`/books/${book.id}/sections`);
}

/** Fetches every section of the book `title` in reading order, with the commentator of that English name. */
export async function fetchSections(title: string, commentatorName?: string): Promise<Section[]> {
  let query = '';
  if (commentatorName) {
    const commentator = (await fetchCatalog()).commentators.find(({ nameEn }) => nameEn === commentatorName);
    assert.ok(commentator, `The catalogue has no commentator with nameEn ${commentatorName}`);
    query = `?commentators=${commentator.id}`;
  }
  const sections: Section[] = [];
  for (const { id } of (await fetchContents(title)).sections) {
    sections.push(await fetchJson(`/sections/${id}${query}`));
  }
  return sections;
}
