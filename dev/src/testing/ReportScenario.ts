import {
  MINUTE_MS,
  type AlertEvent,
  type AlertPage,
  type AlertType,
  type CommandList,
  type CommandRequest,
  type Device,
  type Fence,
  type FenceCreation,
  type FenceList,
  type IngestResult,
  type Report,
} from "@hereabouts/contract";
import { readRawFixes } from "@hereabouts/server/ingest/fixRollups";
import { createTestDevice, createTestFence, type TestDevice, type TestUser } from "./fixtures";
import type { TestServer } from "./testServer";

/** One claimed tracker: posts its reports and reads their effects as its owner. */
export class ReportScenario {
  constructor(
    private readonly server: TestServer,
    readonly owner: TestUser,
    readonly device: TestDevice,
  ) {}

  static async create(server: TestServer, owner: TestUser, imei?: string): Promise<ReportScenario> {
    return new ReportScenario(server, owner, await createTestDevice(server, owner, imei ? { imei } : {}));
  }

  /** Returns the server's time plus `offsetMinutes` in ISO 8601. */
  getTimestamp(offsetMinutes = 0): string {
    return new Date(this.server.clock.getNow().getTime() + offsetMinutes * MINUTE_MS).toISOString();
  }

  postBatch(...reports: Report[]): Promise<IngestResult> {
    return this.server.gateway.postReports(reports.map((report) => ({ imei: this.device.imei, ...report })));
  }

  /** Posts each report in its own request. */
  async postReports(...reports: Report[]): Promise<void> {
    for (const report of reports) await this.postBatch(report);
  }

  createFence(overrides?: Partial<FenceCreation>): Promise<Fence> {
    return createTestFence(this.owner, this.device.id, overrides);
  }

  getDevice(): Promise<Device> {
    return this.owner.client.fetchJson("GET", `/devices/${this.device.id}`);
  }

  async removeDevice(): Promise<void> {
    await this.owner.client.fetchJson("DELETE", `/devices/${this.device.id}`);
  }

  async listFences(): Promise<Fence[]> {
    return (await this.owner.client.fetchJson<FenceList>("GET", `/devices/${this.device.id}/fences`)).fences;
  }

  async listCommands(): Promise<CommandRequest[]> {
    return (await this.owner.client.fetchJson<CommandList>("GET", `/devices/${this.device.id}/commands`)).commands;
  }

  /** Returns the first page of alerts, oldest first. */
  async listAlerts(): Promise<AlertEvent[]> {
    const { alerts } = await this.owner.client.fetchJson<AlertPage>("GET", `/alerts?deviceId=${this.device.id}`);
    return alerts.toReversed().sort((left, right) => left.ts.localeCompare(right.ts));
  }

  async listAlertTypes(): Promise<AlertType[]> {
    return (await this.listAlerts()).map((alert) => alert.type);
  }

  /** Returns the ts of every stored fix, oldest first. */
  async listFixTimes(): Promise<string[]> {
    const fixes = await readRawFixes(this.server.context.db, this.device.id, new Date(0), new Date("2200-01-01"));
    return fixes.map((fix) => new Date(fix.tsMs).toISOString());
  }
}
