import { spacing, type ColorRole } from "@/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";

interface FigureProps {
  value: string;
  unit?: string;
  variant?: "figure" | "title" | "headline";
  color?: ColorRole;
}

/** A large value with a small unit. */
export function Figure({ value, unit, variant = "figure", color }: FigureProps): ReactNode {
  return (
    <View accessible style={styles.figure}>
      <Text variant={variant} color={color}>
        {value}
      </Text>
      {!!unit && (
        <Text variant="caption" color="secondaryText">
          {unit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.xs },
});
