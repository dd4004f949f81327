import { NavigationContext } from '@react-navigation/native';
import { use, type RefObject } from 'react';
import type { ViewInstance } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '@/context/ServicesContext';

/** Returns a function that puts the screen reader's cursor on `viewRef`, unless another screen covers it. */
export function useFocusRequest(viewRef: RefObject<ViewInstance | null>): () => void {
  const { screenReader } = useServices();
  // Undefined on the launch screen, which is outside the navigator.
  const navigation = use(NavigationContext);
  return useLatestCallback(() => {
    const isCovered = navigation?.isFocused() === false;
    if (viewRef.current && !isCovered && screenReader.isEnabled.getValue())
      screenReader.setFocus(viewRef.current);
  });
}
