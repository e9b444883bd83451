import type { StreamEvent } from "@hereabouts/contract";
import type { ServerContext } from "../context";
import { getDeviceViews, listAccessibleDeviceIds } from "./accessQueries";
import { decodePayload, RECORD_TAGS, type ChangeRecord } from "./changeEncoding";
import { MultiMap } from "./MultiMap";
import { StateMessage } from "./StateMessage";
import type { StreamConnection } from "./StreamConnection";

/**
 * Routes committed changes to the connections of this server.
 *
 * PostgreSQL delivers notifications in commit order, and the records of one device are applied in that order: while
 * a record waits for an access lookup, the later ones are queued. An event that was committed after a membership
 * change is therefore routed by the changed memberships. Other devices are not delayed.
 */
export class StreamHub {
  private readonly connectionsBySessionId = new MultiMap<string, StreamConnection>();
  private readonly connectionsByUserId = new MultiMap<string, StreamConnection>();
  private readonly connectionsByDeviceId = new MultiMap<string, StreamConnection>();
  private readonly deviceIdsByConnection = new MultiMap<StreamConnection, string>();
  /** Connections that have not received `ready`. "outdated": a membership changed during the running lookup. */
  private readonly initialLookups = new Map<StreamConnection, "current" | "outdated">();
  private readonly queuesByDeviceId = new Map<string, ChangeRecord[]>();

  constructor(private readonly context: ServerContext) {}

  /** Subscribes `connection` to the devices of its user, then sends `ready`. */
  async addConnection(connection: StreamConnection): Promise<void> {
    if (!connection.isOpen) return;
    const { session } = connection;
    // Registration precedes the lookup, so every change is either visible to the lookup or notified afterwards.
    this.connectionsBySessionId.add(session.id, connection);
    this.connectionsByUserId.add(session.userId, connection);
    connection.webSocket.once("close", () => this.removeConnection(connection));
    let deviceIds: string[] | null;
    do {
      this.initialLookups.set(connection, "current");
      deviceIds = await listAccessibleDeviceIds(this.context.db, session);
    } while (this.initialLookups.get(connection) === "outdated");
    if (!connection.isOpen) return;
    if (!deviceIds) return connection.close("unauthenticated");
    this.initialLookups.delete(connection);
    for (const deviceId of deviceIds) this.addSubscription(connection, deviceId);
    connection.sendEvent({ type: "ready" });
  }

  dispatchPayload(payload: string): void {
    for (const record of decodePayload(payload)) this.dispatchRecord(record);
  }

  sendHeartbeats(): void {
    const event: StreamEvent = { type: "heartbeat", serverTime: this.context.clock.getNow().toISOString() };
    const message = JSON.stringify(event);
    for (const connection of this.connectionsBySessionId.values()) {
      if (!this.initialLookups.has(connection)) connection.sendMessage(message);
    }
  }

  pingPeers(): void {
    for (const connection of this.connectionsBySessionId.values()) connection.pingPeer();
  }

  /** Closes every connection with a transient code, so that its client reconnects and refetches. */
  resetConnections(): void {
    for (const connection of this.connectionsBySessionId.values()) connection.close("tryAgainLater");
  }

  private dispatchRecord(record: ChangeRecord): void {
    const { tag, id, body } = record;
    const queue = this.queuesByDeviceId.get(id);
    if (queue) return void queue.push(record);
    const subscribers = this.connectionsByDeviceId.get(id);
    switch (tag) {
      case RECORD_TAGS.deviceState: {
        if (subscribers.size === 0) return;
        const message = new StateMessage(record);
        return subscribers.forEach((connection) => connection.queueState(id, message));
      }
      case RECORD_TAGS.event:
        return subscribers.forEach((connection) => connection.sendMessage(body));
      case RECORD_TAGS.deviceChanged:
        return this.refreshAccess(id, [...subscribers]);
      case RECORD_TAGS.membershipsChanged:
        return this.applyMembershipChange(id, body.split(","));
      case RECORD_TAGS.sessionEnded:
        return this.connectionsBySessionId.get(id).forEach((connection) => connection.close("unauthenticated"));
    }
  }

  private applyMembershipChange(deviceId: string, userIds: string[]): void {
    const readyConnections: StreamConnection[] = [];
    for (const connection of userIds.flatMap((userId) => [...this.connectionsByUserId.get(userId)])) {
      if (this.initialLookups.has(connection)) this.initialLookups.set(connection, "outdated");
      else readyConnections.push(connection);
    }
    this.refreshAccess(deviceId, readyConnections);
    const event: StreamEvent = { type: "members", deviceId };
    this.dispatchRecord({ tag: RECORD_TAGS.event, id: deviceId, body: JSON.stringify(event) });
  }

  /** Starts sendDeviceViews and queues the records of `deviceId` until it ends. */
  private refreshAccess(deviceId: string, connections: StreamConnection[]): void {
    if (connections.length === 0) return;
    const queue: ChangeRecord[] = [];
    this.queuesByDeviceId.set(deviceId, queue);
    this.context.backgroundTasks.startTask("sendDeviceViews", async () => {
      try {
        await this.sendDeviceViews(deviceId, connections);
      } catch (error) {
        for (const connection of connections) connection.close("tryAgainLater");
        throw error;
      } finally {
        this.queuesByDeviceId.delete(deviceId);
        for (const record of queue) this.dispatchRecord(record);
      }
    });
  }

  private async sendDeviceViews(deviceId: string, connections: StreamConnection[]): Promise<void> {
    const sessions = connections.map((connection) => connection.session);
    const devicesBySessionId = await getDeviceViews(this.context, deviceId, sessions);
    for (const connection of connections.filter(({ isOpen }) => isOpen)) {
      const device = devicesBySessionId.get(connection.session.id);
      if (device === undefined) {
        connection.close("unauthenticated");
      } else if (device === null) {
        this.removeSubscription(connection, deviceId);
        connection.sendEvent({ type: "deviceRemoved", deviceId });
      } else {
        this.addSubscription(connection, device.id);
        connection.sendEvent({ type: "device", device });
      }
    }
  }

  private addSubscription(connection: StreamConnection, deviceId: string): void {
    this.connectionsByDeviceId.add(deviceId, connection);
    this.deviceIdsByConnection.add(connection, deviceId);
  }

  private removeSubscription(connection: StreamConnection, deviceId: string): void {
    this.connectionsByDeviceId.delete(deviceId, connection);
    this.deviceIdsByConnection.delete(connection, deviceId);
  }

  private removeConnection(connection: StreamConnection): void {
    this.connectionsBySessionId.delete(connection.session.id, connection);
    this.connectionsByUserId.delete(connection.session.userId, connection);
    this.initialLookups.delete(connection);
    for (const deviceId of this.deviceIdsByConnection.get(connection)) this.removeSubscription(connection, deviceId);
  }
}
