import type { StackParamList } from "@/lib/navigation";
import { useDevice } from "@/stores/deviceStore";
import { Button, EmptyState, Screen } from "@/ui";
import type { Device } from "@hereabouts/contract";
import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

/** Renders a device's screen while the user has access to the device, and an explanation afterwards. */
export function DeviceGuard({
  deviceId,
  children,
}: {
  deviceId: string;
  children: (device: Device) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<StackParamList>>();
  const device = useDevice(deviceId);
  if (device) return children(device);
  return (
    <Screen title={t("common.tabs.Devices")}>
      <EmptyState
        icon="eye-off-outline"
        title={t("devices.unavailable.title")}
        message={t("devices.unavailable.message")}
      >
        <Button
          label={t("devices.unavailable.action")}
          onPress={() => navigation.popTo("Tabs", { screen: "Devices" })}
        />
      </EmptyState>
    </Screen>
  );
}
