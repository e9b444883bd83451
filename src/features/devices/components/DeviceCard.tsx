import { useAgeText } from "@/i18n/timeHooks";
import { useDevice } from "@/stores/deviceStore";
import { spacing } from "@/theme";
import { Badge, Card, Figure, Inline, Text } from "@/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BatteryIcon, getBatteryLevel } from "./BatteryIcon";
import { DeviceAvatar } from "./DeviceAvatar";
import { StatusBadge } from "./StatusBadge";

/** Subscribes to its own device, so that a fix re-renders no other card. */
export function DeviceCard({ deviceId }: { deviceId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice(deviceId);
  const age = useAgeText(device?.lastFix?.ts);
  if (!device) return null;
  return (
    <Card onPress={() => navigation.navigate("DeviceDetails", { deviceId })}>
      <View style={styles.identity}>
        <DeviceAvatar device={device} />
        <View style={styles.titles}>
          <Text variant="rowTitle" numberOfLines={2}>
            {device.name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {age ? t("devices.list.positionAge", { age }) : t("devices.waitingForFirstPosition")}
          </Text>
        </View>
      </View>
      <Inline>
        <StatusBadge device={device} />
        <Badge label={t(`devices.roles.${device.role}`)} />
        {device.batteryPct !== null && (
          <Inline
            role="img"
            aria-label={t("devices.list.battery", { count: device.batteryPct })}
            style={styles.battery}
          >
            <BatteryIcon device={device} />
            <Figure
              value={String(device.batteryPct)}
              unit="%"
              color={getBatteryLevel(device) === "low" ? "danger" : "text"}
            />
          </Inline>
        )}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
  battery: { marginLeft: "auto" },
});
