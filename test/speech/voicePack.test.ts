import { readFileSync } from 'node:fs';

import { ACCENTS } from '@/domain/speech/accent';
import { parseVoicePack } from '@/domain/speech/voicePack';

function readPackBytes(accent = 'litvish'): Uint8Array {
  return new Uint8Array(readFileSync(`server/assets/voices/${accent}.pack`));
}

describe('parseVoicePack', () => {
  it.each(ACCENTS)('reads the accent of the %s pack', (accent) => {
    expect(parseVoicePack(readPackBytes(accent)).accent).toBe(accent);
  });

  it.each(ACCENTS)('finds the notice and the licence text in the %s pack', (accent) => {
    expect(parseVoicePack(readPackBytes(accent)).license).toMatch(/Brailcom[^]*END OF TERMS AND CONDITIONS/);
  });

  it('does not copy the samples', () => {
    const bytes = readPackBytes();

    expect(parseVoicePack(bytes).samples.buffer === bytes.buffer).toBe(true);
  });

  it('reads bytes that are not aligned', () => {
    const bytes = readPackBytes();
    const shifted = new Uint8Array(bytes.length + 1).subarray(1);
    shifted.set(bytes);

    expect(parseVoicePack(shifted).sampleRate).toBe(22050);
  });

  it.each(['', '<html>Not found</html>'])('rejects the file "%s"', (content) => {
    expect(() => parseVoicePack(new Uint8Array(Buffer.from(content)))).toThrow('not a voice pack');
  });

  it('rejects another format version', () => {
    expect(() => parseVoicePack(readPackBytes().fill(99, 4, 5))).toThrow('format version 99');
  });

  it('rejects a damaged header', () => {
    expect(() => parseVoicePack(readPackBytes().fill(0, 12, 20))).toThrow(
      'header of the voice pack is invalid',
    );
  });

  it('rejects a truncated file', () => {
    expect(() => parseVoicePack(readPackBytes().subarray(0, 100_000))).toThrow('has 100000 bytes');
  });
});
