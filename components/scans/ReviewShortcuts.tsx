import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { useLocalization } from '@/context/LanguageContext';
import type { PageSummary } from '@/services/storage/scanPages';

interface ReviewShortcutsProps {
  pages: readonly PageSummary[];
  pageIndex: number;
  onSelect: (pageIndex: number) => void;
}

/** Counts what needs attention in the whole scan. Each row leads to the next page that has some. */
export function ReviewShortcuts({ pages, pageIndex, onSelect }: ReviewShortcutsProps): ReactElement | null {
  const { t } = useLocalization();
  const shortcuts = (
    [
      { key: 'wordsToCheck', counts: pages.map(({ doubtfulWordCount }) => doubtfulWordCount) },
      { key: 'unreadPages', counts: pages.map(({ blockCount }): number => (blockCount === 0 ? 1 : 0)) },
    ] as const
  )
    .map(({ key, counts }) => {
      const laterIndex = counts.findIndex((count, index) => count > 0 && index > pageIndex);
      const nextIndex = laterIndex >= 0 ? laterIndex : counts.findIndex((count) => count > 0);
      return { key, nextIndex, count: counts.reduce((sum, count) => sum + count, 0) };
    })
    .filter(({ count }) => count > 0);

  if (shortcuts.length === 0) return null;
  return (
    <Card>
      {shortcuts.map(({ key, count, nextIndex }) => (
        <Row
          key={key}
          icon="alert-circle-outline"
          title={t(`scans.review.${key}`, { count })}
          description={
            nextIndex === pageIndex ? undefined : t('scans.review.showPage', { number: nextIndex + 1 })
          }
          accessory={nextIndex === pageIndex ? false : undefined}
          onPress={() => onSelect(nextIndex)}
        />
      ))}
    </Card>
  );
}
