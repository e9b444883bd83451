import type { AlertPage, Device, DeviceState, StreamEvent } from "@hereabouts/contract";
import { setTimeout as sleep } from "node:timers/promises";
import type { TestUser } from "../../src/testing/fixtures";
import { StreamClient } from "../../src/testing/streamClient";

const RECONNECT_DELAY_MS = 100;

/**
 * An open app: it reconnects its stream, refetches after each `ready` and applies events.
 * It never polls, so an event that the server loses without closing the stream stays missing.
 */
export class AppClient {
  readonly alertIds = new Set<string>();
  readonly lastFixTimesMsByDeviceId = new Map<string, number>();
  private stream?: StreamClient;
  private isClosed = false;

  constructor(private readonly user: TestUser) {
    void this.runConnectionLoop();
  }

  get isReady(): boolean {
    const { stream } = this;
    return stream !== undefined && stream.socket.readyState === stream.socket.OPEN && stream.events.length > 0;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.stream?.close();
  }

  private async runConnectionLoop(): Promise<void> {
    while (!this.isClosed) {
      const stream = (this.stream = new StreamClient({ url: this.user.client.baseUrl }));
      const closeStream = (): Promise<void> => stream.close();
      stream.socket.on("message", (message: Buffer) => {
        this.applyEvent(JSON.parse(message.toString()) as StreamEvent).catch(closeStream);
      });
      stream.sendAuth(this.user.token).catch(closeStream);
      await stream.closeCode;
      await sleep(RECONNECT_DELAY_MS);
    }
  }

  private async applyEvent(event: StreamEvent): Promise<void> {
    if (event.type === "alert") this.alertIds.add(event.alert.id);
    if (event.type === "deviceState") this.applyState(event.deviceId, event.state);
    if (event.type !== "ready") return;
    const { client } = this.user;
    const { devices } = await client.fetchJson<{ devices: Device[] }>("GET", "/devices");
    for (const device of devices) this.applyState(device.id, device);
    for (const { id } of (await client.fetchJson<AlertPage>("GET", "/alerts")).alerts) this.alertIds.add(id);
  }

  private applyState(deviceId: string, { lastFix }: DeviceState): void {
    const previousTimeMs = this.lastFixTimesMsByDeviceId.get(deviceId) ?? 0;
    if (lastFix) this.lastFixTimesMsByDeviceId.set(deviceId, Math.max(previousTimeMs, Date.parse(lastFix.ts)));
  }
}
