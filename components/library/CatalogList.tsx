import { useMemo, type ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { StateMessage } from '@/components/common/StateMessage';
import { useLocalization } from '@/context/LanguageContext';
import { useTheme } from '@/context/ThemeContext';
import {
  countBooksByCategory,
  getEntryItem,
  listCatalogEntries,
  type CatalogEntry,
} from '@/domain/library/catalog';
import { listShortTitles } from '@/domain/library/shortTitles';
import type { Catalog, Category } from '@/domain/library/types';
import { useUnarrangedCatalog } from '@/hooks/useCatalog';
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
  const unarrangedCatalog = useUnarrangedCatalog().data ?? catalog;
  const entries = useMemo(() => listCatalogEntries(catalog, categoryId), [catalog, categoryId]);
  const bookCounts = useMemo(() => countBooksByCategory(catalog), [catalog]);

  function describeCategory({ id }: Category): string {
    return hasDescription(id)
      ? t(`library.categoryDescriptions.${id}`)
      : t('library.bookCount', { count: bookCounts.get(id) ?? 0 });
  }

  if (entries.length === 0) {
    if (listCatalogEntries(unarrangedCatalog, categoryId).length > 0) return <EmptiedState />;
    return (
      <StateMessage
        icon="library-outline"
        title={t('library.emptyTitle')}
        message={t('library.emptyMessage')}
        action={{ label: t('common.retry'), onPress: onReload }}
      />
    );
  }
  const titles = entries.map(getEntryItem).map(({ titleEn, titleHe }) => localizeValue(titleEn, titleHe));
  const shortTitles = listShortTitles(titles);
  return (
    <Card>
      {entries.map((entry, index) => {
        const { id, titleHe } = getEntryItem(entry);
        const title = titles[index] ?? '';
        return (
          <Row
            key={`${entry.kind}:${id}`}
            title={title}
            labelPrefix={shortTitles[index] === title ? undefined : `${shortTitles[index]},`}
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
