import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { getInterfaceTextStyle } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { useLocalization } from '@/context/LanguageContext';
import { createStylesHook, useTheme } from '@/context/ThemeContext';
import { useAccessibleLabel } from '@/hooks/useAccessibleLabel';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
  onSubmit: () => void;
}

/** The Search screen's header: Back and the query. */
export function SearchField({ label, query, onChange, onSubmit }: SearchFieldProps): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const theme = useTheme();
  const formatLabel = useAccessibleLabel();
  const styles = useStyles();
  const { fontFamily, fontSize } = getInterfaceTextStyle(theme, 'body', query);
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      <View style={styles.field}>
        <TextInput
          role="searchbox"
          autoFocus
          aria-label={formatLabel(label)}
          placeholder={theme.isLargeText ? t('search.title') : label}
          value={query}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          allowFontScaling={false}
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          placeholderTextColor={theme.colors.mutedText}
          selectionColor={theme.colors.accent}
          style={[styles.input, { fontFamily, fontSize }]}
        />
        {query !== '' && (
          <IconButton icon="close-circle" label={t('cycles.clearSearch')} onPress={() => onChange('')} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, direction }) => ({
  header: {
    width: '100%',
    maxWidth: SIZE.maxColumnWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.xs,
    paddingEnd: SIZE.screenMargin,
    paddingVertical: SPACING.xs,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    borderWidth: SIZE.emphasizedBorder,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.minTarget,
    paddingHorizontal: SPACING.md,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
    textAlign: 'start',
    writingDirection: direction,
  },
}));
