import type { IngestResult, Report, Tracker, TrackerRegistration } from "@hereabouts/contract";
import { ApiClient } from "./ApiClient";

/** The stand-in gateway: posts reports over HTTP without a tracker connection. */
export class GatewayClient extends ApiClient {
  registerTracker(imei: string, registration: TrackerRegistration = {}): Promise<Tracker> {
    return this.fetchJson("PUT", `/gateway/trackers/${imei}`, registration);
  }

  postReports(reports: Report[]): Promise<IngestResult> {
    return this.fetchJson("POST", "/gateway/reports", { reports });
  }
}
