import { sizes, spacing } from "@/theme";
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Returns the distance from the bottom of the screen to the bottom of the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
}

/** Returns the height that the home bar and, on a tab screen, the tab bar cover. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  return use(BottomTabBarHeightContext) === undefined ? bottom : tabBarOffset + sizes.tabBar;
}
