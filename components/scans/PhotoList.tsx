import type { ReactElement } from 'react';

import { ActionRow } from '@/components/common/ActionRow';
import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { Icon } from '@/components/common/Icon';
import { useLocalization } from '@/context/LanguageContext';
import { useTheme } from '@/context/ThemeContext';
import { getQualityStatus, type RatedPage } from '@/domain/scans/qualityStatus';

import { QUALITY_ICONS } from './icons';
import { useScanFormatter } from './useScanFormatter';

/** Earlier pages are retaken or deleted in the review. */
const MAX_LISTED_PAGE_COUNT = 20;

export interface Photo extends RatedPage {
  id: number;
  /** The page's number in the scan, counted from 1. */
  number: number;
}

interface PhotoListProps {
  /** The newest first. */
  photos: readonly Photo[];
  retakePageId: number | undefined;
  onRetake: (photo: Photo) => void;
  onDelete: (photo: Photo) => void;
}

export function PhotoList({ photos, retakePageId, onRetake, onDelete }: PhotoListProps): ReactElement | null {
  const { t } = useLocalization();
  const { isLargeText } = useTheme();
  const { formatQuality } = useScanFormatter();
  if (photos.length === 0) return null;
  return (
    <Group title={t('scans.capture.pages')}>
      <Card>
        {photos.slice(0, MAX_LISTED_PAGE_COUNT).map((photo) => (
          <ActionRow
            key={photo.id}
            title={t('scans.page', { number: photo.number })}
            description={photo.id === retakePageId ? t('scans.capture.awaitingRetake') : formatQuality(photo)}
            leading={!isLargeText && <Icon name={QUALITY_ICONS[getQualityStatus(photo)]} />}
            onPress={() => onRetake(photo)}
            actions={[
              {
                icon: 'camera-reverse-outline',
                label: t('scans.capture.retakePage', { number: photo.number }),
                onPress: () => onRetake(photo),
              },
              {
                icon: 'trash-outline',
                label: t('scans.capture.deletePage', { number: photo.number }),
                onPress: () => onDelete(photo),
              },
            ]}
          />
        ))}
      </Card>
    </Group>
  );
}
