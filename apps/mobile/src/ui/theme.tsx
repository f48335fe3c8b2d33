import { createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './tokens';

type ThemeName = 'light' | 'dark';

const COLORS_BY_THEME = { light: LIGHT_COLORS, dark: DARK_COLORS };
const ThemeContext = createContext<ThemeName>('light');

/** Follows the system, unless `themeName` fixes the theme of a subtree such as a paper preview. */
export function ThemeProvider({
  themeName,
  children,
}: PropsWithChildren<{ themeName?: ThemeName }>): ReactNode {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeContext value={themeName ?? systemThemeName}>{children}</ThemeContext>;
}

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

export function useColors(): Colors {
  return COLORS_BY_THEME[useThemeName()];
}

/** Returns a hook that selects the current theme's style sheet. Each sheet is built once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme: Partial<Record<ThemeName, Styles>> = {};
  function getStyles(themeName: ThemeName): Styles {
    return (stylesByTheme[themeName] ??= StyleSheet.create(
      createStyles(COLORS_BY_THEME[themeName]),
    ));
  }
  return function useStyles() {
    return getStyles(useThemeName());
  };
}
