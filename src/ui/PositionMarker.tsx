import type { MapMarkerProps } from "@/services/mapComponents";
import { usePlatformServices } from "@/services/PlatformServices";
import { createStyleHook, radii, sizes, spacing, useTheme, type ColorRole } from "@/theme";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./Icon";

const RING_WIDTH = 3;

interface PositionMarkerProps extends Pick<
  MapMarkerProps,
  "position" | "accessibilityLabel" | "zIndex" | "isAnimated" | "onDrag"
> {
  color?: ColorRole;
  icon?: IconName;
}

/** A dot on the map. With `icon` it has the size of a touch target. */
export function PositionMarker({ color = "accent", icon, ...markerProps }: PositionMarkerProps): ReactNode {
  const { MapMarker } = usePlatformServices().map;
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  const size = icon ? sizes.touchTarget : spacing.xl;
  return (
    <MapMarker {...markerProps} width={size} height={size} anchor="center" contentKey={`${backgroundColor}/${icon}`}>
      <View style={[styles.dot, { backgroundColor }]}>{icon && <Icon name={icon} color="onInk" />}</View>
    </MapMarker>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dot: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: RING_WIDTH,
    borderColor: colors.thumb,
  },
}));
