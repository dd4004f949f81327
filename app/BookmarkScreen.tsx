import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { NameForm } from '@/components/common/NameForm';
import { Page } from '@/components/common/Page';
import { useLocalization } from '@/context/LanguageContext';
import { useBookmarks } from '@/hooks/useBookmarks';
import { useRefFormatter } from '@/hooks/useRefFormatter';

import type { ScreenProps } from './routes';

export function BookmarkScreen({ route }: ScreenProps<'Bookmark'>): ReactElement {
  const { location } = route.params;
  const { t } = useLocalization();
  const { findBookmark, addBookmark } = useBookmarks();
  const formatRef = useRefFormatter();
  return (
    <Page title={t('reader.actions.bookmark')} takesFocus={false}>
      <AppText color="mutedText">
        {t('book.positionSummary', { ref: formatRef(location), number: location.paragraphIndex + 1 })}
      </AppText>
      <NameForm
        label={t('bookmarks.label')}
        initialName={findBookmark(location.sectionId, location.paragraphIndex)?.label ?? ''}
        isRequired={false}
        onSave={(label) => addBookmark(location, label)}
      />
    </Page>
  );
}
