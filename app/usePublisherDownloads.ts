import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useDownloadManager } from '@/context/DownloadsContext';
import { useServerCatalog } from '@/hooks/useCatalog';

import type { RouteParams } from './routes';

/** Downloads a publisher's book when its page or its text first opens. One that the user stops stays stopped until the next launch. */
export function usePublisherDownloads(navigationRef: NavigationContainerRefWithCurrent<RouteParams>): void {
  const manager = useDownloadManager();
  const books = useServerCatalog().data?.books;
  const openedBookIds = useRef(new Set<string>());

  useEffect(
    () =>
      navigationRef.addListener('state', () => {
        const route = navigationRef.getCurrentRoute();
        const bookId =
          route?.name === 'Reader'
            ? route.params.target.bookId
            : route?.name === 'BookDetail' && route.params.bookId;
        if (!bookId || openedBookIds.current.has(bookId)) return;
        if (books?.find(({ id }) => id === bookId)?.source !== 'publisher') return;
        openedBookIds.current.add(bookId);
        if (manager.downloads.getValue()[bookId]) return;
        manager
          .queueBooks([bookId])
          .catch((error: unknown) => console.warn(`book ${bookId} was not queued`, error));
      }),
    [navigationRef, manager, books],
  );
}
