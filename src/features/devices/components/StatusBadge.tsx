import type { Tone } from "@/theme";
import { Badge, type IconName } from "@/ui";
import type { Device, DeviceStatus } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDeviceStatus } from "../useDeviceStatus";

export const STATUS_APPEARANCES: Record<DeviceStatus, { tone: Tone; icon: IconName }> = {
  online: { tone: "success", icon: "radio-button-on" },
  stale: { tone: "warning", icon: "time" },
  offline: { tone: "neutral", icon: "cloud-offline" },
};

export function StatusBadge({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const status = useDeviceStatus(device);
  return <Badge label={t(`devices.status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
