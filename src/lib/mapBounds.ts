import type { MapBounds } from "@/services/mapComponents";
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Coordinates } from "@hereabouts/contract";

/** The latitude limit of the Web Mercator projection. */
const MAX_LATITUDE = 85;
const WORLD_BOUNDS: MapBounds = { south: -50, north: 70, west: -80, east: 60 };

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

/** Returns the bounds that contain `positions` with `marginM` on each side, or a view of the world without positions. */
export function getMapBounds(positions: Coordinates[], marginM: number): MapBounds {
  if (positions.length === 0) return WORLD_BOUNDS;
  const latitudes = positions.map(({ lat }) => clampLatitude(lat));
  const latMargin = marginM / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  const south = clampLatitude(Math.min(...latitudes) - latMargin);
  const north = clampLatitude(Math.max(...latitudes) + latMargin);
  const lngMargin = latMargin / Math.cos(Math.max(-south, north) * RADIANS_PER_DEGREE);
  const { west, east } = getLongitudeRange(positions.map(({ lng }) => lng));
  const lngShift = west - lngMargin < -180 ? 360 : 0;
  return { south, north, west: west - lngMargin + lngShift, east: east + lngMargin + lngShift };
}
