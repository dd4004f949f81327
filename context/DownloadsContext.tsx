import { createContext, useEffect, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';

import { listCommentatorIds } from '@/domain/cycles/cycle';
import type { BookDownload, DownloadManager } from '@/services/downloads/types';

import { useCycles } from './CyclesContext';
import { useRequiredContext } from './requiredContext';

const DownloadsContext = createContext<DownloadManager | null>(null);

/** Provides `manager`, and passes it the commentators that the user's cycles need. */
export function DownloadsProvider({
  manager,
  children,
}: {
  manager: DownloadManager;
  children: ReactNode;
}): ReactElement {
  const { cycles } = useCycles();
  useEffect(() => manager.setCommentatorIds(listCommentatorIds(Object.values(cycles))), [manager, cycles]);
  return <DownloadsContext value={manager}>{children}</DownloadsContext>;
}

export function useDownloadManager(): DownloadManager {
  return useRequiredContext(DownloadsContext, 'DownloadsProvider');
}

/** Renders the caller only when the selected value changes, since progress is published several times a second. */
export function useDownloads<Selected>(
  select: (downloads: Readonly<Record<string, BookDownload>>) => Selected,
): Selected {
  const { downloads } = useDownloadManager();
  return useSyncExternalStore(downloads.subscribe, () => select(downloads.getValue()));
}
