import type { ReactElement } from 'react';

import { TableOfContents } from '@/components/book/TableOfContents';
import { AppText } from '@/components/common/AppText';
import { Page } from '@/components/common/Page';
import { ResourceView } from '@/components/common/ResourceView';
import { useLocalization } from '@/context/LanguageContext';
import { useBookContents } from '@/hooks/useBookContents';

import { openSectionMenu, type ScreenProps } from './routes';

/** The contents, where a press opens a section's menu, for those who do not use a long press. */
export function ArrangeSectionsScreen({ navigation, route }: ScreenProps<'ArrangeSections'>): ReactElement {
  const { t } = useLocalization();
  const contents = useBookContents(route.params.bookId);
  return (
    <Page title={t('arrangement.sections')}>
      <AppText color="mutedText">{t('arrangement.chooseSection')}</AppText>
      <ResourceView resource={contents} skeleton="tiles">
        {(data) => (
          <TableOfContents
            contents={data}
            currentSectionId={undefined}
            onOpenSection={(section) => openSectionMenu(navigation, section)}
          />
        )}
      </ResourceView>
    </Page>
  );
}
