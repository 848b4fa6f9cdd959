// Chooses the theme from the user's preference and the system's setting.
import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { darkTheme, lightTheme, type ThemePreference } from './themes';
import { CurrentTheme } from './useTheme';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export default function ThemeProvider({
  preference,
  children,
}: ThemeProviderProps) {
  const system = useColorScheme();
  const dark = (preference === 'system' ? system : preference) === 'dark';
  return (
    <CurrentTheme value={dark ? darkTheme : lightTheme}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {children}
    </CurrentTheme>
  );
}
