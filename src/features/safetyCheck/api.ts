import { sendRequest } from "@/api/httpClient";
import type { SafetyCheck, TestPush } from "@hereabouts/contract";

export function fetchSafetyCheck(deviceId: string, signal: AbortSignal): Promise<SafetyCheck> {
  return sendRequest("GET", `/devices/${deviceId}/safety-check`, { signal });
}

export function sendTestPush(): Promise<TestPush> {
  return sendRequest("POST", "/me/test-push", { data: {} });
}
