// Reads a Festival diphone group file: LPC coefficients at each pitch mark, and a µ-law residual.
import { readFileSync } from 'node:fs';

const HEADER_END = 'EST_Header_End\n';
/** Each row of a track starts with the time of the pitch mark, a flag and the gain. */
const LEADING_FIELD_COUNT = 3;

export interface Recording {
  samples: Float64Array;
  /** Sample indexes of the pitch marks. */
  marks: number[];
  /** The index in `marks` of the boundary between the two phones. */
  boundaryIndex: number;
}

export interface DiphoneGroup {
  hasDiphone: (name: string) => boolean;
  decodeDiphone: (name: string) => Recording;
}

function decodeMuLaw(byte: number): number {
  const code = ~byte;
  const magnitude = ((((code & 0x0f) << 3) + 132) << ((code >> 4) & 7)) - 132;
  return code & 0x80 ? -magnitude : magnitude;
}

function readHeaderField(header: string, name: string): number {
  const value = new RegExp(`^${name} (\\d+)$`, 'm').exec(header)?.[1];
  if (!value) throw new Error(`The group file has no header field ${name}.`);
  return Number(value);
}

function readTrack(file: Buffer, offset: number): number[][] {
  const dataOffset = file.indexOf(HEADER_END, offset) + HEADER_END.length;
  const header = file.toString('latin1', offset, dataOffset);
  const fieldCount = readHeaderField(header, 'NumChannels') + 2;
  return Array.from({ length: readHeaderField(header, 'NumFrames') }, (_, row) =>
    Array.from({ length: fieldCount }, (__, field) =>
      file.readFloatLE(dataOffset + (row * fieldCount + field) * 4),
    ),
  );
}

function decodeSignal(file: Buffer, offset: number, track: number[][]): Omit<Recording, 'boundaryIndex'> {
  const residual = file.subarray(offset + file.readUInt32BE(offset + 4));
  const sampleRate = file.readUInt32BE(offset + 16);
  const marks = track.map(([time = 0]) => Math.round(time * sampleRate));
  const samples = new Float64Array(file.readUInt32BE(offset + 8));
  let index = 0;
  track.forEach((row, rowIndex) => {
    const nextMark = marks[rowIndex + 1];
    const end = nextMark === undefined ? samples.length : ((marks[rowIndex] ?? 0) + nextMark) / 2;
    const coefficients = row.slice(LEADING_FIELD_COUNT);
    for (; index < end; index += 1) {
      let value = decodeMuLaw(residual[index] ?? 0xff);
      for (let lag = 1; lag <= Math.min(index, coefficients.length); lag += 1) {
        value += (coefficients[lag - 1] ?? 0) * (samples[index - lag] ?? 0);
      }
      samples[index] = value;
    }
  });
  return { samples, marks };
}

export function readDiphoneGroup(path: string): DiphoneGroup {
  const file = readFileSync(path);
  let offset = file.indexOf(HEADER_END) + HEADER_END.length;
  const entryCount = readHeaderField(file.toString('latin1', 0, offset), 'NumEntries');
  const entries = new Map<string, number[]>();
  for (let count = 0; count < entryCount; count += 1) {
    const end = file.indexOf('\n', offset);
    const [name = '', ...fields] = file.toString('latin1', offset, end).split(' ');
    entries.set(name, fields.map(Number));
    offset = end + 1;
  }

  return {
    hasDiphone: (name) => entries.has(name),
    decodeDiphone(name) {
      const entry = entries.get(name);
      if (!entry) throw new Error(`${path} has no diphone ${name}.`);
      const [trackOffset = 0, signalOffset = 0, boundaryIndex = 0] = entry;
      return {
        ...decodeSignal(file, offset + signalOffset, readTrack(file, offset + trackOffset)),
        boundaryIndex,
      };
    },
  };
}
