import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { useLocalization } from '@/context/LanguageContext';
import { useScanLibrary, useScans } from '@/context/ScansContext';
import { useBookListening, useSpeech } from '@/context/SpeechContext';
import type { BookContents } from '@/domain/library/types';
import { useRefFormatter } from '@/hooks/useRefFormatter';

import { BookVowelsBlock } from './BookVowelsBlock';
import { useFailureFocus } from './PlaybackLayout';

/** Book Detail's part in reading aloud: Resume listening, and fetching the book's vowels before a journey. */
export function BookListeningCard({ contents }: { contents: BookContents }): ReactElement | null {
  const bookId = contents.book.id;
  const { t } = useLocalization();
  const { controller } = useSpeech();
  const scans = useScanLibrary();
  const { listeningPosition: position, isPlaying } = useBookListening(bookId);
  const canVowelize = useScans(() => {
    const permission = scans.getSpeechPermission(bookId);
    return permission.kind === 'allowed' && permission.language === 'he';
  });
  const focusFailure = useFailureFocus();
  const formatRef = useRefFormatter();
  if (!position && !canVowelize) return null;
  return (
    <Card>
      {position && (
        <Row
          icon={isPlaying ? 'pause-circle-outline' : 'play-circle-outline'}
          title={t(isPlaying ? 'speech.pauseListening' : 'speech.resume')}
          // While it plays the position changes, and a screen reader would speak each change over the voice.
          description={
            isPlaying
              ? undefined
              : t('book.positionSummary', { ref: formatRef(position), number: position.paragraphIndex + 1 })
          }
          accessory={false}
          onPress={() =>
            isPlaying ? controller.togglePause() : void controller.startPlayback(position).then(focusFailure)
          }
        />
      )}
      {canVowelize && <BookVowelsBlock contents={contents} />}
    </Card>
  );
}
