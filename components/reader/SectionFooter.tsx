import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useLocalization } from '@/context/LanguageContext';
import { createStylesHook, useTheme } from '@/context/ThemeContext';
import type { Section } from '@/domain/library/types';
import type { RunCommand } from '@/hooks/useReader';
import { useIsScreenReaderEnabled } from '@/hooks/useScreenReader';
import { formatCredits, formatEndMarker } from '@/i18n/formatters';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';

const ORNAMENT_DOT_SIZE = 7;

export function SectionFooter({
  section,
  runCommand,
}: {
  section: Section;
  runCommand: RunCommand;
}): ReactElement {
  const { t, language } = useLocalization();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  // Screen readers order elements by geometry, and one pan past the end marker must reach Next.
  const isStacked = useIsScreenReaderEnabled() || isLargeText;
  return (
    <View style={styles.footer}>
      <View style={styles.ornament}>
        <View style={styles.ornamentDot} />
        <View style={styles.ornamentDot} />
        <View style={styles.ornamentDot} />
      </View>
      <AppText color="mutedText" isCentered>
        {formatEndMarker(section, language)}
      </AppText>
      <View style={[styles.buttons, !isStacked && styles.buttonRow]}>
        {section.nextSectionId && (
          <Button
            label={t('reader.next')}
            style={!isStacked && styles.rowButton}
            onPress={() => runCommand({ type: 'nextSection' })}
          />
        )}
        {section.previousSectionId && (
          <Button
            label={t('reader.previous')}
            variant="outlined"
            style={!isStacked && styles.rowButton}
            onPress={() => runCommand({ type: 'previousSection' })}
          />
        )}
      </View>
      <AppText variant="caption" color="mutedText" isCentered>
        {formatCredits(section, language).join('\n')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  footer: { gap: SPACING.md, paddingHorizontal: SIZE.screenMargin, paddingVertical: SPACING.xl },
  ornament: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs },
  ornamentDot: {
    width: ORNAMENT_DOT_SIZE,
    height: ORNAMENT_DOT_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
  buttons: { gap: SPACING.xs },
  buttonRow: { flexDirection: 'row-reverse' },
  rowButton: { flex: 1 },
}));
