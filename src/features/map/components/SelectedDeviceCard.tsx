import { CallAction } from "@/features/devices/actions/CallAction";
import { OpenInMapsAction } from "@/features/devices/actions/OpenInMapsAction";
import { BatteryIcon } from "@/features/devices/components/BatteryIcon";
import { DeviceAvatar } from "@/features/devices/components/DeviceAvatar";
import { StatusBadge } from "@/features/devices/components/StatusBadge";
import { formatDistance, formatNumber } from "@/i18n/format";
import { useAgeText } from "@/i18n/timeHooks";
import { useDevice } from "@/stores/deviceStore";
import { spacing } from "@/theme";
import { Badge, Inline, Text } from "@/ui";
import { MAX_FENCE_ACCURACY_M, type Device } from "@hereabouts/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getBatteryText } from "../batteryText";
import { ActionTile } from "./ActionTile";
import { MapCard, MapCardHeader } from "./MapCard";

function PositionDetails({ device: { lastFix, lastSeenAt } }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const fixAge = useAgeText(lastFix?.ts);
  const reportAge = useAgeText(lastSeenAt);
  return (
    <View>
      <Inline style={styles.details}>
        <Text variant="rowTitle">
          {fixAge ? t("devices.list.positionAge", { age: fixAge }) : t("devices.waitingForFirstPosition")}
        </Text>
        {lastFix && (
          <Text color="secondaryText">{t("map.accuracy", { distance: formatDistance(lastFix.accuracyM) })}</Text>
        )}
        {lastFix && lastFix.accuracyM > MAX_FENCE_ACCURACY_M && <Badge tone="warning" label={t("map.approximate")} />}
      </Inline>
      {reportAge && reportAge !== fixAge && <Text color="secondaryText">{t("map.lastHeard", { age: reportAge })}</Text>}
    </View>
  );
}

export function SelectedDeviceCard({ deviceId, onClose }: { deviceId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice(deviceId);
  if (!device) return null;
  return (
    <MapCard>
      <MapCardHeader title={device.name} leading={<DeviceAvatar device={device} />} onClose={onClose}>
        <Inline style={styles.details}>
          <StatusBadge device={device} />
          {device.batteryPct !== null && (
            <View accessible role="img" aria-label={getBatteryText(device.batteryPct)} style={styles.battery}>
              <BatteryIcon device={device} />
              <Text variant="label">{t("common.units.percent", { value: formatNumber(device.batteryPct) })}</Text>
            </View>
          )}
        </Inline>
      </MapCardHeader>
      <PositionDetails device={device} />
      <Inline style={styles.actions}>
        <CallAction device={device}>{(props) => <ActionTile {...props} isPrimary />}</CallAction>
        <OpenInMapsAction position={device.lastFix}>{(props) => <ActionTile {...props} />}</OpenInMapsAction>
        <ActionTile icon="time" label={t("map.history")} onPress={() => navigation.navigate("History", { deviceId })} />
        <ActionTile
          icon="options"
          label={t("map.details")}
          onPress={() => navigation.navigate("DeviceDetails", { deviceId })}
        />
      </Inline>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  details: { rowGap: spacing.xxs },
  battery: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  actions: { alignItems: "stretch" },
});
