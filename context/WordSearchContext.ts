import { createContext } from 'react';

import type { WordSearch } from '@/services/wordSearch/types';

import { useRequiredContext } from './requiredContext';

export const WordSearchContext = createContext<WordSearch | null>(null);

export function useWordSearch(): WordSearch {
  return useRequiredContext(WordSearchContext, 'WordSearchContext');
}
