import { getMapBounds } from "@/lib/mapBounds";
import type { MapHandle } from "@/services/mapComponents";
import { usePlatformServices } from "@/services/PlatformServices";
import { spacing, summaryTheme, ThemeContext, useTheme } from "@/theme";
import { Badge } from "@/ui";
import { PositionMarker } from "@/ui/PositionMarker";
import type { Coordinates, Device } from "@hereabouts/contract";
import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FENCE_STROKE_WIDTH } from "./FenceOutline";

const MIN_MAP_HEIGHT = "40%";

interface FenceEditorMapProps {
  device: Device;
  /** null until the user places the fence of a device that has no position. */
  center: Coordinates | null;
  radiusM: number;
  onCenterChange: (center: Coordinates) => void;
}

export function FenceEditorMap({ device, center, radiusM, onCenterChange }: FenceEditorMapProps): ReactNode {
  const { t } = useTranslation();
  const { MapView, MapCircle } = usePlatformServices().map;
  const { colors } = useTheme();
  const mapRef = useRef<MapHandle>(null);
  // The zoom changes only when the radius doubles or halves, so that the slider visibly resizes the circle.
  const viewRadiusM = 2 ** Math.ceil(Math.log2(1.2 * radiusM));
  const bounds = getMapBounds(center ? [center] : [], viewRadiusM);
  const isPlaced = center !== null;
  const fitCircle = useEffectEvent(() => mapRef.current?.fitBounds(bounds));
  useEffect(() => {
    if (isPlaced) fitCircle();
  }, [isPlaced, viewRadiusM]);

  return (
    <View style={styles.frame}>
      <MapView
        ref={mapRef}
        accessibilityLabel={t("fences.editor.mapLabel")}
        initialBounds={bounds}
        onPress={onCenterChange}
      >
        {device.lastFix && <PositionMarker position={device.lastFix} color="ink" accessibilityLabel={device.name} />}
        {center && (
          <>
            <MapCircle
              center={center}
              radiusM={radiusM}
              strokeColor={colors.accent}
              strokeWidth={FENCE_STROKE_WIDTH}
              fillColor={colors.accentTint}
            />
            <PositionMarker
              position={center}
              icon="move"
              zIndex={1}
              accessibilityLabel={t("fences.editor.center")}
              onDrag={onCenterChange}
            />
          </>
        )}
      </MapView>
      <View style={styles.hint}>
        <ThemeContext value={summaryTheme}>
          <Badge label={t(isPlaced ? "fences.editor.moveHint" : "fences.editor.placeHint")} />
        </ThemeContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: MIN_MAP_HEIGHT },
  hint: { alignItems: "center", padding: spacing.sm, pointerEvents: "none" },
});
