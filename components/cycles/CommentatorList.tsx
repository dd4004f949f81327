import { useMemo, type ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { Icon } from '@/components/common/Icon';
import { Note } from '@/components/common/Note';
import { Row } from '@/components/common/Row';
import { StateMessage } from '@/components/common/StateMessage';
import { useLocalization } from '@/context/LanguageContext';
import { createCommentatorSearch } from '@/domain/cycles/commentators';
import { createCommentaryLayer, type Cycle, type Layer } from '@/domain/cycles/cycle';
import { hasLayer } from '@/domain/cycles/editing';
import { restoreGershayim } from '@/domain/hebrew/gershayim';
import type { BookContents, Commentator } from '@/domain/library/types';

/** The catalogue has hundreds of commentators; the rest are reached by search. */
const MAX_OTHER_COUNT = 40;

interface CommentatorListProps {
  commentators: Commentator[];
  openBook: BookContents | undefined;
  cycle: Cycle;
  query: string;
  onClearQuery: () => void;
  onSelect: (layer: Layer) => void;
}

function createLayer({ id, nameEn, nameHe }: Commentator): Layer {
  return createCommentaryLayer(id, nameEn, restoreGershayim(nameHe));
}

/** The commentators that match `query`: those on the open book first, in the catalogue's order, then the others. */
export function CommentatorList({
  commentators,
  openBook,
  cycle,
  query,
  onClearQuery,
  onSelect,
}: CommentatorListProps): ReactElement {
  const { t, localizeValue } = useLocalization();
  const searchCommentators = useMemo(() => createCommentatorSearch(commentators), [commentators]);
  const matches = searchCommentators(query);
  const bookCommentators = (openBook?.commentatorIds ?? []).flatMap(
    (id) => matches.find((match) => match.id === id) ?? [],
  );
  const otherCommentators = matches.filter((match) => !bookCommentators.includes(match));

  function renderRow(commentator: Commentator): ReactElement {
    const layer = createLayer(commentator);
    const isAdded = hasLayer(cycle, layer);
    return (
      <Row
        key={commentator.id}
        title={localizeValue(commentator.nameEn, restoreGershayim(commentator.nameHe))}
        description={isAdded ? t('cycles.alreadyAdded') : undefined}
        hebrewTitle={commentator.nameHe}
        accessory={<Icon name={isAdded ? 'checkmark' : 'add'} />}
        onPress={() => onSelect(layer)}
      />
    );
  }

  if (matches.length === 0) {
    return (
      <StateMessage
        icon="search-outline"
        takesFocus={false}
        title={t('cycles.noMatchTitle')}
        message={t('cycles.noMatchMessage')}
        action={{ label: t('cycles.clearSearch'), onPress: onClearQuery }}
      />
    );
  }
  return (
    <>
      {openBook && bookCommentators.length > 0 && (
        <Group
          title={t('cycles.onBook', { book: localizeValue(openBook.book.titleEn, openBook.book.titleHe) })}
        >
          <Card>{bookCommentators.map(renderRow)}</Card>
        </Group>
      )}
      {otherCommentators.length > 0 && (
        <Group title={t('cycles.otherCommentators')}>
          <Card>{otherCommentators.slice(0, MAX_OTHER_COUNT).map(renderRow)}</Card>
          {otherCommentators.length > MAX_OTHER_COUNT && (
            <Note>
              {t('cycles.moreResults', { shown: MAX_OTHER_COUNT, total: otherCommentators.length })}
            </Note>
          )}
        </Group>
      )}
    </>
  );
}
