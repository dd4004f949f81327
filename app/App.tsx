import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppFrame } from '@/components/common/AppFrame';
import { ToastHost } from '@/components/common/ToastHost';
import { QueryProvider } from '@/context/QueryProvider';
import { ServicesContext, useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import { getLatestPosition, type ReaderTarget } from '@/domain/reader/position';
import { parseSettings } from '@/domain/settings/settings';
import { useLaunch } from '@/hooks/useLaunch';
import type { Services } from '@/services/services';
import { FONT_ASSETS } from '@/theme/fontAssets';

import { LaunchScreen } from './LaunchScreen';
import { Navigator } from './Navigator';
import { UserDataProvider } from './UserDataProvider';

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <QueryProvider>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <Launcher />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryProvider>
    </ServicesContext>
  );
}

function Launcher(): ReactElement | null {
  const { systemPreferences } = useServices();
  const { snapshot, userData } = useLaunch();
  // If a font fails to load, the system's font takes its place.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const canRender = !!snapshot && (areFontsLoaded || !!fontError);

  useEffect(() => {
    if (canRender) hideSplashScreen();
  }, [canRender]);

  if (!canRender) return null;
  if (!userData.data) {
    return (
      <AppFrame settings={parseSettings(snapshot.settings, systemPreferences)}>
        <LaunchScreen hasFailed={!!userData.error} onRetry={userData.retry} />
      </AppFrame>
    );
  }
  const { lastPosition } = userData.data;
  const initialTarget = snapshot.isReaderOpen
    ? getLatestPosition(lastPosition, snapshot.lastPosition)
    : undefined;
  return (
    <UserDataProvider userData={userData.data}>
      <Main initialTarget={initialTarget} />
    </UserDataProvider>
  );
}

function Main({ initialTarget }: { initialTarget: ReaderTarget | undefined }): ReactElement {
  return (
    <AppFrame settings={useSettings().settings}>
      <Navigator initialTarget={initialTarget} />
      <ToastHost />
    </AppFrame>
  );
}
