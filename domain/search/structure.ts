import { formatHebrewNumeral, formatPunctuatedNumeral } from '@/domain/hebrew/numerals';

import type { Address } from './address';
import type { SectionReference } from './types';

/** Consecutive sections. A run that is shorter than an address says nothing about its deeper levels. */
interface Run {
  prefix: number[];
  first: number;
  last: number;
}

/** One named section, or a series of numbered ones. `SectionReference` fields lack the address. */
interface Unit extends SectionReference {
  /** One letter an address level: `t` for Talmud sides, where 2a is 3, and `i` for integers. */
  levels: string;
  runs: Run[];
}

/** A named part of a book: a node of its schema, a parasha, a Talmud chapter or a topic. */
export interface Heading {
  names: string[];
  parentIndex: number | undefined;
  units: Unit[];
  /** Where the part starts within its first unit. Empty if it starts with the unit. */
  start: number[];
}

export interface Structure {
  units: Unit[];
  headings: Heading[];
}

/** `unsupported` means that the book is not known to be numbered in the way that the address is. */
export type Resolution = SectionReference | 'outOfRange' | 'unsupported';

function splitOn(text: string, separator: string): string[] {
  return text === '' ? [] : text.split(separator);
}

function parseRun(text: string): Run {
  const [start = '', last = ''] = text.split('-');
  const prefix = start.split(':').map(Number);
  return { first: prefix.pop() ?? 1, last: last === '' ? Infinity : Number(last), prefix };
}

/** Parses the `units` and `headings` fields of `GET /aliases`. `book` holds the book's id and titles. */
export function parseStructure(book: SectionReference, unitLines: string, headingLines: string): Structure {
  const units = splitOn(unitLines, '\n').map((line): Unit => {
    const [levels = '', runs = '', idSuffix = '', refSuffix = '', refHeSuffix = ''] = line.split('\t');
    return {
      id: book.id + idSuffix,
      ref: book.ref + refSuffix,
      refHe: book.refHe + refHeSuffix,
      levels,
      runs: splitOn(runs, ' ').map(parseRun),
    };
  });
  const headings = splitOn(headingLines, '\n').map((line): Heading => {
    const fields = line.split('\t');
    const unitIndex = Number(fields[1]);
    return {
      parentIndex: fields[0] ? Number(fields[0]) : undefined,
      units: units.slice(unitIndex, unitIndex + Number(fields[2])),
      start: splitOn(fields[3] ?? '', ':').map(Number),
      names: fields.slice(4),
    };
  });
  return { units, headings };
}

function formatNumber(value: number, isTalmudSide: boolean): { en: string; he: string } {
  if (!isTalmudSide) return { en: `${value}`, he: formatPunctuatedNumeral(value) };
  const daf = Math.ceil(value / 2);
  const isFirstSide = value % 2 === 1;
  return {
    en: `${daf}${isFirstSide ? 'a' : 'b'}`,
    he: `${formatHebrewNumeral(daf)} ${isFirstSide ? 'ע״א' : 'ע״ב'}`,
  };
}

/** No book has this many sections; the bound applies where the provider states none. */
const MAX_SECTION_NUMBER = 9999;

function isInRun({ prefix, first, last }: Run, numbers: readonly number[]): boolean {
  const number = numbers[prefix.length] ?? first;
  return (
    number >= first && number <= last && prefix.every((value, level) => value === (numbers[level] ?? value))
  );
}

/** Returns the first section of `unit` whose address starts with `numbers`. */
function findSection(unit: Unit, numbers: readonly number[]): SectionReference | undefined {
  if (unit.levels === '') return { id: unit.id, ref: unit.ref, refHe: unit.refHe };
  const run = unit.runs.find((candidate) => isInRun(candidate, numbers));
  if (!run || numbers.some((number) => number < 1 || number > MAX_SECTION_NUMBER)) return undefined;
  const runStart = [...run.prefix, run.first];
  const labels = unit.levels
    .split('')
    .map((kind, level) => formatNumber(numbers[level] ?? runStart[level] ?? 1, kind === 't'));
  const labelsEn = labels.map((label) => label.en);
  return {
    id: `${unit.id}.${labelsEn.join('.')}`,
    ref: `${unit.ref} ${labelsEn.join(':')}`,
    refHe: `${unit.refHe} ${labels.map((label) => label.he).join(':')}`,
  };
}

function getLastNumber({ runs }: Unit): number {
  const lastRun = runs.at(-1);
  return lastRun?.prefix[0] ?? lastRun?.last ?? 0;
}

/** The main text is the first default node, whose id starts the id of a sibling, or else the longest series. */
function findMainUnit(units: readonly Unit[]): Unit | undefined {
  let mainUnit: Unit | undefined;
  for (const [index, unit] of units.entries()) {
    if (unit.levels === '') continue;
    const neighbors = [units[index - 1], units[index + 1]];
    if (neighbors.some((neighbor) => neighbor?.id.startsWith(`${unit.id}.`))) return unit;
    if (!mainUnit || getLastNumber(unit) > getLastNumber(mainUnit)) mainUnit = unit;
  }
  return mainUnit;
}

/** Returns the section in which `heading` starts. */
export function resolveHeading({ units, start }: Heading): SectionReference | undefined {
  return units[0] && findSection(units[0], start);
}

/** Returns the section of a commentary, whose units are `units`, in which its base text's `heading` starts. */
export function resolveBaseHeading(units: readonly Unit[], heading: Heading): SectionReference | undefined {
  const unit = findMainUnit(units);
  const isAligned = heading.start.length > 0 && unit?.levels[0] === heading.units[0]?.levels[0];
  return unit && isAligned ? findSection(unit, heading.start) : undefined;
}

/** Resolves `address` among `units`. In the Talmud, a chapter number counts the tractate's `headings`. */
export function resolveAddress(
  units: readonly Unit[],
  headings: readonly Heading[],
  address: Address,
): Resolution {
  const unit = findMainUnit(units);
  const [number] = address.numbers;
  if (!unit || number === undefined) return 'unsupported';
  if (!unit.levels.startsWith('t')) {
    if (address.unit === 'daf') return 'unsupported';
    const section = findSection(unit, address.numbers.slice(0, unit.levels.length));
    return section ? { ...section, segmentNumber: address.numbers[unit.levels.length] } : 'outOfRange';
  }
  if (address.unit === 'chapter') {
    const chapters = headings.filter((heading) => heading.start.length > 0);
    if (chapters.length === 0) return 'unsupported';
    const chapter = chapters[number - 1];
    return (chapter && resolveBaseHeading(units, chapter)) ?? 'outOfRange';
  }
  const secondSide = findSection(unit, [number * 2]);
  // A tractate can start on a second side, as Tamid does.
  const firstSide = findSection(unit, [number * 2 - 1]) ?? secondSide;
  return (address.side === 'b' ? secondSide : firstSide) ?? 'outOfRange';
}
