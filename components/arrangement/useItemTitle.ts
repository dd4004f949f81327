import { useLocalization } from '@/context/LanguageContext';
import { useBookContents } from '@/hooks/useBookContents';
import { useCatalog } from '@/hooks/useCatalog';

import type { MenuItem } from './menuItem';

interface ItemTitle {
  title: string;
  /** What a rename replaces: for a section, its label without the book's title. */
  name: string;
}

export function useItemTitle({ targetKind, targetId, bookId }: MenuItem): ItemTitle {
  const { localizeValue } = useLocalization();
  const catalog = useCatalog().data;
  const section = useBookContents(bookId).data?.sections.find(({ id }) => id === targetId);
  if (section)
    return {
      title: localizeValue(section.ref, section.refHe),
      name: localizeValue(section.labelEn, section.labelHe),
    };
  const entry = (targetKind === 'book' ? catalog?.books : catalog?.categories)?.find(
    ({ id }) => id === targetId,
  );
  const title = localizeValue(entry?.titleEn, entry?.titleHe) ?? '';
  return { title, name: title };
}
