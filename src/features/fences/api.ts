import { sendRequest } from "@/api/httpClient";
import type { Fence, FenceCreation, FenceList, FenceUpdate } from "@hereabouts/contract";

export async function fetchFences(signal: AbortSignal): Promise<Fence[]> {
  return (await sendRequest<FenceList>("GET", "/fences", { signal })).fences;
}

export function createFence(deviceId: string, creation: FenceCreation): Promise<Fence> {
  return sendRequest("POST", `/devices/${deviceId}/fences`, { data: creation });
}

export function updateFence(fenceId: string, update: FenceUpdate): Promise<Fence> {
  return sendRequest("PATCH", `/fences/${fenceId}`, { data: update });
}

export function deleteFence(fenceId: string): Promise<void> {
  return sendRequest("DELETE", `/fences/${fenceId}`);
}
