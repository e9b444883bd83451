import { OpenInMapsAction } from "@/features/devices/actions/OpenInMapsAction";
import { getMapBounds } from "@/lib/mapBounds";
import type { MapHandle } from "@/services/mapComponents";
import { usePlatformServices } from "@/services/PlatformServices";
import { sizes, spacing, useTheme } from "@/theme";
import { Button } from "@/ui";
import { PositionMarker } from "@/ui/PositionMarker";
import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { EmergencyPositions } from "../emergencyPositions";

const MIN_MARGIN_M = 120;
const MAP_PADDING = { top: sizes.touchTarget, bottom: 0 };

export function EmergencyMap({ newest, first }: EmergencyPositions): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { MapView, MapCircle } = usePlatformServices().map;
  const mapRef = useRef<MapHandle>(null);
  const bounds = getMapBounds(first ? [first, newest] : [newest], Math.max(MIN_MARGIN_M, newest.accuracyM));
  const { south, north, west, east } = bounds;
  useEffect(() => mapRef.current?.fitBounds({ south, north, west, east }), [south, north, west, east]);
  return (
    <>
      <MapView
        padding={MAP_PADDING}
        ref={mapRef}
        accessibilityLabel={t("alerts.emergency.map")}
        initialBounds={bounds}
        isInteractive={false}
      >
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
      <OpenInMapsAction position={newest}>
        {(props) => <Button {...props} variant="secondary" size="small" style={styles.button} />}
      </OpenInMapsAction>
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: "flex-end", margin: spacing.sm } });
