import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { View, type StyleProp, type ViewInstance, type ViewStyle } from 'react-native';

import { useAccessibleLabel } from '@/hooks/useAccessibleLabel';
import { useFocusRequest } from '@/hooks/useFocusRequest';
import { useTransitionEnd } from '@/hooks/useTransitionEnd';

import { AppText } from './AppText';

interface FocusedMessageProps extends Omit<ComponentProps<typeof AppText>, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A text that takes the screen reader's cursor when it appears or changes, so that a braille reader meets it. */
export function FocusedMessage({ role = 'note', style, ...textProps }: FocusedMessageProps): ReactElement {
  const formatLabel = useAccessibleLabel();
  const viewRef = useRef<ViewInstance>(null);
  const message = textProps.children;
  const focusMessage = useFocusRequest(viewRef);
  useEffect(() => {
    const frame = requestAnimationFrame(focusMessage);
    return () => cancelAnimationFrame(frame);
  }, [message, focusMessage]);
  useTransitionEnd(focusMessage);
  // A DOM renderer needs the level of a heading, which native views ignore.
  const levelProps = role === 'heading' && { 'aria-level': 1 };
  return (
    <View
      {...levelProps}
      ref={viewRef}
      accessible
      role={role}
      aria-label={formatLabel(message)}
      style={style}
    >
      <AppText aria-hidden {...textProps} />
    </View>
  );
}
