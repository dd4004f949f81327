import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Page } from '@/components/common/Page';
import { Row } from '@/components/common/Row';
import { useLocalization } from '@/context/LanguageContext';
import { useBookListening, useSpeech } from '@/context/SpeechContext';
import { useRefFormatter } from '@/hooks/useRefFormatter';

import type { ScreenProps } from './routes';

/** Each choice replaces this screen, so that Back returns straight to the Reader. */
export function ReaderMenuScreen({ navigation, route }: ScreenProps<'ReaderMenu'>): ReactElement {
  const { position } = route.params;
  const { bookId, sectionId, slot } = position;
  const { t } = useLocalization();
  const formatRef = useRefFormatter();
  const { controller } = useSpeech();
  const { listeningPosition, isPlaying } = useBookListening(bookId);
  return (
    <Page title={formatRef(position)}>
      <Card>
        {listeningPosition && !isPlaying && (
          <Row
            icon="play-circle-outline"
            title={t('speech.resume')}
            description={t('book.positionSummary', {
              ref: formatRef(listeningPosition),
              number: listeningPosition.paragraphIndex + 1,
            })}
            accessory={false}
            onPress={() => {
              void controller.startPlayback(listeningPosition);
              navigation.goBack();
            }}
          />
        )}
        <Row
          icon="bookmark-outline"
          title={t('reader.actions.bookmark')}
          description={t('library.paragraphOf', {
            number: position.paragraphIndex + 1,
            total: position.paragraphCount,
          })}
          onPress={() => navigation.replace('Bookmark', { location: position })}
        />
        <Row
          icon="locate-outline"
          title={t('reader.actions.goToParagraph')}
          onPress={() => navigation.replace('GoToParagraph', { position })}
        />
        <Row
          icon="time-outline"
          title={t('history.title')}
          description={t('history.description')}
          onPress={() => navigation.replace('History')}
        />
        <Row
          icon="share-outline"
          title={t('brailleExport.title')}
          description={t('brailleExport.description')}
          onPress={() => navigation.replace('Export', { bookId, sectionId, slot })}
        />
      </Card>
      <Card>
        <Row
          icon="text-outline"
          title={t('settings.appearance')}
          description={t('settings.appearanceDescription')}
          onPress={() => navigation.replace('Appearance')}
        />
        <Row
          icon="volume-high-outline"
          title={t('speech.settings')}
          description={t('speech.description')}
          onPress={() => navigation.replace('SpeechSettings')}
        />
        <Row
          icon="settings-outline"
          title={t('settings.title')}
          onPress={() => navigation.replace('Settings')}
        />
      </Card>
    </Page>
  );
}
