import type { ScreenProps } from "@/lib/navigation";
import { formatPhoneNumber } from "@/lib/phoneNumber";
import { useIsOffline } from "@/stores/connectionStore";
import { ErrorNotice, IconButton, Row, RowGroup, Screen } from "@/ui";
import { hasRole } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCommands } from "./commandHooks";
import { DeviceGuard } from "./components/DeviceGuard";
import { DeviceSummary } from "./components/DeviceSummary";
import { FrequencySetting } from "./components/FrequencySetting";
import { LocateButton } from "./components/LocateButton";
import { RemovalRow } from "./components/RemovalRow";
import { SetupHelp } from "./components/SetupHelp";
import { SosContactsSetting } from "./components/SosContactsSetting";
import { ThresholdSetting } from "./components/ThresholdSetting";
import { useDeviceRemoval, useHasOpenEmergency } from "./hooks";
import { useCompletionNavigation } from "./useCompletionNavigation";

const LINKS = [
  { screen: "SafetyCheck", icon: "shield-checkmark-outline" },
  { screen: "Fences", icon: "scan-circle-outline" },
  { screen: "Health", icon: "heart-outline" },
  { screen: "History", icon: "time-outline" },
  { screen: "Sharing", icon: "people-outline" },
] as const;

export function DeviceDetailsScreen({ navigation, route }: ScreenProps<"DeviceDetails">): ReactNode {
  const { t } = useTranslation();
  const { deviceId } = route.params;
  const isOffline = useIsOffline();
  const hasOpenEmergency = useHasOpenEmergency(deviceId);
  const { error: commandsError, refetch: refetchCommands } = useCommands(deviceId);
  // The mutation is outside DeviceGuard, which unmounts its children as soon as the device is removed.
  const removal = useDeviceRemoval(deviceId);
  useCompletionNavigation(removal.isSuccess, () => navigation.popTo("Tabs", { screen: "Devices" }));

  const editButton = (
    <IconButton
      icon="create-outline"
      accessibilityLabel={t("devices.form.editTitle")}
      isDisabled={isOffline}
      onPress={() => navigation.navigate("EditDevice", { deviceId })}
    />
  );
  return (
    <DeviceGuard deviceId={deviceId}>
      {(device) => (
        <Screen
          title={device.name}
          overline={t(`devices.roleCaptions.${device.role}`)}
          actions={device.role === "owner" && editButton}
        >
          <DeviceSummary device={device} />
          {!device.lastFix && <SetupHelp hasConnected={device.lastSeenAt !== null} />}
          {(hasRole(device.role, "manager") || hasOpenEmergency) && <LocateButton deviceId={deviceId} />}
          {!isOffline && <ErrorNotice error={commandsError} onRetry={() => void refetchCommands()} />}
          <RowGroup label={t("devices.sections.settings")}>
            <FrequencySetting device={device} />
            <ThresholdSetting device={device} />
            <SosContactsSetting device={device} />
          </RowGroup>
          <RowGroup label={t("devices.sections.links")}>
            <Row
              icon="map-outline"
              title={t("devices.links.map")}
              onPress={() => navigation.popTo("Tabs", { screen: "Map", params: { deviceId } })}
            />
            {LINKS.map(({ screen, icon }) => (
              <Row
                key={screen}
                icon={icon}
                title={t(`devices.links.${screen}`)}
                onPress={() => navigation.navigate(screen, { deviceId })}
              />
            ))}
          </RowGroup>
          <RowGroup label={t("devices.sections.tracker")}>
            <Row title={t("devices.form.simNumber")} value={formatPhoneNumber(device.simNumber)} />
            {!!device.imei && <Row title={t("devices.form.imei")} value={device.imei} />}
          </RowGroup>
          <RowGroup>
            <RemovalRow device={device} removal={removal} />
          </RowGroup>
        </Screen>
      )}
    </DeviceGuard>
  );
}
