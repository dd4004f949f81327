import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { Row } from '@/components/common/Row';
import { useLocalization } from '@/context/LanguageContext';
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

  function formatDay(date: string): string {
    if (date === today) return t('history.today');
    return date === addDays(today, -1) ? t('history.yesterday') : formatCivilDate(date, language);
  }

  return (
    <>
      {groupVisitsByDay(visits).map((day) => (
        <Group key={day.date} title={formatDay(day.date)}>
          <Card>
            {day.visits.map((visit) => (
              <Row
                key={visit.id}
                icon="book-outline"
                title={formatRef(visit)}
                description={t('library.paragraphOf', {
                  number: visit.paragraphIndex + 1,
                  total: visit.paragraphCount,
                })}
                onPress={() => onOpen(visit)}
              />
            ))}
          </Card>
        </Group>
      ))}
    </>
  );
}
