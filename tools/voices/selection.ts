// Chooses the Czech recordings for each pair of phones.
import { isStop, isVoiced, SILENCE, type Phone } from '@/domain/speech/synthesis/phones';

import type { DiphoneGroup } from './festivalGroup';
import { amplifyGrain, createGrain, SAMPLE_RATE, type Grain } from './grains';
import { resampleAudio } from './resample';
import { takeEnd, type Unit } from './units';

const SOURCE_SAMPLE_RATE = 44100;
const MAX_PERIOD = 400;

/** The Czech phones whose names differ from ours. A colon marks a long vowel. */
// prettier-ignore
const SOURCE_PHONES: Partial<Record<Phone, string>> = {
  ɛ: 'e', ə: 'e', ɔ: 'o:', i: 'i:', ɪ: 'j', ʔ: '_', ts: 'c', ʃ: 's~', x: 'ch',
};
/** Czech never joins a voiced and an unvoiced obstruent, so each half is taken from beside the other's twin. */
// prettier-ignore
const VOICING_TWINS: Record<string, string> = {
  b: 'p', d: 't', g: 'k', v: 'f', z: 's', h: 'ch', p: 'b', t: 'd', k: 'g', f: 'v', s: 'z', 's~': 'z~', ch: 'h',
  c: 'dz', _: '#',
};
const SILENT_DIPHONE = '#-#';

const FINAL_CLOSURE_MS = 33;
const FINAL_RELEASE_GAINS_DB = [-3, -8, -13];
const FINAL_FRICATIVE_MS = 53;
const FINAL_FRICATIVE_FADE_DB = -12;

type Halves = Pick<Unit, 'left' | 'right'>;

function readHalves(group: DiphoneGroup, name: string): Halves {
  const recording = group.decodeDiphone(name);
  const samples = resampleAudio(recording.samples, SOURCE_SAMPLE_RATE, SAMPLE_RATE);
  const marks = recording.marks.map((mark) => Math.round((mark * SAMPLE_RATE) / SOURCE_SAMPLE_RATE));
  const grains = marks.map((mark, index) =>
    createGrain(
      (offset) => samples[mark + offset] ?? 0,
      Math.min(MAX_PERIOD, mark - (marks[index - 1] ?? 0)),
      Math.min(MAX_PERIOD, (marks[index + 1] ?? samples.length) - mark),
    ),
  );
  return { left: grains.slice(0, recording.boundaryIndex), right: grains.slice(recording.boundaryIndex) };
}

/** Czech devoices a final obstruent, so a voiced one is cut from before a vowel and faded out. */
function buildVoicedEnding(phone: Phone, { left, right }: Halves): Grain[] {
  if (isStop(phone)) {
    const release = right
      .slice(0, FINAL_RELEASE_GAINS_DB.length)
      .map((grain, index) => amplifyGrain(grain, FINAL_RELEASE_GAINS_DB[index] ?? 0));
    return [...takeEnd(left, FINAL_CLOSURE_MS), ...release];
  }
  return takeEnd(left.slice(0, -1), FINAL_FRICATIVE_MS).map((grain, index, grains) =>
    amplifyGrain(grain, FINAL_FRICATIVE_FADE_DB * (index / grains.length) ** 2),
  );
}

export function selectUnit(group: DiphoneGroup, first: Phone, second: Phone): Unit {
  // A dark l dies away with the resonance of u, which the clear Czech l lacks.
  const left = first === 'l' && second === SILENCE ? 'u' : (SOURCE_PHONES[first] ?? first);
  const right = SOURCE_PHONES[second] ?? second;
  const readFirstOf = (names: string[]): Halves =>
    readHalves(group, names.find(group.hasDiphone) ?? SILENT_DIPHONE);

  // Czech has j between i and another vowel, and a velar n before k.
  const name = [
    `${left}-${right}`,
    `${left.replace('i:', 'j').replace(/^n$/, 'n*')}-${right}`,
    `${left}-${right.replace('i:', 'j')}`,
  ].find(group.hasDiphone);
  if (name) return { first, second, ...readHalves(group, name) };

  if (second === SILENCE && isVoiced(first)) {
    const ending = buildVoicedEnding(first, readFirstOf([`${left}-e`]));
    return { first, second, left: ending, right: readHalves(group, SILENT_DIPHONE).right };
  }
  return {
    first,
    second,
    left: readFirstOf([`${left}-${VOICING_TWINS[right]}`, `${left}-b`, `${left}-p`]).left,
    right: readFirstOf([`${VOICING_TWINS[left]}-${right}`, `#-${right}`]).right,
  };
}
