import { useEffect, useRef, useState } from 'react';

import { useReload } from '@/context/ReloadContext';
import { useScanLibrary } from '@/context/ScansContext';
import { useDatabase, useServices } from '@/context/ServicesContext';
import { useSpeech } from '@/context/SpeechContext';
import { BackupError, type BackupErrorCode } from '@/domain/backup/errors';
import type { RecordCounts } from '@/domain/backup/records';
import {
  discardBackup,
  openBackup,
  restoreBackup,
  shareBackup,
  type OpenedBackup,
} from '@/services/backup/backups';
import type { TaskOptions } from '@/services/backup/BackupTask';
import { countRecords } from '@/services/storage/backupRecords';

/** Mail and cloud apps label a zip file in any of these ways. */
const ARCHIVE_MIME_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

export type BackupOperation = 'saving' | 'checking' | 'restoring';

export type BackupState =
  | { status: 'idle'; isInitial: boolean }
  | { status: 'running'; operation: BackupOperation; percent: number }
  | { status: 'shared'; byteCount: number; hasPageFiles: boolean }
  | { status: 'confirming'; backup: OpenedBackup; phoneCounts: RecordCounts }
  | { status: 'failed'; operation: BackupOperation; cause: BackupErrorCode | 'storage' };

export interface Backup {
  state: BackupState;
  saveBackup: (hasPageFiles: boolean) => void;
  pickBackup: () => void;
  confirmRestore: () => void;
  /** Cancels the running operation or the question, and returns to `idle`. */
  resetState: () => void;
}

const IDLE: BackupState = { status: 'idle', isInitial: false };

/** Runs one backup operation at a time. Leaving the screen cancels it. */
export function useBackup(): Backup {
  const services = { ...useServices(), scans: useScanLibrary() };
  const { controller: playbackController } = useSpeech();
  const database = useDatabase();
  const reloadUserData = useReload();
  const [state, setState] = useState<BackupState>({ status: 'idle', isInitial: true });
  const controllerRef = useRef<AbortController>(undefined);
  /** The backup that awaits confirmation, whose file this hook must delete if none comes. */
  const openedBackupRef = useRef<OpenedBackup>(undefined);

  function cancelOperation(): void {
    controllerRef.current?.abort();
    if (openedBackupRef.current) void discardBackup(openedBackupRef.current);
    openedBackupRef.current = undefined;
  }
  useEffect(() => cancelOperation, []);

  function runOperation(
    operation: BackupOperation,
    run: (options: TaskOptions) => Promise<BackupState>,
  ): void {
    cancelOperation();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    function publishState(nextState: BackupState): void {
      if (!signal.aborted) setState(nextState);
    }
    const onProgress = (percent: number): void => publishState({ status: 'running', operation, percent });
    onProgress(0);
    run({ signal, onProgress }).then(publishState, (error: unknown) => {
      if (signal.aborted) return;
      if (!(error instanceof BackupError)) console.warn(`backup operation ${operation} failed`, error);
      setState({ status: 'failed', operation, cause: error instanceof BackupError ? error.code : 'storage' });
    });
  }

  return {
    state,
    saveBackup: (hasPageFiles) =>
      runOperation('saving', async (options) => {
        const { byteCount } = await shareBackup(services, hasPageFiles, options);
        return { status: 'shared', byteCount, hasPageFiles };
      }),
    pickBackup: () =>
      runOperation('checking', async (options) => {
        const pickedFile = await services.filePicker.pickFile(ARCHIVE_MIME_TYPES);
        if (!pickedFile) return IDLE;
        const phoneCounts = await countRecords(database);
        const backup = await openBackup(services, pickedFile, options);
        openedBackupRef.current = backup;
        return { status: 'confirming', backup, phoneCounts };
      }),
    confirmRestore() {
      const backup = openedBackupRef.current;
      if (!backup) return;
      openedBackupRef.current = undefined;
      runOperation('restoring', async (options) => {
        playbackController.stopPlayback();
        await restoreBackup(services, backup, options);
        // This also runs after a cancellation that came too late to stop the restore.
        reloadUserData('restore');
        return { status: 'running', operation: 'restoring', percent: 100 };
      });
    },
    resetState() {
      cancelOperation();
      setState(IDLE);
    },
  };
}
