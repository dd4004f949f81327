import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';

type Permission = 'granted' | 'denied';

/** Asks for the camera. Returns undefined until the user has answered, and asks again on a return from Settings. */
export function useCameraPermission(): { permission: Permission | undefined; openSettings: () => void } {
  const { camera } = useServices();
  const [permission, setPermission] = useState<Permission>();
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);

  useEffect(() => {
    camera.requestPermission().then(setPermission, () => setPermission('denied'));
  }, [camera]);

  // Android's own prompt also changes the app state, so listening at all times would prompt in a loop.
  useEffect(() => {
    if (!hasOpenedSettings) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      setHasOpenedSettings(false);
      camera.requestPermission().then(setPermission, () => setPermission('denied'));
    });
    return () => subscription.remove();
  }, [camera, hasOpenedSettings]);

  return {
    permission,
    openSettings() {
      setHasOpenedSettings(true);
      void camera.openSystemSettings();
    },
  };
}
