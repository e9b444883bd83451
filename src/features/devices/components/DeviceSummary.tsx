import { useAgeText } from "@/i18n/timeHooks";
import { spacing } from "@/theme";
import { Badge, Inline, RingGauge, SummaryCard, Text } from "@/ui";
import { MAX_FENCE_ACCURACY_M, type Device } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getBatteryLevel } from "./BatteryIcon";
import { DeviceAvatar } from "./DeviceAvatar";
import { StatusBadge } from "./StatusBadge";

function LabeledValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </View>
  );
}

export function DeviceSummary({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const { batteryPct, lastFix, voicePlan, firmware } = device;
  const fixAge = useAgeText(lastFix?.ts);
  const reportAge = useAgeText(device.lastSeenAt);
  const isBatteryLow = getBatteryLevel(device) === "low";
  const isApproximate = lastFix !== null && lastFix.accuracyM > MAX_FENCE_ACCURACY_M;
  return (
    <SummaryCard>
      <View style={styles.identity}>
        <DeviceAvatar device={device} />
        <Inline style={styles.badges}>
          <StatusBadge device={device} />
          <Badge
            icon={voicePlan ? "call" : "call-outline"}
            label={t(voicePlan ? "devices.summary.hasVoicePlan" : "devices.summary.noVoicePlan")}
          />
          {isApproximate && <Badge tone="warning" label={t("devices.summary.approximate")} />}
          {isBatteryLow && <Badge tone="danger" icon="battery-dead" label={t("devices.summary.lowBattery")} />}
        </Inline>
      </View>
      <Inline style={styles.figures}>
        <RingGauge
          fraction={(batteryPct ?? 0) / 100}
          value={batteryPct === null ? "–" : t("common.units.percent", { value: String(batteryPct) })}
          label={t("devices.summary.battery")}
          color={isBatteryLow ? "danger" : "accent"}
        />
        <View style={styles.ages}>
          <LabeledValue label={t("devices.summary.lastFix")} value={fixAge ?? t("devices.summary.noFix")} />
          {reportAge !== null && reportAge !== fixAge && (
            <LabeledValue label={t("devices.summary.lastSeen")} value={reportAge} />
          )}
        </View>
      </Inline>
      <Text variant="caption" color="secondaryText">
        {firmware ? t("devices.summary.firmware", { firmware }) : t("devices.summary.noFirmware")}
      </Text>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  badges: { flex: 1 },
  figures: { columnGap: spacing.page, rowGap: spacing.md },
  ages: { flexShrink: 1, gap: spacing.sm },
});
