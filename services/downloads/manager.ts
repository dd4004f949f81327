import { subscribeToForeground } from '@/services/device/foreground';

import { openDownloadCoordinator, type DownloadServices } from './coordinator';
import type { DownloadManager } from './types';

/** Restores the downloads of the last launch and continues them, also each time the app returns to the foreground. */
export function openDownloadManager(services: DownloadServices): Promise<DownloadManager> {
  return openDownloadCoordinator(services, subscribeToForeground);
}
