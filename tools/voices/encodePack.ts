import {
  PACK_SIGNATURE,
  PACK_VERSION,
  type VoicePack,
  type VoicePackHeader,
} from '@/domain/speech/voicePack';

export function encodeVoicePack({ units, marks, samples, ...fields }: VoicePack): Buffer {
  const header: VoicePackHeader = { ...fields, markCount: marks.length, sampleCount: samples.length };
  // The header is ASCII, padded with spaces so that the arrays after it are aligned.
  const json = JSON.stringify(header).replace(
    /[^ -~]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  const headerBytes = Buffer.from(json.padEnd(Math.ceil(json.length / 4) * 4));
  const preamble = Uint32Array.of(PACK_SIGNATURE, PACK_VERSION, headerBytes.length);
  const [preambleBytes, ...arrays] = [preamble, units, marks, samples].map(
    (array) => new Uint8Array(array.buffer, array.byteOffset, array.byteLength),
  );
  return Buffer.concat([preambleBytes ?? new Uint8Array(), headerBytes, ...arrays]);
}
