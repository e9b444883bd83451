import { getDestination, getDistanceM, type Coordinates } from "@hereabouts/contract";
import type { Route } from "../streets/Route";
import type { StreetNetwork } from "../streets/StreetNetwork";
import { WALKING_SPEED_MPS, type RandomSource } from "./sensors";

export interface WalkerOptions {
  streets: StreetNetwork;
  home: Coordinates;
  /** Whether the wearer keeps walking near `home` instead of resting there. */
  isRoaming: boolean;
  getRandom: RandomSource;
}

/** Maximum distance from home without travelTo. */
export const ROAMING_RADIUS_M = 180;

/** Moves a position along the streets. From outside ROAMING_RADIUS_M it walks home first. */
export class Walker {
  private trip?: { route: Route; speedMps: number; distanceM: number };
  private isStayingAtDestination = false;

  constructor(
    public position: Coordinates,
    private readonly options: WalkerOptions,
  ) {}

  get speedMps(): number {
    return this.trip?.speedMps ?? 0;
  }

  /** Moves to `destination` within `durationSec`, and stays there unless it is `home`. */
  travelTo(destination: Coordinates, durationSec: number): void {
    const route = this.options.streets.findRoute(this.position, destination);
    this.trip = { route, speedMps: Math.max(WALKING_SPEED_MPS, route.lengthM / durationSec), distanceM: 0 };
    this.isStayingAtDestination = destination !== this.options.home;
  }

  advanceBy(durationSec: number): void {
    const trip = (this.trip ??= this.planTrip());
    if (!trip) return;
    trip.distanceM += trip.speedMps * durationSec;
    this.position = trip.route.getPositionAt(trip.distanceM);
    if (trip.distanceM >= trip.route.lengthM) this.trip = undefined;
  }

  private planTrip(): Walker["trip"] {
    const route = this.isStayingAtDestination ? undefined : this.selectRoute();
    return route && { route, speedMps: WALKING_SPEED_MPS, distanceM: 0 };
  }

  private selectRoute(): Route | undefined {
    const { streets, home, isRoaming, getRandom } = this.options;
    const isNearHome = (position: Coordinates): boolean => getDistanceM(home, position) <= ROAMING_RADIUS_M;
    if (!isNearHome(this.position)) return streets.findRoute(this.position, home);
    if (!isRoaming) return undefined;
    const route = streets.findRoute(this.position, getDestination(home, 0.7 * ROAMING_RADIUS_M, 360 * getRandom()));
    return route.points.every(isNearHome) ? route : undefined;
  }
}
