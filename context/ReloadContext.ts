import { createContext } from 'react';

import { useRequiredContext } from './requiredContext';

export type ReloadCause = 'restore' | 'renderError';

/** Closes every screen and reads the user's data again, as a launch does. */
export type Reload = (cause: ReloadCause) => void;

export const ReloadContext = createContext<Reload | null>(null);

export function useReload(): Reload {
  return useRequiredContext(ReloadContext, 'ReloadContext');
}
