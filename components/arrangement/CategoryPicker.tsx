import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FocusedMessage } from '@/components/common/FocusedMessage';
import { Row } from '@/components/common/Row';
import { useLocalization } from '@/context/LanguageContext';
import { useTheme } from '@/context/ThemeContext';
import { canMoveTo, type EditTarget } from '@/domain/library/arrangement';
import { listCatalogEntries, listCategoryPath } from '@/domain/library/catalog';
import type { Catalog } from '@/domain/library/types';
import { getCategoryColor } from '@/theme/categoryColors';

interface CategoryPickerProps {
  catalog: Catalog;
  target: EditTarget;
  /** `null` is the top level. */
  onSelect: (categoryId: string | null) => void;
}

/** Browses the categories to which `target` can move. A category is never offered itself, nor anything inside it. */
export function CategoryPicker({ catalog, target, onSelect }: CategoryPickerProps): ReactElement {
  const { t, localizeValue } = useLocalization();
  const theme = useTheme();
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const path = listCategoryPath(catalog, categoryId);
  const subcategories = listCatalogEntries(catalog, categoryId)
    .flatMap((entry) => (entry.kind === 'category' ? entry.category : []))
    .filter(({ id }) => canMoveTo(catalog, target, id));
  return (
    <>
      <FocusedMessage role="heading" variant="heading">
        {path.map(({ titleEn, titleHe }) => localizeValue(titleEn, titleHe)).join(' · ') ||
          t('library.title')}
      </FocusedMessage>
      <AppText color="mutedText">{t('arrangement.chooseCategory')}</AppText>
      <Button label={t('arrangement.moveHere')} onPress={() => onSelect(categoryId)} />
      <Card>
        {categoryId !== null && (
          <Row
            icon="arrow-up"
            title={t('arrangement.levelUp')}
            accessory={false}
            onPress={() => setCategoryId(path.at(-1)?.parentId ?? null)}
          />
        )}
        {subcategories.map(({ id, titleEn, titleHe }) => (
          <Row
            key={id}
            title={localizeValue(titleEn, titleHe)}
            hebrewTitle={titleHe}
            barColor={getCategoryColor(theme.name, id)}
            onPress={() => setCategoryId(id)}
          />
        ))}
      </Card>
    </>
  );
}
