import { MINUTE_MS } from "@hereabouts/contract";

/** Equals the server's duplicate window for an alarm whose ts is missing or implausible. */
const RETENTION_MS = 2 * MINUTE_MS;

/**
 * Holds the first report of each alarm whose resends the server has not seen. After an outage, a further resend with
 * its own receivedAt would lie outside the server's duplicate window and raise a second alert.
 */
export class ResendCache {
  private readonly entriesByAlarmKey = new Map<string, { json: string; expiryTimer: NodeJS.Timeout }>();

  findReport(alarmKey: string): string | undefined {
    return this.entriesByAlarmKey.get(alarmKey)?.json;
  }

  /** Keeps `json` for RETENTION_MS from now. */
  retainReport(alarmKey: string, json: string): void {
    this.deleteReport(alarmKey);
    const expiryTimer = setTimeout(() => this.deleteReport(alarmKey), RETENTION_MS).unref();
    this.entriesByAlarmKey.set(alarmKey, { json, expiryTimer });
  }

  deleteReport(alarmKey: string): void {
    clearTimeout(this.entriesByAlarmKey.get(alarmKey)?.expiryTimer);
    this.entriesByAlarmKey.delete(alarmKey);
  }
}
