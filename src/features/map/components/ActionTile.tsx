import type { ActionControlProps } from "@/features/devices/actions/actionControl";
import { createStyleHook, radii, sizes, spacing } from "@/theme";
import { Icon, Text, Touchable } from "@/ui";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

const MAX_SINGLE_ROW_FONT_SCALE = 1.2;

/** One of the four actions of the device card. With large text, two tiles share a row instead of four. */
export function ActionTile({
  label,
  icon,
  isDisabled,
  onPress,
  isPrimary,
}: ActionControlProps & { isPrimary?: boolean }): ReactNode {
  const styles = useStyles();
  const flexBasis = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE ? "40%" : 0;
  const isInk = isPrimary && !isDisabled;
  const color = isInk ? "onInk" : "text";
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={[styles.tile, isInk && styles.inkTile, { flexBasis }]}>
      <Icon name={icon} color={color} />
      <Text variant="badge" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.largeButton,
    paddingHorizontal: spacing.xxs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.inset,
  },
  inkTile: { backgroundColor: colors.ink },
  label: { marginVertical: "auto", maxWidth: "100%" },
}));
