import { getMapBounds } from "@/lib/mapBounds";
import type { MapBounds, MapHandle } from "@/services/mapComponents";
import { usePlatformServices } from "@/services/PlatformServices";
import { Card } from "@/ui";
import { PositionMarker } from "@/ui/PositionMarker";
import { getDestination, type Device, type Fence, type Fix } from "@hereabouts/contract";
import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getFenceCenter } from "../fenceForm";
import { FenceOutline } from "./FenceOutline";

function getOverviewBounds(fences: Fence[], fix: Fix | null): MapBounds {
  const extremePoints = fences.flatMap((fence) =>
    [0, 90, 180, 270].map((bearingDeg) => getDestination(getFenceCenter(fence), fence.radiusM, bearingDeg)),
  );
  return getMapBounds(extremePoints.concat(fix ?? []), 0);
}

/** A static map of `fences` and the position of `device`. */
export function FenceOverview({ device: { name, lastFix }, fences }: { device: Device; fences: Fence[] }): ReactNode {
  const { t } = useTranslation();
  const { MapView } = usePlatformServices().map;
  const mapRef = useRef<MapHandle>(null);
  const bounds = getOverviewBounds(fences, lastFix);
  useEffect(() => mapRef.current?.fitBounds(bounds), [bounds]);
  return (
    <Card style={styles.frame}>
      <MapView ref={mapRef} accessibilityLabel={t("fences.mapLabel")} initialBounds={bounds} isInteractive={false}>
        {fences.map((fence) => (
          <FenceOutline key={fence.id} fence={fence} />
        ))}
        {lastFix && <PositionMarker position={lastFix} color="ink" accessibilityLabel={name} isAnimated />}
      </MapView>
    </Card>
  );
}

const styles = StyleSheet.create({ frame: { aspectRatio: 16 / 9, overflow: "hidden", pointerEvents: "none" } });
