import { useArrangement } from '@/context/ArrangementContext';
import { useLocalization } from '@/context/LanguageContext';
import { restoreGershayim } from '@/domain/hebrew/gershayim';
import { renameRefs, type SectionNames } from '@/domain/library/arrangement';
import { punctuateTitle } from '@/domain/library/catalog';
import { isScanId } from '@/domain/scans/scan';

import { useUnarrangedCatalog } from './useCatalog';

type FormatRef = (section: SectionNames & { bookId: string; sectionId: string }) => string;

/** Returns a function that names a section in the interface language, with the user's own names applied. */
export function useRefFormatter(): FormatRef {
  const { localizeValue } = useLocalization();
  const { edits } = useArrangement();
  const catalog = useUnarrangedCatalog().data;
  return (section) => {
    const book = edits.length > 0 ? catalog?.books.find(({ id }) => id === section.bookId) : undefined;
    // A scan's references are the user's own words, and stay as typed.
    const names = isScanId(section.bookId)
      ? section
      : { ref: section.ref, refHe: restoreGershayim(section.refHe) };
    const { ref, refHe } = book ? renameRefs(edits, punctuateTitle(book), section.sectionId, names) : names;
    return localizeValue(ref, refHe);
  };
}
