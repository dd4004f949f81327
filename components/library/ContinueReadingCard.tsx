import type { ReactElement } from 'react';

import { ActionRow } from '@/components/common/ActionRow';
import { Card } from '@/components/common/Card';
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
      <ActionRow
        icon="book-outline"
        overline={t('library.continueReading')}
        title={formatRef(position)}
        description={t('library.paragraphOf', {
          number: position.paragraphIndex + 1,
          total: position.paragraphCount,
        })}
        actions={[{ icon: 'time-outline', label: t('history.title'), onPress: onOpenHistory }]}
        onPress={onPress}
      />
    </Card>
  );
}
