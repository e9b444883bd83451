import { usePinnedAlerts } from "@/features/alerts/hooks";
import type { TabParamList } from "@/lib/navigation";
import { createStyleHook, floatingShadow, radii, sizes, spacing, useTheme } from "@/theme";
import { Icon, Text, Touchable, useTabBarOffset } from "@/ui";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { BlurView } from "expo-blur";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const TAB_ICONS = { Map: "map", Devices: "watch", Alerts: "notifications", Settings: "settings" } as const;

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const bottom = useTabBarOffset();
  const pinnedAlertCount = usePinnedAlerts().length;
  return (
    <View role="navigation" style={[styles.bar, { bottom }]}>
      <BlurView tint={scheme} intensity={40} style={styles.blur} />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const label = t(`common.tabs.${name}`);
          const isSelected = index === state.index;
          const color = isSelected ? "text" : "secondaryText";
          const count = name === "Alerts" ? pinnedAlertCount : 0;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={count > 0 ? t("common.tabWithCount", { tab: label, count }) : label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} color={color} />
              <Text variant="badge" color={color} allowFontScaling={false}>
                {label}
              </Text>
              {count > 0 && (
                <View style={styles.count}>
                  <Text variant="badge" color="onDanger" isCentered allowFontScaling={false}>
                    {count}
                  </Text>
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    height: sizes.tabBar,
    borderRadius: radii.pill,
    boxShadow: floatingShadow,
  },
  blur: { ...StyleSheet.absoluteFill, overflow: "hidden", borderRadius: sizes.tabBar / 2 },
  tabs: {
    flex: 1,
    flexDirection: "row",
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.translucentCard,
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
  selectedTab: { backgroundColor: colors.accentTint },
  count: {
    position: "absolute",
    top: spacing.xxs,
    left: "54%",
    minWidth: spacing.card,
    paddingHorizontal: spacing.xs,
    paddingVertical: sizes.outline,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
}));
