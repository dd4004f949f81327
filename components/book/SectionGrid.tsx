import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Touchable, type TouchableProps } from '@/components/common/Touchable';
import { useLocalization } from '@/context/LanguageContext';
import { createStylesHook, useTheme } from '@/context/ThemeContext';
import type { SectionSummary } from '@/domain/library/types';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';
import { getInterfaceScale } from '@/theme/theme';

const MAX_TILE_LABEL_LENGTH = 8;
const MIN_TILE_WIDTH = 58;
const TILE_WIDTH_PER_CHARACTER = 11;

export interface SectionListProps {
  currentSectionId: string | undefined;
  onOpenSection: (section: SectionSummary) => void;
  onOpenMenu?: (section: SectionSummary) => void;
}

/** Numbered sections as a grid of tiles; if any section has a name instead, all of them as rows. */
export function SectionGrid({
  sections,
  currentSectionId,
  onOpenSection,
  onOpenMenu,
}: SectionListProps & { sections: SectionSummary[] }): ReactElement {
  const { t, localizeValue } = useLocalization();
  const theme = useTheme();
  const styles = useStyles();
  const gridWidth = useColumnWidth() - 2 * SIZE.screenMargin;
  const getLabel = (section: SectionSummary): string => localizeValue(section.labelEn, section.labelHe);

  const getMenuProps = (
    section: SectionSummary,
  ): Pick<TouchableProps, 'onLongPress' | 'customActions'> | undefined =>
    onOpenMenu && {
      onLongPress: () => onOpenMenu(section),
      customActions: [{ label: t('arrangement.menu'), onPress: () => onOpenMenu(section) }],
    };

  if (
    sections.some((section) => section.number === null || getLabel(section).length > MAX_TILE_LABEL_LENGTH)
  ) {
    return (
      <Card>
        {sections.map((section) => (
          <Row
            key={section.id}
            title={getLabel(section)}
            hebrewTitle={section.labelHe}
            icon={section.id === currentSectionId ? 'book-outline' : undefined}
            isSelected={section.id === currentSectionId}
            onPress={() => onOpenSection(section)}
            {...getMenuProps(section)}
          />
        ))}
      </Card>
    );
  }

  const labelWidth =
    Math.max(...sections.map((section) => getLabel(section).length)) * TILE_WIDTH_PER_CHARACTER;
  const minTileWidth = Math.max(MIN_TILE_WIDTH, labelWidth * getInterfaceScale(theme, 'body') + SPACING.xs);
  const columnCount = Math.max(1, Math.floor((gridWidth + SPACING.xs) / (minTileWidth + SPACING.xs)));
  const tileSize = { width: Math.floor((gridWidth + SPACING.xs) / columnCount) - SPACING.xs };
  return (
    <View style={styles.grid}>
      {sections.map((section) => {
        const isCurrent = section.id === currentSectionId;
        return (
          <Touchable
            key={section.id}
            role="button"
            label={getLabel(section)}
            isSelected={isCurrent}
            onPress={() => onOpenSection(section)}
            {...getMenuProps(section)}
            style={[styles.tile, tileSize, isCurrent && styles.currentTile]}
          >
            <AppText
              variant={isCurrent ? 'rowTitle' : 'body'}
              color={isCurrent ? 'accent' : 'text'}
              isCentered
            >
              {getLabel(section)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, needsOutlines }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  tile: {
    minHeight: SIZE.minButtonHeight,
    justifyContent: 'center',
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.field,
    borderWidth: SIZE.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  currentTile: {
    borderWidth: SIZE.emphasizedBorder * (needsOutlines ? 2 : 1),
    borderColor: colors.accent,
    backgroundColor: colors.tint,
  },
}));
