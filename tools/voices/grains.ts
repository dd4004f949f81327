// Edits speech one pitch period at a time, in the frequency domain.
import FFT from 'fft.js';

export const SAMPLE_RATE = 22050;
const FFT_SIZE = 1024;
const BIN_COUNT = FFT_SIZE / 2 + 1;
export const BIN_HZ = SAMPLE_RATE / FFT_SIZE;
/** Keeps the logarithm of silence finite. */
const POWER_FLOOR = 1;
/** The frequency at which the smoothing band of an envelope has doubled in width. */
const BAND_DOUBLING_HZ = 1500;
/** The mean square of a Hann window of two periods, per period. */
const WINDOW_POWER = 0.75;

const fft = new FFT(FFT_SIZE);

/** The Hann-windowed signal from the pitch mark before one mark to the mark after it. */
export interface Grain {
  /** Interleaved real and imaginary parts, with the mark at time 0. */
  spectrum: Float64Array;
  /** The distance to the previous mark, in samples. */
  period: number;
}

export function createGrain(
  getSample: (offset: number) => number,
  period: number,
  nextPeriod: number,
): Grain {
  const signal = new Float64Array(FFT_SIZE);
  for (let offset = 1 - period; offset < nextPeriod; offset += 1) {
    const weight = 0.5 + 0.5 * Math.cos((Math.PI * offset) / (offset < 0 ? period : nextPeriod));
    signal[(offset + FFT_SIZE) % FFT_SIZE] = weight * getSample(offset);
  }
  const spectrum = new Float64Array(2 * FFT_SIZE);
  fft.realTransform(spectrum, signal);
  return { spectrum: spectrum.slice(0, 2 * BIN_COUNT), period };
}

/** Returns the level in dB at each bin, averaged over a band of `widthHz` that widens with frequency. */
export function measureEnvelope({ spectrum, period }: Grain, widthHz: number): Float64Array {
  const powers = new Float64Array(BIN_COUNT);
  for (let bin = 0; bin < BIN_COUNT; bin += 1)
    powers[bin] = (spectrum[2 * bin]! ** 2 + spectrum[2 * bin + 1]! ** 2) / period;
  for (let pass = 0; pass < 2; pass += 1) {
    const sums = new Float64Array(BIN_COUNT + 1);
    for (let bin = 0; bin < BIN_COUNT; bin += 1) sums[bin + 1] = sums[bin]! + powers[bin]!;
    for (let bin = 0; bin < BIN_COUNT; bin += 1) {
      const radius = Math.round((widthHz / 2 / BIN_HZ) * (1 + (bin * BIN_HZ) / BAND_DOUBLING_HZ));
      const start = Math.max(0, bin - radius);
      const end = Math.min(BIN_COUNT, bin + radius + 1);
      powers[bin] = (sums[end]! - sums[start]!) / (end - start);
    }
  }
  return powers.map((power) => 10 * Math.log10(power + POWER_FLOOR));
}

/** Returns the RMS level in dB of the frequencies above `minHz`. */
export function measureLevel({ spectrum, period }: Grain, minHz = 0): number {
  let energy = 0;
  for (let index = 2 * Math.round(minHz / BIN_HZ); index < spectrum.length; index += 1)
    energy += spectrum[index]! ** 2;
  return 10 * Math.log10(energy / (BIN_COUNT * WINDOW_POWER * period) + POWER_FLOOR);
}

export function filterGrain(grain: Grain, getGainDb: (bin: number) => number): Grain {
  const spectrum = new Float64Array(2 * BIN_COUNT);
  for (let bin = 0; bin < BIN_COUNT; bin += 1) {
    const gain = Math.exp((getGainDb(bin) * Math.LN10) / 20);
    spectrum[2 * bin] = gain * grain.spectrum[2 * bin]!;
    spectrum[2 * bin + 1] = gain * grain.spectrum[2 * bin + 1]!;
  }
  return { ...grain, spectrum };
}

export function amplifyGrain(grain: Grain, gainDb: number): Grain {
  const gain = 10 ** (gainDb / 20);
  return { ...grain, spectrum: grain.spectrum.map((value) => gain * value) };
}

export function addGrains(first: Grain, second: Grain): Grain {
  return { ...first, spectrum: first.spectrum.map((value, index) => value + second.spectrum[index]!) };
}

/** Overlap-adds `grains`, with one period of signal before the first mark and after the last. */
export function joinGrains(grains: readonly Grain[]): { samples: Float64Array; marks: number[] } {
  let position = 0;
  const marks = grains.map(({ period }) => (position += period));
  const samples = new Float64Array(position + (grains.at(-1)?.period ?? 0));
  const spectrum = new Float64Array(2 * FFT_SIZE);
  const signal = new Float64Array(2 * FFT_SIZE);
  grains.forEach((grain, index) => {
    spectrum.set(grain.spectrum);
    fft.completeSpectrum(spectrum);
    fft.inverseTransform(signal, spectrum);
    const mark = marks[index]!;
    for (
      let time = Math.max(0, mark - FFT_SIZE / 2);
      time < Math.min(samples.length, mark + FFT_SIZE / 2);
      time += 1
    ) {
      samples[time]! += signal[2 * ((time - mark + FFT_SIZE) % FFT_SIZE)]!;
    }
  });
  return { samples, marks };
}
