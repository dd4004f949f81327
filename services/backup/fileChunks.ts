import type { FileStore } from '@/services/downloads/types';

/** The size of one read or write. */
export const CHUNK_BYTE_COUNT = 1024 * 1024;
/** The size of one synchronous step of a checksum. */
const SLICE_BYTE_COUNT = 32 * 1024;

export interface StoredFile {
  fileStore: FileStore;
  fileName: string;
}

export interface ByteRange {
  offset: number;
  byteCount: number;
}

export type ChunkListener = (chunk: Uint8Array) => Promise<void>;

export async function readChunks(
  { fileStore, fileName }: StoredFile,
  { offset, byteCount }: ByteRange,
  onChunk: ChunkListener,
): Promise<void> {
  for (let start = 0; start < byteCount; start += CHUNK_BYTE_COUNT) {
    const chunkByteCount = Math.min(CHUNK_BYTE_COUNT, byteCount - start);
    await onChunk(await fileStore.readBytes(fileName, offset + start, chunkByteCount));
  }
}

export function* listSlices(chunk: Uint8Array): Generator<Uint8Array> {
  for (let start = 0; start < chunk.length; start += SLICE_BYTE_COUNT)
    yield chunk.subarray(start, start + SLICE_BYTE_COUNT);
}
