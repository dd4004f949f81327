import { UNIT_FIELD_COUNT, type VoicePack } from '../voicePack';
import { isVoiced, PHONES, SILENCE } from './phones';
import type { Segment } from './prosody';

export function renderSegments(voice: VoicePack, segments: readonly Segment[], speed: number): Int16Array {
  const { units, marks, samples, sampleRate } = voice;
  const scale = sampleRate / 1000 / speed;
  const output = new Int16Array(
    Math.round(segments.reduce((sum, { durationMs }) => sum + durationMs, 0) * scale),
  );
  let position = 0;
  let previousMark = 0;
  let start = 0;
  segments.forEach(({ phone, durationMs, pitchHz }, index) => {
    const length = durationMs * scale;
    const row = PHONES.indexOf(phone);
    const left =
      (PHONES.indexOf(segments[index - 1]?.phone ?? SILENCE) * PHONES.length + row) * UNIT_FIELD_COUNT;
    const right =
      (row * PHONES.length + PHONES.indexOf(segments[index + 1]?.phone ?? SILENCE)) * UNIT_FIELD_COUNT;
    const leftCount = (units[left + 2] ?? 0) - (units[left + 1] ?? 0) + 1;
    const rightCount = (units[right + 1] ?? 0) - (units[right] ?? 0);
    const period = Math.round(isVoiced(phone) ? sampleRate / pitchHz : sampleRate / 100);
    while (position + period < start + length) {
      const frame = Math.floor((Math.max(0, position + period - start) / length) * (leftCount + rightCount));
      const markIndex =
        frame < leftCount ? (units[left + 1] ?? 0) + frame : (units[right] ?? 0) + frame - leftCount;
      const mark = phone === SILENCE ? period : (marks[markIndex] ?? 0);
      for (let offset = 0; offset < period; offset += 1) {
        const from = samples[previousMark + offset] ?? 0;
        output[position + offset] =
          from + (((samples[mark - period + offset] ?? 0) - from) * offset) / period;
      }
      position += period;
      previousMark = mark;
    }
    start += length;
  });
  return output;
}
