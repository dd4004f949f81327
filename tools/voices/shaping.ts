// Turns the Czech sounds into Ashkenazi ones, and sharpens the contrasts that listeners confuse.
import { isStop, isVowel, SILENCE, type Phone } from '@/domain/speech/synthesis/phones';

import {
  addGrains,
  amplifyGrain,
  BIN_HZ,
  createGrain,
  filterGrain,
  measureEnvelope,
  measureLevel,
  SAMPLE_RATE,
  type Grain,
} from './grains';
import { mapHalf, type Unit } from './units';

type FormantMove = readonly [fromHz: number, toHz: number];

interface Shape {
  formantMoves?: readonly FormantMove[];
  gainDb?: number;
  bassDb?: number;
  /** For a stop, this applies to the release. */
  trebleDb?: number;
  /** Periods of breath between the release and a vowel or liquid. */
  aspirationCount?: number;
  isWhispered?: boolean;
}

// prettier-ignore
const SHAPES: Partial<Record<Phone, Shape>> = {
  // Czech has no schwa, so its e is centralised.
  ə: { formantMoves: [[580, 480], [1680, 1450], [2520, 2500]] },
  // Kamatz is more open than Czech o.
  ɔ: { formantMoves: [[530, 590], [890, 920], [2540, 2540]] },
  // The dark l of Yiddish.
  l: { formantMoves: [[500, 470], [1200, 780], [2400, 2700]], gainDb: -3, bassDb: 7, trebleDb: -6 },
  // Still a tap, with the low third formant that tells it from d and l.
  r: { formantMoves: [[520, 480], [1450, 1250], [2300, 1800]], gainDb: 3, trebleDb: -6 },
  // A closer u keeps apart from ɔ, and a diphthong ends short of the consonant j.
  u: { formantMoves: [[335, 285], [800, 800]], bassDb: 8 },
  i: { gainDb: -2 },
  ɪ: { formantMoves: [[370, 420], [1950, 1850], [2450, 2450]], gainDb: 2 },
  // Czech h is voiced. Once it is whispered, x must be the stronger of the two.
  h: { isWhispered: true },
  x: { gainDb: 4 },
  // Strong voicing makes these sound like nasals.
  v: { gainDb: -5 },
  b: { gainDb: -6 },
  d: { gainDb: -6 },
  g: { gainDb: -6 },
  // Czech stops have no aspiration, which leaves them close to b, d and g.
  p: { trebleDb: 5, aspirationCount: 3 },
  t: { trebleDb: 5, aspirationCount: 3 },
  k: { trebleDb: 5, aspirationCount: 2 },
};

const FORMANT_BAND_HZ = 100;
const MAX_FORMANT_GAIN_DB = 24;
/** Frequencies outside this range stay in place when formants move. */
const FORMANT_RANGE_HZ = [150, 4500] as const;
const BASS_HZ = 300;
const MIDRANGE_HZ = 700;
const TREBLE_HZ = 2200;
/** A gain fades in over this many periods from the phone boundary. */
const GAIN_RAMP_COUNT = 3;
const NOISE_AMPLITUDE = 1000;
const BREATH_BAND_HZ = 150;
const BREATH_CORNER_HZ = 1500;
const BREATH_SLOPE_DB_PER_OCTAVE = 12;
const ASPIRATION_DB = -6;
const FRICATION_DB = -6;
const WHISPER_VOICE_DB = -20;

/** Returns the piecewise linear function through `points`, which ascend in x, at `x`. */
function interpolatePoints(points: readonly (readonly [number, number])[], x: number): number {
  const index = points.findIndex(([pointX]) => pointX >= x);
  const [endX = 0, endY = 0] = points.at(index) ?? [];
  const [startX = 0, startY = 0] = points[index - 1] ?? [];
  return index <= 0 ? endY : startY + ((endY - startY) * (x - startX)) / (endX - startX);
}

