import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { ActiveReaderRef } from '@/context/ActiveReaderContext';
import { useCycles } from '@/context/CyclesContext';
import { useDatabase, useServices } from '@/context/ServicesContext';
import { useSpeech } from '@/context/SpeechContext';
import { resolveSlot } from '@/domain/cycles/slots';
import { findAssignedCommand, findNumberKeyCommand, type AppCommand } from '@/domain/keys/keyBinding';
import { isCommandLink, parseCommandLink } from '@/domain/keys/links';
import { findBookPosition } from '@/domain/reader/position';
import { useKeyBindings } from '@/hooks/useKeyBindings';
import { useKeyListener } from '@/hooks/useKeyListener';
import { readPositions } from '@/services/storage/positions';

import { openReader, type RouteParams } from './routes';

/** Runs the commands of number keys, assigned keys and `nekudot://` links, on whatever screen is open. */
export function useAppCommands(
  navigation: NavigationContainerRef<RouteParams>,
  activeReaderRef: ActiveReaderRef,
): void {
  const { links } = useServices();
  const database = useDatabase();
  const { cycles } = useCycles();
  const { controller, history } = useSpeech();
  const { bindings } = useKeyBindings();

  /** Outside the Reader there is no current paragraph, so speech starts where it last stopped. */
  function toggleSpeech(): void {
    const [listeningPosition] = history.getValue();
    if (!controller.togglePause() && listeningPosition) void controller.startPlayback(listeningPosition);
  }

  async function runAppCommand(command: AppCommand): Promise<void> {
    if (command.type === 'stopSpeech') return controller.stopPlayback();
    if (command.type !== 'openBook' && activeReaderRef.current) return activeReaderRef.current(command);
    if (command.type === 'toggleSpeech') return toggleSpeech();
    const positions = await readPositions(database);
    if (command.type === 'openBook') {
      const position = findBookPosition(positions, command.bookId);
      return position
        ? openReader(navigation, position)
        : navigation.navigate('BookDetail', { bookId: command.bookId });
    }
    // Outside the Reader, a cycle command returns to the last book on that cycle.
    const [lastPosition] = positions;
    if (!lastPosition) return;
    const slot = resolveSlot(command, lastPosition.slot, cycles);
    openReader(navigation, { ...lastPosition, slot, layerIndex: 0, commentIndex: 0 });
  }

  useKeyListener((keyName) => {
    if (navigation.getCurrentRoute()?.name === 'KeyCapture') return;
    const command =
      findAssignedCommand(bindings, keyName) ?? (activeReaderRef.current && findNumberKeyCommand(keyName));
    if (command) void runAppCommand(command);
  });

  const handleLink = useLatestCallback((url: string) => {
    if (!isCommandLink(url)) return;
    const command = parseCommandLink(url);
    if (command) {
      void runAppCommand(command);
    } else {
      navigation.navigate('Shortcuts', { invalidLink: url });
    }
  });
  useEffect(() => links.subscribe(handleLink), [links, handleLink]);
}
