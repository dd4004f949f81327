import type { ReactElement } from 'react';

import { ActionRow } from '@/components/common/ActionRow';
import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { useLocalization } from '@/context/LanguageContext';
import type { Bookmark } from '@/domain/reader/bookmark';
import { useBookmarks } from '@/hooks/useBookmarks';
import { useRefFormatter } from '@/hooks/useRefFormatter';

interface BookmarkListProps {
  bookId: string;
  onOpen: (bookmark: Bookmark) => void;
  onEdit: (bookmark: Bookmark) => void;
  onDelete: (bookmark: Bookmark) => void;
}

export function BookmarkList({ bookId, onOpen, onEdit, onDelete }: BookmarkListProps): ReactElement | null {
  const { t } = useLocalization();
  const formatRef = useRefFormatter();
  const bookmarks = useBookmarks().bookmarks.filter((bookmark) => bookmark.bookId === bookId);
  if (bookmarks.length === 0) return null;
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
            { icon: 'pencil-outline', label: t('bookmarks.edit', { name }), onPress: () => onEdit(bookmark) },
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
