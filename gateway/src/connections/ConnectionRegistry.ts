import type { GatewayCommand, Tracker } from "@hereabouts/contract";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { isImei } from "../protocols/protocol";

const VISITS_PER_ITERATION = 200;

/** The part of a TrackerConnection that does not depend on its protocol. */
export interface Connection {
  readonly trackerId?: string;
  setPendingCommands(commands: GatewayCommand[], nowMs: number): void;
  checkDeadlines(nowMs: number): void;
  stopReading(): void;
  close(reason: string): void;
}

export class ConnectionRegistry {
  readonly connections = new Set<Connection>();
  private readonly connectionsByTrackerId = new Map<string | undefined, Connection>();

  addConnection(connection: Connection): void {
    this.connections.add(connection);
  }

  /** Closes the previous connection of `trackerId`. */
  bindTracker(trackerId: string, connection: Connection): void {
    this.connectionsByTrackerId.get(trackerId)?.close("replaced by a new connection");
    this.connectionsByTrackerId.set(trackerId, connection);
  }

  removeConnection(connection: Connection): void {
    this.connections.delete(connection);
    if (this.connectionsByTrackerId.get(connection.trackerId) === connection)
      this.connectionsByTrackerId.delete(connection.trackerId);
  }

  /** Yields between groups of connections, so that writing to a whole fleet does not delay an alarm. */
  async visitConnections(visit: (connection: Connection, nowMs: number) => void): Promise<void> {
    let visitCount = 0;
    for (const connection of this.connections) {
      visit(connection, performance.now());
      if (++visitCount % VISITS_PER_ITERATION === 0) await yieldToEventLoop();
    }
  }

  findConnection({ imei, protocolDeviceId }: Pick<Tracker, "imei" | "protocolDeviceId">): Connection | undefined {
    // A 15-digit id on the wire is always an IMEI, so a protocolDeviceId of that length would select another tracker.
    const shortIdConnection = isImei(protocolDeviceId) ? undefined : this.connectionsByTrackerId.get(protocolDeviceId);
    return this.connectionsByTrackerId.get(imei) ?? shortIdConnection;
  }
}
