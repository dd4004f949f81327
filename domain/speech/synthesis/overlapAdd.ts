// Time-domain pitch-synchronous overlap-add: recorded pitch periods are repeated or dropped to fit a duration,
// and spaced to fit a pitch.
import { UNIT_FIELD_COUNT, type VoicePack } from '../voicePack';
import { isStop, isVoiced, PHONES, SILENCE, type Phone } from './phones';
import type { Segment } from './prosody';

const UNVOICED_FRAME_MS = 5;
/** The release of a stop keeps its recorded length, up to this share of the stop. The closure takes the rest. */
const MAX_RELEASE_SHARE = 0.75;
/** Noise that is stretched further than this repeats audibly, unless the frames are taken from scattered offsets. */
const MAX_SMOOTH_NOISE_STRETCH = 1.2;
const GOLDEN_RATIO = 1.618034;

/** A range of marks in the pack: the part of a unit that lies in one phone. */
interface HalfPhone {
  startIndex: number;
  endIndex: number;
  sampleCount: number;
}

/** One step of the output, which fades from the previous frame to the recording at `sourcePosition`. */
interface Frame {
  length: number;
  sourcePosition: number;
}

function getHalfPhone({ units, marks }: VoicePack, first: Phone, second: Phone, half: 0 | 1): HalfPhone {
  const field = (PHONES.indexOf(first) * PHONES.length + PHONES.indexOf(second)) * UNIT_FIELD_COUNT + half;
  const startIndex = units[field] ?? 0;
  const endIndex = units[field + 1] ?? 0;
  return { startIndex, endIndex, sampleCount: (marks[endIndex] ?? 0) - (marks[startIndex] ?? 0) };
}

function findPitchMark(marks: Int32Array, { startIndex, endIndex }: HalfPhone, position: number): number {
  let index = startIndex;
  while (index + 1 < endIndex && (marks[index + 1] ?? 0) <= position) index += 1;
  return marks[index] ?? 0;
}

/** Divides the `length` of a phone between its halves. Of a pause, only the decay into it is rendered. */
function divideLength(phone: Phone, length: number, entry: HalfPhone, exit: HalfPhone): [number, number] {
  if (phone === SILENCE) return [Math.min(entry.sampleCount, length / 2), 0];
  const exitLength = isStop(phone)
    ? Math.min(exit.sampleCount, length * MAX_RELEASE_SHARE)
    : (length * exit.sampleCount) / (entry.sampleCount + exit.sampleCount);
  return [length - exitLength, exitLength];
}

function listFrames(voice: VoicePack, segments: readonly Segment[], samplesPerMs: number): Frame[] {
  const { marks, sampleRate } = voice;
  const unvoicedLength = Math.round((UNVOICED_FRAME_MS * sampleRate) / 1000);
  // The samples of a pack start with silence.
  const silentFrame = { length: unvoicedLength, sourcePosition: unvoicedLength };
  const frames = [silentFrame];
  // The end of the last frame, from the start of the current segment.
  let time = 0;
  segments.forEach(({ phone, durationMs, pitchHz }, index) => {
    const previous = segments[index - 1];
    const entry = getHalfPhone(voice, previous?.phone ?? SILENCE, phone, 1);
    const exit = getHalfPhone(voice, phone, segments[index + 1]?.phone ?? SILENCE, 0);
    const [entryLength, exitLength] = divideLength(phone, durationMs * samplesPerMs, entry, exit);
    const length = entryLength + exitLength;
    const isStretched = length > MAX_SMOOTH_NOISE_STRETCH * (entry.sampleCount + exit.sampleCount);
    const jitter = isStretched && !isStop(phone) ? unvoicedLength : 0;
    const startPitchHz = previous?.pitchHz ?? pitchHz;
    const hasPitch = isVoiced(phone);

    for (;;) {
      const currentPitchHz = startPitchHz + ((pitchHz - startPitchHz) * Math.max(0, time)) / length;
      const frameLength = hasPitch ? Math.round(sampleRate / currentPitchHz) : unvoicedLength;
      if (time + frameLength >= length) break;
      time += frameLength;
      const half = time < entryLength ? entry : exit;
      const progress = half === entry ? Math.max(0, time) / entryLength : (time - entryLength) / exitLength;
      const position = (marks[half.startIndex] ?? 0) + half.sampleCount * progress;
      const noiseOffset = jitter * (((frames.length * GOLDEN_RATIO) % 1) - 0.5);
      const sourcePosition = hasPitch
        ? findPitchMark(marks, half, position)
        : Math.round(Math.min(position, (marks[half.endIndex] ?? 0) - unvoicedLength) + noiseOffset);
      frames.push({ length: frameLength, sourcePosition });
    }
    time -= length;
  });
  return [...frames, silentFrame];
}

const fadesByLength = new Map<number, number[]>();

/** Returns the rising half of a Hann window. */
function getFade(length: number): number[] {
  const fade =
    fadesByLength.get(length) ??
    Array.from({ length }, (_, index) => 0.5 - 0.5 * Math.cos((Math.PI * index) / length));
  fadesByLength.set(length, fade);
  return fade;
}

/**
 * Renders `segments`, which end with a pause. Every sample is a weighted mean of two recorded ones, so
 * the output cannot clip.
 */
export function renderSegments(voice: VoicePack, segments: readonly Segment[], speed: number): Int16Array {
  const { samples, sampleRate } = voice;
  const samplesPerMs = sampleRate / 1000 / speed;
  const totalMs = segments.reduce((sum, { durationMs }) => sum + durationMs, 0);
  const output = new Int16Array(Math.round(totalMs * samplesPerMs));
  let outputIndex = 0;
  let previousPosition = 0;
  for (const { length, sourcePosition } of listFrames(voice, segments, samplesPerMs)) {
    const fade = getFade(length);
    const nextPosition = sourcePosition - length;
    for (let offset = 0; offset < length; offset += 1) {
      const previous = samples[previousPosition + offset]!;
      output[outputIndex + offset] = previous + (samples[nextPosition + offset]! - previous) * fade[offset]!;
    }
    outputIndex += length;
    previousPosition = sourcePosition;
  }
  return output;
}
