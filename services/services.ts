import type { SystemPreferences } from '@/domain/settings/settings';

import type { ApiClient } from './api/client';
import type { BackButton } from './device/backButton';
import type { Haptics } from './device/haptics';
import type { NetworkMonitor } from './device/network';
import type { Observable } from './device/observable';
import type { ScreenReader } from './device/screenReader';
import type { SqlConnection } from './storage/database';
import type { KeyValueStore } from './storage/launchSnapshot';

/** All of the app's I/O. An entry point creates these and passes them to `<App>`. */
export interface Services {
  api: ApiClient;
  openSqlConnection(): Promise<SqlConnection>;
  keyValueStore: KeyValueStore;
  systemPreferences: SystemPreferences;
  fontScale: Observable<number>;
  screenReader: ScreenReader;
  backButton: BackButton;
  haptics: Haptics;
  network: NetworkMonitor;
}
