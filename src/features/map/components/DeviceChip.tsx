import { STATUS_APPEARANCES } from "@/features/devices/components/StatusBadge";
import { useDeviceStatus } from "@/features/devices/useDeviceStatus";
import { useDevice } from "@/stores/deviceStore";
import { TONE_COLORS } from "@/theme";
import { Chip, Icon } from "@/ui";
import type { Device } from "@hereabouts/contract";
import type { ReactNode } from "react";
import type { DeviceOptionProps } from "./DeviceMarker";

function StatusIcon({ device, isSelected }: { device: Device; isSelected: boolean }): ReactNode {
  const { icon, tone } = STATUS_APPEARANCES[useDeviceStatus(device)];
  return <Icon name={icon} size="small" color={isSelected ? "onInk" : TONE_COLORS[tone].foreground} />;
}

export function DeviceChip({ deviceId, isSelected, onSelect }: DeviceOptionProps): ReactNode {
  const device = useDevice(deviceId);
  return (
    device && (
      <Chip
        label={device.name}
        isSelected={isSelected}
        leading={<StatusIcon device={device} isSelected={isSelected} />}
        onPress={() => onSelect({ deviceId })}
      />
    )
  );
}
