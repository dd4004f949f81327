import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { Row } from '@/components/common/Row';
import { useLocalization } from '@/context/LanguageContext';
import { useTheme } from '@/context/ThemeContext';
import { listCategoryPath } from '@/domain/library/catalog';
import type { NameSearchResult } from '@/domain/search/types';
import { useCatalog } from '@/hooks/useCatalog';
import { useRefFormatter } from '@/hooks/useRefFormatter';
import { getCategoryColor } from '@/theme/categoryColors';

/** Enough to tell the Bavli from the Yerushalmi, and a text from its commentaries. */
const PATH_LENGTH = 2;

/** A longer list would push the hits in the text out of sight. */
const INITIAL_RESULT_COUNT = 5;

interface NameResultsProps {
  results: NameSearchResult[];
  onOpen: (result: NameSearchResult) => void;
}

/** The best result stands alone under "Go to" if it has an address. */
export function NameResults({ results, onOpen }: NameResultsProps): ReactElement | null {
  const { t, localizeValue } = useLocalization();
  const theme = useTheme();
  const catalog = useCatalog().data;
  const formatRef = useRefFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const goToResult = results[0]?.section ? results[0] : undefined;
  const otherResults = results.filter((result) => result !== goToResult);

  function renderResult(result: NameSearchResult): ReactElement | null {
    const { bookId, section } = result;
    const book = catalog?.books.find(({ id }) => id === bookId);
    if (!catalog || !book) return null;
    const path = listCategoryPath(catalog, book.categoryId).slice(0, PATH_LENGTH);
    const title = section
      ? formatRef({ ...section, bookId, sectionId: section.id })
      : localizeValue(book.titleEn, book.titleHe);
    return (
      <Row
        key={section?.id ?? bookId}
        title={title}
        description={
          // Under a better result, a book of the same name need not explain that it lacks the address.
          result.isAddressOutOfRange && result === results[0]
            ? t('search.outOfRange')
            : path.map(({ titleEn, titleHe }) => localizeValue(titleEn, titleHe)).join(' · ')
        }
        hebrewTitle={section?.refHe ?? book.titleHe}
        barColor={getCategoryColor(theme.name, book.categoryId)}
        onPress={() => onOpen(result)}
      />
    );
  }

  return (
    <>
      {goToResult && (
        <Group title={t('search.goTo')}>
          <Card isEmphasized>{renderResult(goToResult)}</Card>
        </Group>
      )}
      {otherResults.length > 0 && (
        <Group title={t('library.books')}>
          <Card>
            {(isExpanded ? otherResults : otherResults.slice(0, INITIAL_RESULT_COUNT)).map(renderResult)}
          </Card>
          {!isExpanded && otherResults.length > INITIAL_RESULT_COUNT && (
            <Button label={t('search.moreBooks')} variant="outlined" onPress={() => setIsExpanded(true)} />
          )}
        </Group>
      )}
    </>
  );
}
