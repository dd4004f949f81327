import { useNavigation, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Calls `listener` each time the screen has finished appearing. TalkBack ignores focus requests until then. */
export function useTransitionEnd(listener: () => void): void {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const latestListener = useLatestCallback(listener);
  useEffect(
    () =>
      navigation.addListener('transitionEnd', (event) => {
        if (!event.data.closing) latestListener();
      }),
    [navigation, latestListener],
  );
}
