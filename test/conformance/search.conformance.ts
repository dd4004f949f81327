import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { before, describe, it } from 'node:test';

import { TYPESCRIPT_ARGUMENTS } from '@/dev/stack/commands';
import { REPOSITORY_ROOT } from '@/dev/stack/environment';
import type { BookContents } from '@/domain/library/types';
import { buildNameIndex, runToCompletion, type NameIndex } from '@/domain/search/nameIndex';
import { searchNames } from '@/domain/search/searchNames';
import { parseStructure, resolveHeading } from '@/domain/search/structure';
import type { AliasCatalog, SectionReference } from '@/domain/search/types';
import { createApiClient } from '@/services/api/client';
import { waitForAliases } from '@/tools/inspect/searchCommands';

import { readLabelledQueries } from './searchQueries';
import { fetchCatalog, fetchContents } from './support/api';
import { booksWithText } from './support/corpus';

const MIN_ACCURACY = 0.97;

let aliases: AliasCatalog;
let index: NameIndex;
let allContents: BookContents[];

function runSearchLibrary(queries: string[]): string[] {
  const args = [...TYPESCRIPT_ARGUMENTS, 'tools/inspect/main.ts', 'search-library'];
  const input = queries.join('\n');
  return execFileSync(process.execPath, args, { cwd: REPOSITORY_ROOT, input, encoding: 'utf8' }).split('\n');
}

function formatSection(section: SectionReference | null | undefined): string {
  return `${section?.id} | ${section?.ref} | ${section?.refHe}`;
}

before(async () => {
  aliases = await waitForAliases(createApiClient(process.env.API_URL ?? ''));
  index = runToCompletion(buildNameIndex({ catalog: await fetchCatalog(), aliases, extraNames: [] }));
  allContents = [];
  for (const { title } of booksWithText) allContents.push(await fetchContents(title));
});

describe('inspect search-library', () => {
  for (const name of ['shared', 'tuning', 'holdout'] as const) {
    it(`is right on at least 97% of the ${name} queries`, (context) => {
      const queries = readLabelledQueries(name);

      const lines = runSearchLibrary(queries.map(({ query }) => query));

      const misses = queries
        .map((query, row) => ({ ...query, line: lines[row] }))
        .filter(({ line, expectedLine }) => line !== expectedLine);
      context.diagnostic(
        `${queries.length - misses.length} of ${queries.length}; misses: ${JSON.stringify(misses)}`,
      );
      assert.ok(1 - misses.length / queries.length >= MIN_ACCURACY);
    });
  }
});

describe('the name index', () => {
  it('is built from a complete body', () => {
    assert.equal(aliases.isComplete, true);
  });

  for (const field of ['titleEn', 'titleHe'] as const) {
    it(`lists every book among the first five results for its ${field}`, async () => {
      const { books } = await fetchCatalog();

      const misses = books.filter(
        (book) => !searchNames(index, book[field], 5).some(({ bookId }) => bookId === book.id),
      );

      assert.deepEqual(
        misses.map((book) => book[field]),
        [],
      );
    });
  }

  it('resolves the ref of every numbered section of a main text to that section', () => {
    const sections = allContents.flatMap(({ book, sections }) =>
      sections.filter(({ ref }) => /^ \d/.test(ref.slice(book.titleEn.length))),
    );

    const misses = sections.filter(
      (section) => formatSection(searchNames(index, section.ref, 1)[0]?.section) !== formatSection(section),
    );

    assert.deepEqual(
      misses.map(({ ref }) => ref),
      [],
    );
  });

  it('resolves every heading of a book with text to a section of its table of contents', () => {
    const knownSections = new Set(allContents.flatMap(({ sections }) => sections.map(formatSection)));
    const bookIds = new Set(allContents.map(({ book }) => book.id));

    const headings = aliases.books
      .filter(({ id }) => bookIds.has(id))
      .flatMap(
        ({ id, titleEn, titleHe, units, headings }) =>
          parseStructure({ id, ref: titleEn, refHe: titleHe }, units, headings ?? '').headings,
      );

    const sections = headings.map((heading) => formatSection(resolveHeading(heading)));
    assert.deepEqual(
      sections.filter((section) => !knownSections.has(section)),
      [],
    );
  });
});
