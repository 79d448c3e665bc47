import type { PropsWithChildren, ReactElement } from 'react';
import { useAppTheme } from '../../hooks/useAppTheme';
import { LocaleContext, useResolvedLocale } from '../../hooks/useLocale';
import { ThemeContext } from '../../theme/theme';

/** Provides the theme and the locale. Renders nothing until the fonts have loaded. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactElement | null {
  const theme = useAppTheme();
  const locale = useResolvedLocale();
  if (theme === null) {
    return null;
  }
  return (
    <ThemeContext value={theme}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </ThemeContext>
  );
}
