import { i18n } from "@/i18n";
import { formatDayAndTime } from "@/i18n/format";
import type { StackParamList } from "@/lib/navigation";
import type { IconName } from "@/ui";
import { isEmergencyType, MINUTE_MS, type AlertEvent, type AlertType } from "@hereabouts/contract";

/** An alert that arrived at least this long after its event shows both times. */
const MIN_DISPLAYED_DELAY_MS = 2 * MINUTE_MS;

export const ALERT_ICONS: Record<AlertType, IconName> = {
  sos: "alert-circle",
  fall: "body",
  fenceExit: "walk",
  fenceEnter: "home",
  reportTimeout: "cloud-offline",
  lowBattery: "battery-dead",
};

export function getAlertTitle({ type, deviceName, fenceName }: AlertEvent): string {
  return i18n.t(`alerts.titles.${type}`, { name: deviceName, fence: fenceName ?? "" });
}

/** Returns the text with the arrival time of a late alert, or null for a punctual one. */
export function getLateArrivalText({ ts, receivedAt }: AlertEvent, nowMs: number): string | null {
  if (Date.parse(receivedAt) - Date.parse(ts) < MIN_DISPLAYED_DELAY_MS) return null;
  return i18n.t("alerts.details.receivedLate", { time: formatDayAndTime(receivedAt, nowMs) });
}

/** Classifies the user who acknowledged `alert`, relative to the signed-in `userId`. */
export function getResponderKind(alert: AlertEvent, userId: string | undefined): "self" | "member" | "formerMember" {
  if (alert.ackBy === userId) return "self";
  return alert.ackByEmail ? "member" : "formerMember";
}

/** Returns the lines that follow the title of `alert` in the feed. */
export function getAlertDetails(alert: AlertEvent, userId: string | undefined, nowMs: number): string[] {
  const { type, lastSeenAt, batteryPct, fenceName, ackByEmail } = alert;
  const isReportTimeout = type === "reportTimeout";
  return [
    lastSeenAt && i18n.t("alerts.details.lastHeard", { time: formatDayAndTime(lastSeenAt, nowMs) }),
    (isReportTimeout || type === "lowBattery") &&
      batteryPct !== null &&
      i18n.t("alerts.details.battery", { value: String(batteryPct) }),
    isReportTimeout &&
      (fenceName ? i18n.t("alerts.details.insideFence", { fence: fenceName }) : i18n.t("alerts.details.outsideFences")),
    getLateArrivalText(alert, nowMs),
    alert.ackAt && i18n.t(`alerts.acknowledgedBy.${getResponderKind(alert, userId)}`, { email: ackByEmail ?? "" }),
  ].filter((line) => typeof line === "string");
}

export function getEmergencyParams(alert: { id: string; deviceId: string; type: string }): StackParamList["Emergency"] {
  return { alertId: alert.id, deviceId: alert.deviceId, type: isEmergencyType(alert.type) ? alert.type : undefined };
}
