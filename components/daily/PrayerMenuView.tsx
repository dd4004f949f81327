import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { Note } from '@/components/common/Note';
import { Row } from '@/components/common/Row';
import { DownloadCard } from '@/components/downloads/DownloadCard';
import { useLocalization } from '@/context/LanguageContext';
import { findFirstPrayer } from '@/domain/prayer/menu';
import type { PrayerMenu, PrayerMenuItem, PrayerSubmenu } from '@/domain/prayer/types';

interface PrayerMenuViewProps {
  bookId: string;
  menu: PrayerMenu;
  /** The level to show; undefined for the first. */
  submenu: PrayerSubmenu | undefined;
  onOpen: (item: PrayerMenuItem) => void;
}

export function PrayerMenuView({ bookId, menu, submenu, onOpen }: PrayerMenuViewProps): ReactElement {
  const { t, localizeValue } = useLocalization();

  function renderItem(item: PrayerMenuItem): ReactElement {
    return (
      <Row
        key={item.id}
        title={localizeValue(item.labelEn, item.labelHe)}
        hebrewTitle={item.labelHe}
        onPress={() => onOpen(item)}
      />
    );
  }

  /** Skips the menus, so that a service is two presses from Daily. */
  function renderService(service: PrayerSubmenu): ReactElement {
    const prayer = findFirstPrayer(service) ?? service;
    return (
      <Row
        key={service.id}
        title={localizeValue(service.labelEn, service.labelHe)}
        description={t('daily.firstPrayer', { prayer: localizeValue(prayer.labelEn, prayer.labelHe) })}
        hebrewTitle={service.labelHe}
        onPress={() => onOpen(prayer)}
      />
    );
  }

  if (submenu) return <Card>{submenu.items.map(renderItem)}</Card>;
  return (
    <>
      {menu.services.length > 0 && (
        <Group title={t('daily.startService')}>
          <Card isEmphasized>{menu.services.map(renderService)}</Card>
        </Group>
      )}
      <DownloadCard bookId={bookId} />
      <Group title={t('daily.allPrayers')}>
        {menu.isWeekdayOnly && <Note>{t('daily.weekdayOnly')}</Note>}
        <Card>{menu.items.map(renderItem)}</Card>
      </Group>
    </>
  );
}
