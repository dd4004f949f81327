import { setTimeout as sleep } from 'node:timers/promises';

import type { Command } from 'commander';

import { buildNameIndex, runToCompletion } from '@/domain/search/nameIndex';
import { searchNames } from '@/domain/search/searchNames';
import type { AliasCatalog } from '@/domain/search/types';
import { fetchAliases } from '@/services/api/aliases';
import { fetchCatalog } from '@/services/api/books';
import type { ApiClient } from '@/services/api/client';

import { readInputLines } from './input';
import { api } from './library';
import { printRecords } from './output';

const COMPLETION_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 2_000;

/** A new server gathers the aliases in the background. After the timeout, the partial body is used. */
export async function waitForAliases(client: ApiClient): Promise<AliasCatalog> {
  const deadlineMs = Date.now() + COMPLETION_TIMEOUT_MS;
  let aliases = await fetchAliases(client);
  while (!aliases.isComplete && Date.now() < deadlineMs) {
    await sleep(POLL_INTERVAL_MS);
    aliases = await fetchAliases(client);
  }
  if (!aliases.isComplete) {
    console.error(`GET /aliases is still incomplete after ${COMPLETION_TIMEOUT_MS} ms`);
  }
  return aliases;
}

export function addSearchCommands(program: Command): void {
  program
    .command('search-library')
    .description('print the title and section address of the first result for each line of standard input')
    .action(async () => {
      const [queries, catalog, aliases] = await Promise.all([
        readInputLines(),
        fetchCatalog(api),
        waitForAliases(api),
      ]);
      const index = runToCompletion(buildNameIndex({ catalog, aliases, extraNames: [] }));
      const titlesById = new Map(catalog.books.map((book) => [book.id, book.titleEn]));
      printRecords(
        queries.map((query) => {
          const [result] = searchNames(index, query, 1);
          const title = titlesById.get(result?.bookId ?? '') ?? '';
          const address = result?.section?.ref.slice(title.length).replace(/^,? /, '') ?? '';
          return `${title}\t${address}`;
        }),
      );
    });
}
