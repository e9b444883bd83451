import { createStyleHook, radii, sizes, spacing } from "@/theme";
import { use, useEffect, useState, type ReactNode } from "react";
import type { LayoutRectangle } from "react-native";
import { CenterChipContext } from "./ChipRow";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const MAX_CHIP_WIDTH = 240;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  leading?: ReactNode;
  isDisabled?: boolean;
}

/** One option of a ChipRow. */
export function Chip({ label, isSelected, onPress, leading, isDisabled }: ChipProps): ReactNode {
  const styles = useStyles();
  const centerChip = use(CenterChipContext);
  const [layout, setLayout] = useState<LayoutRectangle>();
  useEffect(() => {
    if (isSelected && layout) centerChip?.(layout);
  }, [centerChip, isSelected, layout]);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {leading}
      <Text variant="label" color={isSelected ? "onInk" : "text"} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    maxWidth: MAX_CHIP_WIDTH,
    minWidth: sizes.floatingButton,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.ink, backgroundColor: colors.ink },
  label: { flexShrink: 1 },
}));
