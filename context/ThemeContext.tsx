import { createContext, useMemo, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, type TextStyle, type ViewStyle } from 'react-native';

import { getDirection } from '@/domain/language';
import type { ThemeName } from '@/domain/settings/settings';
import { createTheme, type Theme } from '@/theme/theme';

import { useLocalization } from './LanguageContext';
import { useRequiredContext } from './requiredContext';
import { useServices } from './ServicesContext';

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ name, children }: { name: ThemeName; children: ReactNode }): ReactElement {
  const { language } = useLocalization();
  const services = useServices();
  const fontScale = useSyncExternalStore(services.fontScale.subscribe, services.fontScale.getValue);
  const { width, height } = useWindowDimensions();
  const portraitWidth = Math.min(width, height);
  const theme = useMemo(
    () => createTheme(name, getDirection(language), fontScale, portraitWidth),
    [name, language, fontScale, portraitWidth],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}

/** Returns a hook for a component's styles, which are built once per theme and shared by all its instances. */
export function createStylesHook<const Styles extends Record<string, ViewStyle | TextStyle>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? createStyles(theme);
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
