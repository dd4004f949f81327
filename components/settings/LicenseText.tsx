import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CardBlock } from '@/components/common/CardBlock';
import { DirectionView } from '@/components/common/DirectionView';

/** A legal notice, which stays English in both interfaces. Each paragraph is one stop for a screen reader. */
export function LicenseText({ title, text }: { title?: string; text: string }): ReactElement {
  const englishProps = { accessibilityLanguage: 'en', style: styles.english };
  const paragraphs = text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
  return (
    <DirectionView direction="ltr">
      <CardBlock>
        {title && (
          <AppText role="heading" variant="label" {...englishProps}>
            {title}
          </AppText>
        )}
        {paragraphs.map((paragraph, index) => (
          <AppText key={index} variant="caption" color="mutedText" {...englishProps}>
            {paragraph}
          </AppText>
        ))}
      </CardBlock>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  english: { writingDirection: 'ltr' },
});
