import { createContext, type RefObject } from 'react';

import type { CycleCommand } from '@/domain/keys/keyBinding';

import { useRequiredContext } from './requiredContext';

export type ActiveReaderCommand = CycleCommand | { type: 'toggleSpeech' };

/** Holds the command handler of the Reader while it is the focused screen, for keys and links. */
export type ActiveReaderRef = RefObject<((command: ActiveReaderCommand) => void) | null>;

export const ActiveReaderContext = createContext<ActiveReaderRef | null>(null);

export function useActiveReaderRef(): ActiveReaderRef {
  return useRequiredContext(ActiveReaderContext, 'ActiveReaderContext');
}
