import { getDistanceM, type Coordinates } from "@hereabouts/contract";

interface Segment {
  start: Coordinates;
  end: Coordinates;
  startDistanceM: number;
  lengthM: number;
}

/** A polyline that is addressed by the distance from its start. */
export class Route {
  readonly lengthM: number = 0;
  readonly end: Coordinates;
  private readonly segments: Segment[] = [];

  constructor(readonly points: Coordinates[]) {
    const [start] = points;
    if (!start) throw new RangeError("A Route requires at least one point");
    this.end = start;
    for (const point of points.slice(1)) {
      const lengthM = getDistanceM(this.end, point);
      this.segments.push({ start: this.end, end: point, startDistanceM: this.lengthM, lengthM });
      this.lengthM += lengthM;
      this.end = point;
    }
  }

  /** Returns `end` for a `distanceM` of lengthM or more. */
  getPositionAt(distanceM: number): Coordinates {
    const segment = this.segments.find(({ startDistanceM, lengthM }) => distanceM < startDistanceM + lengthM);
    if (!segment) return this.end;
    const { start, end, startDistanceM, lengthM } = segment;
    const fraction = (distanceM - startDistanceM) / lengthM;
    return { lat: start.lat + (end.lat - start.lat) * fraction, lng: start.lng + (end.lng - start.lng) * fraction };
  }
}
