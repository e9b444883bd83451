import { sendRequest } from "@/api/httpClient";
import type { DeletionSummary, User, UserUpdate } from "@hereabouts/contract";

export function updateUser(update: UserUpdate): Promise<User> {
  return sendRequest("PATCH", "/me", { data: update });
}

export function fetchDeletionSummary(signal: AbortSignal): Promise<DeletionSummary> {
  return sendRequest("GET", "/me/deletion-summary", { signal });
}

export function deleteAccount(): Promise<void> {
  return sendRequest("DELETE", "/me");
}
