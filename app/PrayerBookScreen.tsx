import type { ReactElement } from 'react';

import { OfflineBookState } from '@/components/book/OfflineBookState';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { PageTitle } from '@/components/common/PageTitle';
import { ResourceView } from '@/components/common/ResourceView';
import { Screen, ScreenBody } from '@/components/common/Screen';
import { PrayerMenuView } from '@/components/daily/PrayerMenuView';
import { useArrangement } from '@/context/ArrangementContext';
import { useLocalization } from '@/context/LanguageContext';
import { useSettings } from '@/context/SettingsContext';
import { buildPrayerMenu, listSubmenus, PRAYER_BOOK_IDS } from '@/domain/prayer/menu';
import type { PrayerMenuItem } from '@/domain/prayer/types';
import { useBookContents } from '@/hooks/useBookContents';
import { useTargetFactory } from '@/hooks/useTargetFactory';
import { isOfflineError } from '@/services/api/client';

import { openReader, type ScreenProps } from './routes';

/** One level of the prayer book of the user's rite. */
export function PrayerBookScreen({ navigation, route }: ScreenProps<'PrayerBook'>): ReactElement {
  const { path } = route.params;
  const { t, localizeValue } = useLocalization();
  const { rite } = useSettings().settings;
  const { edits } = useArrangement();
  const { createTarget } = useTargetFactory();
  const bookId = PRAYER_BOOK_IDS[rite];
  const contents = useBookContents(bookId);
  const menu = contents.data && buildPrayerMenu(rite, contents.data, edits);
  const submenus = listSubmenus(menu?.items ?? [], path);
  const titles = submenus.map(({ labelEn, labelHe }) => localizeValue(labelEn, labelHe));
  const isRoot = path.length === 0;

  function openItem(item: PrayerMenuItem): void {
    if (item.kind === 'menu') navigation.push('PrayerBook', { path: [...path, item.id] });
    else openReader(navigation, createTarget(bookId, { sectionId: item.sectionId }));
  }

  return (
    <Screen>
      <NavigationHeader
        actions={
          isRoot
            ? [
                {
                  icon: 'options-outline',
                  label: t('daily.rite'),
                  onPress: () => navigation.navigate('DailySettings'),
                },
              ]
            : []
        }
      />
      <ScreenBody>
        <PageTitle
          title={titles.at(-1) ?? t('daily.prayerBook')}
          overline={[t(`daily.rites.${rite}`), ...titles.slice(0, -1)].join(' · ')}
        />
        {!menu && isOfflineError(contents.error) ? (
          <OfflineBookState bookId={bookId} onRetry={contents.retry} />
        ) : (
          <ResourceView resource={{ ...contents, data: menu }} skeleton="rows">
            {(data) => (
              <PrayerMenuView bookId={bookId} menu={data} submenu={submenus.at(-1)} onOpen={openItem} />
            )}
          </ResourceView>
        )}
      </ScreenBody>
    </Screen>
  );
}
