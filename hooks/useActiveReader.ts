import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useActiveReaderRef, type ActiveReaderCommand } from '@/context/ActiveReaderContext';

/** Sends the commands of keys and links to `handleCommand` while the Reader is the focused screen. */
export function useActiveReader(handleCommand: (command: ActiveReaderCommand) => void): void {
  const activeReaderRef = useActiveReaderRef();
  const handleLatestCommand = useLatestCallback(handleCommand);
  useFocusEffect(
    useCallback(() => {
      activeReaderRef.current = handleLatestCommand;
      return () => {
        activeReaderRef.current = null;
      };
    }, [activeReaderRef, handleLatestCommand]),
  );
}
