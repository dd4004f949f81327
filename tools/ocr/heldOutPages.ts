// The pages of SHARED_DATA_DIRECTORY/scans that neither model was trained on.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getSharedCorpusDirectory } from '@/dev/stack/environment';
import { transcribePage } from '@/domain/ocr/recognizer';
import type { RecognitionRuntime } from '@/domain/ocr/types';

import { listPageRecords } from '../inspect/scanCommands';

export interface PageGroup {
  name: string;
  files: readonly string[];
  /** The Tesseract models that suit the group. */
  tesseractLanguages: readonly string[];
  isPhoto?: boolean;
  /** The letter error rate of Tesseract 5.3.0 at its best setting, which `npm run bench -- ocr` measures. */
  tesseractErrorRate: number;
}

export const MIXED_NEWSPAPER_FILES = ['mixed/hazefira-lowres-p7.png', 'mixed/hazefira-1874-07-15-p4.png'];

export const PAGE_GROUPS: readonly PageGroup[] = [
  {
    name: 'newspaper, square',
    files: ['1874-07-15-p2', '1874-07-15-p5', '1887-01-02-p2', 'lowres-p3'].map(
      (page) => `square/hazefira-${page}.png`,
    ),
    tesseractLanguages: ['heb'],
    tesseractErrorRate: 16.9,
  },
  {
    name: 'newspaper, mixed',
    files: MIXED_NEWSPAPER_FILES,
    tesseractLanguages: ['heb'],
    tesseractErrorRate: 23.6,
  },
  { name: 'book', files: ['square/sheinkin-book.jpg'], tesseractLanguages: ['heb'], tesseractErrorRate: 0.3 },
  {
    name: 'Yiddish',
    files: ['yiddish/motl-p09.png', 'yiddish/motl-p10.png'],
    tesseractLanguages: ['yid'],
    tesseractErrorRate: 2.3,
  },
  {
    name: 'pointed, digital',
    files: ['pointed/genesis-digital.png'],
    tesseractLanguages: ['heb', 'yid'],
    tesseractErrorRate: 8.6,
  },
  {
    name: 'pointed, photo',
    files: ['pointed/psalms-photo.jpg'],
    tesseractLanguages: ['heb', 'yid'],
    isPhoto: true,
    tesseractErrorRate: 27.8,
  },
  {
    name: 'mixed, photo',
    files: ['mixed/taanit-photo.jpg'],
    tesseractLanguages: ['heb'],
    isPhoto: true,
    tesseractErrorRate: 17.4,
  },
];

export function getScanPath(file: string): string {
  return join(getSharedCorpusDirectory(), '../scans', file);
}

export function readExpectedText(file: string): string {
  return readFileSync(getScanPath(file.replace(/\.\w+$/, '.gt.txt')), 'utf8');
}

/** Returns the text of each region of a newspaper page that is set in Rashi script. */
export function readRashiRegions(file: string): string[] {
  const regions = new Map<string | undefined, string>();
  for (const row of readFileSync(getScanPath(file.replace(/\.\w+$/, '.lines.tsv')), 'utf8').split('\n')) {
    const [region, , isRashi, , , text] = row.split('\t');
    if (isRashi === '1') regions.set(region, `${regions.get(region) ?? ''} ${text}`);
  }
  return [...regions.values()];
}

/** Returns what `inspect recognize-text` prints for an image. Like the reference texts, it has the running heads. */
export async function recognizeText(runtime: RecognitionRuntime, path: string): Promise<string> {
  return listPageRecords(await transcribePage(runtime, { kind: 'image', uri: path }), false).join('\n');
}

/** Half of Tesseract's rate, or 1% if that is more; at most 8% for a photo. */
export function getMaxErrorRate(group: PageGroup, tesseractErrorRate: number): number {
  return Math.min(Math.max(tesseractErrorRate / 2, 1), group.isPhoto ? 8 : Infinity);
}
