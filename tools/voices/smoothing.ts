// Units are joined in the middle of a phone. Each is filtered towards that phone's mean spectrum as it nears the
// join, so that any two units meet without a jump in timbre or level.
import {
  GLOTTAL_STOP,
  isStop,
  isVoiced,
  PHONES,
  SILENCE,
  type Phone,
} from '@/domain/speech/synthesis/phones';

import { filterGrain, measureEnvelope } from './grains';
import { mapHalf, type Unit } from './units';

const VOICED_BAND_HZ = 200;
const UNVOICED_BAND_HZ = 500;
const MAX_CORRECTION_DB = 15;
const JOIN_GRAIN_COUNT = 2;

/** Stops are joined in their closure, and a trill has no steady spectrum. */
const STEADY_PHONES = PHONES.filter(
  (phone) => !isStop(phone) && ![SILENCE, GLOTTAL_STOP, 'r'].includes(phone),
);

function averageEnvelopes(envelopes: readonly Float64Array[]): Float64Array {
  return (envelopes[0] ?? new Float64Array()).map(
    (_, bin) => envelopes.reduce((sum, envelope) => sum + (envelope[bin] ?? 0), 0) / envelopes.length,
  );
}

function smoothPhone(units: readonly Unit[], phone: Phone): void {
  const bandHz = isVoiced(phone) ? VOICED_BAND_HZ : UNVOICED_BAND_HZ;
  const halves = [
    ...units.filter(({ first }) => first === phone).map((unit) => ({ unit, half: 'left' as const })),
    ...units.filter(({ second }) => second === phone).map((unit) => ({ unit, half: 'right' as const })),
  ].map(({ unit, half }) => {
    const grains =
      half === 'left' ? unit.left.slice(0, JOIN_GRAIN_COUNT) : unit.right.slice(-JOIN_GRAIN_COUNT);
    return { unit, half, envelope: averageEnvelopes(grains.map((grain) => measureEnvelope(grain, bandHz))) };
  });

  const mean = averageEnvelopes(halves.map(({ envelope }) => envelope));
  for (const { unit, half, envelope } of halves) {
    const correction = mean.map((level, bin) =>
      Math.max(-MAX_CORRECTION_DB, Math.min(MAX_CORRECTION_DB, level - (envelope[bin] ?? 0))),
    );
    unit[half] = mapHalf(unit, half, (grain, depth) =>
      filterGrain(grain, (bin) => depth * (correction[bin] ?? 0)),
    );
  }
}

/** Modifies `units` in place. */
export function smoothJoins(units: readonly Unit[]): void {
  for (const phone of STEADY_PHONES) smoothPhone(units, phone);
}
