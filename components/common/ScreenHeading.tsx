import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewInstance, type ViewStyle } from 'react-native';

import { useAccessibleLabel } from '@/hooks/useAccessibleLabel';
import { useFocusRequest } from '@/hooks/useFocusRequest';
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
  const formatLabel = useAccessibleLabel();
  const viewRef = useRef<ViewInstance>(null);
  const focusHeading = useFocusRequest(viewRef);
  const hasAppearedRef = useRef(false);
  useTransitionEnd(() => {
    if (takesFocus && !hasAppearedRef.current) focusHeading();
    hasAppearedRef.current = true;
  });
  useEffect(() => {
    if (!takesFocusOnMount) return;
    const frame = requestAnimationFrame(focusHeading);
    return () => cancelAnimationFrame(frame);
  }, [takesFocusOnMount, focusHeading]);
  return (
    <View ref={viewRef} accessible role="heading" aria-label={formatLabel(label)} style={style}>
      <View aria-hidden>{children}</View>
    </View>
  );
}
