import type { ReactElement } from 'react';

import { ActionRow } from '@/components/common/ActionRow';
import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { useLocalization } from '@/context/LanguageContext';
import type { BookContents } from '@/domain/library/types';
import type { Bookmark } from '@/domain/reader/bookmark';
import { useBookmarks } from '@/hooks/useBookmarks';
import { useRefFormatter } from '@/hooks/useRefFormatter';

interface BookmarkListProps {
  contents: BookContents;
  onOpen: (bookmark: Bookmark) => void;
  onEdit: (bookmark: Bookmark) => void;
  onDelete: (bookmark: Bookmark) => void;
}

export function BookmarkList({ contents, onOpen, onEdit, onDelete }: BookmarkListProps): ReactElement | null {
  const { t, localizeValue } = useLocalization();
  const formatRef = useRefFormatter();
  const bookmarks = useBookmarks().bookmarks.filter((bookmark) => bookmark.bookId === contents.book.id);
  if (bookmarks.length === 0) return null;
  const sectionsById = new Map(contents.sections.map((section) => [section.id, section]));

  /** References within one book start alike, so on a short braille line an address such as `3a:9` goes first. */
  function formatAddress({ sectionId, paragraphIndex }: Bookmark): string | undefined {
    const section = sectionsById.get(sectionId);
    return section && `${localizeValue(section.labelEn, section.labelHe)}:${paragraphIndex + 1}`;
  }

  return (
    <Group title={t('bookmarks.title')}>
      <Card>
        {bookmarks.map((bookmark) => {
          const location = t('book.positionSummary', {
            ref: formatRef(bookmark),
            number: bookmark.paragraphIndex + 1,
          });
          const name = bookmark.label || location;
          const actions = [
            { icon: 'create-outline', label: t('bookmarks.edit', { name }), onPress: () => onEdit(bookmark) },
            {
              icon: 'trash-outline',
              label: t('bookmarks.delete', { name }),
              onPress: () => onDelete(bookmark),
            },
          ] as const;
          return (
            <ActionRow
              key={bookmark.id}
              icon="bookmark-outline"
              labelPrefix={bookmark.label ? undefined : formatAddress(bookmark)}
              title={name}
              description={bookmark.label ? location : undefined}
              actions={actions}
              onPress={() => onOpen(bookmark)}
            />
          );
        })}
      </Card>
    </Group>
  );
}
