import { STATUS_APPEARANCES } from "@/features/devices/components/StatusBadge";
import { useClockStore } from "@/stores/clockStore";
import { useDeviceStore } from "@/stores/deviceStore";
import { floatingShadow, radii, sizes, spacing, TONE_COLORS, useTheme } from "@/theme";
import { Icon, Text, Touchable } from "@/ui";
import { getDeviceStatus, type Device, type DeviceStatus } from "@hereabouts/contract";
import { useSyncExternalStore, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { MapSelection } from "../useMapSelection";

function subscribeToStatuses(listener: () => void): () => void {
  const unsubscribeFunctions = [useDeviceStore.subscribe(listener), useClockStore.subscribe(listener)];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

function listDevicesWithStatus(status: DeviceStatus): Device[] {
  const { nowMs } = useClockStore.getState();
  return Object.values(useDeviceStore.getState().devicesById).filter(
    (device) => getDeviceStatus(device, nowMs) === status,
  );
}

interface StatusChipProps {
  status: DeviceStatus;
  selectedDeviceId: string | undefined;
  onSelect: (selection: MapSelection) => void;
}

/** Names or counts the devices with `status`, if there are any. Each press selects the next of them. */
export function StatusChip({ status, selectedDeviceId, onSelect }: StatusChipProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const subject = useSyncExternalStore(subscribeToStatuses, () => {
    const devices = listDevicesWithStatus(status);
    return devices.length > 1 ? String(devices.length) : devices[0]?.name;
  });
  if (subject === undefined) return null;

  const selectNextDevice = (): void => {
    const deviceIds = listDevicesWithStatus(status).map(({ id }) => id);
    onSelect({ deviceId: deviceIds[(deviceIds.indexOf(selectedDeviceId ?? "") + 1) % deviceIds.length] });
  };
  const { icon, tone } = STATUS_APPEARANCES[status];
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Touchable
      onPress={selectNextDevice}
      style={[styles.chip, { backgroundColor: colors[background], borderColor: colors[foreground] }]}
    >
      <Icon name={icon} size="small" color={foreground} />
      <Text variant="label" color={foreground}>
        {t(`devices.status.${status}`)}
      </Text>
      <Text variant="caption" color={foreground} numberOfLines={1} style={styles.subject}>
        {t("map.statusSubject", { subject })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: sizes.outline,
    boxShadow: floatingShadow,
  },
  subject: { flexShrink: 1, maxWidth: 3 * sizes.touchTarget },
});
