import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { POSITION_DEBOUNCE_MS } from '@/constants/config';
import { useDatabase, useServices } from '@/context/ServicesContext';
import type { ReaderTarget, UnsavedPosition } from '@/domain/reader/position';
import { writeLaunchSnapshot } from '@/services/storage/launchSnapshot';
import { writePosition } from '@/services/storage/positions';
import { recordVisit } from '@/services/storage/visits';

import { POSITIONS_QUERY_KEY } from './usePositions';

interface PendingPosition {
  position: UnsavedPosition;
  target: ReaderTarget;
}

/**
 * Stores each new `position` after a debounce, and at once when the app leaves the foreground or the
 * screen loses focus. `target` is where the Reader was last opened, so a new one marks a jump in the history.
 * Returns true while the latest write has failed.
 */
export function usePositionSaver(position: UnsavedPosition | undefined, target: ReaderTarget): boolean {
  const { keyValueStore } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const pendingRef = useRef<PendingPosition>(undefined);
  const lastFlushedRef = useRef<PendingPosition>(undefined);
  const savedTargetRef = useRef<ReaderTarget>(undefined);
  const lastWriteRef = useRef(Promise.resolve());
  const [hasFailed, setHasFailed] = useState(false);

  /** Resolves once every position so far is stored. */
  const flushPosition = useLatestCallback(async () => {
    const pending = pendingRef.current;
    if (!pending) return lastWriteRef.current;
    const savedPosition = { ...pending.position, updatedAt: new Date().toISOString() };
    const isJump = pending.target !== savedTargetRef.current;
    pendingRef.current = undefined;
    lastFlushedRef.current = pending;
    savedTargetRef.current = pending.target;
    void writeLaunchSnapshot(keyValueStore, 'lastPosition', savedPosition);
    // Visits are recorded in order, because each is compared with the one before. The position does not wait.
    const visitWrite = lastWriteRef.current.then(() => recordVisit(database, savedPosition, isJump));
    lastWriteRef.current = Promise.all([writePosition(database, savedPosition), visitWrite]).then(
      () => setHasFailed(false),
      (error: unknown) => {
        console.warn(`position in section ${savedPosition.sectionId} was not written`, error);
        // Unless there is a newer position, the next flush writes this one again.
        if (lastFlushedRef.current === pending) pendingRef.current ??= pending;
        setHasFailed(true);
      },
    );
    return lastWriteRef.current;
  });

  useEffect(() => {
    // The last position is stored at once when the user jumps or leaves its section, so that it can be retraced.
    const pending = pendingRef.current;
    if (position?.sectionId !== pending?.position.sectionId || target !== pending?.target)
      void flushPosition();
    if (!position) return;
    pendingRef.current = { position, target };
    const timer = setTimeout(flushPosition, POSITION_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [position, target, flushPosition]);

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
