import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { CardBlock } from '@/components/common/CardBlock';
import { Icon } from '@/components/common/Icon';
import { InfoRow } from '@/components/common/InfoRow';
import { Note } from '@/components/common/Note';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { useDownloadFormatter } from '@/components/downloads/useDownloadFormatter';
import { useCycles } from '@/context/CyclesContext';
import { useLocalization } from '@/context/LanguageContext';
import { useDatabase } from '@/context/ServicesContext';
import { useSpeech, useSpeechValue } from '@/context/SpeechContext';
import { listCommentatorIds } from '@/domain/cycles/cycle';
import type { BookContents } from '@/domain/library/types';
import type { DownloadFailure } from '@/services/downloads/types';
import { deleteBookVowels, readBookVowels } from '@/services/storage/vowels';

import { ButtonPair } from './ButtonPair';
import { RemovableRow } from './RemovableRow';

function getFailureKey(failure: DownloadFailure) {
  if (failure === 'diskFull') return 'downloads.failures.diskFull';
  return failure === 'network' ? 'speech.vowels.offline' : 'speech.vowels.refused';
}

/** The fetch of a whole book's vowels, in every state. */
export function BookVowelsBlock({ contents }: { contents: BookContents }): ReactElement {
  const bookId = contents.book.id;
  const { t } = useLocalization();
  const database = useDatabase();
  const { vowelFetcher } = useSpeech();
  const vowelFetch = useSpeechValue((speech) => speech.vowelFetcher.fetches)[bookId];
  const commentatorIds = listCommentatorIds(Object.values(useCycles().cycles));
  const { formatSize } = useDownloadFormatter();
  const reportSave = useSaveReporter();
  const { data: stored, refetch } = useQuery({
    queryKey: ['bookVowels', bookId],
    queryFn: () => readBookVowels(database, bookId),
    // Read again when a fetch ends.
    enabled: !vowelFetch,
    staleTime: 0,
  });
  const startFetch = (): void => void vowelFetcher.fetchBookVowels(contents, commentatorIds);

  if (vowelFetch) {
    const { finishedCount, sectionCount, failure } = vowelFetch;
    const cancel = { label: t('common.cancel'), onPress: () => vowelFetcher.cancelFetch(bookId) };
    return (
      <CardBlock>
        <ProgressBar
          title={t(failure ? 'speech.vowels.failed' : 'speech.vowels.fetching')}
          detail={t('reader.stepOf', { number: finishedCount, total: sectionCount })}
          fraction={finishedCount / sectionCount}
        />
        {failure && <Note>{t(getFailureKey(failure))}</Note>}
        <ButtonPair
          first={failure ? { label: t('common.retry'), icon: 'refresh', onPress: startFetch } : cancel}
          second={failure ? cancel : undefined}
        />
      </CardBlock>
    );
  }
  const neededIds = commentatorIds.filter((id) => contents.commentatorIds.includes(id));
  if (!stored || !neededIds.every((id) => stored.commentatorIds.includes(id))) {
    return (
      <Row
        icon="headset-outline"
        title={t('speech.vowels.fetch')}
        description={t('speech.vowels.fetchDescription')}
        accessory={false}
        onPress={startFetch}
      />
    );
  }
  if (stored.byteCount === 0) {
    return (
      <InfoRow
        title={t('speech.vowels.complete')}
        description={t('speech.vowels.unneeded')}
        accessory={<Icon name="checkmark-circle-outline" />}
      />
    );
  }
  return (
    <RemovableRow
      title={t('speech.vowels.complete')}
      description={t('speech.vowels.completeDescription', { size: formatSize(stored.byteCount) })}
      removeLabel={t('speech.vowels.remove')}
      question={t('speech.vowels.removeQuestion')}
      onRemove={() => reportSave(deleteBookVowels(database, bookId).then(() => refetch()))}
    />
  );
}
