import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useLocalization } from '@/context/LanguageContext';
import { createStylesHook, useTheme } from '@/context/ThemeContext';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';

/** Looks like the search field that it opens. */
export function SearchButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useLocalization();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      label={`${t('search.title')}, ${t('search.placeholder')}`}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="search-outline" color="mutedText" size={20} />
      <AppText color="mutedText">{t(isLargeText ? 'search.title' : 'search.placeholder')}</AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    minHeight: SIZE.minButtonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: SIZE.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
