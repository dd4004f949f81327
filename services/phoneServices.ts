import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApiClient } from './api/client';
import { systemBackButton } from './device/backButton';
import { systemFontScale } from './device/fontScale';
import { systemHaptics } from './device/haptics';
import { createSystemNetworkMonitor } from './device/network';
import { createSystemScreenReader } from './device/screenReader';
import { getSystemPreferences } from './device/systemPreferences';
import type { Services } from './services';
import { openExpoSqlConnection } from './storage/expoSqlConnection';

export function createPhoneServices(apiUrl: string | undefined): Services {
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set; set it to the base URL of the server before bundling');
  }
  return {
    api: createApiClient(apiUrl),
    openSqlConnection: openExpoSqlConnection,
    keyValueStore: AsyncStorage,
    systemPreferences: getSystemPreferences(),
    fontScale: systemFontScale,
    screenReader: createSystemScreenReader(),
    backButton: systemBackButton,
    haptics: systemHaptics,
    network: createSystemNetworkMonitor(),
  };
}
