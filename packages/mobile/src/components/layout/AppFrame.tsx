// The themed surface on which the whole app is drawn, with its toasts and questions.
import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useAppSelector } from '../../store/hooks';
import { selectThemePreference } from '../../store/preferencesSlice';
import { darkTheme, lightTheme } from '../../theme/themes';
import { CurrentTheme } from '../../theme/useTheme';
import { OverlayProvider } from '../ui';
import SessionOverlays from './SessionOverlays';

interface AppFrameProps {
  children: ReactNode;
}

export default function AppFrame({ children }: AppFrameProps) {
  const preference = useAppSelector(selectThemePreference);
  const system = useColorScheme();
  const dark = (preference === 'system' ? system : preference) === 'dark';
  const theme = dark ? darkTheme : lightTheme;
  return (
    <CurrentTheme value={theme}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider style={{ backgroundColor: theme.colours.page }}>
        <OverlayProvider>
          <SessionOverlays />
          {children}
        </OverlayProvider>
      </SafeAreaProvider>
    </CurrentTheme>
  );
}
