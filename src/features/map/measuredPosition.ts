import type { Fix } from "@hereabouts/contract";

export type MeasuredPosition = Pick<Fix, "lat" | "lng" | "accuracyM">;
