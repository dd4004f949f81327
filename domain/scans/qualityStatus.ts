import type { ScanPage } from './scan';

export type RatedPage = Pick<ScanPage, 'state' | 'failure' | 'quality'>;

export type QualityStatus = 'pending' | 'failed' | 'noText' | 'cutOff' | 'unclear' | 'readable';

/** Returns the one thing to tell the user about a photo. Lost text matters more than unclear text. */
export function getQualityStatus({ state, failure, quality }: RatedPage): QualityStatus {
  if (state === 'pending') return 'pending';
  if (failure || !quality) return 'failed';
  if (quality.legibility === 'noText') return 'noText';
  return quality.cutOffEdges.length > 0 ? 'cutOff' : quality.legibility;
}

export function needsRetake(page: RatedPage): boolean {
  const status = getQualityStatus(page);
  return status !== 'pending' && status !== 'readable';
}
