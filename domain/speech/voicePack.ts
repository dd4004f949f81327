import { strFromU8 } from 'fflate';
import { z } from 'zod';

import { ACCENTS } from './accent';
import { PHONES } from './synthesis/phones';

/** "NKVP", read as a little-endian integer. */
export const PACK_SIGNATURE = 0x50564b4e;
export const PACK_VERSION = 2;
/** The signature, the version and the byte count of the JSON header, as 32-bit integers. */
export const PREAMBLE_BYTE_COUNT = 12;
/** A unit is the indexes of its first pitch mark, of the first mark of its second phone, and of its end mark. */
export const UNIT_FIELD_COUNT = 3;

const headerSchema = z.object({
  accent: z.enum(ACCENTS),
  sampleRate: z.int().positive(),
  /** The copyright notice and the full licence text. */
  license: z.string(),
  markCount: z.int().positive(),
  sampleCount: z.int().positive(),
});

export type VoicePackHeader = z.infer<typeof headerSchema>;

export interface VoicePack extends Pick<VoicePackHeader, 'accent' | 'sampleRate' | 'license'> {
  /** One unit for each ordered pair of `PHONES`, from the middle of one phone to the middle of the next. */
  units: Int32Array;
  /** Indexes into `samples`, one for each pitch period. */
  marks: Int32Array;
  samples: Int16Array;
}

function parseHeader(bytes: Uint8Array): VoicePackHeader {
  try {
    return headerSchema.parse(JSON.parse(strFromU8(bytes, true)));
  } catch (error) {
    throw new Error('The header of the voice pack is invalid.', { cause: error });
  }
}

/** Returns views into `bytes`, which are copied only if they do not start on a 4-byte boundary. */
export function parseVoicePack(bytes: Uint8Array): VoicePack {
  const { buffer, byteOffset, byteLength } = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  const view = new DataView(buffer, byteOffset, byteLength);
  if (byteLength < PREAMBLE_BYTE_COUNT || view.getUint32(0, true) !== PACK_SIGNATURE) {
    throw new Error('The file is not a voice pack: its signature is missing.');
  }
  const version = view.getUint32(4, true);
  if (version !== PACK_VERSION) {
    throw new Error(`The voice pack has format version ${version}; expected ${PACK_VERSION}.`);
  }

  const unitsOffset = PREAMBLE_BYTE_COUNT + view.getUint32(8, true);
  const { markCount, sampleCount, ...header } = parseHeader(bytes.subarray(PREAMBLE_BYTE_COUNT, unitsOffset));
  const unitFieldCount = PHONES.length ** 2 * UNIT_FIELD_COUNT;
  const marksOffset = unitsOffset + unitFieldCount * Int32Array.BYTES_PER_ELEMENT;
  const samplesOffset = marksOffset + markCount * Int32Array.BYTES_PER_ELEMENT;
  const expectedLength = samplesOffset + sampleCount * Int16Array.BYTES_PER_ELEMENT;
  if (byteLength !== expectedLength) {
    throw new Error(`The voice pack has ${byteLength} bytes; expected ${expectedLength}.`);
  }
  return {
    ...header,
    units: new Int32Array(buffer, byteOffset + unitsOffset, unitFieldCount),
    marks: new Int32Array(buffer, byteOffset + marksOffset, markCount),
    samples: new Int16Array(buffer, byteOffset + samplesOffset, sampleCount),
  };
}
