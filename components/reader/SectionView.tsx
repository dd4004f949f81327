import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { resolveStep } from '@/domain/cycles/steps';
import type { Section } from '@/domain/library/types';
import { useParagraphFocus } from '@/hooks/useParagraphFocus';
import { useParagraphScroll } from '@/hooks/useParagraphScroll';
import type { Reader } from '@/hooks/useReader';
import { useSectionSwipe } from '@/hooks/useSectionSwipe';
import { SIZE } from '@/theme/layout';

import { ParagraphView } from './ParagraphView';
import { SectionFooter } from './SectionFooter';

/** One whole section. It is not virtualised, because a screen reader cannot pan to an unmounted row. */
export function SectionView({ section, reader }: { section: Section; reader: Reader }): ReactElement {
  const { state, paragraphSteps, runCommand } = reader;
  const { scrollViewRef, handleScroll, handleViewportLayout, setParagraphHeight } = useParagraphScroll(
    state.paragraphIndex,
    state.focusRequestCount,
    runCommand,
  );
  const registerParagraph = useParagraphFocus(state.paragraphIndex, state.focusRequestCount);
  const swipeGesture = useSectionSwipe(runCommand);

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
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.column}>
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
                  runCommand={runCommand}
                  registerParagraph={registerParagraph}
                  onHeightChange={setParagraphHeight}
                />
              )
            );
          })}
          <SectionFooter section={section} runCommand={runCommand} />
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  column: { flexGrow: 1, width: '100%', maxWidth: SIZE.maxColumnWidth, alignSelf: 'center' },
});
