import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { PageTitle } from '@/components/common/PageTitle';
import { Row } from '@/components/common/Row';
import { Screen, ScreenBody } from '@/components/common/Screen';
import { useLocalization } from '@/context/LanguageContext';
import { useTheme } from '@/context/ThemeContext';
import { SCHEDULE_NAMES, type Aliyah, type PortionPart } from '@/domain/schedules/types';
import { usePortionFormatter } from '@/hooks/usePortionFormatter';
import { usePortionTargets } from '@/hooks/usePortionTargets';
import { getCategoryColor } from '@/theme/categoryColors';

import { openReader, type ScreenProps } from './routes';

/** The parts of a portion that has several, and the aliyot of the weekly portion. */
export function PortionScreen({ navigation, route }: ScreenProps<'Portion'>): ReactElement {
  const { portion } = route.params;
  const { scheduleId, parts, aliyot } = portion;
  const { formatPortion, formatPart } = usePortionFormatter();
  const { t, localizeValue } = useLocalization();
  const theme = useTheme();
  const findPortionTarget = usePortionTargets();
  const { nameEn, nameHe } = SCHEDULE_NAMES[scheduleId];

  function renderPart(part: PortionPart | Aliyah, index: number): ReactElement {
    const isAliyah = 'nameEn' in part;
    return (
      <Row
        key={index}
        title={isAliyah ? localizeValue(part.nameEn, part.nameHe) : formatPart(part)}
        description={isAliyah ? formatPart(part) : undefined}
        barColor={getCategoryColor(theme.name, part.categoryId)}
        onPress={async () => openReader(navigation, await findPortionTarget(scheduleId, part))}
      />
    );
  }

  return (
    <Screen>
      <NavigationHeader />
      <ScreenBody>
        <PageTitle title={formatPortion(portion)} overline={localizeValue(nameEn, nameHe)} />
        <Card isEmphasized={aliyot.length > 0}>{parts.map(renderPart)}</Card>
        {aliyot.length > 0 && (
          <Group title={t('daily.aliyot')}>
            <Card>{aliyot.map(renderPart)}</Card>
          </Group>
        )}
      </ScreenBody>
    </Screen>
  );
}
