import { encodeWav } from './wav';

describe('encodeWav', () => {
  it('writes the header of a mono 16-bit file', () => {
    const header = Buffer.from(encodeWav([Int16Array.of(1, 2)], 22050).subarray(0, 44));

    expect(header.toString('hex')).toBe(
      '524946462800000057415645666d742010000000010001002256000044ac0000020010006461746104000000',
    );
  });

  it('writes the chunks in order, also a view into a larger array', () => {
    const bytes = encodeWav([Int16Array.of(9, -2, 9).subarray(1, 2), Int16Array.of(258)], 22050);

    expect([...bytes.subarray(44)]).toEqual([254, 255, 2, 1]);
  });
});
