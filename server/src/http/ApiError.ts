import type { ErrorCode, ErrorResponse } from "@hereabouts/contract";

/** An error that the error handler sends to the client. Its message must not contain secrets. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Pick<ErrorResponse, "fields" | "retryAfterSec"> = {},
  ) {
    super(message);
  }
}

export function createValidationError(...fields: { field: string; message: string }[]): ApiError {
  const message = fields.map((entry) => `${entry.field}: ${entry.message}`).join("; ");
  return new ApiError("VALIDATION_FAILED", message, { fields });
}

/** The response for a missing object and for an object of a device that the caller is not a member of. */
export function createNotFoundError(): ApiError {
  return new ApiError("NOT_FOUND", "The resource does not exist or the caller is not a member of its device");
}
