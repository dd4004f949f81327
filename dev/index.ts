import '@expo/metro-runtime';

import { App } from '@/app/App';
import { DOWNLOADS_DIRECTORY_NAME, SCANS_DIRECTORY_NAME, VOICES_DIRECTORY_NAME } from '@/constants/config';
import { createRecognizer } from '@/domain/ocr/recognizer';
import { createPhoneServices } from '@/services/phoneServices';
import type { Services } from '@/services/services';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { escapeKeyBackButton } from './standIns/backButton';
import { browserBrailleDisplay } from './standIns/brailleDisplay';
import { sampleCamera } from './standIns/camera';
import { downloadFileSharer } from './standIns/fileSharer';
import { createBrowserFileStore } from './standIns/fileStore';
import { browserFileUploader } from './standIns/fileUploader';
import { queryFontScale } from './standIns/fontScale';
import { browserRecognitionRuntime } from './standIns/recognition/runtime';
import { createBrowserScanFileStore } from './standIns/scanFileStore';
import { browserScreenReader } from './standIns/screenReader';
import { browserSpeaker } from './standIns/speaker';
import { openBrowserSqlConnection } from './standIns/sqlConnection';
import { createMemoryWordStore } from './standIns/wordStore';

const services: Services = {
  ...createPhoneServices(process.env.EXPO_PUBLIC_API_URL),
  backButton: escapeKeyBackButton,
  brailleDisplay: browserBrailleDisplay,
  camera: sampleCamera,
  fileSharer: downloadFileSharer,
  fileUploader: browserFileUploader,
  fileStore: createBrowserFileStore(DOWNLOADS_DIRECTORY_NAME),
  wordStore: createMemoryWordStore(),
  fontScale: queryFontScale,
  openSqlConnection: openBrowserSqlConnection,
  recognitionRuntime: browserRecognitionRuntime,
  recognizer: createRecognizer(browserRecognitionRuntime),
  scanFileStore: createBrowserScanFileStore(SCANS_DIRECTORY_NAME),
  screenReader: browserScreenReader,
  speaker: browserSpeaker,
  voiceFileStore: createBrowserFileStore(VOICES_DIRECTORY_NAME),
};

// A phone has no scroll anchoring, which would move the page a second time after the Reader has kept its paragraph.
const styleSheet = new CSSStyleSheet();
styleSheet.replaceSync('* { overflow-anchor: none }');
document.adoptedStyleSheets.push(styleSheet);

registerRootComponent(() => createElement(App, { services }));
