import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { useLocalization } from '@/context/LanguageContext';
import type { Position } from '@/domain/reader/position';
import { useRefFormatter } from '@/hooks/useRefFormatter';

export function ContinueReadingCard({
  position,
  onPress,
  onOpenHistory,
}: {
  position: Position;
  onPress: () => void;
  onOpenHistory: () => void;
}): ReactElement {
  const { t } = useLocalization();
  const formatRef = useRefFormatter();
  return (
    <Card isEmphasized>
      <Row
        icon="book-outline"
        overline={t('library.continueReading')}
        title={formatRef(position)}
        description={t('library.paragraphOf', {
          number: position.paragraphIndex + 1,
          total: position.paragraphCount,
        })}
        onPress={onPress}
      />
      <Row icon="time-outline" title={t('history.title')} onPress={onOpenHistory} />
    </Card>
  );
}
