import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { Note } from '@/components/common/Note';
import { PageTitle } from '@/components/common/PageTitle';
import { ResourceView } from '@/components/common/ResourceView';
import { Row } from '@/components/common/Row';
import { Screen, ScreenBody } from '@/components/common/Screen';
import { DownloadCard } from '@/components/downloads/DownloadCard';
import { useLocalization } from '@/context/LanguageContext';
import { useSettings } from '@/context/SettingsContext';
import { buildPrayerMenu, PRAYER_BOOK_IDS } from '@/domain/prayer/menu';
import type { PrayerMenuItem } from '@/domain/prayer/types';
import { useBookContents } from '@/hooks/useBookContents';
import { useTargetFactory } from '@/hooks/useTargetFactory';

import { openReader, type ScreenProps } from './routes';

type PrayerSubmenu = Extract<PrayerMenuItem, { kind: 'menu' }>;

/** Returns the submenus that the ids of `path` name, outermost first. */
function listSubmenus(items: PrayerMenuItem[], [id, ...remainingPath]: string[]): PrayerSubmenu[] {
  const submenu = items.find((item) => item.id === id);
  return submenu?.kind === 'menu' ? [submenu, ...listSubmenus(submenu.items, remainingPath)] : [];
}

/** One level of the prayer book of the user's rite. */
export function PrayerBookScreen({ navigation, route }: ScreenProps<'PrayerBook'>): ReactElement {
  const { path } = route.params;
  const { t, localizeValue } = useLocalization();
  const { rite } = useSettings().settings;
  const { createTarget } = useTargetFactory();
  const bookId = PRAYER_BOOK_IDS[rite];
  const contents = useBookContents(bookId);
  const menu = contents.data && buildPrayerMenu(rite, contents.data);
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
        <ResourceView resource={{ ...contents, data: menu }} skeleton="rows">
          {({ items, isWeekdayOnly }) => (
            <>
              {isRoot && isWeekdayOnly && <Note>{t('daily.weekdayOnly')}</Note>}
              <Card>
                {(submenus.at(-1)?.items ?? items).map((item) => (
                  <Row
                    key={item.id}
                    title={localizeValue(item.labelEn, item.labelHe)}
                    hebrewTitle={item.labelHe}
                    onPress={() => openItem(item)}
                  />
                ))}
              </Card>
            </>
          )}
        </ResourceView>
        {isRoot && <DownloadCard bookId={bookId} />}
      </ScreenBody>
    </Screen>
  );
}
