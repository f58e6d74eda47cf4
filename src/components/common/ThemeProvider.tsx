import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { usePreference } from '@/hooks/usePreferences';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '@/theme/ThemeContext';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const [preference] = usePreference('theme');
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
