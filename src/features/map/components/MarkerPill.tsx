import { BatteryIcon } from "@/features/devices/components/BatteryIcon";
import { DeviceAvatar } from "@/features/devices/components/DeviceAvatar";
import { createStyleHook, radii, sizes, spacing } from "@/theme";
import { Text } from "@/ui";
import type { Device } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { View } from "react-native";

const POINTER_SIZE = 10;
/** A marker has a fixed size. The device's chip and card show the same details at the system text size. */
const FIXED_TEXT_PROPS = { numberOfLines: 1, allowFontScaling: false };

interface MarkerPillProps {
  device: Device;
  age: string;
  isOutdated: boolean;
  onPhotoDisplay: () => void;
}

/** The content of a device's marker. The tip of its pointer is the middle of its bottom edge. */
export function MarkerPill({ device, age, isOutdated, onPhotoDisplay }: MarkerPillProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.pill}>
        <DeviceAvatar device={device} size="small" onDisplay={onPhotoDisplay} />
        <View style={styles.shrinking}>
          <Text {...FIXED_TEXT_PROPS} variant="label">
            {device.name}
          </Text>
          <View style={styles.details}>
            {device.batteryPct !== null && <BatteryIcon device={device} size="small" />}
            <Text
              {...FIXED_TEXT_PROPS}
              variant="badge"
              color={isOutdated ? "warning" : "secondaryText"}
              style={styles.shrinking}
            >
              {age}
            </Text>
          </View>
        </View>
      </View>
      <View style={styles.pointer} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { flex: 1, alignItems: "center", justifyContent: "flex-end", paddingBottom: spacing.xxs },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    height: sizes.touchTarget,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    borderWidth: sizes.outline,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  details: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  shrinking: { flexShrink: 1 },
  pointer: {
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    marginTop: -POINTER_SIZE / 2 - sizes.outline / 2,
    transform: [{ rotate: "45deg" }],
    borderRightWidth: sizes.outline,
    borderBottomWidth: sizes.outline,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
}));
