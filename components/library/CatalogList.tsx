import { useMemo, type ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { StateMessage } from '@/components/common/StateMessage';
import { useArrangement } from '@/context/ArrangementContext';
import { useLocalization } from '@/context/LanguageContext';
import { useTheme } from '@/context/ThemeContext';
import { countBooksByCategory, listCatalogEntries, type CatalogEntry } from '@/domain/library/catalog';
import type { Catalog, Category } from '@/domain/library/types';
import { library } from '@/i18n/messages';
import { getCategoryColor } from '@/theme/categoryColors';

import { EmptiedState } from './EmptiedState';

type DescribedCategoryId = keyof typeof library.en.categoryDescriptions;

function hasDescription(categoryId: string): categoryId is DescribedCategoryId {
  return categoryId in library.en.categoryDescriptions;
}

interface CatalogListProps {
  catalog: Catalog;
  /** `null` lists the top-level categories. */
  categoryId: string | null;
  onOpenEntry: (entry: CatalogEntry) => void;
  onOpenMenu: (entry: CatalogEntry) => void;
  onReload: () => void;
}

export function CatalogList({
  catalog,
  categoryId,
  onOpenEntry,
  onOpenMenu,
  onReload,
}: CatalogListProps): ReactElement {
  const { t, localizeValue } = useLocalization();
  const theme = useTheme();
  const isArranged = useArrangement().edits.length > 0;
  const entries = useMemo(() => listCatalogEntries(catalog, categoryId), [catalog, categoryId]);
  const bookCounts = useMemo(() => countBooksByCategory(catalog), [catalog]);

  function describeCategory({ id }: Category): string {
    return hasDescription(id)
      ? t(`library.categoryDescriptions.${id}`)
      : t('library.bookCount', { count: bookCounts.get(id) ?? 0 });
  }

  if (entries.length === 0 && isArranged) return <EmptiedState />;
  if (entries.length === 0) {
    return (
      <StateMessage
        icon="library-outline"
        title={t('library.emptyTitle')}
        message={t('library.emptyMessage')}
        action={{ label: t('common.retry'), onPress: onReload }}
      />
    );
  }
  return (
    <Card>
      {entries.map((entry) => {
        const { id, titleEn, titleHe } = entry.kind === 'book' ? entry.book : entry.category;
        return (
          <Row
            key={`${entry.kind}:${id}`}
            title={localizeValue(titleEn, titleHe)}
            description={entry.kind === 'category' ? describeCategory(entry.category) : undefined}
            hebrewTitle={titleHe}
            barColor={getCategoryColor(theme.name, categoryId ?? id)}
            customActions={[{ label: t('arrangement.menu'), onPress: () => onOpenMenu(entry) }]}
            onPress={() => onOpenEntry(entry)}
            onLongPress={() => onOpenMenu(entry)}
          />
        );
      })}
    </Card>
  );
}
