import type { MapCircleProps, MapPolylineProps } from "@/services/mapComponents";
import { getDistanceM } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { PixelRatio, Platform } from "react-native";
import { Circle, Polyline } from "react-native-maps";
import { convertToLatLng } from "./coordinates";

const IOS_DASH_COUNT = 12;

/** Returns the length of a dash or gap, which Android measures in pixels and iOS in metres. */
function getDashLength({ positions, width }: MapPolylineProps): number {
  if (Platform.OS === "android") return PixelRatio.getPixelSizeForLayoutSize(2 * width);
  const lengthM = positions.reduce((sum, end, index) => sum + getDistanceM(positions[index - 1] ?? end, end), 0);
  return Math.max(1, lengthM / (2 * IOS_DASH_COUNT - 1));
}

export function GoogleCircle({ center, radiusM, strokeColor, strokeWidth, fillColor }: MapCircleProps): ReactNode {
  return (
    <Circle
      center={convertToLatLng(center)}
      radius={radiusM}
      strokeColor={strokeColor}
      // Android converts the width of a polyline to pixels, but not that of a circle.
      strokeWidth={Platform.OS === "android" ? PixelRatio.getPixelSizeForLayoutSize(strokeWidth) : strokeWidth}
      fillColor={fillColor ?? "transparent"}
    />
  );
}

export function GooglePolyline(props: MapPolylineProps): ReactNode {
  const { positions, color, width, isDashed } = props;
  const dashLength = isDashed ? getDashLength(props) : null;
  // iOS keeps the previous path when it receives an empty one.
  if (positions.length < 2) return null;
  return (
    <Polyline
      // Neither platform removes a dash pattern from an existing line.
      key={String(isDashed)}
      coordinates={positions.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={dashLength ? [dashLength, dashLength] : undefined}
    />
  );
}
