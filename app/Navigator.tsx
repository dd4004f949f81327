import { DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { hideToast } from '@/components/common/ToastHost';
import { useLocalization } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import type { ReaderTarget } from '@/domain/reader/position';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { writeLaunchSnapshot } from '@/services/storage/launchSnapshot';

import { AboutScreen } from './AboutScreen';
import { AppearanceScreen } from './AppearanceScreen';
import { BookDetailScreen } from './BookDetailScreen';
import { CategoryScreen } from './CategoryScreen';
import { CycleEditorScreen } from './CycleEditorScreen';
import { CyclesScreen } from './CyclesScreen';
import { LanguageScreen } from './LanguageScreen';
import { LayerPickerScreen } from './LayerPickerScreen';
import { LibraryScreen } from './LibraryScreen';
import { LicenseScreen } from './LicenseScreen';
import { ReaderScreen } from './ReaderScreen';
import type { RouteParams } from './routes';
import { SettingsScreen } from './SettingsScreen';
import { TypefaceScreen } from './TypefaceScreen';

const Stack = createNativeStackNavigator<RouteParams>();

/** `initialTarget` opens the Reader there, with Library behind it. */
export function Navigator({ initialTarget }: { initialTarget: ReaderTarget | undefined }): ReactElement {
  const { colors, direction, isDark } = useTheme();
  const { t } = useLocalization();
  const { keyValueStore } = useServices();
  const isMotionReduced = useReducedMotion();

  function handleStateChange(state: NavigationState | undefined): void {
    // A toast must never follow the user into the Reader.
    hideToast();
    void writeLaunchSnapshot(keyValueStore, 'isReaderOpen', state?.routes.at(-1)?.name === 'Reader');
  }

  return (
    <NavigationContainer
      direction={direction}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
      initialState={
        initialTarget && {
          routes: [{ name: 'Library' }, { name: 'Reader', params: { target: initialTarget } }],
        }
      }
      onStateChange={handleStateChange}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          title: t('common.appName'),
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Category" component={CategoryScreen} />
        <Stack.Screen name="BookDetail" component={BookDetailScreen} />
        {/* A swipe across the page turns the section, so only the screen's edge goes back. */}
        <Stack.Screen name="Reader" component={ReaderScreen} options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Appearance" component={AppearanceScreen} />
        <Stack.Screen name="Typeface" component={TypefaceScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="License" component={LicenseScreen} />
        <Stack.Screen name="Cycles" component={CyclesScreen} />
        <Stack.Screen name="CycleEditor" component={CycleEditorScreen} />
        <Stack.Screen name="LayerPicker" component={LayerPickerScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
