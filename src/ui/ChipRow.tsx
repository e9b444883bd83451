import { spacing } from "@/theme";
import { createContext, useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, type LayoutRectangle } from "react-native";

/** Scrolls the row so that the chip with this layout is centred. */
export const CenterChipContext = createContext<((chipLayout: LayoutRectangle) => void) | null>(null);

/** A horizontally scrolling group of chips. It extends through its parent's page margin to the screen edges. */
export function ChipRow({
  accessibilityLabel,
  children,
}: {
  accessibilityLabel: string;
  children: ReactNode;
}): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [rowWidth, setRowWidth] = useState(0);
  const centerChip = ({ x, width }: LayoutRectangle): void =>
    scrollViewRef.current?.scrollTo({ x: Math.max(0, x - (rowWidth - width) / 2), animated: false });
  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
      horizontal
      role="radiogroup"
      aria-label={accessibilityLabel}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      <CenterChipContext value={centerChip}>{children}</CenterChipContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page },
  content: { gap: spacing.sm, paddingHorizontal: spacing.page },
});
