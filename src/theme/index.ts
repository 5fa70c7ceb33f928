import { createContext, use } from 'react';
import { lightTheme, type Theme } from './tokens';

export * from './tokens';

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

const styleSheets = {
  light: new WeakMap<object, unknown>(),
  dark: new WeakMap<object, unknown>(),
};

/** Returns the style sheet at the foot of a file. It is built once for each theme, and all instances share it. */
export function useStyles<Styles>(
  createStyles: (theme: Theme) => Styles,
): Styles {
  const theme = useTheme();
  const cache = styleSheets[theme.isDark ? 'dark' : 'light'];
  if (!cache.has(createStyles)) cache.set(createStyles, createStyles(theme));
  return cache.get(createStyles) as Styles;
}
