import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { BrailleOutputContext } from '@/context/BrailleOutputContext';
import { LanguageContext } from '@/context/LanguageContext';
import { ThemeProvider, useTheme } from '@/context/ThemeContext';
import type { Settings } from '@/domain/settings/settings';

import { DirectionView } from './DirectionView';

/** Applies the interface language, theme and braille output of `settings` to its children and to the system's bars. */
export function AppFrame({ settings, children }: { settings: Settings; children: ReactNode }): ReactElement {
  const { hebrewOutput, brailleChart } = settings;
  const brailleOutput = useMemo(
    () => ({ mode: hebrewOutput, chartName: brailleChart }),
    [hebrewOutput, brailleChart],
  );
  return (
    <LanguageContext value={settings.uiLang}>
      <ThemeProvider name={settings.theme}>
        <BrailleOutputContext value={brailleOutput}>
          <ThemedRoot>{children}</ThemedRoot>
        </BrailleOutputContext>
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
