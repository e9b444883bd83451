import { usePlatformServices } from "@/services/PlatformServices";
import { sizes, useTheme } from "@/theme";
import type { ReactNode } from "react";
import type { MeasuredPosition } from "../measuredPosition";

const FILL_ALPHA_HEX = "26";

/** The area in which `position` may lie. It is grey and filled, so that it cannot be mistaken for a fence. */
export function AccuracyCircle({ position }: { position: MeasuredPosition }): ReactNode {
  const { MapCircle } = usePlatformServices().map;
  const { colors } = useTheme();
  return (
    <MapCircle
      center={position}
      radiusM={position.accuracyM}
      strokeColor={colors.track}
      strokeWidth={sizes.outline}
      fillColor={colors.track + FILL_ALPHA_HEX}
    />
  );
}
