import { DeviceGuard } from "@/features/devices/components/DeviceGuard";
import type { ScreenProps } from "@/lib/navigation";
import { useDevice, useDeviceIds } from "@/stores/deviceStore";
import { EmptyState, Screen } from "@/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DeviceHistory } from "./components/DeviceHistory";
import { DeviceSelector } from "./components/DeviceSelector";

function SelectableHistory(): ReactNode {
  const { t } = useTranslation();
  const deviceIds = useDeviceIds();
  const [selectedId, setSelectedId] = useState<string>();
  const device = useDevice(deviceIds.find((id) => id === selectedId) ?? deviceIds[0]);
  if (device) {
    return (
      <DeviceHistory device={device} selector={<DeviceSelector selectedId={device.id} onSelect={setSelectedId} />} />
    );
  }
  return (
    <Screen title={t("history.title")}>
      <EmptyState icon="footsteps-outline" title={t("history.empty.title")} message={t("history.empty.noDevices")} />
    </Screen>
  );
}

export function HistoryScreen({ route: { params } }: ScreenProps<"History">): ReactNode {
  if (!params) return <SelectableHistory />;
  return <DeviceGuard deviceId={params.deviceId}>{(device) => <DeviceHistory device={device} />}</DeviceGuard>;
}
