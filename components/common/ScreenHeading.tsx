import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewInstance, type ViewStyle } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useAccessibleLabel } from '@/hooks/useAccessibleLabel';
import { useTransitionEnd } from '@/hooks/useTransitionEnd';

interface ScreenHeadingProps {
  label: string;
  /** False on a screen that puts the screen reader's cursor somewhere else. */
  takesFocus?: boolean;
  /** True if the heading replaces another on a screen that is already open, so that no transition will end. */
  takesFocusOnMount?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The heading of a screen. A screen reader starts here, not on the Back button, when the screen first appears. */
export function ScreenHeading({
  label,
  takesFocus = true,
  takesFocusOnMount = false,
  style,
  children,
}: ScreenHeadingProps): ReactElement {
  const { screenReader } = useServices();
  const formatLabel = useAccessibleLabel();
  const viewRef = useRef<ViewInstance>(null);
  const hasAppearedRef = useRef(false);
  useTransitionEnd(() => {
    const shouldFocus = takesFocus && !hasAppearedRef.current && screenReader.isEnabled.getValue();
    hasAppearedRef.current = true;
    if (shouldFocus && viewRef.current) screenReader.setFocus(viewRef.current);
  });
  useEffect(() => {
    if (!takesFocusOnMount) return;
    const frame = requestAnimationFrame(() => {
      if (viewRef.current && screenReader.isEnabled.getValue()) screenReader.setFocus(viewRef.current);
    });
    return () => cancelAnimationFrame(frame);
  }, [takesFocusOnMount, screenReader]);
  return (
    <View ref={viewRef} accessible role="heading" aria-label={formatLabel(label)} style={style}>
      <View aria-hidden>{children}</View>
    </View>
  );
}
