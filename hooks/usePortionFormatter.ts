import type { Portion, PortionPart } from '@/domain/schedules/types';

import { useRefFormatter } from './useRefFormatter';

interface PortionFormatter {
  formatPortion: (portion: Portion) => string;
  formatPart: (part: PortionPart) => string;
}

/** Names portions in the interface language, with the user's name for a book that starts a title. */
export function usePortionFormatter(): PortionFormatter {
  const formatRef = useRefFormatter();
  return {
    formatPortion: ({ parts, titleEn, titleHe }) =>
      formatRef({ bookId: parts[0].bookId, sectionId: '', ref: titleEn, refHe: titleHe }),
    formatPart: ({ bookId, labelEn, labelHe }) =>
      formatRef({ bookId, sectionId: '', ref: labelEn, refHe: labelHe }),
  };
}
