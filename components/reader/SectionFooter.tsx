import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useLocalization } from '@/context/LanguageContext';
import { createStylesHook } from '@/context/ThemeContext';
import type { Layer } from '@/domain/cycles/cycle';
import type { SectionOutline } from '@/domain/library/contents';
import type { Section } from '@/domain/library/types';
import type { RunCommand } from '@/hooks/useReader';
import { formatCredits, formatEndMarker } from '@/i18n/formatters';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';

import { SectionButtons } from './SectionButtons';

const ORNAMENT_DOT_SIZE = 7;

interface SectionFooterProps {
  section: Section & SectionOutline;
  layers: readonly Layer[];
  runCommand: RunCommand;
}

export function SectionFooter({ section, layers, runCommand }: SectionFooterProps): ReactElement {
  const { language } = useLocalization();
  const styles = useStyles();
  const creditLines = formatCredits(section, layers, language);
  return (
    <View style={styles.footer}>
      <View style={styles.ornament}>
        <View style={styles.ornamentDot} />
        <View style={styles.ornamentDot} />
        <View style={styles.ornamentDot} />
      </View>
      <AppText accessible color="mutedText" isCentered>
        {formatEndMarker(section, language)}
      </AppText>
      <SectionButtons adjacentSections={section} runCommand={runCommand} nextVariant="filled" />
      {creditLines.length > 0 && (
        <AppText accessible variant="caption" color="mutedText" isCentered>
          {creditLines.join('\n')}
        </AppText>
      )}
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
}));
