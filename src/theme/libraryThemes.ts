import type { Theme as NavigationTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import { fontFamilies, type Theme } from './tokens';

/** Sets every Material colour role, so that none of Paper's default purple shows. */
export function buildPaperTheme({ isDark, colors, tones }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: {
        fontFamily: fontFamilies.regular,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.link,
      onPrimary: colors.surface,
      primaryContainer: tones.blue.fill,
      onPrimaryContainer: tones.blue.text,
      secondary: tones.gray.text,
      onSecondary: colors.surface,
      secondaryContainer: tones.gray.fill,
      onSecondaryContainer: tones.gray.text,
      tertiary: tones.green.text,
      onTertiary: colors.surface,
      tertiaryContainer: tones.green.fill,
      onTertiaryContainer: tones.green.text,
      error: tones.red.text,
      onError: colors.surface,
      errorContainer: tones.red.fill,
      onErrorContainer: tones.red.text,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: tones.gray.fill,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.secondaryText,
      outline: colors.border,
      outlineVariant: colors.border,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: tones.blue.fill,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function buildNavigationTheme({
  isDark,
  colors,
}: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    },
  };
}
