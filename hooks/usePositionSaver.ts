import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { POSITION_DEBOUNCE_MS } from '@/constants/config';
import { useDatabase, useServices } from '@/context/ServicesContext';
import type { UnsavedPosition } from '@/domain/reader/position';
import { writeLaunchSnapshot } from '@/services/storage/launchSnapshot';
import { writePosition } from '@/services/storage/positions';

import { POSITIONS_QUERY_KEY } from './usePositions';

/**
 * Stores each new `position` after a debounce, and at once when the app leaves the foreground or the
 * screen loses focus. Returns true while the latest write has failed.
 */
export function usePositionSaver(position: UnsavedPosition | undefined): boolean {
  const { keyValueStore } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const pendingPositionRef = useRef<UnsavedPosition>(undefined);
  const [hasFailed, setHasFailed] = useState(false);

  const flushPosition = useLatestCallback(async () => {
    if (!pendingPositionRef.current) return;
    const savedPosition = { ...pendingPositionRef.current, updatedAt: new Date().toISOString() };
    pendingPositionRef.current = undefined;
    void writeLaunchSnapshot(keyValueStore, 'lastPosition', savedPosition);
    try {
      await writePosition(database, savedPosition);
      setHasFailed(false);
    } catch (error) {
      console.warn(`position in section ${savedPosition.sectionId} was not written`, error);
      setHasFailed(true);
    }
  });

  useEffect(() => {
    // The last position is stored at once if another book or portion opens, or a section that may never arrive.
    const pending = pendingPositionRef.current;
    if (position?.bookId !== pending?.bookId || position?.portion?.key !== pending?.portion?.key)
      void flushPosition();
    if (!position) return;
    pendingPositionRef.current = position;
    const timer = setTimeout(flushPosition, POSITION_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [position, flushPosition]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void flushPosition();
    });
    return () => subscription.remove();
  }, [flushPosition]);

  // Other screens reread positions only when the Reader leaves, so that they do not render while the user reads.
  useFocusEffect(
    useCallback(
      () => () =>
        void flushPosition().then(() => queryClient.invalidateQueries({ queryKey: POSITIONS_QUERY_KEY })),
      [flushPosition, queryClient],
    ),
  );

  return hasFailed;
}
