import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { LanguageContext } from '@/context/LanguageContext';
import { ThemeProvider, useTheme } from '@/context/ThemeContext';
import type { Settings } from '@/domain/settings/settings';

import { DirectionView } from './DirectionView';

/** Applies the interface language and theme of `settings` to its children and to the system's bars. */
export function AppFrame({ settings, children }: { settings: Settings; children: ReactNode }): ReactElement {
  return (
    <LanguageContext value={settings.uiLang}>
      <ThemeProvider name={settings.theme}>
        <ThemedRoot>{children}</ThemedRoot>
      </ThemeProvider>
    </LanguageContext>
  );
}

function ThemedRoot({ children }: { children: ReactNode }): ReactElement {
  const { colors, direction, isDark } = useTheme();
  // The window's own background shows during rotation and behind screen transitions.
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);
  return (
    <DirectionView direction={direction} style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationBar style={isDark ? 'light' : 'dark'} />
      {children}
    </DirectionView>
  );
}
