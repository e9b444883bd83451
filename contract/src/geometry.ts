export interface Coordinates {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the haversine distance between `start` and `end`. */
export function getDistanceM(start: Coordinates, end: Coordinates): number {
  const latSine = Math.sin(((end.lat - start.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((end.lng - start.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(start.lat * RADIANS_PER_DEGREE) * Math.cos(end.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latSine ** 2 + cosineProduct * lngSine ** 2)));
}

/** Returns the equivalent of `lng` in [-180, 180]. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** Returns the position `distanceM` from `start` along the great circle with initial bearing `bearingDeg`. */
export function getDestination(start: Coordinates, distanceM: number, bearingDeg: number): Coordinates {
  const angle = distanceM / EARTH_RADIUS_M;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const startLat = start.lat * RADIANS_PER_DEGREE;
  const endLatSine = Math.sin(startLat) * Math.cos(angle) + Math.cos(startLat) * Math.sin(angle) * Math.cos(bearing);
  const lngDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(startLat),
    Math.cos(angle) - Math.sin(startLat) * endLatSine,
  );
  return {
    lat: Math.asin(endLatSine) / RADIANS_PER_DEGREE,
    lng: wrapLongitude(start.lng + lngDelta / RADIANS_PER_DEGREE),
  };
}
