import type { ReactElement } from 'react';

import { HebrewTitle } from '@/components/common/HebrewTitle';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { PageTitle } from '@/components/common/PageTitle';
import { ResourceView } from '@/components/common/ResourceView';
import { Screen, ScreenBody } from '@/components/common/Screen';
import { CatalogList } from '@/components/library/CatalogList';
import { useLocalization } from '@/context/LanguageContext';
import { useCatalog } from '@/hooks/useCatalog';
import { useCategoryPath } from '@/hooks/useCategoryPath';

import { openCatalogEntry, openEntryMenu, type ScreenProps } from './routes';

export function CategoryScreen({ navigation, route }: ScreenProps<'Category'>): ReactElement {
  const { categoryId } = route.params;
  const { t, localizeValue } = useLocalization();
  const catalog = useCatalog();
  const category = catalog.data?.categories.find(({ id }) => id === categoryId);
  const parentPath = useCategoryPath(category?.parentId ?? undefined);
  return (
    <Screen>
      <NavigationHeader
        actions={[
          {
            icon: 'ellipsis-horizontal',
            label: t('arrangement.menu'),
            onPress: () =>
              navigation.navigate('ItemMenu', {
                item: { targetKind: 'category', targetId: categoryId },
              }),
          },
        ]}
      />
      <ScreenBody>
        {category && (
          <PageTitle
            title={localizeValue(category.titleEn, category.titleHe)}
            overline={parentPath.join(' · ')}
            accessory={<HebrewTitle title={category.titleHe} besideTitle={category.titleEn} size="screen" />}
          />
        )}
        <ResourceView resource={catalog} skeleton="rows">
          {(data) => (
            <CatalogList
              catalog={data}
              categoryId={categoryId}
              onOpenEntry={(entry) => openCatalogEntry(navigation, entry)}
              onOpenMenu={(entry) => openEntryMenu(navigation, entry)}
              onReload={catalog.retry}
            />
          )}
        </ResourceView>
      </ScreenBody>
    </Screen>
  );
}
