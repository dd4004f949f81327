import { useState, type ReactElement } from 'react';

import { BookOverview } from '@/components/book/BookOverview';
import { OfflineBookState } from '@/components/book/OfflineBookState';
import { BookmarkList } from '@/components/bookmarks/BookmarkList';
import { HebrewTitle } from '@/components/common/HebrewTitle';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { PageTitle } from '@/components/common/PageTitle';
import { ResourceView } from '@/components/common/ResourceView';
import { Screen, ScreenBody } from '@/components/common/Screen';
import { UndoBar } from '@/components/common/UndoBar';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { DownloadCard } from '@/components/downloads/DownloadCard';
import { ScanCard } from '@/components/scans/ScanCard';
import { BookListeningCard } from '@/components/speech/BookListeningCard';
import { useLocalization } from '@/context/LanguageContext';
import { useScan } from '@/context/ScansContext';
import type { Bookmark } from '@/domain/reader/bookmark';
import { useApprovalRefresh } from '@/hooks/useApprovalRefresh';
import { useBookContents } from '@/hooks/useBookContents';
import { useBookmarks } from '@/hooks/useBookmarks';
import { useCatalog } from '@/hooks/useCatalog';
import { useCategoryPath } from '@/hooks/useCategoryPath';
import { useTargetFactory } from '@/hooks/useTargetFactory';
import { isOfflineError } from '@/services/api/client';

import { openReader, openSectionMenu, type ScreenProps } from './routes';

export function BookDetailScreen({ navigation, route }: ScreenProps<'BookDetail'>): ReactElement {
  const { bookId } = route.params;
  const { t, localizeValue } = useLocalization();
  const contents = useBookContents(bookId);
  const listedBook = useCatalog().data?.books.find(({ id }) => id === bookId);
  const book = listedBook ?? contents.data?.book;
  const scan = useScan(bookId);
  useApprovalRefresh(scan);
  const categoryPath = useCategoryPath(book?.categoryId);
  const { createTarget } = useTargetFactory();
  const { findBookmark, removeBookmark, restoreBookmark } = useBookmarks();
  const reportSave = useSaveReporter();
  const [deletedBookmark, setDeletedBookmark] = useState<Bookmark>();
  const openMenu = (): void =>
    navigation.navigate('ItemMenu', { item: { targetKind: 'book', targetId: bookId } });

  return (
    <Screen>
      <NavigationHeader
        actions={
          listedBook && [{ icon: 'ellipsis-horizontal', label: t('arrangement.menu'), onPress: openMenu }]
        }
      />
      <ScreenBody>
        {book && (
          <PageTitle
            title={localizeValue(book.titleEn, book.titleHe)}
            overline={categoryPath.join(' · ')}
            accessory={<HebrewTitle title={book.titleHe} besideTitle={book.titleEn} size="screen" />}
          />
        )}
        {!contents.data && isOfflineError(contents.error) ? (
          <OfflineBookState bookId={bookId} onRetry={contents.retry} />
        ) : (
          <ResourceView resource={contents} skeleton="tiles">
            {(data) => (
              <BookOverview
                contents={data}
                onOpenTarget={(target) => openReader(navigation, target)}
                onOpenSectionMenu={(section) => openSectionMenu(navigation, section)}
                onBack={navigation.goBack}
              >
                {scan ? (
                  <ScanCard
                    scan={scan}
                    onOpen={(screenName) => navigation.navigate(screenName, { scanId: bookId })}
                  />
                ) : (
                  <DownloadCard bookId={bookId} />
                )}
                <BookListeningCard contents={data} />
                <BookmarkList
                  contents={data}
                  onOpen={({ sectionId, paragraphIndex }) =>
                    openReader(navigation, createTarget(bookId, { sectionId, paragraphIndex }))
                  }
                  onEdit={(location) => navigation.navigate('Bookmark', { location })}
                  onDelete={(bookmark) =>
                    reportSave(removeBookmark(bookmark.id).then(() => setDeletedBookmark(bookmark)))
                  }
                />
              </BookOverview>
            )}
          </ResourceView>
        )}
      </ScreenBody>
      {deletedBookmark && !findBookmark(deletedBookmark.sectionId, deletedBookmark.paragraphIndex) && (
        <UndoBar
          message={t('bookmarks.deleted')}
          onUndo={() => reportSave(restoreBookmark(deletedBookmark))}
        />
      )}
    </Screen>
  );
}
