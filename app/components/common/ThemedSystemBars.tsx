import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useRuntime } from '../../runtime/runtimeContext';
import { useTheme } from '../../theme/theme';

/** Matches the status bar, the navigation bar and the window to the enclosing theme. */
export function ThemedSystemBars(): ReactElement {
  const { systemBars } = useRuntime().services;
  const { isDark, colors } = useTheme();

  useEffect(() => {
    systemBars.setAppearance({ isDark, windowColor: colors.background });
  }, [systemBars, isDark, colors.background]);

  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
