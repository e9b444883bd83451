import {
  errorResponseSchema,
  gatewayCommandListSchema,
  ingestResultSchema,
  SECOND_MS,
  trackerListSchema,
  trackerSchema,
  type CommandResult,
  type ErrorCode,
  type GatewayCommand,
  type IngestResult,
  type Tracker,
  type TrackerRegistration,
} from "@hereabouts/contract";
import { Agent, request, type Dispatcher } from "undici";
import { z } from "zod";

const compiledCommandListSchema = z.compile(gatewayCommandListSchema);

/** A response with a status other than 2xx. `code` is undefined if the body is not in the API's error format. */
export class ResponseError extends Error {
  constructor(
    message: string,
    readonly code: ErrorCode | undefined,
    readonly retryAfterMs: number,
  ) {
    super(message);
  }
}

function createResponseError({ statusCode, headers }: Dispatcher.ResponseData, body: unknown): ResponseError {
  const { code, message = "check API_URL and that the server is running" } =
    errorResponseSchema.safeParse(body).data ?? {};
  const cause = statusCode === 401 ? "GATEWAY_TOKEN differs from the server's" : message;
  const retryAfterMs = Number(headers["retry-after"]) * SECOND_MS || 0;
  return new ResponseError(`The server returned ${statusCode}: ${cause}`, code, retryAfterMs);
}

/** Calls the server's gateway routes. Every failure is an Error with a one-line message. */
export class ServerClient {
  private readonly dispatcher = new Agent();

  constructor(
    private readonly apiUrl: string,
    private readonly gatewayToken: string,
    private readonly requestTimeoutMs: number,
  ) {}

  postReports(serializedReports: string[]): Promise<IngestResult> {
    return this.sendRequest("POST", "reports", ingestResultSchema, `{"reports":[${serializedReports.join()}]}`);
  }

  async fetchPendingCommands(): Promise<GatewayCommand[]> {
    return (await this.sendRequest("GET", "commands", compiledCommandListSchema)).commands;
  }

  async postCommandResult(commandId: string, result: CommandResult): Promise<void> {
    await this.sendRequest("POST", `commands/${commandId}/result`, z.unknown(), JSON.stringify(result));
  }

  registerTracker(imei: string, registration: TrackerRegistration): Promise<Tracker> {
    return this.sendRequest("PUT", `trackers/${imei}`, trackerSchema, JSON.stringify(registration));
  }

  async fetchTrackers(): Promise<Tracker[]> {
    return (await this.sendRequest("GET", "trackers", trackerListSchema)).trackers;
  }

  async removeTracker(imei: string): Promise<void> {
    await this.sendRequest("DELETE", `trackers/${imei}`, z.unknown());
  }

  /** Aborts the requests in flight. */
  close(): Promise<void> {
    return this.dispatcher.destroy();
  }

  private async sendRequest<Body>(method: string, path: string, schema: z.ZodType<Body>, json?: string): Promise<Body> {
    const response = await request(`${this.apiUrl.replace(/\/+$/, "")}/gateway/${path}`, {
      dispatcher: this.dispatcher,
      method,
      headers: { authorization: `Bearer ${this.gatewayToken}`, "content-type": json && "application/json" },
      body: json,
      signal: AbortSignal.timeout(this.requestTimeoutMs),
    }).catch((error: NodeJS.ErrnoException) => {
      const cause = typeof error.code === "string" ? error.code : error.message;
      throw new Error(`Cannot reach the server at ${new URL(this.apiUrl).origin} (API_URL): ${cause}`);
    });
    const body = await response.body.json().catch(() => undefined);
    if (response.statusCode >= 300) throw createResponseError(response, body);
    const result = schema.safeParse(body);
    if (!result.success) throw new Error(`The response to ${method} /gateway/${path} is malformed; check API_URL`);
    return result.data;
  }
}
