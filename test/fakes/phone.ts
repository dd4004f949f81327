import { AccessibilityInfo, AppState, BackHandler, Linking } from 'react-native';

import { systemBackButton } from '@/services/device/backButton';
import { systemBrailleDisplay } from '@/services/device/brailleDisplay';
import { systemLinks } from '@/services/device/links';
import { createSystemScreenReader } from '@/services/device/screenReader';
import { createFtsWordStore } from '@/services/wordSearch/ftsWordStore';

import { createFakeDownloads } from './downloads';
import { createLibrary } from './library';
import { createFakePublisher } from './publisher';
import { createFakeScanning } from './scanning';
import { createFakeServer } from './server';
import { createFakeSpeaker } from './speaker';
import { createFakeSpeechServer } from './speechServer';
import { createFakeStorage } from './storage';

function captureListeners(emitter) {
  const listeners = [];
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.push(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  return listeners;
}

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** A phone with a fresh install. The screen reader, Back and link adapters and the Reader's native view are the production ones. */
export function createPhone({
  language = 'en',
  isScreenReaderEnabled = true,
  fontScale = 1,
  library = createLibrary(),
} = {}) {
  const server = createFakeServer(library);
  const storage = createFakeStorage();
  const downloads = createFakeDownloads(server);
  const scanning = createFakeScanning();
  const publisher = createFakePublisher(server, scanning.fileStore);
  const networkListeners = new Set();
  const speech = createFakeSpeechServer(server, downloads.transport);
  const speaker = createFakeSpeaker();
  const keyListeners = new Set();
  const sharedFiles = [];
  const pairedDeviceNames = [];
  const wordConnection = createFakeStorage().connection;
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isScreenReaderEnabled);
  return {
    server,
    publisher,
    storage,
    downloads,
    scanning,
    networkListeners,
    speech,
    speaker,
    keyListeners,
    sharedFiles,
    pairedDeviceNames,
    /** Whether the next launch offers the display set-up. */
    isSetupDue: isScreenReaderEnabled,
    linkListeners: captureListeners(Linking),
    appStateListeners: captureListeners(AppState),
    backListeners: captureListeners(BackHandler),
    services: {
      ...scanning.services,
      api: server.api,
      openSqlConnection: async () => storage.connection,
      keyValueStore: storage.keyValueStore,
      systemPreferences: { language, prefersDarkTheme: false, isIsrael: false },
      fontScale: { getValue: () => fontScale, subscribe: () => () => {} },
      screenReader: createSystemScreenReader(),
      backButton: systemBackButton,
      haptics: { playSelection: () => {} },
      screenLock: { setAutoLockDisabled: jest.fn() },
      network: { subscribe: (listener) => addListener(networkListeners, listener) },
      brailleDisplay: {
        ...systemBrailleDisplay,
        addKeyListener: (listener) => addListener(keyListeners, listener),
        listPairedDeviceNames: async () => ({ status: 'listed', names: pairedDeviceNames }),
      },
      links: systemLinks,
      speaker,
      voiceFileStore: speech.voiceFileStore,
      fileUploader: publisher.fileUploader,
      fileSharer: {
        shareFile: async (file) => void sharedFiles.push(file),
        shareStoredFile: async ({ uri, ...file }) =>
          void sharedFiles.push({ ...file, content: scanning.fileStore.files.get(uri.split('/').at(-1)) }),
      },
      transport: downloads.transport,
      fileStore: downloads.fileStore,
      wordStore: createFtsWordStore(async () => wordConnection),
    },
  };
}
