import type { ErrorResponse } from "@hereabouts/contract";
import type { ApiResponse } from "../standIns/ApiClient";

type PendingResponse = Promise<ApiResponse<ErrorResponse>>;

/** Returns "OK" for a 2xx response and the error code for any other. */
export async function getOutcome(pendingResponse: PendingResponse): Promise<string> {
  const { status, body } = await pendingResponse;
  return status < 300 ? "OK" : body.code;
}

/** Returns the number of responses with each outcome. */
export async function countOutcomes(pendingResponses: PendingResponse[]): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const outcome of await Promise.all(pendingResponses.map(getOutcome)))
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}
