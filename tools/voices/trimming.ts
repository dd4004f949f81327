// Cuts each recording to the part that is spoken. The labels of the source are loose around silences and stops.
import { GLOTTAL_STOP, isStop, isVoiced, SILENCE, type Phone } from '@/domain/speech/synthesis/phones';

import { amplifyGrain, measureLevel, type Grain } from './grains';
import { takeEnd, takeStart, type Unit } from './units';

/** The most that is kept of a phone on either side of its middle. */
// prettier-ignore
const HALF_DURATIONS_MS: Record<Phone, number> = {
  '#': 22, ʔ: 35, ɪ: 55, a: 87, ɛ: 81, i: 81, ɔ: 87, u: 81, ə: 55,
  p: 55, t: 55, k: 55, b: 48, d: 48, g: 48, ts: 68,
  f: 74, s: 81, ʃ: 81, x: 74, h: 55, v: 55, z: 61, m: 55, n: 55, l: 55, r: 48, j: 55,
};
const EXTRA_ONSET_MS = 25;
const ENDING_MS = 123;
/** A final r is recorded as a long trill, of which the last tap is kept. */
const FINAL_R_MS = 53;
const ENDING_FADE_DB = -8;
const MAX_RELEASE_MS = 113;
/** Sound that is this far under the peak of its phone counts as silence. */
const AUDIBLE_RANGE_DB = 20;
const VOICE_BAR_RANGE_DB = 12;
const BURST_MIN_HZ = 1000;
const BURST_RISE_DB = 12;
const CLOSURE_RISE_DB = 8;

function listLevels(grains: readonly Grain[], minHz = 0): number[] {
  return grains.map((grain) => measureLevel(grain, minHz));
}

/** Moves the boundary of a unit that starts with silence to where the sound starts. */
function alignOnset(unit: Unit): Unit {
  if (isStop(unit.second)) {
    if (!isVoiced(unit.second)) return unit;
    const levels = listLevels(unit.right);
    const threshold = Math.max(...levels) - VOICE_BAR_RANGE_DB;
    return { ...unit, right: unit.right.slice(levels.findIndex((level) => level > threshold)) };
  }
  const grains = [...unit.left, ...unit.right];
  const levels = listLevels(grains);
  const peak = Math.max(...levels);
  const silentIndex = levels
    .slice(0, levels.indexOf(peak))
    .findLastIndex((level) => level <= peak - AUDIBLE_RANGE_DB);
  const startIndex = Math.max(1, silentIndex + 1);
  return { ...unit, left: grains.slice(0, startIndex), right: grains.slice(startIndex) };
}

/** Moves the boundary of a unit that ends with silence to where the sound has died away. */
function alignEnding(unit: Unit): Unit {
  const grains = [...unit.left, ...unit.right];
  const levels = listLevels(grains);
  const threshold = Math.max(...levels) - AUDIBLE_RANGE_DB;
  const endIndex = Math.min(grains.length - 1, levels.findLastIndex((level) => level > threshold) + 1);
  const ending = takeEnd(grains.slice(0, endIndex), unit.first === 'r' ? FINAL_R_MS : ENDING_MS);
  const left = ending.map((grain, index) =>
    amplifyGrain(grain, ENDING_FADE_DB * (index / ending.length) ** 2),
  );
  const right = grains.slice(endIndex).map((grain) => amplifyGrain(grain, ENDING_FADE_DB / 2));
  return { ...unit, left, right };
}

/** Returns the closure of an unvoiced stop, without the burst that some recordings end with. */
function takeClosure(grains: readonly Grain[]): Grain[] {
  const levels = listLevels(grains, BURST_MIN_HZ);
  const burstIndex = levels.findIndex(
    (level, index) => level >= Math.min(...levels.slice(0, index)) + CLOSURE_RISE_DB,
  );
  return burstIndex < 0 ? [...grains] : grains.slice(0, Math.max(1, burstIndex - 1));
}

/** Returns an unvoiced stop from just before its burst. */
function takeRelease(grains: readonly Grain[]): Grain[] {
  const levels = listLevels(grains, BURST_MIN_HZ);
  const rises = levels.map(
    (level, index) => level - Math.min(...levels.slice(Math.max(0, index - 2), index)),
  );
  const burstIndex = rises.findIndex((rise) => rise >= Math.min(BURST_RISE_DB, Math.max(...rises)));
  return takeEnd(grains.slice(Math.max(0, burstIndex - 2)), MAX_RELEASE_MS);
}

function trimRight({ first, second, right }: Unit): Grain[] {
  const grains = isStop(second) && !isVoiced(second) ? takeClosure(right) : right;
  return takeStart(grains, HALF_DURATIONS_MS[second] + (first === SILENCE ? EXTRA_ONSET_MS : 0));
}

function isAudible(phone: Phone): boolean {
  return phone !== SILENCE && phone !== GLOTTAL_STOP;
}

export function trimUnit(source: Unit): Unit {
  const { first, second } = source;
  if (second === SILENCE && isAudible(first) && !isStop(first)) {
    const ending = alignEnding(source);
    return { ...ending, right: trimRight(ending) };
  }
  const unit = first === SILENCE && isAudible(second) ? alignOnset(source) : source;
  const left =
    isStop(first) && !isVoiced(first) ? takeRelease(unit.left) : takeEnd(unit.left, HALF_DURATIONS_MS[first]);
  const right = trimRight(unit);
  return { ...unit, left: left.length > 0 ? left : right.slice(0, 1), right };
}
