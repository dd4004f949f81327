import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Group } from '@/components/common/Group';
import { IconButton } from '@/components/common/IconButton';
import { PageTitle } from '@/components/common/PageTitle';
import { ResourceView } from '@/components/common/ResourceView';
import { Screen, ScreenBody } from '@/components/common/Screen';
import { CatalogList } from '@/components/library/CatalogList';
import { ContinueReadingCard } from '@/components/library/ContinueReadingCard';
import { useLocalization } from '@/context/LanguageContext';
import { useCatalog } from '@/hooks/useCatalog';
import { usePositions } from '@/hooks/usePositions';
import { SPACING } from '@/theme/layout';

import { openCatalogEntry, openReader, type ScreenProps } from './routes';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const { t } = useLocalization();
  const catalog = useCatalog();
  const lastPosition = usePositions()?.[0];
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
        {lastPosition && (
          <ContinueReadingCard position={lastPosition} onPress={() => openReader(navigation, lastPosition)} />
        )}
        <ResourceView resource={catalog} skeleton="rows">
          {(data) => (
            <Group title={t('library.books')}>
              <CatalogList
                catalog={data}
                categoryId={null}
                onOpenEntry={(entry) => openCatalogEntry(navigation, entry)}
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
