import { RADIANS_PER_DEGREE, type Coordinates } from "@hereabouts/contract";

/** An Earth-centred vector. Unlike coordinates, it can be interpolated and averaged at longitude 180 and the poles. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function convertToUnitVector({ lat, lng }: Coordinates): Vector {
  const axisDistance = Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: axisDistance * Math.cos(lng * RADIANS_PER_DEGREE),
    y: axisDistance * Math.sin(lng * RADIANS_PER_DEGREE),
    z: Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

/** Accepts a vector of any length. */
export function convertToCoordinates({ x, y, z }: Vector): Coordinates {
  return { lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE, lng: Math.atan2(y, x) / RADIANS_PER_DEGREE };
}
