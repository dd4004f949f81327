import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Group } from '@/components/common/Group';
import { IconButton } from '@/components/common/IconButton';
import { PageTitle } from '@/components/common/PageTitle';
import { ResourceView } from '@/components/common/ResourceView';
import { Screen, ScreenBody } from '@/components/common/Screen';
import { StateMessage } from '@/components/common/StateMessage';
import { DailyCard } from '@/components/daily/DailyCard';
import { CatalogList } from '@/components/library/CatalogList';
import { ContinueReadingCard } from '@/components/library/ContinueReadingCard';
import { UnfinishedScans } from '@/components/scans/UnfinishedScans';
import { SearchButton } from '@/components/search/SearchButton';
import { useArrangement } from '@/context/ArrangementContext';
import { useLocalization } from '@/context/LanguageContext';
import { listRemovedIds } from '@/domain/library/arrangement';
import { useAliasPrefetch } from '@/hooks/useAliases';
import { useCatalog, useServerCatalog } from '@/hooks/useCatalog';
import { usePortionPrefetch } from '@/hooks/usePortionPrefetch';
import { usePositions } from '@/hooks/usePositions';
import { isOfflineError } from '@/services/api/client';
import { SPACING } from '@/theme/layout';

import { openCatalogEntry, openEntryMenu, openReader, type ScreenProps } from './routes';
import { useDisplaySetupOffer } from './useDisplaySetupOffer';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const { t } = useLocalization();
  const catalog = useCatalog();
  // Library asks at every launch whether the catalogue has changed, so that the publisher's new books appear.
  const serverCatalog = useServerCatalog(0);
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
        <View style={styles.searchRow}>
          <View style={styles.search}>
            <SearchButton onPress={() => navigation.navigate('Search')} />
          </View>
          <IconButton
            icon="add"
            variant="filled"
            isLarge
            label={t('scans.add')}
            onPress={() => navigation.navigate('AddScan')}
          />
        </View>
        <UnfinishedScans onOpen={(scanId) => navigation.navigate('ScanReview', { scanId })} />
        {lastPosition && (
          <ContinueReadingCard
            position={lastPosition}
            onPress={() => openReader(navigation, lastPosition)}
            onOpenHistory={() => navigation.navigate('History')}
          />
        )}
        <DailyCard onPress={() => navigation.navigate('Daily')} />
        {catalog.data && (
          <Group title={t('library.books')}>
            <CatalogList
              catalog={catalog.data}
              categoryId={null}
              onOpenEntry={(entry) => openCatalogEntry(navigation, entry)}
              onOpenMenu={(entry) => openEntryMenu(navigation, entry)}
              onReload={catalog.retry}
            />
          </Group>
        )}
        {/* The user's scans are listed above even without the server's catalogue. */}
        {isOfflineError(serverCatalog.error) && !serverCatalog.data ? (
          <StateMessage
            icon="cloud-offline-outline"
            title={t('library.offlineTitle')}
            message={t('library.offlineMessage')}
            action={{ label: t('common.retry'), onPress: serverCatalog.retry }}
          />
        ) : (
          <ResourceView resource={serverCatalog} skeleton="rows">
            {() => null}
          </ResourceView>
        )}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.md },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  search: { flex: 1 },
});
