import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

import { useCycles } from '@/context/CyclesContext';
import { useLocalization } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { usePlayback, useSpeech } from '@/context/SpeechContext';
import { useTheme } from '@/context/ThemeContext';
import { resolveStep } from '@/domain/cycles/steps';
import type { Section } from '@/domain/library/types';
import { findPortionEndIndex } from '@/domain/reader/portion';
import { useAccessibleLabel } from '@/hooks/useAccessibleLabel';
import { useBookmarks } from '@/hooks/useBookmarks';
import { useParagraphFocus } from '@/hooks/useParagraphFocus';
import { useParagraphScroll } from '@/hooks/useParagraphScroll';
import type { ReadAloud } from '@/hooks/useReadAloud';
import { useReadAloudGesture } from '@/hooks/useReadAloudGesture';
import type { Reader } from '@/hooks/useReader';
import { useIsScreenReaderEnabled } from '@/hooks/useScreenReader';
import { getSwipeCommand, useSectionSwipe } from '@/hooks/useSectionSwipe';
import { formatCycleLabel } from '@/i18n/formatters';
import { SIZE } from '@/theme/layout';

import { formatParagraphStatus } from './formatParagraphStatus';
import { useLabelledActions, type RunParagraphAction } from './paragraphActions';
import { ParagraphView } from './ParagraphView';
import { SectionFooter } from './SectionFooter';

interface SectionViewProps {
  section: Section;
  reader: Reader;
  readAloud: ReadAloud;
  onGoToParagraph: () => void;
}

/** One whole section. It is not virtualised, because a screen reader cannot pan to an unmounted row. */
export function SectionView({ section, reader, readAloud, onGoToParagraph }: SectionViewProps): ReactElement {
  const { state, paragraphSteps, position, runCommand } = reader;
  const { t, language } = useLocalization();
  const { direction } = useTheme();
  const { cycles } = useCycles();
  const { ReaderView } = useServices().brailleDisplay;
  const { findBookmark, addBookmark } = useBookmarks();
  const formatLabel = useAccessibleLabel();
  const { controller } = useSpeech();
  // With a screen reader, speech changes nothing in the section, so it cannot disturb the braille line.
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const spokenIndex = usePlayback((playback) =>
    !isScreenReaderEnabled && playback?.status !== 'failed' && playback?.position.sectionId === section.id
      ? playback.position.paragraphIndex
      : undefined,
  );
  const { scrollViewRef, handleScroll, handleViewportLayout, setParagraphHeight } = useParagraphScroll(
    state.paragraphIndex,
    state.focusRequestCount,
    runCommand,
    spokenIndex,
  );
  const { registerParagraph, handleElementFocus } = useParagraphFocus(
    state.paragraphIndex,
    state.focusRequestCount,
    runCommand,
  );
  const customActions = useLabelledActions();
  const gesture = useCompetingGestures(
    useSectionSwipe(runCommand),
    useReadAloudGesture(readAloud.toggleSpeech),
  );
  const portionEndIndex = findPortionEndIndex(section, state.portion);
  const cycle = cycles[state.slot];
  const statusText = formatParagraphStatus(reader, cycle, language);
  const cycleLabel = state.isCycleNameShown ? formatCycleLabel(cycle, language) : undefined;

  const runAction = useLatestCallback<RunParagraphAction>((action, paragraphIndex) => {
    if (action === 'goToParagraph') {
      onGoToParagraph();
    } else if (action === 'readAloud') {
      readAloud.startFromParagraph(paragraphIndex);
    } else if (action === 'stopSpeech') {
      controller.stopPlayback();
    } else if (action === 'whereAmI') {
      runCommand({ type: 'showStatus', paragraphIndex, status: 'location' });
    } else if (action !== 'bookmark') {
      runCommand({ type: action, paragraphIndex });
    } else if (position) {
      addBookmark({ ...position, paragraphIndex }).then(
        () => runCommand({ type: 'showStatus', paragraphIndex, status: 'bookmarked' }),
        () => runCommand({ type: 'showStatus', paragraphIndex, status: 'bookmarkFailed' }),
      );
    }
  });

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="section"
      // With a higher value Android drops events, the last one included, and the offset goes stale.
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onLayout={handleViewportLayout}
      contentContainerStyle={styles.content}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          // A second finger cancels the paragraph's press, so that the two-finger tap changes no layer.
          onStartShouldSetResponderCapture={({ nativeEvent }) => nativeEvent.touches.length > 1}
          style={styles.column}
        >
          <ReaderView
            testID="readerView"
            rotorName={formatLabel(t('cycles.title'))}
            onElementFocus={({ nativeEvent }) => handleElementFocus(nativeEvent.nativeId)}
            onPageSwipe={({ nativeEvent }) => runCommand(getSwipeCommand(nativeEvent.direction, direction))}
            onRotorStep={({ nativeEvent }) => runCommand({ type: `${nativeEvent.direction}Cycle` })}
          >
            {section.paragraphs.map((paragraph, index) => {
              const steps = paragraphSteps[index];
              return (
                steps && (
                  <ParagraphView
                    key={paragraph.id}
                    paragraph={paragraph}
                    steps={steps}
                    step={resolveStep(steps, state.cursors[index])}
                    marks={reader.marks}
                    statusText={index === state.paragraphIndex ? statusText : undefined}
                    cycleLabel={index === state.paragraphIndex ? cycleLabel : undefined}
                    isPortionEnd={index === portionEndIndex}
                    isBookmarked={!!findBookmark(section.id, index)}
                    isSpoken={index === spokenIndex}
                    customActions={customActions}
                    runAction={runAction}
                    registerParagraph={registerParagraph}
                    onHeightChange={setParagraphHeight}
                  />
                )
              );
            })}
            <SectionFooter
              section={{ ...section, ...reader.outline }}
              layers={cycle.layers}
              runCommand={runCommand}
            />
          </ReaderView>
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  column: { flexGrow: 1, width: '100%', maxWidth: SIZE.maxColumnWidth, alignSelf: 'center' },
});
