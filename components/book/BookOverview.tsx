import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { StateMessage } from '@/components/common/StateMessage';
import { useCycles } from '@/context/CyclesContext';
import { useLocalization } from '@/context/LanguageContext';
import { getInitialSlot } from '@/domain/cycles/defaultCycles';
import type { BookContents, SectionSummary } from '@/domain/library/types';
import { createSectionTarget, type ReaderTarget } from '@/domain/reader/position';
import { usePositions } from '@/hooks/usePositions';

import { TableOfContents } from './TableOfContents';

interface BookOverviewProps {
  contents: BookContents;
  onOpenTarget: (target: ReaderTarget) => void;
  onBack: () => void;
}

/** The body of Book Detail: the description, the Continue or Start button, and its contents. */
export function BookOverview({ contents, onOpenTarget, onBack }: BookOverviewProps): ReactElement {
  const { t, localizeValue } = useLocalization();
  const { cycles } = useCycles();
  const { book, sections } = contents;
  const position = usePositions()?.find(({ bookId }) => bookId === book.id);
  const description = localizeValue(contents.descriptionEn, contents.descriptionHe);
  const firstSection = sections[0];

  function openSection(section: SectionSummary): void {
    const slot = position?.slot ?? getInitialSlot(book.categoryId, cycles);
    onOpenTarget(createSectionTarget(book.id, section.id, slot));
  }

  if (!firstSection) {
    return (
      <StateMessage
        icon="book-outline"
        title={t('errors.no_text.title')}
        message={t('errors.no_text.message')}
        action={{ label: t('common.back'), onPress: onBack }}
      />
    );
  }
  return (
    <>
      {position ? (
        <>
          <Button label={t('book.continue')} onPress={() => onOpenTarget(position)} />
          <AppText variant="caption" color="mutedText" isCentered>
            {t('book.positionSummary', {
              ref: localizeValue(position.ref, position.refHe),
              number: position.paragraphIndex + 1,
            })}
          </AppText>
        </>
      ) : (
        <>
          {!!description && <AppText color="mutedText">{description}</AppText>}
          <Button label={t('book.start')} onPress={() => openSection(firstSection)} />
        </>
      )}
      <TableOfContents
        contents={contents}
        currentSectionId={position?.sectionId}
        onOpenSection={openSection}
      />
    </>
  );
}
