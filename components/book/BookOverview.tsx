import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { StateMessage } from '@/components/common/StateMessage';
import { EmptiedState } from '@/components/library/EmptiedState';
import { useArrangement } from '@/context/ArrangementContext';
import { useLocalization } from '@/context/LanguageContext';
import { listRemovedIds } from '@/domain/library/arrangement';
import { getSectionBookId } from '@/domain/library/contents';
import type { BookContents, SectionSummary } from '@/domain/library/types';
import { findBookPosition, type ReaderTarget } from '@/domain/reader/position';
import { usePositions } from '@/hooks/usePositions';
import { useRefFormatter } from '@/hooks/useRefFormatter';
import { useTargetFactory } from '@/hooks/useTargetFactory';

import { TableOfContents } from './TableOfContents';

interface BookOverviewProps {
  contents: BookContents;
  onOpenTarget: (target: ReaderTarget) => void;
  onOpenSectionMenu: (section: SectionSummary) => void;
  onBack: () => void;
  /** Shown between the main button and the contents. */
  children: ReactNode;
}

/** The body of Book Detail: the Continue or Start button, the description, and the contents. */
export function BookOverview({
  contents,
  onOpenTarget,
  onOpenSectionMenu,
  onBack,
  children,
}: BookOverviewProps): ReactElement {
  const { t, localizeValue } = useLocalization();
  const { createTarget } = useTargetFactory();
  const removedSectionIds = listRemovedIds(useArrangement().edits, 'section');
  const formatRef = useRefFormatter();
  const { book, sections } = contents;
  const position = findBookPosition(usePositions(), book.id);
  const description = localizeValue(contents.descriptionEn, contents.descriptionHe);
  const firstSection = sections[0];
  const openSection = ({ id }: SectionSummary): void =>
    onOpenTarget(createTarget(book.id, { sectionId: id }));

  if (!firstSection) {
    if ([...removedSectionIds].some((id) => getSectionBookId(id) === book.id)) return <EmptiedState />;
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
            {t('book.positionSummary', { ref: formatRef(position), number: position.paragraphIndex + 1 })}
          </AppText>
        </>
      ) : (
        <>
          <Button label={t('book.start')} onPress={() => openSection(firstSection)} />
          {!!description && <AppText color="mutedText">{description}</AppText>}
        </>
      )}
      {children}
      <TableOfContents
        contents={contents}
        currentSectionId={position?.sectionId}
        onOpenSection={openSection}
        onOpenMenu={onOpenSectionMenu}
      />
    </>
  );
}
