import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Note } from '@/components/common/Note';
import { Page } from '@/components/common/Page';
import { Row } from '@/components/common/Row';
import { StateMessage } from '@/components/common/StateMessage';
import { SleepTimerCard } from '@/components/speech/SleepTimerCard';
import { SpeedRow } from '@/components/speech/SpeedRow';
import { useLocalization } from '@/context/LanguageContext';
import { usePlayback } from '@/context/SpeechContext';
import { useRefFormatter } from '@/hooks/useRefFormatter';
import { isEnglishSkipped } from '@/services/speech/playback';

import { openReader, type ScreenProps } from './routes';

/** What is being read, the speed and the sleep timer. The player's buttons are under every screen. */
export function ListeningScreen({ navigation }: ScreenProps<'Listening'>): ReactElement {
  const { t } = useLocalization();
  const playback = usePlayback((current) => current);
  const formatRef = useRefFormatter();
  if (!playback) {
    return (
      <Page title={t('speech.nowPlaying')}>
        <StateMessage
          icon="headset-outline"
          title={t('speech.idleTitle')}
          message={t('speech.idleMessage')}
          action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
        />
      </Page>
    );
  }
  const { bookId, sectionId, paragraphIndex, slot } = playback.position;
  return (
    <Page title={t('speech.nowPlaying')}>
      <Card isEmphasized>
        <Row
          icon="book-outline"
          overline={t('speech.showText')}
          title={formatRef(playback.position)}
          onPress={() =>
            openReader(navigation, {
              bookId,
              sectionId,
              paragraphIndex,
              slot,
              layerIndex: 0,
              commentIndex: 0,
            })
          }
        />
      </Card>
      {isEnglishSkipped(playback) && <Note>{t('speech.failures.noEnglishVoice')}</Note>}
      <Card>
        <SpeedRow />
        <Row
          title={t('speech.settings')}
          description={t('speech.description')}
          onPress={() => navigation.navigate('SpeechSettings')}
        />
      </Card>
      <SleepTimerCard />
    </Page>
  );
}
