import type { MapColors } from "@/services/mapColors";
import type { MapStyleElement } from "react-native-maps";

export function createMapStyle(colors: MapColors): MapStyleElement[] {
  const colorsByFeatureType = {
    all: colors.land,
    "poi.park": colors.park,
    water: colors.water,
    road: colors.road,
    "road.arterial": colors.majorRoad,
    "road.highway": colors.majorRoad,
    "transit.line": colors.building,
  };
  return [
    ...Object.entries(colorsByFeatureType).map(([featureType, color]) => ({
      featureType,
      elementType: "geometry.fill",
      stylers: [{ color }],
    })),
    { elementType: "geometry.stroke", stylers: [{ color: colors.building }] },
    { elementType: "labels.text.fill", stylers: [{ color: colors.label }] },
    { elementType: "labels.text.stroke", stylers: [{ color: colors.land }] },
    { elementType: "labels.icon", stylers: [{ saturation: -100 }] },
  ];
}
