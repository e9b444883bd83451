import type { AlertEvent } from "@hereabouts/contract";

type EmergencyKey = Pick<AlertEvent, "deviceId"> & Partial<Pick<AlertEvent, "type">>;

/** The open alerts of one device and type, such as repeated SOS presses, are one emergency. */
export function isSameEmergency(first: EmergencyKey, second: EmergencyKey): boolean {
  return first.deviceId === second.deviceId && first.type === second.type;
}

/** Returns one alert of each emergency that is not among `displayedAlerts`, starting after the displayed one. */
export function listOtherEmergencies(pinnedAlerts: AlertEvent[], displayedAlerts: AlertEvent[]): AlertEvent[] {
  const alerts = pinnedAlerts.filter((alert) => alert === pinnedAlerts.find((other) => isSameEmergency(alert, other)));
  const index = alerts.findIndex((alert) => displayedAlerts.includes(alert));
  return index < 0 ? alerts : [...alerts.slice(index + 1), ...alerts.slice(0, index)];
}
