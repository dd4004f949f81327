import { DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useLocalization } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import type { ReaderTarget } from '@/domain/reader/position';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { writeLaunchSnapshot } from '@/services/storage/launchSnapshot';

import { BookDetailScreen } from './BookDetailScreen';
import { CategoryScreen } from './CategoryScreen';
import { LibraryScreen } from './LibraryScreen';
import { ReaderScreen } from './ReaderScreen';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

/** `initialTarget` opens the Reader there, with Library behind it. */
export function Navigator({ initialTarget }: { initialTarget: ReaderTarget | undefined }): ReactElement {
  const { colors, direction, isDark } = useTheme();
  const { t } = useLocalization();
  const { keyValueStore } = useServices();
  const isMotionReduced = useReducedMotion();

  function saveReaderVisibility(state: NavigationState | undefined): void {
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
      onStateChange={saveReaderVisibility}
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
      </Stack.Navigator>
    </NavigationContainer>
  );
}
