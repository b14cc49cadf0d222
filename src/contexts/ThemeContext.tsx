import { createContext, type PropsWithChildren, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useRequiredContext } from '../hooks/useRequiredContext';
import type { ColorScheme } from '../styles/accents';
import { getPalette, type Palette } from '../styles/palette';
import { useAppState, useServices } from './StoreContext';

interface AppTheme {
  scheme: ColorScheme;
  colors: Palette;
  isRightToLeft: boolean;
}

const ThemeContext = createContext<AppTheme | null>(null);
ThemeContext.displayName = 'ThemeContext';

export function AppThemeProvider({ children }: PropsWithChildren) {
  const { deviceInfo, systemUi } = useServices();
  const themeMode = useAppState((state) => state.data.settings.themeMode);
  const accent = useAppState((state) => state.data.settings.accent);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themeMode === 'system' ? systemScheme : themeMode;

  const theme = useMemo(
    () => ({ scheme, colors: getPalette(scheme, accent), isRightToLeft: deviceInfo.isRightToLeft }),
    [scheme, accent, deviceInfo],
  );
  const { background } = theme.colors;
  useEffect(() => systemUi.applyTheme(themeMode, background), [systemUi, themeMode, background]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useAppTheme(): AppTheme {
  return useRequiredContext(ThemeContext);
}
