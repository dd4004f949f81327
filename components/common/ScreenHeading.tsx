import { useRef, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewInstance, type ViewStyle } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { useAccessibleLabel } from '@/hooks/useAccessibleLabel';
import { useTransitionEnd } from '@/hooks/useTransitionEnd';

interface ScreenHeadingProps {
  label: string;
  /** False on a screen that puts the screen reader's cursor somewhere else. */
  takesFocus?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The heading of a screen. A screen reader starts here, not on the Back button, when the screen first appears. */
export function ScreenHeading({
  label,
  takesFocus = true,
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
  return (
    <View ref={viewRef} accessible role="heading" aria-label={formatLabel(label)} style={style}>
      <View aria-hidden>{children}</View>
    </View>
  );
}
