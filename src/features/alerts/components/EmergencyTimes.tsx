import { formatDayAndTime } from "@/i18n/format";
import { useAgeText, useTodayStartMs } from "@/i18n/timeHooks";
import { Text } from "@/ui";
import type { AlertEvent } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getLateArrivalText } from "../alertPresentation";

/** The time and age of `alert`, and its arrival time if it was late. */
export function EmergencyTimes({ alert }: { alert: AlertEvent }): ReactNode {
  const { t } = useTranslation();
  const todayStartMs = useTodayStartMs();
  const age = useAgeText(alert.ts) ?? "";
  const lateArrivalText = getLateArrivalText(alert, todayStartMs);
  return (
    <>
      <Text variant="rowTitle" color="secondaryText">
        {t("alerts.emergency.time", { time: formatDayAndTime(alert.ts, todayStartMs), age })}
      </Text>
      {!!lateArrivalText && <Text color="secondaryText">{lateArrivalText}</Text>}
    </>
  );
}
