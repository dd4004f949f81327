import { AccessibilityInfo, AppState, BackHandler } from 'react-native';

import { systemBackButton } from '@/services/device/backButton';
import { createSystemScreenReader } from '@/services/device/screenReader';

import { createLibrary } from './library';
import { createFakeServer } from './server';
import { createFakeStorage } from './storage';

function captureListeners(emitter) {
  const listeners = [];
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.push(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  return listeners;
}

/** A phone with a fresh install. The screen reader and Back adapters are the production ones. */
export function createPhone({ language = 'en', isScreenReaderEnabled = true, fontScale = 1 } = {}) {
  const server = createFakeServer(createLibrary());
  const storage = createFakeStorage();
  const networkListeners = new Set();
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isScreenReaderEnabled);
  return {
    server,
    storage,
    networkListeners,
    appStateListeners: captureListeners(AppState),
    backListeners: captureListeners(BackHandler),
    services: {
      api: server.api,
      openSqlConnection: async () => storage.connection,
      keyValueStore: storage.keyValueStore,
      systemPreferences: { language, prefersDarkTheme: false },
      fontScale: { getValue: () => fontScale, subscribe: () => () => {} },
      screenReader: createSystemScreenReader(),
      backButton: systemBackButton,
      haptics: { playSelection: () => {} },
      network: {
        subscribe(listener) {
          networkListeners.add(listener);
          return () => networkListeners.delete(listener);
        },
      },
    },
  };
}
