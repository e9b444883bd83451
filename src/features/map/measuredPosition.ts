import type { AlertEvent, Fix } from "@hereabouts/contract";

export type MeasuredPosition = Pick<Fix, "lat" | "lng" | "accuracyM">;

export function getAlertPosition({ lat, lng, accuracyM }: AlertEvent): MeasuredPosition | null {
  return lat === null || lng === null ? null : { lat, lng, accuracyM: accuracyM ?? 0 };
}
