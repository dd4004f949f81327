import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/theme/layout';

import { Touchable, type TouchableProps } from './Touchable';

/**
 * A control that shows text which its label leaves out, such as a Hebrew title or a type sample. The
 * content is hidden from assistive technology, and the labelled element lies over it.
 */
export function DecoratedTouchable({
  style,
  children,
  role = 'button',
  ...props
}: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <View>
      <View aria-hidden style={[style, isPressed && styles.pressed, props.isDisabled && styles.disabled]}>
        {children}
      </View>
      <Touchable
        {...props}
        role={role}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
