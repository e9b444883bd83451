import type { ErrorCode, ErrorResponse } from "@hereabouts/contract";

export type RequestErrorCode = ErrorCode | "TIMEOUT" | "NETWORK_ERROR" | "SESSION_CHANGED";

/** A failed API call: an error response from the server, or no response. */
export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    message: string,
    readonly details: Pick<ErrorResponse, "fields" | "retryAfterSec"> = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}
