import { runInBackground } from "@/lib/runInBackground";
import { useAppearanceStore } from "@/stores/appearanceStore";
import { darkTheme, lightTheme, ThemeContext } from "@/theme";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactNode } from "react";
import { useColorScheme } from "react-native";

/** Provides the theme that the appearance setting selects, and applies it to the status bar and the root view. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === "system" ? systemScheme : appearance) === "dark";
  const theme = isDark ? darkTheme : lightTheme;
  useEffect(() => runInBackground("Setting the root background", setBackgroundColorAsync(theme.colors.page)), [theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}
