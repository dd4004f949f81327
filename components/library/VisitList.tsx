import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { Row } from '@/components/common/Row';
import { useLocalization } from '@/context/LanguageContext';
import { listShortTitles } from '@/domain/library/shortTitles';
import { groupVisitsByDay, type Visit } from '@/domain/reader/visit';
import { addDays, formatCivilDate } from '@/domain/schedules/dates';
import { useRefFormatter } from '@/hooks/useRefFormatter';
import { useToday } from '@/hooks/useToday';

interface VisitListProps {
  visits: readonly Visit[];
  onOpen: (visit: Visit) => void;
}

export function VisitList({ visits, onOpen }: VisitListProps): ReactElement {
  const { t, language } = useLocalization();
  const formatRef = useRefFormatter();
  const today = useToday();
  const shortRefs = listShortTitles(visits.map(formatRef));

  function formatDay(date: string): string {
    if (date === today) return t('history.today');
    return date === addDays(today, -1) ? t('history.yesterday') : formatCivilDate(date, language);
  }

  /** After a jump within a section the paragraph comes first, since it alone tells the rows apart. */
  function renderVisit(visit: Visit, visitAbove: Visit | undefined): ReactElement {
    const ref = formatRef(visit);
    const paragraph = t('library.paragraphOf', {
      number: visit.paragraphIndex + 1,
      total: visit.paragraphCount,
    });
    const shortRef = shortRefs[visits.indexOf(visit)];
    const isSameSection = visit.sectionId === visitAbove?.sectionId;
    return (
      <Row
        key={visit.id}
        icon={isSameSection ? 'locate-outline' : 'book-outline'}
        title={isSameSection ? paragraph : ref}
        labelPrefix={isSameSection || shortRef === ref ? undefined : `${shortRef},`}
        description={isSameSection ? ref : paragraph}
        onPress={() => onOpen(visit)}
      />
    );
  }

  return (
    <>
      {groupVisitsByDay(visits).map((day) => (
        <Group key={day.date} title={formatDay(day.date)}>
          <Card>{day.visits.map((visit, index) => renderVisit(visit, day.visits[index - 1]))}</Card>
        </Group>
      ))}
    </>
  );
}
