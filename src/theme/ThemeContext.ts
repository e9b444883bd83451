import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { lightTheme, type Theme } from "./themes";

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that provides the style sheet for the current theme. Each sheet is built once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  const getStyles = (theme: Theme): Styles => {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
  return function useStyles() {
    return getStyles(useTheme());
  };
}
