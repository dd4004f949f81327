import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { Page } from '@/components/common/Page';
import { ResourceView } from '@/components/common/ResourceView';
import { StateMessage } from '@/components/common/StateMessage';
import { useSaveReporter } from '@/components/common/useSaveReporter';
import { VisitList } from '@/components/library/VisitList';
import { MAX_VISIT_COUNT } from '@/constants/limits';
import { useLocalization } from '@/context/LanguageContext';
import { useVisits } from '@/hooks/useVisits';

import { openReader, type ScreenProps } from './routes';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { t } = useLocalization();
  const { visits, clearVisits } = useVisits();
  const reportSave = useSaveReporter();
  // Undefined until the first question, after which the list must take the screen reader's cursor back.
  const [isAsking, setIsAsking] = useState<boolean>();
  const stopAsking = (): void => setIsAsking(false);

  if (visits.data?.length === 0) {
    return (
      <Page title={t('history.title')}>
        <StateMessage
          icon="time-outline"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
          action={{ label: t('recovery.openLibrary'), onPress: () => navigation.popTo('Library') }}
        />
      </Page>
    );
  }
  if (isAsking) {
    return (
      <Page title={t('history.title')}>
        <StateMessage
          icon="trash-outline"
          title={t('history.clearQuestion')}
          message={t('history.clearMessage')}
          action={{ label: t('history.clear'), onPress: () => reportSave(clearVisits().then(stopAsking)) }}
          secondaryAction={{ label: t('common.cancel'), onPress: stopAsking }}
        />
      </Page>
    );
  }
  return (
    <Page title={t('history.title')} takesFocusOnMount={isAsking === false}>
      <ResourceView resource={visits} skeleton="rows">
        {(data) => (
          <>
            <VisitList
              visits={data}
              onOpen={(visit) => openReader(navigation, { ...visit, layerIndex: 0, commentIndex: 0 })}
            />
            <Note>{t('history.note', { limit: MAX_VISIT_COUNT })}</Note>
            <Button
              label={t('history.clear')}
              icon="trash-outline"
              variant="outlined"
              onPress={() => setIsAsking(true)}
            />
          </>
        )}
      </ResourceView>
    </Page>
  );
}
