import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Group } from '@/components/common/Group';
import { IconButton } from '@/components/common/IconButton';
import { PageTitle } from '@/components/common/PageTitle';
import { ResourceView } from '@/components/common/ResourceView';
import { Screen, ScreenBody } from '@/components/common/Screen';
import { DailyCard } from '@/components/daily/DailyCard';
import { CatalogList } from '@/components/library/CatalogList';
import { ContinueReadingCard } from '@/components/library/ContinueReadingCard';
import { SearchButton } from '@/components/search/SearchButton';
import { useArrangement } from '@/context/ArrangementContext';
import { useLocalization } from '@/context/LanguageContext';
import { listRemovedIds } from '@/domain/library/arrangement';
import { useAliasPrefetch } from '@/hooks/useAliases';
import { useCatalog } from '@/hooks/useCatalog';
import { usePortionPrefetch } from '@/hooks/usePortionPrefetch';
import { usePositions } from '@/hooks/usePositions';
import { SPACING } from '@/theme/layout';

import { openCatalogEntry, openEntryMenu, openReader, type ScreenProps } from './routes';
import { useDisplaySetupOffer } from './useDisplaySetupOffer';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const { t } = useLocalization();
  const catalog = useCatalog();
  useDisplaySetupOffer(navigation);
  useAliasPrefetch();
  usePortionPrefetch();
  const removedSectionIds = listRemovedIds(useArrangement().edits, 'section');
  // A book or section that the user has removed is not offered.
  const lastPosition = usePositions()?.find(
    ({ bookId, sectionId }) =>
      !removedSectionIds.has(sectionId) && (catalog.data?.books.some(({ id }) => id === bookId) ?? true),
  );
  return (
    <Screen>
      <ScreenBody>
        <View style={styles.title}>
          <PageTitle
            title={t('library.title')}
            accessory={
              <IconButton
                icon="settings-outline"
                label={t('settings.title')}
                onPress={() => navigation.navigate('Settings')}
              />
            }
          />
        </View>
        <SearchButton onPress={() => navigation.navigate('Search')} />
        {lastPosition && (
          <ContinueReadingCard position={lastPosition} onPress={() => openReader(navigation, lastPosition)} />
        )}
        <DailyCard onPress={() => navigation.navigate('Daily')} />
        <ResourceView resource={catalog} skeleton="rows">
          {(data) => (
            <Group title={t('library.books')}>
              <CatalogList
                catalog={data}
                categoryId={null}
                onOpenEntry={(entry) => openCatalogEntry(navigation, entry)}
                onOpenMenu={(entry) => openEntryMenu(navigation, entry)}
                onReload={catalog.retry}
              />
            </Group>
          )}
        </ResourceView>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.md },
});
