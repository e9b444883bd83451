import { SECOND_MS, type Clock } from "@hereabouts/contract";
import type { GatewayPorts } from "@hereabouts/gateway/createGateway";
import type { Database } from "@hereabouts/server/database/connection";
import type { StreetNetwork } from "../streets/StreetNetwork";
import { findClaimedDevice } from "./claimedDevices";
import { FleetTracker, TICK_INTERVAL_SEC, type TrackerProfile } from "./FleetTracker";

/** The simulated trackers that are connected to one gateway. */
export class Fleet {
  readonly trackers: FleetTracker[] = [];
  private readonly tickTimer = setInterval(() => {
    for (const tracker of this.trackers) tracker.runTick();
  }, TICK_INTERVAL_SEC * SECOND_MS);

  constructor(private readonly context: { db: Database; clock: Clock; gatewayPorts: GatewayPorts }) {}

  async startTrackers(profiles: TrackerProfile[], streets: StreetNetwork): Promise<void> {
    for (const profile of profiles) {
      const device = await findClaimedDevice(this.context.db, profile.imei);
      const tracker = new FleetTracker(profile, device, { ...this.context, streets });
      this.trackers.push(tracker);
      await tracker.simulator.connect();
    }
  }

  listConnectedImeis(): string[] {
    return this.trackers.filter(({ simulator }) => simulator.isConnected).map(({ profile }) => profile.imei);
  }

  close(): void {
    clearInterval(this.tickTimer);
    for (const { simulator } of this.trackers) simulator.disconnect();
  }
}
