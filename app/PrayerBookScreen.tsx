import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { Note } from '@/components/common/Note';
import { PageTitle } from '@/components/common/PageTitle';
import { ResourceView } from '@/components/common/ResourceView';
import { Row } from '@/components/common/Row';
import { Screen, ScreenBody } from '@/components/common/Screen';
import { DownloadCard } from '@/components/downloads/DownloadCard';
import { useArrangement } from '@/context/ArrangementContext';
import { useLocalization } from '@/context/LanguageContext';
import { useSettings } from '@/context/SettingsContext';
import { buildPrayerMenu, findFirstPrayer, listSubmenus, PRAYER_BOOK_IDS } from '@/domain/prayer/menu';
import type { PrayerMenuItem } from '@/domain/prayer/types';
import { useBookContents } from '@/hooks/useBookContents';
import { useTargetFactory } from '@/hooks/useTargetFactory';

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

  function renderItem(item: PrayerMenuItem): ReactElement {
    return (
      <Row
        key={item.id}
        title={localizeValue(item.labelEn, item.labelHe)}
        hebrewTitle={item.labelHe}
        onPress={() => openItem(item)}
      />
    );
  }

  /** Skips the menus, so that a service is two presses from Daily. */
  function renderService(service: PrayerMenuItem): ReactElement {
    const prayer = findFirstPrayer(service) ?? service;
    return (
      <Row
        key={service.id}
        title={localizeValue(service.labelEn, service.labelHe)}
        description={t('daily.firstPrayer', { prayer: localizeValue(prayer.labelEn, prayer.labelHe) })}
        hebrewTitle={service.labelHe}
        onPress={() => openItem(prayer)}
      />
    );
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
          {({ items, services, isWeekdayOnly }) =>
            isRoot ? (
              <>
                {services.length > 0 && (
                  <Group title={t('daily.startService')}>
                    <Card isEmphasized>{services.map(renderService)}</Card>
                  </Group>
                )}
                <DownloadCard bookId={bookId} />
                <Group title={t('daily.allPrayers')}>
                  {isWeekdayOnly && <Note>{t('daily.weekdayOnly')}</Note>}
                  <Card>{items.map(renderItem)}</Card>
                </Group>
              </>
            ) : (
              <Card>{(submenus.at(-1)?.items ?? items).map(renderItem)}</Card>
            )
          }
        </ResourceView>
      </ScreenBody>
    </Screen>
  );
}
