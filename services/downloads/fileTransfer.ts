import type { DownloadFile } from '@/domain/downloads/manifest';

import { DownloadError } from './errors';
import { waitForNetwork } from './networkTimeout';
import type { FileStore, RangeResponse, Transport } from './types';

/** Bounds the memory that a response takes when the network is faster than the disk. */
const RANGE_BYTE_COUNT = 1024 * 1024;

type FileIdentity = Pick<DownloadFile, 'sha256' | 'byteCount'>;

export interface FileTransfer {
  transport: Transport;
  fileStore: FileStore;
  url: string;
  file: FileIdentity;
  signal: AbortSignal;
  /** Receives the change in the size of the stored file, which is negative when a corrupt file is deleted. */
  onProgress(byteCount: number): void;
}

export async function isFileValid(
  fileStore: FileStore,
  { sha256, byteCount }: FileIdentity,
): Promise<boolean> {
  return (
    (await fileStore.getFileSize(sha256)) === byteCount && (await fileStore.computeSha256(sha256)) === sha256
  );
}

/** Fetches the bytes that the stored file lacks and verifies it. The file's name is its checksum, so versions never mix. */
export async function transferFile(transfer: FileTransfer): Promise<void> {
  const { fileStore, file, onProgress } = transfer;
  let offset = await fileStore.getFileSize(file.sha256);
  while (offset < file.byteCount) offset += await appendRange(transfer, offset);
  if (await isFileValid(fileStore, file)) return;

  await fileStore.deleteFile(file.sha256);
  onProgress(-offset);
  throw new DownloadError('corruptFile', `file ${file.sha256} does not match its checksum`);
}

/** Returns the number of bytes that it stored, which is at least 1. */
async function appendRange(transfer: FileTransfer, offset: number): Promise<number> {
  const { transport, fileStore, url, file, signal, onProgress } = transfer;
  const lastOffset = Math.min(offset + RANGE_BYTE_COUNT, file.byteCount) - 1;
  const headers = { Range: `bytes=${offset}-${lastOffset}`, 'If-Range': `"${file.sha256}"` };
  const response = await waitForNetwork(transport.requestRange(url, headers, signal), signal);
  assertRangeStart(response, url, offset);

  let storedByteCount = 0;
  let chunk = await waitForNetwork(response.readChunk(), signal);
  while (chunk) {
    await fileStore.appendBytes(file.sha256, chunk);
    storedByteCount += chunk.length;
    onProgress(chunk.length);
    chunk = await waitForNetwork(response.readChunk(), signal);
  }
  if (storedByteCount === 0) throw new DownloadError('network', `${url} sent no bytes from offset ${offset}`);
  return storedByteCount;
}

function assertRangeStart({ status, contentRange }: RangeResponse, url: string, offset: number): void {
  if (status === 206 && contentRange?.startsWith(`bytes ${offset}-`)) return;
  throw new DownloadError(
    status === 200 || status === 206 ? 'rangeUnsupported' : 'server',
    `${url} answered a range from ${offset} with status ${status} and Content-Range ${contentRange}`,
  );
}
