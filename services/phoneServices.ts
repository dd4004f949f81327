import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import {
  DATABASE_NAME,
  DOWNLOADS_DIRECTORY_NAME,
  SCANS_DIRECTORY_NAME,
  VOICES_DIRECTORY_NAME,
} from '@/constants/config';
import { createRecognizer } from '@/domain/ocr/recognizer';
import { nativeRecognitionRuntime } from '@/modules/page-recognition';

import { createApiClient } from './api/client';
import { systemBackButton } from './device/backButton';
import { systemBrailleDisplay } from './device/brailleDisplay';
import { systemCamera } from './device/camera';
import { systemFilePicker } from './device/filePicker';
import { systemFileSharer } from './device/fileSharer';
import { systemFileUploader } from './device/fileUploader';
import { systemFontScale } from './device/fontScale';
import { systemHaptics } from './device/haptics';
import { systemLinks } from './device/links';
import { createSystemNetworkMonitor } from './device/network';
import { systemScreenLock } from './device/screenLock';
import { createSystemScreenReader } from './device/screenReader';
import { getSystemPreferences } from './device/systemPreferences';
import { createExpoFileStore } from './downloads/expoFileStore';
import { expoTransport } from './downloads/expoTransport';
import { createExpoScanFileStore } from './scans/expoScanFileStore';
import type { Services } from './services';
import { createSystemSpeaker } from './speech/systemSpeaker';
import { openExpoSqlConnection } from './storage/expoSqlConnection';
import { createFtsWordStore, WORD_INDEX_DATABASE_NAME } from './wordSearch/ftsWordStore';

export function createPhoneServices(apiUrl: string | undefined): Services {
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set; set it to the base URL of the server before bundling');
  }
  return {
    api: createApiClient(apiUrl),
    openSqlConnection: () => openExpoSqlConnection(DATABASE_NAME),
    wordStore: createFtsWordStore(() => openExpoSqlConnection(WORD_INDEX_DATABASE_NAME)),
    transport: expoTransport,
    fileStore: createExpoFileStore(DOWNLOADS_DIRECTORY_NAME),
    voiceFileStore: createExpoFileStore(VOICES_DIRECTORY_NAME),
    speaker: createSystemSpeaker(),
    keyValueStore: AsyncStorage,
    systemPreferences: getSystemPreferences(),
    fontScale: systemFontScale,
    screenReader: createSystemScreenReader(),
    backButton: systemBackButton,
    haptics: systemHaptics,
    screenLock: systemScreenLock,
    brailleDisplay: systemBrailleDisplay,
    links: systemLinks,
    fileSharer: systemFileSharer,
    fileUploader: systemFileUploader,
    filePicker: systemFilePicker,
    camera: systemCamera,
    scanFileStore: createExpoScanFileStore(SCANS_DIRECTORY_NAME),
    recognitionRuntime: nativeRecognitionRuntime,
    recognizer: createRecognizer(nativeRecognitionRuntime),
    createUuid: randomUUID,
    network: createSystemNetworkMonitor(),
  };
}
