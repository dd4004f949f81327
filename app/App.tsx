import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppFrame } from '@/components/common/AppFrame';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { ToastHost } from '@/components/common/ToastHost';
import { QueryProvider } from '@/context/QueryProvider';
import { ReloadContext } from '@/context/ReloadContext';
import { ServicesContext, useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import { getLatestPosition } from '@/domain/reader/position';
import { parseSettings } from '@/domain/settings/settings';
import { useLaunch } from '@/hooks/useLaunch';
import { getTranslator } from '@/i18n/translator';
import type { Services } from '@/services/services';
import { writeLaunchSnapshot } from '@/services/storage/launchSnapshot';
import { FONT_ASSETS } from '@/theme/fontAssets';

import { LaunchScreen } from './LaunchScreen';
import { Navigator, type InitialRoute } from './Navigator';
import { RecoveryScreen } from './RecoveryScreen';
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
  const { keyValueStore, systemPreferences } = useServices();
  const { snapshot, refreshSnapshot, userData, reloadCause, reloadUserData } = useLaunch();
  // If a font fails to load, the system's font takes its place.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const canRender = !!snapshot && (areFontsLoaded || !!fontError);

  useEffect(() => {
    if (canRender) hideSplashScreen();
  }, [canRender]);

  if (!canRender) return null;
  const settings = parseSettings(snapshot.settings, systemPreferences);
  if (!userData.data) {
    return (
      <AppFrame settings={settings}>
        <LaunchScreen hasFailed={!!userData.error} onRetry={userData.retry} />
      </AppFrame>
    );
  }
  const initialTarget =
    snapshot.isReaderOpen && !reloadCause
      ? getLatestPosition(userData.data.lastPosition, snapshot.lastPosition)
      : undefined;
  const readerRoute = initialTarget && ({ name: 'Reader', params: { target: initialTarget } } as const);

  /** Each screen has its own boundary, so this handles only the errors outside them. */
  function handleRenderError(): void {
    void writeLaunchSnapshot(keyValueStore, 'isReaderOpen', false).then(refreshSnapshot);
  }
  const recoveryScreen = (
    <AppFrame settings={settings}>
      <RecoveryScreen
        action={{
          label: getTranslator(settings.uiLang)('recovery.openLibrary'),
          onPress: () => reloadUserData('renderError'),
        }}
      />
    </AppFrame>
  );
  return (
    <ErrorBoundary renderFallback={() => recoveryScreen} onError={handleRenderError}>
      <ReloadContext value={reloadUserData}>
        <UserDataProvider userData={userData.data}>
          <Main initialRoute={reloadCause === 'restore' ? { name: 'Restored' } : readerRoute} />
        </UserDataProvider>
      </ReloadContext>
    </ErrorBoundary>
  );
}

function Main({ initialRoute }: { initialRoute: InitialRoute | undefined }): ReactElement {
  return (
    <AppFrame settings={useSettings().settings}>
      <Navigator initialRoute={initialRoute} />
      <ToastHost />
    </AppFrame>
  );
}
