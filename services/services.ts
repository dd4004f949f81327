import type { RecognitionRuntime, Recognizer } from '@/domain/ocr/types';
import type { SystemPreferences } from '@/domain/settings/settings';

import type { ApiClient } from './api/client';
import type { BackButton } from './device/backButton';
import type { BrailleDisplay } from './device/brailleDisplay';
import type { Camera } from './device/camera';
import type { FilePicker } from './device/filePicker';
import type { FileSharer } from './device/fileSharer';
import type { FileUploader } from './device/fileUploader';
import type { Haptics } from './device/haptics';
import type { LinkSource } from './device/links';
import type { NetworkMonitor } from './device/network';
import type { Observable } from './device/observable';
import type { ScreenLock } from './device/screenLock';
import type { ScreenReader } from './device/screenReader';
import type { FileStore, Transport } from './downloads/types';
import type { ScanFileStore } from './scans/types';
import type { Speaker } from './speech/speaker';
import type { SqlConnection } from './storage/database';
import type { KeyValueStore } from './storage/launchSnapshot';
import type { WordStore } from './wordSearch/wordStore';

/** All of the app's I/O. An entry point creates these and passes them to `<App>`. */
export interface Services {
  api: ApiClient;
  openSqlConnection(): Promise<SqlConnection>;
  keyValueStore: KeyValueStore;
  wordStore: WordStore;
  transport: Transport;
  fileStore: FileStore;
  systemPreferences: SystemPreferences;
  fontScale: Observable<number>;
  screenReader: ScreenReader;
  backButton: BackButton;
  haptics: Haptics;
  screenLock: ScreenLock;
  network: NetworkMonitor;
  brailleDisplay: BrailleDisplay;
  links: LinkSource;
  fileSharer: FileSharer;
  speaker: Speaker;
  voiceFileStore: FileStore;
  filePicker: FilePicker;
  fileUploader: FileUploader;
  camera: Camera;
  scanFileStore: ScanFileStore;
  recognitionRuntime: RecognitionRuntime;
  recognizer: Recognizer;
  createUuid(): string;
}
