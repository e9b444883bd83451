import { HOUR_MS, MINUTE_MS, SECOND_MS, type Clock, type Coordinates } from "@hereabouts/contract";
import type { GatewayPorts, ProtocolName } from "@hereabouts/gateway/createGateway";
import type { SimulatedFix } from "../simulator/trackerCodec";
import { TrackerSimulator } from "../simulator/TrackerSimulator";
import type { StreetNetwork } from "../streets/StreetNetwork";
import type { ClaimedDevice } from "./claimedDevices";
import { DISCHARGE_PCT_PER_HOUR, measureFix, measureHeartRate, STEP_LENGTH_M } from "./sensors";
import { Walker } from "./Walker";

export interface TrackerProfile {
  imei: string;
  protocol: ProtocolName;
  firmware: string;
  home: Coordinates;
  /** The destination of travelTo("away"); at least 600 m from `home`. */
  away: Coordinates;
  isRoaming: boolean;
  restingHeartRate: number;
}

export const TICK_INTERVAL_SEC = 1;
const TRAVEL_DURATION_SEC = 30;
const HEALTH_INTERVAL_MS = MINUTE_MS;
/** The interval before the first setInterval command. It is short, so that a new claim soon has a fix. */
const FACTORY_INTERVAL_SEC = 5;

/** A simulated tracker on a wearer: adds movement, report timers, battery discharge and steps to TrackerSimulator. */
export class FleetTracker {
  readonly simulator: TrackerSimulator;
  readonly walker: Walker;
  private clockLagMs = 0;
  private lastFixTimeMs = -Infinity;
  private lastHealthTimeMs = -Infinity;
  private unreportedStepCount = 0;
  private elapsedSec = 0;
  private readonly scheduledFixTimesSec = new Set<number>();

  /** Continues from the last reported state of `device`, if the tracker is claimed. */
  constructor(
    readonly profile: TrackerProfile,
    device: ClaimedDevice | undefined,
    private readonly context: { clock: Clock; gatewayPorts: GatewayPorts; streets: StreetNetwork },
  ) {
    const { clock, gatewayPorts, streets } = context;
    this.walker = new Walker(device?.position ?? profile.home, { ...profile, streets, getRandom: Math.random });
    this.simulator = new TrackerSimulator({
      ...profile,
      port: gatewayPorts[profile.protocol],
      clock: { getNow: () => new Date(clock.getNow().getTime() - this.clockLagMs) },
      batteryPct: device?.batteryPct ?? undefined,
    });
    this.simulator.updateIntervalSec = device?.updateIntervalSec ?? FACTORY_INTERVAL_SEC;
    this.simulator.sosContacts = device?.sosContacts ?? [];
    this.simulator.on("connected", () => this.sendFix());
  }

  measureFix(): SimulatedFix {
    return measureFix(this.walker.position, this.walker.speedMps, Math.random);
  }

  /**
   * Sends an extra fix after `delaySec`. Frames are dated in whole seconds, so the default delay makes it newer than
   * every earlier report.
   */
  scheduleFix(delaySec = 2 * TICK_INTERVAL_SEC): void {
    this.scheduledFixTimesSec.add(this.elapsedSec + delaySec);
  }

  /** Sends an SOS that is dated `delayMs` in the past. */
  sendDelayedSos(delayMs: number): void {
    this.clockLagMs = delayMs;
    this.simulator.sendSos(this.measureFix());
    this.clockLagMs = 0;
  }

  /** Travels for TRAVEL_DURATION_SEC and sends a fix on arrival, regardless of the update interval. */
  travelTo(destination: "home" | "away"): void {
    this.walker.travelTo(this.profile[destination], TRAVEL_DURATION_SEC);
    this.scheduleFix(TRAVEL_DURATION_SEC);
  }

  /** Simulates TICK_INTERVAL_SEC and sends the reports that are due at the clock's time. */
  runTick(): void {
    const { simulator, walker } = this;
    walker.advanceBy(TICK_INTERVAL_SEC);
    simulator.position = this.measureFix();
    this.unreportedStepCount += (walker.speedMps * TICK_INTERVAL_SEC) / STEP_LENGTH_M;
    simulator.batteryPct -= (DISCHARGE_PCT_PER_HOUR * TICK_INTERVAL_SEC * SECOND_MS) / HOUR_MS;
    if (simulator.batteryPct <= 0) simulator.batteryPct = 100;
    this.elapsedSec += TICK_INTERVAL_SEC;

    const nowMs = this.context.clock.getNow().getTime();
    const fixAgeSec = Math.round((nowMs - this.lastFixTimeMs) / SECOND_MS);
    if (this.scheduledFixTimesSec.delete(this.elapsedSec) || fixAgeSec >= simulator.updateIntervalSec) this.sendFix();
    if (nowMs - this.lastHealthTimeMs >= HEALTH_INTERVAL_MS) {
      simulator.sendSteps(Math.round(this.unreportedStepCount));
      simulator.sendHeartRate(measureHeartRate(this.profile.restingHeartRate, walker.speedMps > 0, Math.random));
      this.unreportedStepCount = 0;
      this.lastHealthTimeMs = nowMs;
    }
  }

  private sendFix(): void {
    this.lastFixTimeMs = this.context.clock.getNow().getTime();
    this.simulator.sendFix(this.measureFix());
  }
}
