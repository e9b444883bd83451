import { ERROR_STATUS_BY_CODE, type ErrorResponse } from "@hereabouts/contract";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";
import { isTransientDatabaseError } from "../database/errors";
import { ApiError, createNotFoundError, createValidationError } from "./ApiError";

const MAX_REPORTED_FIELD_COUNT = 20;
const ID_PARAMETER_NAMES = ["id", "userId"];

function convertToApiError(error: FastifyError): ApiError | null {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message, validationContext = "body" } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields = error.validation.flatMap((issue) => {
      const path = issue.instancePath.slice(1).replaceAll("/", ".");
      const names =
        issue.keyword === "unrecognized_keys" ? (issue.params.keys as string[]) : [path || validationContext];
      return names.map((field) => ({ field, message: issue.message ?? issue.keyword }));
    });
    // Ids are opaque to clients, so a malformed one is an unknown one.
    if (validationContext === "params" && fields.some(({ field }) => ID_PARAMETER_NAMES.includes(field)))
      return createNotFoundError();
    return createValidationError(...fields.slice(0, MAX_REPORTED_FIELD_COUNT));
  }
  if (statusCode === 413) return new ApiError("PAYLOAD_TOO_LARGE", message);
  return statusCode < 500 ? createValidationError({ field: "request", message }) : null;
}

function createServerError(error: Error): ApiError {
  return isTransientDatabaseError(error)
    ? new ApiError("UNAVAILABLE", "The database is unavailable", { retryAfterSec: 1 })
    : new ApiError("INTERNAL_ERROR", "The request failed; the server log has the cause");
}

/** Sends every error in the API's error format. Unexpected errors are logged and their messages withheld. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const expectedError = convertToApiError(error);
  if (!expectedError) request.log.error({ err: error, route: request.routeOptions.url }, "Request failed");
  const { code, message, details } = expectedError ?? createServerError(error);
  if (details.retryAfterSec !== undefined) reply.header("retry-after", details.retryAfterSec);
  reply.status(ERROR_STATUS_BY_CODE[code]).send({ code, message, ...details } satisfies ErrorResponse);
}
