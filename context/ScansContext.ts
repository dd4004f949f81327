import { createContext, useSyncExternalStore } from 'react';

import type { Scan } from '@/domain/scans/scan';
import type { ScanLibrary } from '@/services/scans/scanLibrary';
import type { ScanSnapshot } from '@/services/scans/ScanStore';

import { useRequiredContext } from './requiredContext';

export const ScansContext = createContext<ScanLibrary | null>(null);

export function useScanLibrary(): ScanLibrary {
  return useRequiredContext(ScansContext, 'ScansContext');
}

/** Renders the caller only when the selected value changes, since a snapshot follows every recognised page. */
export function useScans<Selected>(select: (snapshot: ScanSnapshot) => Selected): Selected {
  const { store } = useScanLibrary();
  return useSyncExternalStore(store.subscribe, () => select(store.getValue()));
}

export function useScan(scanId: string): Scan | undefined {
  return useScans(({ scans }) => scans.find(({ id }) => id === scanId));
}
