import type { MapPadding } from "@/services/mapComponents";
import { spacing } from "@/theme";
import { useBottomInset } from "@/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface MapOverlayProps {
  header: ReactNode;
  sideButtons: ReactNode;
  /** The bottom card. */
  children: ReactNode;
  /** Called with the height that the overlay covers at one edge of the map. */
  onPaddingChange: (padding: Partial<MapPadding>) => void;
}

/** Lays out the controls over the map. Touches between them reach the map. */
export function MapOverlay({ header, sideButtons, children, onPaddingChange }: MapOverlayProps): ReactNode {
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  const paddingBottom = useBottomInset() + spacing.sm;
  return (
    <View style={styles.overlay}>
      <View
        style={[styles.header, { paddingTop }]}
        onLayout={({ nativeEvent }) => onPaddingChange({ top: nativeEvent.layout.height })}
      >
        {header}
      </View>
      <View style={styles.sideButtons}>{sideButtons}</View>
      <View
        style={[styles.footer, { paddingBottom }]}
        onLayout={({ nativeEvent }) => onPaddingChange({ bottom: nativeEvent.layout.height })}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: "box-none" },
  header: { gap: spacing.sm, paddingHorizontal: spacing.page, pointerEvents: "box-none" },
  sideButtons: {
    flexGrow: 1,
    alignItems: "flex-end",
    justifyContent: "flex-end",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    pointerEvents: "box-none",
  },
  footer: { flexShrink: 1, paddingHorizontal: spacing.lg, pointerEvents: "box-none" },
});
