import { useAgeText } from "@/i18n/timeHooks";
import { Text } from "@/ui";
import type { AlertEvent, EmergencyAlertType } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

/** The number of `alerts` in one emergency, with the ages of the oldest and the newest. */
export function AlarmCount({ type, alerts }: { type: EmergencyAlertType; alerts: AlertEvent[] }): ReactNode {
  const { t } = useTranslation();
  const timestamps = alerts.map(({ ts }) => ts).sort();
  const firstAge = useAgeText(timestamps[0]) ?? "";
  const lastAge = useAgeText(timestamps.at(-1)) ?? "";
  return <Text>{t(`alerts.emergency.alarmCount.${type}`, { total: String(alerts.length), firstAge, lastAge })}</Text>;
}
