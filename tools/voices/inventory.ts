import { PHONES } from '@/domain/speech/synthesis/phones';
import type { VoicePack } from '@/domain/speech/voicePack';

import type { DiphoneGroup } from './festivalGroup';
import { joinGrains, SAMPLE_RATE } from './grains';
import { selectUnit } from './selection';
import { shapeUnit } from './shaping';
import { smoothJoins } from './smoothing';
import { trimUnit } from './trimming';
import type { Unit } from './units';

/** The synthesiser reads the start of the samples for silence, and up to a period past the last unit. */
const MARGIN_SAMPLE_COUNT = 512;
/** Brings the vowels to about -16 dBFS. A unit that would then pass `MAX_AMPLITUDE` gets less. */
const OUTPUT_GAIN = 1.5;
const MAX_AMPLITUDE = 32000;
/** About 20 ms of the steady part of an s, counted from its end. */
const FRICATION_GRAIN_RANGE = [-6, -4] as const;

type Inventory = Omit<VoicePack, 'accent' | 'license'>;

function assembleInventory(sourceUnits: readonly Unit[]): Inventory {
  const units: number[] = [];
  const marks: number[] = [];
  const samples = new Array<number>(MARGIN_SAMPLE_COUNT).fill(0);
  for (const { left, right } of sourceUnits) {
    // The outer grains are doubled, so that the first and last marks have a full period on each side.
    const joined = joinGrains([...left.slice(0, 1), ...left, ...right, ...right.slice(-1)]);
    units.push(marks.length, marks.length + left.length, marks.length + left.length + right.length);
    marks.push(...joined.marks.slice(1).map((mark) => samples.length + mark));
    const gain = Math.min(OUTPUT_GAIN, MAX_AMPLITUDE / Math.max(...joined.samples.map(Math.abs)));
    samples.push(...joined.samples.map((sample) => Math.round(gain * sample)));
  }
  return {
    sampleRate: SAMPLE_RATE,
    units: Int32Array.from(units),
    marks: Int32Array.from(marks),
    samples: Int16Array.from(samples.concat(new Array<number>(MARGIN_SAMPLE_COUNT).fill(0))),
  };
}

/** Builds a unit for every ordered pair of phones. Both accents use the same ones. */
export function buildInventory(group: DiphoneGroup): Inventory {
  const units = PHONES.flatMap((first) => PHONES.map((second) => trimUnit(selectUnit(group, first, second))));
  smoothJoins(units);
  const frication = selectUnit(group, 's', 'a').left.slice(...FRICATION_GRAIN_RANGE);
  return assembleInventory(units.map((unit, index) => shapeUnit(unit, index, frication)));
}
