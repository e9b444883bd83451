import { getMapBounds } from "@/lib/mapBounds";
import type { MapHandle } from "@/services/mapComponents";
import { usePlatformServices } from "@/services/PlatformServices";
import { sizes, useTheme } from "@/theme";
import { PositionMarker } from "@/ui/PositionMarker";
import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { EmergencyPositions } from "../emergencyPositions";

const MIN_MARGIN_M = 120;

export function EmergencyMap({ newest, first }: EmergencyPositions): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { MapView, MapCircle } = usePlatformServices().map;
  const mapRef = useRef<MapHandle>(null);
  const bounds = getMapBounds(first ? [first, newest] : [newest], Math.max(MIN_MARGIN_M, newest.accuracyM));
  const { south, north, west, east } = bounds;
  useEffect(() => mapRef.current?.fitBounds({ south, north, west, east }), [south, north, west, east]);
  return (
    <MapView ref={mapRef} accessibilityLabel={t("alerts.emergency.map")} initialBounds={bounds} isInteractive={false}>
      <MapCircle center={newest} radiusM={newest.accuracyM} strokeColor={colors.danger} strokeWidth={sizes.outline} />
      {first && (
        <PositionMarker position={first} color="track" accessibilityLabel={t("alerts.emergency.firstMarker")} />
      )}
      <PositionMarker
        position={newest}
        color="danger"
        icon="person"
        zIndex={1}
        isAnimated
        accessibilityLabel={t("alerts.emergency.newestMarker")}
      />
    </MapView>
  );
}
