import { fenceSettingsSchema, type Coordinates, type Fence, type FenceSettings } from "@hereabouts/contract";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { parseRadiusM } from "./radius";

const NEW_FENCE = { name: "", radiusM: 200, alertsOn: true, enterAlertsOn: false };

export const fenceFormSchema = fenceSettingsSchema
  .omit({ centerLat: true, centerLng: true })
  .extend({
    center: z.custom<Coordinates | null>().pipe(z.object({ lat: z.number(), lng: z.number() })),
    radiusM: z.string().transform(parseRadiusM).pipe(fenceSettingsSchema.shape.radiusM),
  })
  .transform(({ center, ...settings }): FenceSettings => ({
    ...settings,
    centerLat: center.lat,
    centerLng: center.lng,
  }));

type FenceFormValues = z.input<typeof fenceFormSchema>;
export type FenceForm = UseFormReturn<FenceFormValues, unknown, FenceSettings>;

export function getFenceCenter({ centerLat, centerLng }: Fence): Coordinates {
  return { lat: centerLat, lng: centerLng };
}

/** Returns the values of `fence`, or those of a new fence at `devicePosition`. */
export function getInitialValues(fence: Fence | undefined, devicePosition: Coordinates | null): FenceFormValues {
  const { name, radiusM, alertsOn, enterAlertsOn } = fence ?? NEW_FENCE;
  const center = fence ? getFenceCenter(fence) : devicePosition && { lat: devicePosition.lat, lng: devicePosition.lng };
  return { name, center, radiusM: String(radiusM), alertsOn, enterAlertsOn };
}
