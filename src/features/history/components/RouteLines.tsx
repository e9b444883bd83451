import { usePlatformServices } from "@/services/PlatformServices";
import { useTheme } from "@/theme";
import { Fragment, type ReactNode } from "react";
import type { Replay } from "../replay";
import { removeJitter, splitIntoRouteLines } from "../routeLines";

const LINE_WIDTH = 4;
const DASHED_LINE_WIDTH = 3;
const JITTER_ALPHA_HEX = "4d";

/** Draws movements solid, gaps dashed, and the jitter at stops as a tint, so that it hides neither streets nor walks. */
export function RouteLines({ replay: { track, movements } }: { replay: Replay }): ReactNode {
  const { MapPolyline } = usePlatformServices().map;
  const { colors } = useTheme();
  return splitIntoRouteLines(track).map(({ positions, isDashed }, index) =>
    isDashed ? (
      <MapPolyline key={index} positions={positions} color={colors.accent} width={DASHED_LINE_WIDTH} isDashed />
    ) : (
      <Fragment key={index}>
        <MapPolyline positions={positions} color={colors.accent + JITTER_ALPHA_HEX} width={LINE_WIDTH} />
        <MapPolyline positions={removeJitter(positions, movements)} color={colors.accent} width={LINE_WIDTH} />
      </Fragment>
    ),
  );
}
