import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { darkTheme, lightTheme, ThemeContext } from '@/theme';
import { buildPaperTheme } from '@/theme/libraryThemes';
import { useDisplaySettings } from './DisplaySettingsContext';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemAppearance = useColorScheme();
  const { appearance } = useDisplaySettings().choices;
  const theme =
    (appearance === 'system' ? systemAppearance : appearance) === 'dark'
      ? darkTheme
      : lightTheme;
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
