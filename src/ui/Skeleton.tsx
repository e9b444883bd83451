import { createStyleHook, radii, spacing } from "@/theme";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

/** Pulsing placeholders, one per entry of `heights`. Reanimated omits the pulse under reduced motion. */
export function Skeleton({ heights = [84, 84, 84] }: { heights?: number[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)), [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label={t("common.loading")} style={[styles.list, pulseStyle]}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  list: { gap: spacing.md },
  block: { borderRadius: radii.card, backgroundColor: colors.outline },
}));
