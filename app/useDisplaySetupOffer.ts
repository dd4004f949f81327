import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useSettingsEditor } from '@/components/settings/useSettingsEditor';
import { useIsScreenReaderEnabled } from '@/hooks/useScreenReader';

import type { ScreenProps } from './routes';

/** Opens the display set-up once, the first time that the calling screen is shown with a screen reader on. */
export function useDisplaySetupOffer(navigation: ScreenProps<'Library'>['navigation']): void {
  const [settings, changeSettings] = useSettingsEditor();
  const isDue = useIsScreenReaderEnabled() && !settings.wasDisplaySetupOffered;
  const offerSetup = useLatestCallback(() => {
    changeSettings({ wasDisplaySetupOffered: true });
    navigation.navigate('DisplaySetup');
  });
  useFocusEffect(
    useCallback(() => {
      if (isDue) offerSetup();
    }, [isDue, offerSetup]),
  );
}
