import type { MapBounds } from "@/services/mapComponents";
import { wrapLongitude, type Coordinates } from "@hereabouts/contract";
import type { LatLng, Region } from "react-native-maps";

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: wrapLongitude(lng) };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

function interpolateDiagonal({ south, north, west, east }: MapBounds, fraction: number): LatLng {
  return convertToLatLng({ lat: south + fraction * (north - south), lng: west + fraction * (east - west) });
}

export function convertToRegion(bounds: MapBounds): Region {
  const { south, north, west, east } = bounds;
  return { ...interpolateDiagonal(bounds, 0.5), latitudeDelta: north - south, longitudeDelta: east - west };
}

/** Google extends bounds in the shorter direction, so two corners alone cannot span more than 180 degrees. */
export function getDiagonalPoints(bounds: MapBounds): LatLng[] {
  return [0, 0.25, 0.5, 0.75, 1].map((fraction) => interpolateDiagonal(bounds, fraction));
}
