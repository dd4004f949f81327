import type { Accent } from '@/domain/speech/accent';
import type { ApiClient } from '@/services/api/client';
import { fetchVoiceDescription, getVoiceUrl } from '@/services/api/voices';
import { transferFile } from '@/services/downloads/fileTransfer';
import type { FileStore, Transport } from '@/services/downloads/types';
import type { Database } from '@/services/storage/database';
import { readVoice, updateVoiceStatus, writeVoice } from '@/services/storage/voices';

/** Progress is reported in steps of this size, so that a fast connection does not flood the screen. */
const PROGRESS_STEP_BYTES = 100_000;

export interface VoiceTransferServices {
  api: ApiClient;
  database: Database;
  transport: Transport;
  voiceFileStore: FileStore;
}

export interface VoiceTransferProgress {
  downloadedBytes: number;
  /** 0 until the server has described the voice. */
  totalBytes: number;
}

/** One attempt to download the pack of `accent`, from the bytes that are already stored. */
export async function transferVoice(
  { api, database, transport, voiceFileStore: fileStore }: VoiceTransferServices,
  accent: Accent,
  signal: AbortSignal,
  reportProgress: (progress: VoiceTransferProgress) => void,
): Promise<void> {
  const file = await fetchVoiceDescription(api, accent, signal);
  const previousRow = await readVoice(database, accent);
  if (previousRow && previousRow.sha256 !== file.sha256) await fileStore.deleteFile(previousRow.sha256);
  await writeVoice(database, { ...file, status: 'active' });

  const totalBytes = file.byteCount;
  let downloadedBytes = await fileStore.getFileSize(file.sha256);
  reportProgress({ downloadedBytes, totalBytes });
  const onProgress = (byteCount: number): void => {
    const previousStep = Math.floor(downloadedBytes / PROGRESS_STEP_BYTES);
    downloadedBytes += byteCount;
    const isNewStep = Math.floor(downloadedBytes / PROGRESS_STEP_BYTES) !== previousStep;
    if (isNewStep || downloadedBytes === totalBytes) reportProgress({ downloadedBytes, totalBytes });
  };
  await transferFile({ transport, fileStore, url: getVoiceUrl(api, accent), file, signal, onProgress });
  await updateVoiceStatus(database, accent, 'complete');
}
