import { sendRequest } from "@/api/httpClient";
import type { HealthQuery, HealthSummary } from "@hereabouts/contract";

export function fetchHealth(deviceId: string, params: HealthQuery, signal: AbortSignal): Promise<HealthSummary> {
  return sendRequest("GET", `/devices/${deviceId}/health`, { params, signal });
}
