import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CardBlock } from '@/components/common/CardBlock';
import { Group } from '@/components/common/Group';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useLocalization } from '@/context/LanguageContext';
import { READ_ALOUD_MODES, type Cycle } from '@/domain/cycles/cycle';

const CONTINUE_MODES = ['inherit', 'yes', 'no'] as const;
const CONTINUE_VALUES = { inherit: null, yes: true, no: false };

export function ReadAloudOverrides({
  cycle,
  onChange,
}: {
  cycle: Cycle;
  onChange: (cycle: Cycle) => void;
}): ReactElement {
  const { t } = useLocalization();
  return (
    <Group title={t('cycles.readAloud')}>
      <Card>
        <CardBlock>
          <SegmentedControl
            label={t('cycles.readAloud')}
            values={READ_ALOUD_MODES}
            selectedValue={cycle.readAloudMode}
            formatValue={(mode) => t(`cycles.readAloudModes.${mode}`)}
            onSelect={(readAloudMode) => onChange({ ...cycle, readAloudMode })}
          />
        </CardBlock>
        <CardBlock>
          <AppText aria-hidden variant="rowTitle">
            {t('cycles.continueChapter')}
          </AppText>
          <SegmentedControl
            label={t('cycles.continueChapter')}
            values={CONTINUE_MODES}
            selectedValue={
              CONTINUE_MODES.find((mode) => CONTINUE_VALUES[mode] === cycle.continueChapter) ?? 'inherit'
            }
            formatValue={(mode) => t(`cycles.continueModes.${mode}`)}
            onSelect={(mode) => onChange({ ...cycle, continueChapter: CONTINUE_VALUES[mode] })}
          />
        </CardBlock>
      </Card>
    </Group>
  );
}
