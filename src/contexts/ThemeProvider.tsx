import { StatusBar } from 'expo-status-bar';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
} from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { darkTheme, lightTheme, ThemeContext } from '@/theme';
import { buildPaperTheme } from '@/theme/libraryThemes';
import { useDisplaySettings } from './DisplaySettingsContext';
import { useServices } from './ServicesContext';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { setNativeAppearance } = useServices();
  const systemAppearance = useColorScheme();
  const { appearance } = useDisplaySettings().choices;
  const theme =
    (appearance === 'system' ? systemAppearance : appearance) === 'dark'
      ? darkTheme
      : lightTheme;
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);

  useEffect(() => {
    setNativeAppearance(appearance);
  }, [appearance, setNativeAppearance]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
