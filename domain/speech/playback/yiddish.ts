import type { Section } from '@/domain/library/types';
import { detectScanLanguage } from '@/domain/ocr/language';

/** The API gives this prefix to the id of every publisher's book. A section has no `source` of its own. */
const PUBLISHER_ID_PREFIX = 'publisher-';

/** A publisher's book declares no language, so its text decides. */
export function isYiddishPublisherSection({ bookId, paragraphs }: Section): boolean {
  if (!bookId.startsWith(PUBLISHER_ID_PREFIX)) return false;
  return detectScanLanguage(paragraphs.map(({ textHe }) => textHe ?? '').join(' ')) === 'yi';
}
