import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '@/context/ServicesContext';

/** While `isActive` and the screen is focused, Android's Back calls `listener` instead of leaving the screen. */
export function useBackInterceptor(isActive: boolean, listener: () => void): void {
  const { backButton } = useServices();
  const callListener = useLatestCallback(listener);
  useFocusEffect(
    useCallback(
      () => (isActive ? backButton.intercept(callListener) : undefined),
      [backButton, isActive, callListener],
    ),
  );
}
