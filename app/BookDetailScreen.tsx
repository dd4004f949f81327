import type { ReactElement } from 'react';

import { BookOverview } from '@/components/book/BookOverview';
import { HebrewTitle } from '@/components/common/HebrewTitle';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { PageTitle } from '@/components/common/PageTitle';
import { ResourceView } from '@/components/common/ResourceView';
import { Screen, ScreenBody } from '@/components/common/Screen';
import { useLocalization } from '@/context/LanguageContext';
import { useBookContents } from '@/hooks/useBookContents';
import { useCatalog } from '@/hooks/useCatalog';
import { useCategoryPath } from '@/hooks/useCategoryPath';

import { openReader, type ScreenProps } from './routes';

export function BookDetailScreen({ navigation, route }: ScreenProps<'BookDetail'>): ReactElement {
  const { bookId } = route.params;
  const { localizeValue } = useLocalization();
  const contents = useBookContents(bookId);
  const catalog = useCatalog().data;
  const book = contents.data?.book ?? catalog?.books.find(({ id }) => id === bookId);
  const categoryPath = useCategoryPath(book?.categoryId);
  return (
    <Screen>
      <NavigationHeader />
      <ScreenBody>
        {book && (
          <PageTitle
            title={localizeValue(book.titleEn, book.titleHe)}
            overline={categoryPath.join(' · ')}
            accessory={<HebrewTitle title={book.titleHe} size="screen" />}
          />
        )}
        <ResourceView resource={contents} skeleton="tiles">
          {(data) => (
            <BookOverview
              contents={data}
              onOpenTarget={(target) => openReader(navigation, target)}
              onBack={navigation.goBack}
            />
          )}
        </ResourceView>
      </ScreenBody>
    </Screen>
  );
}
