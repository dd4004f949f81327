const HALF_TAP_COUNT = 24;
const PHASE_COUNT = 512;
/** The share of the lower Nyquist frequency that passes. */
const BANDWIDTH = 0.95;

const kernelsByCutoff = new Map<number, Float64Array>();

/** Returns a Hann-windowed sinc for each fractional delay. `cutoff` is a share of the input's Nyquist frequency. */
function getKernel(cutoff: number): Float64Array {
  const kernel =
    kernelsByCutoff.get(cutoff) ??
    Float64Array.from({ length: PHASE_COUNT * 2 * HALF_TAP_COUNT }, (_, index) => {
      const tap = index % (2 * HALF_TAP_COUNT);
      const distance = tap - HALF_TAP_COUNT + 1 - (index - tap) / (2 * HALF_TAP_COUNT) / PHASE_COUNT;
      const sinc = distance === 0 ? cutoff : Math.sin(Math.PI * cutoff * distance) / (Math.PI * distance);
      return sinc * (0.5 + 0.5 * Math.cos((Math.PI * distance) / HALF_TAP_COUNT));
    });
  kernelsByCutoff.set(cutoff, kernel);
  return kernel;
}

export function resampleAudio(input: ArrayLike<number>, inputRate: number, outputRate: number): Float64Array {
  const step = inputRate / outputRate;
  const kernel = getKernel(BANDWIDTH * Math.min(1, 1 / step));
  const padded = new Float64Array(input.length + 2 * HALF_TAP_COUNT);
  padded.set(input, HALF_TAP_COUNT - 1);
  const output = new Float64Array(Math.floor(input.length / step));
  for (let index = 0; index < output.length; index += 1) {
    const start = Math.floor(index * step);
    const kernelStart = Math.floor((index * step - start) * PHASE_COUNT) * 2 * HALF_TAP_COUNT;
    let sum = 0;
    for (let tap = 0; tap < 2 * HALF_TAP_COUNT; tap += 1) {
      sum += (padded[start + tap] ?? 0) * (kernel[kernelStart + tap] ?? 0);
    }
    output[index] = sum;
  }
  return output;
}
