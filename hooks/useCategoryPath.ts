import { useLocalization } from '@/context/LanguageContext';
import { listCategoryPath } from '@/domain/library/catalog';

import { useCatalog } from './useCatalog';

/** Returns the titles of the category with `categoryId` and its ancestors, outermost first. */
export function useCategoryPath(categoryId: string | undefined): string[] {
  const { localizeValue } = useLocalization();
  const catalog = useCatalog().data;
  if (!catalog || !categoryId) return [];
  return listCategoryPath(catalog, categoryId).map((category) =>
    localizeValue(category.titleEn, category.titleHe),
  );
}
