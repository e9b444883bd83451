import { createStyleHook, radii, sizes, spacing } from "@/theme";
import type { ReactNode } from "react";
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
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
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
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.ink, backgroundColor: colors.ink },
  label: { flexShrink: 1 },
}));
