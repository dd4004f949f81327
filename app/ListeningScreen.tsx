import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Note } from '@/components/common/Note';
import { Page } from '@/components/common/Page';
import { Row } from '@/components/common/Row';
import { StateMessage } from '@/components/common/StateMessage';
import { useFailureFocus } from '@/components/speech/PlaybackLayout';
import { SleepTimerCard } from '@/components/speech/SleepTimerCard';
import { SpeedRow } from '@/components/speech/SpeedRow';
import { useLocalization } from '@/context/LanguageContext';
import { usePlayback, useSpeech, useSpeechValue } from '@/context/SpeechContext';
import { useRefFormatter } from '@/hooks/useRefFormatter';
import { useIsScreenReaderEnabled } from '@/hooks/useScreenReader';
import { isEnglishSkipped } from '@/services/speech/playback';
import { formatPassageTitle } from '@/services/speech/utterances';

import { openReader, type ScreenProps } from './routes';

/** What is being read, the speed and the sleep timer. The player's buttons are under every screen. */
export function ListeningScreen({ navigation }: ScreenProps<'Listening'>): ReactElement {
  const { t, language } = useLocalization();
  const playback = usePlayback((current) => current);
  const formatRef = useRefFormatter();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const { controller } = useSpeech();
  const [lastPosition] = useSpeechValue(({ history }) => history);
  const focusFailure = useFailureFocus();
  if (!playback) {
    const action = lastPosition
      ? {
          label: t('speech.resume'),
          onPress: () => void controller.startPlayback(lastPosition).then(focusFailure),
        }
      : { label: t('common.back'), onPress: () => navigation.goBack() };
    return (
      <Page title={t('speech.nowPlaying')}>
        <StateMessage
          icon="headset-outline"
          title={t('speech.idleTitle')}
          message={
            lastPosition
              ? t('book.positionSummary', {
                  ref: formatRef(lastPosition),
                  number: lastPosition.paragraphIndex + 1,
                })
              : t('speech.idleMessage')
          }
          action={action}
        />
      </Page>
    );
  }
  const { bookId, sectionId, paragraphIndex, slot } = playback.position;
  // A screen reader would speak each change of the passage over the voice.
  const showsPassage =
    playback.status === 'paused' || (playback.status === 'playing' && !isScreenReaderEnabled);
  const location = showsPassage ? playback.location : undefined;
  return (
    <Page title={t('speech.nowPlaying')}>
      <Card isEmphasized>
        <Row
          icon="book-outline"
          overline={t('speech.showText')}
          title={formatRef(playback.position)}
          description={location && formatPassageTitle(location, language)}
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
      </Card>
      <SleepTimerCard />
      <Card>
        <Row
          icon="settings-outline"
          title={t('speech.settings')}
          description={t('speech.description')}
          onPress={() => navigation.navigate('SpeechSettings')}
        />
      </Card>
    </Page>
  );
}
