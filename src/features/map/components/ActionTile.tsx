import type { ActionControlProps } from "@/features/devices/actions/actionControl";
import { createStyleHook, radii, sizes, spacing } from "@/theme";
import { Icon, Text, Touchable } from "@/ui";
import type { ReactNode } from "react";

/** One of the four actions of the device card. With large text, the tiles grow and wrap. */
export function ActionTile({
  label,
  icon,
  isDisabled,
  onPress,
  isPrimary,
}: ActionControlProps & { isPrimary?: boolean }): ReactNode {
  const styles = useStyles();
  // The line break makes the intrinsic width that of one line, so that four tiles fit a row.
  const twoLineLabel = label.replace(/ (?=\S+$)/, "\n");
  const isInk = isPrimary && !isDisabled;
  const color = isInk ? "onInk" : "text";
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, isInk && styles.inkTile]}
    >
      <Icon name={icon} color={color} />
      <Text variant="badge" color={color} isCentered style={styles.label}>
        {twoLineLabel}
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
  label: { marginVertical: "auto", minWidth: sizes.input },
}));
