const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;

/** Returns a mono, 16-bit PCM WAV file of `chunks`. Every supported processor is little-endian, as WAV is. */
export function encodeWav(chunks: readonly Int16Array[], sampleRate: number): Uint8Array {
  const dataByteCount = chunks.reduce((sum, chunk) => sum + chunk.byteLength, 0);
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + dataByteCount);
  const view = new DataView(bytes.buffer);
  const writeTag = (offset: number, tag: string): void =>
    bytes.set(
      [...tag].map((character) => character.charCodeAt(0)),
      offset,
    );

  writeTag(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeTag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Size of the format chunk.
  view.setUint16(20, 1, true); // PCM.
  view.setUint16(22, 1, true); // Channel count.
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeTag(36, 'data');
  view.setUint32(40, dataByteCount, true);

  let offset = HEADER_BYTE_COUNT;
  for (const chunk of chunks) {
    bytes.set(new Uint8Array(chunk.buffer, chunk.byteOffset, chunk.byteLength), offset);
    offset += chunk.byteLength;
  }
  return bytes;
}
