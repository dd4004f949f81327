import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '@/context/ServicesContext';
import { getKeyName } from '@/domain/keys/keyBinding';

/** Calls `listener` with the name of each hardware key that is pressed outside a text field. */
export function useKeyListener(listener: (keyName: string) => void): void {
  const { brailleDisplay } = useServices();
  const callListener = useLatestCallback(listener);
  useEffect(
    () => brailleDisplay.addKeyListener((key) => callListener(getKeyName(key))),
    [brailleDisplay, callListener],
  );
}
