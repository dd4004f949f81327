import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps, type TextStyle } from 'react-native';

import { createStylesHook, useTheme } from '@/context/ThemeContext';
import { containsHebrew } from '@/domain/text/runs';
import { useAccessibleLabel } from '@/hooks/useAccessibleLabel';
import { RADIUS, SIZE, SPACING } from '@/theme/layout';

import { AppText, getInterfaceTextStyle } from './AppText';
import { DirectionView } from './DirectionView';
import { FocusedMessage } from './FocusedMessage';

const MULTILINE_MIN_HEIGHT = 240;

interface TextFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'inputMode' | 'returnKeyType' | 'autoFocus' | 'autoCapitalize' | 'multiline'
> {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  onSubmit?: () => void;
  error?: string;
  /** Replaces the interface type, for a field that holds a book's text. */
  textStyle?: TextStyle;
  /** A control beside the field, such as its submit button. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  error,
  accessory,
  textStyle,
  onSubmit,
  ...props
}: TextFieldProps): ReactElement {
  const theme = useTheme();
  const formatLabel = useAccessibleLabel();
  const styles = useStyles();
  const direction = containsHebrew(props.value) ? 'rtl' : theme.direction;
  const [isFocused, setIsFocused] = useState(false);
  // A line height misplaces the text of a single-line input on iOS.
  const { fontFamily, fontSize } = getInterfaceTextStyle(theme, 'body', props.value);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="rowTitle">
        {label}
      </AppText>
      <View style={styles.inputRow}>
        <DirectionView direction={direction} style={styles.inputFrame}>
          <TextInput
            {...props}
            aria-label={formatLabel(label)}
            allowFontScaling={false}
            autoCorrect={false}
            keyboardAppearance={theme.isDark ? 'dark' : 'light'}
            placeholderTextColor={theme.colors.mutedText}
            selectionColor={theme.colors.accent}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            onSubmitEditing={onSubmit}
            style={[
              styles.input,
              { fontFamily, fontSize, writingDirection: direction },
              props.multiline && styles.multiline,
              textStyle,
              (isFocused || !!error) && styles.activeInput,
            ]}
          />
        </DirectionView>
        {accessory}
      </View>
      {error && (
        <FocusedMessage role="alert" variant="label" color="accent">
          {error}
        </FocusedMessage>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: SPACING.xs, marginTop: SPACING.xs },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  inputFrame: { flex: 1, minWidth: 0 },
  input: {
    minHeight: SIZE.minButtonHeight,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
    borderWidth: SIZE.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
    textAlign: 'start',
  },
  multiline: { minHeight: MULTILINE_MIN_HEIGHT, textAlignVertical: 'top' },
  activeInput: { borderColor: colors.accent, borderWidth: SIZE.emphasizedBorder },
}));
