import { useArrangement } from '@/context/ArrangementContext';
import { useLocalization } from '@/context/LanguageContext';
import { renameRefs, type SectionNames } from '@/domain/library/arrangement';

import { useUnarrangedCatalog } from './useCatalog';

type FormatRef = (section: SectionNames & { bookId: string; sectionId: string }) => string;

/** Returns a function that names a section in the interface language, with the user's own names applied. */
export function useRefFormatter(): FormatRef {
  const { localizeValue } = useLocalization();
  const { edits } = useArrangement();
  const catalog = useUnarrangedCatalog().data;
  return (section) => {
    const book = edits.length > 0 ? catalog?.books.find(({ id }) => id === section.bookId) : undefined;
    const { ref, refHe } = book ? renameRefs(edits, book, section.sectionId, section) : section;
    return localizeValue(ref, refHe);
  };
}
