import { spacing } from "@/theme";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "./Text";

export function SectionHeading({ label }: { label: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="section" color="secondaryText" style={styles.label}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.sm, marginHorizontal: spacing.xs } });
