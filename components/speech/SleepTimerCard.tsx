import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Group } from '@/components/common/Group';
import { OptionRow } from '@/components/common/OptionRow';
import { useLocalization } from '@/context/LanguageContext';
import { useSpeech, useSpeechValue } from '@/context/SpeechContext';
import { createDurationTimer, NO_SLEEP_TIMER, SLEEP_MINUTES } from '@/domain/speech/playback/sleepTimer';

import { useSpeechFormatter } from './useSpeechFormatter';

export function SleepTimerCard(): ReactElement {
  const { t } = useLocalization();
  const { sleepTimer } = useSpeech().controller;
  const timer = useSpeechValue(({ controller }) => controller.sleepTimer);
  const { formatSleepTimer } = useSpeechFormatter();
  return (
    <Group title={t('speech.sleepTimer')}>
      <Card>
        <OptionRow
          title={t('speech.sleepOff')}
          isSelected={timer.kind === 'off'}
          onPress={() => sleepTimer.setTimer(NO_SLEEP_TIMER)}
        />
        {SLEEP_MINUTES.map((minutes) => {
          const isSelected = timer.kind === 'duration' && timer.minutes === minutes;
          return (
            <OptionRow
              key={minutes}
              title={t('speech.sleepMinutes', { minutes })}
              description={isSelected ? formatSleepTimer(timer) : undefined}
              isSelected={isSelected}
              onPress={() => sleepTimer.setTimer(createDurationTimer(minutes))}
            />
          );
        })}
        <OptionRow
          title={t('speech.sleepSectionEnd')}
          isSelected={timer.kind === 'sectionEnd'}
          onPress={() => sleepTimer.setTimer({ kind: 'sectionEnd' })}
        />
      </Card>
    </Group>
  );
}
