import { sendRequest } from "@/api/httpClient";
import type { AlertEvent, AlertPage, PushToken } from "@hereabouts/contract";

export function fetchAlertPage(cursor: string | null, signal: AbortSignal): Promise<AlertPage> {
  return sendRequest("GET", "/alerts", { params: { cursor }, signal });
}

export function fetchAlert(alertId: string, signal: AbortSignal): Promise<AlertEvent> {
  return sendRequest("GET", `/alerts/${alertId}`, { signal });
}

export function acknowledgeAlert(alertId: string): Promise<AlertEvent> {
  return sendRequest("POST", `/alerts/${alertId}/ack`, { data: {} });
}

export function savePushToken(pushToken: PushToken, signal: AbortSignal): Promise<void> {
  return sendRequest("PUT", "/me/push-token", { data: pushToken, signal });
}

export function reportMissingPermission(signal: AbortSignal): Promise<void> {
  return sendRequest("DELETE", "/me/push-permission", { signal });
}
