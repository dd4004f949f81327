import type { Phone } from '@/domain/speech/synthesis/phones';

import { SAMPLE_RATE, type Grain } from './grains';

/** A diphone under construction. */
export interface Unit {
  first: Phone;
  second: Phone;
  /** From the middle of the first phone to its end. */
  left: Grain[];
  /** From the start of the second phone to its middle. */
  right: Grain[];
}

/** Returns the grains that lie in the first `durationMs`, and at least one. */
export function takeStart(grains: readonly Grain[], durationMs: number): Grain[] {
  let elapsedMs = 0;
  return grains.filter(({ period }, index) => {
    elapsedMs += (1000 * period) / SAMPLE_RATE;
    return index === 0 || elapsedMs <= durationMs;
  });
}

export function takeEnd(grains: readonly Grain[], durationMs: number): Grain[] {
  return takeStart(grains.toReversed(), durationMs).toReversed();
}

/** Maps the grains of one half of a unit. `depth` runs from 0 at the phone boundary to 1 in the middle of the phone. */
export function mapHalf(
  unit: Unit,
  half: 'left' | 'right',
  edit: (grain: Grain, depth: number, distance: number) => Grain,
): Grain[] {
  const lastIndex = unit[half].length - 1;
  return unit[half].map((grain, index) => {
    const distance = half === 'left' ? lastIndex - index : index;
    return edit(grain, lastIndex === 0 ? 1 : distance / lastIndex, distance);
  });
}
