import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getSharedCorpusDirectory } from '@/dev/stack/environment';

export interface LabelledQuery {
  query: string;
  /** The line that `inspect search-library` should print. */
  expectedLine: string;
}

export type QuerySetName = 'shared' | 'tuning' | 'holdout';

/** Reads one of the model-labelled query sets. No rule is tuned on `holdout`. */
export function readLabelledQueries(name: QuerySetName): LabelledQuery[] {
  const path =
    name === 'shared'
      ? join(getSharedCorpusDirectory(), '../cases/search-queries.tsv')
      : join(__dirname, `searchQueries.${name}.tsv`);
  const [, ...rows] = readFileSync(path, 'utf8').trimEnd().split('\n');
  return rows.map((row) => {
    const [query = '', title, section] = row.split('\t');
    return { query, expectedLine: `${title}\t${section}` };
  });
}
