import type { AlertEvent, Fix } from "@hereabouts/contract";

type TimedPosition = Pick<Fix, "lat" | "lng" | "accuracyM" | "ts">;

export interface EmergencyPositions {
  newest: TimedPosition;
  /** The time of `newest` relative to the alert. */
  recency: "lastKnown" | "atAlert" | "newer";
  /** The alert's own position, once a later fix has superseded it. */
  first: TimedPosition | null;
}

export function getAlertPosition({ lat, lng, accuracyM, positionTs }: AlertEvent): TimedPosition | null {
  if (lat === null || lng === null || accuracyM === null || positionTs === null) return null;
  return { lat, lng, accuracyM, ts: positionTs };
}

/** Returns the positions of the SOS view, or null if none is known. `alert` is undefined until it has loaded. */
export function getEmergencyPositions(alert: AlertEvent | undefined, lastFix: Fix | null): EmergencyPositions | null {
  if (!alert) return lastFix && { newest: lastFix, recency: "lastKnown", first: null };
  const alertPosition = getAlertPosition(alert);
  const isFixNewer = lastFix && (!alertPosition || Date.parse(lastFix.ts) > Date.parse(alertPosition.ts));
  const newest = isFixNewer ? lastFix : alertPosition;
  if (!newest) return null;
  const offsetMs = Date.parse(newest.ts) - Date.parse(alert.ts);
  // The alert's own fix can be dated after the alert, because simultaneous fixes are stored 1 ms apart.
  const recency = offsetMs < 0 ? "lastKnown" : offsetMs > 0 && isFixNewer ? "newer" : "atAlert";
  return { newest, recency, first: isFixNewer ? alertPosition : null };
}
