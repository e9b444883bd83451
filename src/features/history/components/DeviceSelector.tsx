import { DeviceAvatar } from "@/features/devices/components/DeviceAvatar";
import { useDevice, useDeviceIds } from "@/stores/deviceStore";
import { createStyleHook, radii, spacing } from "@/theme";
import { Chip, ChipRow } from "@/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

interface DeviceSelectorProps {
  selectedId: string;
  onSelect: (deviceId: string) => void;
}

function DeviceOption({ deviceId, selectedId, onSelect }: DeviceSelectorProps & { deviceId: string }): ReactNode {
  const styles = useStyles();
  const device = useDevice(deviceId);
  if (!device) return null;
  return (
    <Chip
      label={device.name}
      leading={
        <View style={styles.avatar}>
          <DeviceAvatar device={device} size="small" />
        </View>
      }
      isSelected={deviceId === selectedId}
      onPress={() => onSelect(deviceId)}
    />
  );
}

export function DeviceSelector(props: DeviceSelectorProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const deviceIds = useDeviceIds();
  if (deviceIds.length < 2) return null;
  return (
    <View style={styles.selector}>
      <ChipRow accessibilityLabel={t("history.device")}>
        {deviceIds.map((id) => (
          <DeviceOption key={id} deviceId={id} {...props} />
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  selector: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  avatar: { marginLeft: -spacing.xs, borderRadius: radii.pill, backgroundColor: colors.card },
}));
