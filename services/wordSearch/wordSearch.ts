import type { WordSearchDependencies } from './dependencies';
import { findHits } from './hits';
import { Indexer } from './Indexer';
import type { WordSearch } from './types';

/** Returns at once, and keeps `store` synchronised with `books` in the background until `dispose`. */
export function openWordSearch(dependencies: WordSearchDependencies): WordSearch {
  const indexer = new Indexer(dependencies);
  return {
    searchWords(query, options) {
      indexer.retryAfterFailure();
      return findHits(dependencies, query, options);
    },
    status: indexer.status,
    dispose: () => indexer.dispose(),
  };
}
