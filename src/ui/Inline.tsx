import { spacing } from "@/theme";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

/** Lays out its children in a row that wraps when they do not fit. */
export function Inline({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.inline, style]} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
});
