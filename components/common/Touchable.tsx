import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewInstance,
  type ViewStyle,
} from 'react-native';

import { useAccessibleLabel } from '@/hooks/useAccessibleLabel';
import { DISABLED_OPACITY, PRESSED_OPACITY, SIZE } from '@/theme/layout';

export interface CustomAction {
  /** Unique within one control: iOS identifies a custom action by its label. */
  label: string;
  onPress: () => void;
}

export interface TouchableProps extends Pick<
  PressableProps,
  'role' | 'onLongPress' | 'onPressIn' | 'onPressOut' | 'onLayout'
> {
  ref?: Ref<ViewInstance>;
  label: string;
  onPress: () => void;
  /** Starts the label, and is not converted to the user's braille output mode. */
  verbatimLabelPrefix?: string;
  isDisabled?: boolean;
  isSelected?: boolean;
  customActions?: CustomAction[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: one labelled accessible element, large enough for a thumb, that shows a press. */
export function Touchable({
  label,
  verbatimLabelPrefix,
  role = 'button',
  isDisabled = false,
  isSelected,
  customActions = [],
  style,
  ...props
}: TouchableProps): ReactElement {
  const formatLabel = useAccessibleLabel();
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={verbatimLabelPrefix ? `${verbatimLabelPrefix} ${formatLabel(label)}` : formatLabel(label)}
      disabled={isDisabled}
      accessibilityState={{ selected: isSelected }}
      accessibilityActions={customActions.map((action) => ({
        name: action.label,
        label: formatLabel(action.label),
      }))}
      onAccessibilityAction={(event) =>
        customActions.find((action) => action.label === event.nativeEvent.actionName)?.onPress()
      }
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.minTarget, minHeight: SIZE.minTarget },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
