import { AppState } from 'react-native';

import type { Unsubscribe } from '@/services/device/observable';

import { openDownloadCoordinator, type DownloadServices } from './coordinator';
import type { DownloadManager } from './types';

/** Restores the downloads of the last launch and continues them, also each time the app returns to the foreground. */
export function openDownloadManager(services: DownloadServices): Promise<DownloadManager> {
  return openDownloadCoordinator(services, subscribeToForeground);
}

function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
