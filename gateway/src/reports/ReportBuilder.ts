import type { Report } from "@hereabouts/contract";
import { isImei, type Message } from "../protocols/protocol";

/** `firmware` is the only field of unbounded length. This limit keeps a report under 1 KB, and a batch under 1 MB. */
const MAX_FIRMWARE_LENGTH = 100;

/** Turns the decoded reports of one connection into the API's reports, in place. */
export class ReportBuilder {
  private tracker?: { id: string; firmware?: string; hasHeartbeatStepCount?: boolean };
  private lastDistinctReceivedAtMs = 0;

  buildReports(trackerId: string, { reports, isHeartbeat }: Message, receivedAt: Date): Report[] {
    if (this.tracker?.id !== trackerId) this.tracker = { id: trackerId };
    const { tracker } = this;
    const receivedAtText = receivedAt.toISOString();
    return reports.map((report: Report) => {
      report[isImei(trackerId) ? "imei" : "protocolDeviceId"] = trackerId;
      const isDatedAhead = report.ts !== undefined && Date.parse(report.ts) > receivedAt.getTime();
      report.receivedAt = isDatedAhead ? this.getDistinctReceivedAt(receivedAt) : receivedAtText;
      report.firmware &&= report.firmware.slice(0, MAX_FIRMWARE_LENGTH);
      tracker.firmware = report.firmware ?? tracker.firmware;
      if (isHeartbeat) {
        // The tracker reports its firmware once per connection, and it can be claimed again during that connection.
        report.firmware = tracker.firmware;
        tracker.hasHeartbeatStepCount ||= Boolean(report.cumulativeStepCount);
      } else if (tracker.hasHeartbeatStepCount) {
        // Heartbeats are dated by receivedAt and other reports by the tracker's clock. Mixing the two would reorder
        // the counter's values, and the server takes every decrease for a reset.
        report.cumulativeStepCount = undefined;
      }
      return report;
    });
  }

  /** The server stores a report with a time zone error at its receivedAt, and keeps one fix per millisecond. */
  private getDistinctReceivedAt(receivedAt: Date): string {
    this.lastDistinctReceivedAtMs = Math.max(receivedAt.getTime(), this.lastDistinctReceivedAtMs + 1);
    return new Date(this.lastDistinctReceivedAtMs).toISOString();
  }
}
