import { NavigationContext, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { use, useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Calls `listener` each time the screen has finished appearing. TalkBack ignores focus requests until then. */
export function useTransitionEnd(listener: () => void): void {
  // Undefined on the launch screen, which is outside the navigator.
  const navigation = use(NavigationContext) as NativeStackNavigationProp<ParamListBase> | undefined;
  const callListener = useLatestCallback(listener);
  useEffect(
    () =>
      navigation?.addListener('transitionEnd', (event) => {
        if (!event.data.closing) callListener();
      }),
    [navigation, callListener],
  );
}
