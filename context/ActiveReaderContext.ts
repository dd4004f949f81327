import { createContext, type RefObject } from 'react';

import type { ReaderCommand } from '@/domain/reader/reducer';

import { useRequiredContext } from './requiredContext';

/** Holds the command handler of the Reader while it is the focused screen, for keys and links. */
export type ActiveReaderRef = RefObject<((command: ReaderCommand) => void) | null>;

export const ActiveReaderContext = createContext<ActiveReaderRef | null>(null);

export function useActiveReaderRef(): ActiveReaderRef {
  return useRequiredContext(ActiveReaderContext, 'ActiveReaderContext');
}
