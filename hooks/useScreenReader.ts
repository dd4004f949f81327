import { useSyncExternalStore } from 'react';

import { useServices } from '@/context/ServicesContext';

export function useIsScreenReaderEnabled(): boolean {
  const { isEnabled } = useServices().screenReader;
  return useSyncExternalStore(isEnabled.subscribe, isEnabled.getValue);
}
