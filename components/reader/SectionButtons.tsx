import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { useLocalization } from '@/context/LanguageContext';
import { useTheme } from '@/context/ThemeContext';
import type { AdjacentSections, SectionOutline } from '@/domain/library/contents';
import type { RunCommand } from '@/hooks/useReader';
import { useIsScreenReaderEnabled } from '@/hooks/useScreenReader';
import { SPACING } from '@/theme/layout';

interface SectionButtonsProps {
  adjacentSections: AdjacentSections & Pick<SectionOutline, 'nextGroup'>;
  runCommand: RunCommand;
  nextVariant: 'filled' | 'outlined';
}

export function SectionButtons({
  adjacentSections,
  runCommand,
  nextVariant,
}: SectionButtonsProps): ReactElement {
  const { t, localizeValue } = useLocalization();
  const { isLargeText } = useTheme();
  // Screen readers order elements by geometry, and one pan past the end marker must reach Next.
  const isStacked = useIsScreenReaderEnabled() || isLargeText;
  const buttonStyle = !isStacked && styles.rowButton;
  const { nextGroup } = adjacentSections;
  return (
    <View style={[styles.buttons, !isStacked && styles.row]}>
      {adjacentSections.nextSectionId && (
        <Button
          label={
            nextGroup
              ? t('reader.nextGroup', { title: localizeValue(nextGroup.labelEn, nextGroup.labelHe) })
              : t('reader.next')
          }
          variant={nextVariant}
          style={buttonStyle}
          onPress={() => runCommand({ type: 'nextSection' })}
        />
      )}
      {adjacentSections.previousSectionId && (
        <Button
          label={t('reader.previous')}
          variant="outlined"
          style={buttonStyle}
          onPress={() => runCommand({ type: 'previousSection' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.xs },
  row: { flexDirection: 'row-reverse' },
  rowButton: { flex: 1 },
});