function moveFormants(grain: Grain, moves: readonly FormantMove[], share: number): Grain {
  const envelope = measureEnvelope(grain, FORMANT_BAND_HZ);
  const createIdentityMove = (hz: number): FormantMove => [hz, hz];
  const sourcesByTarget = [
    createIdentityMove(0),
    createIdentityMove(FORMANT_RANGE_HZ[0]),
    ...moves.map(([fromHz, toHz]) => [fromHz + (toHz - fromHz) * share, fromHz] as const),
    createIdentityMove(FORMANT_RANGE_HZ[1]),
    createIdentityMove(SAMPLE_RATE / 2),
  ];
  const moved = filterGrain(grain, (bin) => {
    const sourceBin = Math.round(interpolatePoints(sourcesByTarget, bin * BIN_HZ) / BIN_HZ);
    return Math.min(MAX_FORMANT_GAIN_DB, (envelope[sourceBin] ?? 0) - (envelope[bin] ?? 0));
  });
  return amplifyGrain(moved, measureLevel(grain) - measureLevel(moved));
}

/** Returns noise with the formants of `grain`. `seed` makes the build repeatable. */
function createBreath(grain: Grain, seed: number): Grain {
  let state = seed + 1;
  const getNoise = (): number => {
    state = (state * 48271) % 2147483647;
    return NOISE_AMPLITUDE * (state / 2 ** 30 - 1);
  };
  const noise = createGrain(getNoise, grain.period, grain.period);
  const noiseEnvelope = measureEnvelope(noise, BREATH_CORNER_HZ);
  const envelope = measureEnvelope(grain, BREATH_BAND_HZ);
  return filterGrain(noise, (bin) => {
    const octavesBelowCorner = Math.max(0, Math.log2(BREATH_CORNER_HZ / ((bin + 1) * BIN_HZ)));
    return (envelope[bin] ?? 0) - (noiseEnvelope[bin] ?? 0) - BREATH_SLOPE_DB_PER_OCTAVE * octavesBelowCorner;
  });
}

function shapeHalf(unit: Unit, half: 'left' | 'right', seed: number): Grain[] {
  const [phone, neighbor] = half === 'left' ? [unit.first, unit.second] : [unit.second, unit.first];
  const shape = SHAPES[phone];
  if (!shape) return unit[half];
  const isRelease = isStop(phone) && half === 'left';
  const trebleDb = isStop(phone) && !isRelease ? 0 : (shape.trebleDb ?? 0);
  const equalizer = [
    [BASS_HZ, shape.bassDb ?? 0],
    [MIDRANGE_HZ, 0],
    [TREBLE_HZ, trebleDb],
  ] as const;

  return mapHalf(unit, half, (source, depth, distance) => {
    let grain = source;
    if (shape.formantMoves)
      grain = moveFormants(grain, shape.formantMoves, neighbor === SILENCE ? 1 : (1 + depth) / 2);
    if (shape.isWhispered) {
      const voice = amplifyGrain(grain, WHISPER_VOICE_DB * Math.min(1, 0.3 + 1.4 * depth));
      grain = addGrains(voice, createBreath(grain, seed + distance));
    }
    const share = isRelease || neighbor === SILENCE ? 1 : Math.min(1, (distance + 1) / GAIN_RAMP_COUNT);
    return filterGrain(
      grain,
      (bin) => share * ((shape.gainDb ?? 0) + interpolatePoints(equalizer, bin * BIN_HZ)),
    );
  });
}

/** `frication` is a moment of s, which the release of a t gets so that it is not taken for k or p. */
export function shapeUnit(unit: Unit, unitIndex: number, frication: readonly Grain[]): Unit {
  const seed = unitIndex * 7919;
  const left = shapeHalf(unit, 'left', seed);
  const right = shapeHalf(unit, 'right', seed + 100);
  if (unit.first === 't' && isVowel(unit.second)) {
    left.splice(-1, 0, ...frication.map((grain) => amplifyGrain(grain, FRICATION_DB)));
  }
  const isBeforeSonorant = isVowel(unit.second) || ['l', 'r', 'j'].includes(unit.second);
  const aspirationCount = isBeforeSonorant ? (SHAPES[unit.first]?.aspirationCount ?? 0) : 0;
  // The first period of a vowel is weak, so the breath takes its formants from those after it.
  const aspiration = right
    .slice(1, 1 + aspirationCount)
    .map((grain, index) => amplifyGrain(createBreath(grain, seed + index), ASPIRATION_DB));
  return { ...unit, left: [...left, ...aspiration], right };
}
