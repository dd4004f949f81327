import { PHONES, type Phone } from '@/domain/speech/synthesis/phones';
import type { VoicePack } from '@/domain/speech/voicePack';

import type { DiphoneGroup } from './festivalGroup';

const SOURCE_NAMES: Partial<Record<Phone, string>> = {
  ɛ: 'e',
  ə: 'e',
  ɔ: 'o',
  i: 'i:',
  ts: 'c',
  ʃ: 's~',
  x: 'ch',
};
const SUBSTITUTES: Record<string, string> = {
  b: 'p',
  d: 't',
  g: 'k',
  v: 'f',
  z: 's',
  h: 'ch',
  'i:': 'j',
  n: 'n*',
};

export function buildInventory(
  group: DiphoneGroup,
): Pick<VoicePack, 'sampleRate' | 'units' | 'marks' | 'samples'> {
  const units: number[] = [];
  const marks: number[] = [];
  const samples: number[] = new Array<number>(1024).fill(0);
  for (const first of PHONES) {
    for (const second of PHONES) {
      const [left, right] = [SOURCE_NAMES[first] ?? first, SOURCE_NAMES[second] ?? second];
      const names = [
        `${left}-${right}`,
        `${SUBSTITUTES[left]}-${right}`,
        `${left}-${SUBSTITUTES[right]}`,
        `${left}-f`,
      ];
      const recording = group.decodeDiphone(names.find((name) => group.hasDiphone(name)) ?? '#-#');
      const lastIndex = Math.min(recording.marks.length - 1, recording.boundaryIndex + 10);
      const firstIndex = Math.max(0, recording.boundaryIndex - 10);
      const start = recording.marks[firstIndex - 1] ?? 0;
      units.push(
        marks.length,
        marks.length + recording.boundaryIndex - firstIndex,
        marks.length + lastIndex - firstIndex,
      );
      marks.push(
        ...recording.marks
          .slice(firstIndex, lastIndex + 1)
          .map((mark) => samples.length + ((mark - start) >> 1)),
      );
      for (
        let index = start;
        index < (recording.marks[lastIndex + 1] ?? recording.samples.length);
        index += 2
      ) {
        samples.push(0.8 * ((recording.samples[index] ?? 0) + (recording.samples[index + 1] ?? 0)));
      }
    }
  }
  return {
    sampleRate: 22050,
    units: Int32Array.from(units),
    marks: Int32Array.from(marks),
    samples: Int16Array.from(samples),
  };
}
