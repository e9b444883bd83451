import { DeviceAvatar } from "@/features/devices/components/DeviceAvatar";
import { useDevice, useDeviceIds } from "@/stores/deviceStore";
import { spacing } from "@/theme";
import { Chip, ChipRow } from "@/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

interface DeviceSelectorProps {
  selectedId: string;
  onSelect: (deviceId: string) => void;
}

function DeviceOption({ deviceId, selectedId, onSelect }: DeviceSelectorProps & { deviceId: string }): ReactNode {
  const device = useDevice(deviceId);
  if (!device) return null;
  return (
    <Chip
      label={device.name}
      leading={<DeviceAvatar device={device} size="small" />}
      isSelected={deviceId === selectedId}
      onPress={() => onSelect(deviceId)}
    />
  );
}

export function DeviceSelector(props: DeviceSelectorProps): ReactNode {
  const { t } = useTranslation();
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

const styles = StyleSheet.create({ selector: { paddingHorizontal: spacing.page, paddingBottom: spacing.md } });
