import type { TensorMap } from '../types';
import { decodeLines } from './decodeLines';

/** A frame's candidates, best first: a symbol with its marks (`_` is the blank) and its probability. */
type Frame = [string, number][];

const TOKENS = ' אבגדהוזחטיךכלםמןנסעףפץצקרשת';
const NEUTRAL_COST = 40;

function buildFrames(symbols: string): Frame[] {
  return (symbols.match(/.\p{M}*/gu) ?? []).map((cluster) => [[cluster, 1]]);
}

function padToThreeValues(values: number[]): number[] {
  return [...values, 0, 0, 0].slice(0, 3);
}

function buildOutputs(lines: Frame[][], { uprightProbability = 1, rareNgram = '' } = {}): TensorMap {
  const frames = lines.flat();
  const shape = [lines.length, frames.length / lines.length, 3];
  const symbols = frames.flatMap((frame) =>
    padToThreeValues(frame.map(([text]) => (text === '_' ? 0 : text.charCodeAt(0)))),
  );
  const probabilities = frames.flatMap((frame) =>
    padToThreeValues(frame.map(([, probability]) => probability)),
  );
  const marks = frames.flatMap((frame) =>
    padToThreeValues([...(frame[0]?.[0] ?? '')].slice(1).map((mark) => mark.charCodeAt(0))),
  );
  const letterCosts = new Uint8Array(TOKENS.length ** 4).fill(NEUTRAL_COST);
  letterCosts[[...rareNgram].reduce((index, token) => index * TOKENS.length + TOKENS.indexOf(token), 0)] =
    255;
  return {
    symbols: { type: 'int32', shape, data: Int32Array.from(symbols) },
    symbolProbabilities: { type: 'float32', shape, data: Float32Array.from(probabilities) },
    marks: { type: 'int32', shape, data: Int32Array.from(marks) },
    uprightProbabilities: {
      type: 'float32',
      shape: [...shape.slice(0, 2), 1],
      data: new Float32Array(frames.length).fill(uprightProbability),
    },
    letterCosts: { type: 'uint8', shape: [28, 28, 28, 28], data: letterCosts },
  };
}

function decodeFrames(frames: Frame[], options?: Parameters<typeof buildOutputs>[1]) {
  return decodeLines(buildOutputs([frames], options), [4 * frames.length])[0];
}

function listTexts(line: ReturnType<typeof decodeFrames>) {
  return line?.words.map((word) => word.text);
}

it.each([
  ['merges the frames of one letter', 'אא_בב', ['אב']],
  ['keeps a doubled letter that a blank separates', 'ו_וי', ['ווי']],
  ['splits words at spaces', '_ אב  _ גד ', ['אב', 'גד']],
  ['attaches marks to their letter', 'ש\u05b8\u05bc\u05c1_ם', ['ש\u05b8\u05bc\u05c1ם']],
  ['ignores marks on punctuation', 'א.\u05b8', ['א.']],
  ['reverses a number', 'דף (4781),', ['דף', '(1874),']],
  ['reverses a number with separators', '57.3', ['3.75']],
  ['keeps the order of separate numbers', '21, 43', ['12,', '34']],
  ['reverses a Latin phrase', 'עיר kroY weN.', ['עיר', 'New', 'York.']],
])('%s', (_, symbols, expected) => {
  expect(listTexts(decodeFrames(buildFrames(symbols)))).toEqual(expected);
});

it('gives a line of blanks no words and no confidence', () => {
  expect(decodeFrames(buildFrames('____'))).toEqual({ words: [], confidence: 0 });
});

it('gives an upside-down line a low confidence', () => {
  expect(decodeFrames(buildFrames('אב'), { uprightProbability: 0.125 })?.confidence).toBe(0.125);
});

it('reads each line of a batch up to its own width', () => {
  const lines = decodeLines(buildOutputs([buildFrames('אבגד'), buildFrames('הוזח')]), [16, 8]);

  expect(lines.map(listTexts)).toEqual([['אבגד'], ['הו']]);
});

it('locates a word in the crop', () => {
  expect(decodeFrames(buildFrames('_____א__ב_____'))?.words).toMatchObject([{ startX: 14, endX: 42 }]);
});

it('moves the positions of Latin words with their text', () => {
  expect(decodeFrames(buildFrames('___B___ ___A___'))?.words).toMatchObject([
    { text: 'A', startX: 38 },
    { text: 'B', startX: 6 },
  ]);
});

it.each([
  ['letter', 'ב', ['אבג']],
  ['space', ' ', ['א', 'ג']],
])('keeps a %s whose probability is spread over two frames', (_, symbol, expected) => {
  const weakFrame: Frame = [
    ['_', 0.6],
    [symbol, 0.4],
  ];

  expect(listTexts(decodeFrames([[['א', 1]], weakFrame, weakFrame, [['ג', 1]]]))).toEqual(expected);
});

it('resolves a close call with the letter model', () => {
  const frames: Frame[] = [
    [
      ['ם', 0.7],
      ['ס', 0.3],
    ],
    ...buildFrames('פר'),
  ];

  expect(listTexts(decodeFrames(frames, { rareNgram: '  םפ' }))).toEqual(['ספר']);
});

it('keeps a rare spelling that the network is sure of', () => {
  expect(listTexts(decodeFrames(buildFrames('םפר'), { rareNgram: '  םפ' }))).toEqual(['םפר']);
});

it('marks only the word that has a close alternative as doubtful', () => {
  const frames: Frame[] = [
    ...buildFrames('אב ע'),
    [
      ['ד', 0.55],
      ['ר', 0.45],
    ],
  ];

  expect(decodeFrames(frames)?.words.map((word) => word.isDoubtful)).toEqual([false, true]);
});

it('does not mark a word whose alternative differs only in punctuation', () => {
  const frames: Frame[] = [
    ...buildFrames('אב'),
    [
      [':', 0.55],
      ['׃', 0.45],
    ],
  ];

  expect(decodeFrames(frames)?.words.map((word) => word.isDoubtful)).toEqual([false]);
});

it('names a missing model output', () => {
  expect(() => decodeLines({}, [16])).toThrow('The line model has no int32 output named symbols.');
});
