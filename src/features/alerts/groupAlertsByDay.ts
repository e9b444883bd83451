import { isPinnedAlert, type AlertEvent } from "@hereabouts/contract";
import { startOfDay } from "date-fns/startOfDay";

interface AlertDay {
  startMs: number;
  alerts: AlertEvent[];
}

/** Groups the unpinned alerts by calendar day, newest first. */
export function groupAlertsByDay(alerts: AlertEvent[]): AlertDay[] {
  // The stream adds a late alert to the first page, and a later page can contain it again.
  const uniqueAlerts = [...new Map(alerts.map((alert) => [alert.id, alert])).values()];
  const days: AlertDay[] = [];
  for (const alert of uniqueAlerts.sort((first, second) => Date.parse(second.ts) - Date.parse(first.ts))) {
    if (isPinnedAlert(alert)) continue;
    const startMs = startOfDay(alert.ts).getTime();
    const day = days.at(-1);
    if (day?.startMs === startMs) day.alerts.push(alert);
    else days.push({ startMs, alerts: [alert] });
  }
  return days;
}
