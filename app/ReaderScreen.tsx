import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBookState } from '@/components/book/OfflineBookState';
import { ResourceView } from '@/components/common/ResourceView';
import { Screen, ScreenBody } from '@/components/common/Screen';
import { StateMessage } from '@/components/common/StateMessage';
import { PresetBar } from '@/components/reader/PresetBar';
import { ReaderHeader } from '@/components/reader/ReaderHeader';
import { ReaderNotice } from '@/components/reader/ReaderNotice';
import { SectionButtons } from '@/components/reader/SectionButtons';
import { SectionView } from '@/components/reader/SectionView';
import { MagicTapRegion } from '@/components/speech/MagicTapRegion';
import { PlaybackBar } from '@/components/speech/PlaybackBar';
import { useCycles } from '@/context/CyclesContext';
import { useLocalization } from '@/context/LanguageContext';
import { isEmptyCycle, type Slot } from '@/domain/cycles/cycle';
import { useActiveReader } from '@/hooks/useActiveReader';
import { useBackInterceptor } from '@/hooks/useBackInterceptor';
import { useReadAloud } from '@/hooks/useReadAloud';
import { useReader } from '@/hooks/useReader';
import { isOfflineError } from '@/services/api/client';
import { SPACING } from '@/theme/layout';

import type { ScreenProps } from './routes';

export function ReaderScreen({ navigation, route }: ScreenProps<'Reader'>): ReactElement {
  const { t } = useLocalization();
  const { cycles } = useCycles();
  const reader = useReader(route.params.target);
  const { state, section, currentStep, position, runCommand } = reader;
  const readAloud = useReadAloud(reader);
  const insets = useSafeAreaInsets();
  const openContents = (): void => navigation.navigate('BookDetail', { bookId: state.bookId });

  const editCycle = (slot: Slot): void => navigation.navigate('CycleEditor', { slot, bookId: state.bookId });

  useActiveReader((command) =>
    command.type === 'toggleSpeech' ? readAloud.toggleSpeech() : runCommand(command),
  );
  useBackInterceptor(!!currentStep && (currentStep.layerIndex > 0 || !!state.status), () =>
    runCommand({ type: 'baseLayer', paragraphIndex: state.paragraphIndex }),
  );

  return (
    <MagicTapRegion isEnabled onMagicTap={readAloud.toggleSpeech}>
      <Screen>
        <ReaderHeader
          reader={reader}
          onOpenMenu={() => position && navigation.navigate('ReaderMenu', { position })}
          onOpenContents={openContents}
        />
        {section.data && currentStep ? (
          <>
            <SectionView
              key={section.data.id}
              section={section.data}
              reader={reader}
              readAloud={readAloud}
              onGoToParagraph={() => position && navigation.navigate('GoToParagraph', { position })}
            />
            {section.lacksActiveLayers && (
              <ReaderNotice
                icon="cloud-offline-outline"
                message={t('reader.layersUnavailable')}
                action={{ icon: 'refresh-outline', label: t('common.retry'), onPress: section.retry }}
              />
            )}
            {reader.hasPositionSaveFailed && (
              <ReaderNotice icon="alert-circle-outline" message={t('reader.positionNotSaved')} />
            )}
            {isEmptyCycle(cycles[state.slot]) && (
              <ReaderNotice
                icon="layers-outline"
                message={t('reader.emptySlot', { slot: state.slot })}
                action={{ icon: 'add', label: t('cycles.buildPrompt'), onPress: () => editCycle(state.slot) }}
              />
            )}
          </>
        ) : (
          <ScreenBody>
            {isOfflineError(section.error) ? (
              <OfflineBookState bookId={state.bookId} onRetry={section.retry} />
            ) : (
              <ResourceView resource={section} skeleton="paragraphs">
                {() => (
                  <StateMessage
                    icon="document-outline"
                    title={t('reader.emptyTitle')}
                    message={t('reader.emptyMessage')}
                    action={{ label: t('reader.contents'), onPress: openContents }}
                  />
                )}
              </ResourceView>
            )}
            {reader.outline && (section.error || section.data) && (
              <SectionButtons
                adjacentSections={reader.outline}
                runCommand={runCommand}
                nextVariant="outlined"
              />
            )}
          </ScreenBody>
        )}
        <PlaybackBar
          visibleSectionId={section.data?.id}
          focusedFailure={readAloud.buttonFailure}
          paddingBottom={currentStep ? 0 : insets.bottom + SPACING.xs}
        />
        {currentStep && (
          <PresetBar
            activeSlot={state.slot}
            runCommand={runCommand}
            onEditCycle={editCycle}
            onReadAloud={readAloud.startFromButton}
          />
        )}
      </Screen>
    </MagicTapRegion>
  );
}
