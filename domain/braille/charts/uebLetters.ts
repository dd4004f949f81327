import { parseDots, parseDotTable } from '../cells';

/** The lower-case Latin and Greek letters of Unified English Braille. */
export const UEB_LETTERS = parseDotTable({
  a: '1',
  b: '12',
  c: '14',
  d: '145',
  e: '15',
  f: '124',
  g: '1245',
  h: '125',
  i: '24',
  j: '245',
  k: '13',
  l: '123',
  m: '134',
  n: '1345',
  o: '135',
  p: '1234',
  q: '12345',
  r: '1235',
  s: '234',
  t: '2345',
  u: '136',
  v: '1236',
  w: '2456',
  x: '1346',
  y: '13456',
  z: '1356',
  æ: '1-45-235-15',
  œ: '135-45-235-15',
  ß: '46-2346',
  ø: '4-16-135',
  ł: '4-16-123',
  đ: '4-25-145',
  ð: '3456-1246',
  þ: '3456-2346',
  ı: '24',
  α: '46-1',
  β: '46-12',
  γ: '46-1245',
  δ: '46-145',
  ε: '46-15',
  ζ: '46-1356',
  η: '46-156',
  θ: '46-1456',
  ι: '46-24',
  κ: '46-13',
  λ: '46-123',
  μ: '46-134',
  ν: '46-1345',
  ξ: '46-1346',
  ο: '46-135',
  π: '46-1234',
  ρ: '46-1235',
  σ: '46-234',
  ς: '46-234',
  τ: '46-2345',
  υ: '46-136',
  φ: '46-124',
  χ: '46-12346',
  ψ: '46-13456',
  ω: '46-2456',
});

/** Combining marks, which are written before their letter. */
export const UEB_MODIFIERS = parseDotTable({
  '\u0300': '45-16', // grave accent
  '\u0301': '45-34', // acute accent
  '\u0302': '45-146', // circumflex accent
  '\u0303': '45-12456', // tilde
  '\u0304': '4-36', // macron
  '\u0306': '4-346', // breve
  '\u0308': '45-25', // diaeresis
  '\u030A': '45-1246', // ring above
  '\u030C': '45-346', // caron
  '\u0327': '45-12346', // cedilla
  '\u0323': '45-456-2', // dot below, as the first transcriber-defined modifier
});

/** The second transcriber-defined modifier stands for every other combining mark. */
export const OTHER_MODIFIER = parseDots('45-456-23');
