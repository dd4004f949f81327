import type { ScanPage } from './scan';

export type JudgedPage = Pick<ScanPage, 'state' | 'failure' | 'quality'>;

export type PageVerdict = 'pending' | 'failed' | 'noText' | 'cutOff' | 'unclear' | 'readable';

/** Returns the one thing to tell the user about a photo. Lost text matters more than unclear text. */
export function getPageVerdict({ state, failure, quality }: JudgedPage): PageVerdict {
  if (state === 'pending') return 'pending';
  if (failure || !quality) return 'failed';
  if (quality.legibility === 'noText') return 'noText';
  return quality.cutOffEdges.length > 0 ? 'cutOff' : quality.legibility;
}
