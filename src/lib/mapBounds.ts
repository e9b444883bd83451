import type { MapBounds } from "@/services/mapComponents";
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Coordinates } from "@hereabouts/contract";

/** The latitude limit of the Web Mercator projection. */
const MAX_LATITUDE = 85;
export const WORLD_BOUNDS: MapBounds = { south: -50, north: 70, west: -80, east: 60 };

function clampLatitude(lat: number): number {
  return Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
}

/** Returns the narrowest longitude range that contains `longitudes`: the complement of their widest gap. */
function getLongitudeRange(longitudes: number[]): Pick<MapBounds, "west" | "east"> {
  const sortedLongitudes = [...longitudes].sort((first, second) => first - second);
  let range = { west: Math.min(...longitudes), east: Math.max(...longitudes) };
  sortedLongitudes.forEach((west, index) => {
    const east = (sortedLongitudes[index - 1] ?? Infinity) + 360;
    if (east - west < range.east - range.west) range = { west, east };
  });
  return range;
}

/** Returns `bounds` with the given degrees added on each side. */
export function expandBounds(bounds: MapBounds, latMargin: number, lngMargin: number): MapBounds {
  const lngShift = bounds.west - lngMargin < -180 ? 360 : 0;
  return {
    south: clampLatitude(bounds.south - latMargin),
    north: clampLatitude(bounds.north + latMargin),
    west: bounds.west - lngMargin + lngShift,
    east: bounds.east + lngMargin + lngShift,
  };
}

/** Returns the bounds that contain `positions` with `marginM` on each side, or a view of the world without positions. */
export function getMapBounds(positions: Coordinates[], marginM: number): MapBounds {
  if (positions.length === 0) return WORLD_BOUNDS;
  const latitudes = positions.map(({ lat }) => clampLatitude(lat));
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const latMargin = marginM / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  const lngMargin = latMargin / Math.cos(clampLatitude(Math.max(-south, north) + latMargin) * RADIANS_PER_DEGREE);
  return expandBounds({ south, north, ...getLongitudeRange(positions.map(({ lng }) => lng)) }, latMargin, lngMargin);
}

export function containsPosition({ south, north, west, east }: MapBounds, position: Coordinates): boolean {
  const lat = clampLatitude(position.lat);
  return lat >= south && lat <= north && position.lng + (position.lng < west ? 360 : 0) <= east;
}
