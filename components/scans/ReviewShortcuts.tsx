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
      {shortcuts.map(({ key, count, nextIndex }) => {
        const isOnlyOnThisPage = nextIndex === pageIndex;
        // It stays one element when it leads nowhere, so that the screen reader's cursor stays on it.
        return (
          <Row
            key={key}
            role={isOnlyOnThisPage ? 'note' : 'button'}
            icon="alert-circle-outline"
            title={t(`scans.review.${key}`, { count })}
            description={t(isOnlyOnThisPage ? 'scans.page' : 'scans.review.showPage', {
              number: nextIndex + 1,
            })}
            accessory={isOnlyOnThisPage ? false : undefined}
            onPress={() => onSelect(nextIndex)}
          />
        );
      })}
    </Card>
  );
}
