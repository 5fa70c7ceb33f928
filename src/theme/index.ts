import { createContext, use, useMemo } from 'react';
import { lightTheme, type Theme } from './tokens';

export * from './tokens';

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds the style sheet at the foot of a file from the current theme. */
export function useStyles<Styles>(
  createStyles: (theme: Theme) => Styles,
): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
