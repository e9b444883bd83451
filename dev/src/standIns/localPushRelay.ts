import { pushDataSchema } from "@hereabouts/contract";
import { EventEmitter, once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";
import { z } from "zod";

const MAX_NOTIFICATION_COUNT = 100;
const PLATFORM_NAMES = { 1: "ios", 2: "android" } as const;

const notificationSchema = z.looseObject({
  notif_id: z.string().optional(),
  platform: z.literal([1, 2]),
  tokens: z.array(z.string().min(1)).min(1),
  title: z.string(),
  message: z.string(),
  data: z.looseObject({ body: pushDataSchema }),
});
export type RelayNotification = z.infer<typeof notificationSchema>;

const requestSchema = z.object({ notifications: z.array(notificationSchema).min(1).max(MAX_NOTIFICATION_COUNT) });

export interface RelayedPush {
  token: string;
  notification: RelayNotification;
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(body));
}

function sendError(response: ServerResponse, code: number, message: string): void {
  sendJson(response, code, { code, message });
}

/** Replaces the first and last 10 characters, as Gorush does with log.hide_token. */
function maskToken(token: string): string {
  return token.replace(/^.{1,10}|.{1,10}$/g, (match) => "*".repeat(match.length));
}

/** An HTTP server that answers like Gorush in sync mode. Records each delivered push and emits it as a "push" event. */
export class LocalPushRelay extends EventEmitter<{ push: [RelayedPush] }> {
  /** "fail" answers 503 and "hang" never answers; neither delivers. */
  mode: "deliver" | "fail" | "hang" = "deliver";
  requestCount = 0;
  readonly recordedPushes: RelayedPush[] = [];
  /** The provider error that a 200 response lists for a token, such as "Unregistered". */
  readonly errorsByToken = new Map<string, string>();
  readonly disabledPlatforms = new Set<"ios" | "android">();
  private readonly httpServer = createServer((request, response) => {
    this.handleRequest(request, response).catch((error: Error) => sendError(response, 400, error.message));
  });

  /** The value for PUSH_RELAY_URL. */
  get url(): string {
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async listen(port: number): Promise<this> {
    await once(this.httpServer.listen(port, "127.0.0.1"), "listening");
    return this;
  }

  async close(): Promise<void> {
    this.httpServer.close().closeAllConnections();
    await once(this.httpServer, "close");
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (request.method !== "POST" || request.url !== "/api/push") return sendError(response, 404, "Not found");
    const { notifications } = requestSchema.parse(await json(request));
    this.requestCount += 1;
    if (this.mode === "hang") return;
    if (this.mode === "fail") return sendError(response, 503, "Service unavailable");

    const pushes = notifications
      .filter(({ platform }) => !this.disabledPlatforms.has(PLATFORM_NAMES[platform]))
      .flatMap((notification) => notification.tokens.map((token) => ({ token, notification })));
    const logs = pushes.flatMap((push) => this.deliverPush(push) ?? []);
    sendJson(response, 200, { success: "ok", counts: pushes.length, logs });
  }

  /** Returns the entry for `logs` if the push fails. */
  private deliverPush(push: RelayedPush): Record<string, unknown> | null {
    const { notif_id, platform, message } = push.notification;
    const error = this.errorsByToken.get(push.token);
    if (error) {
      return {
        notif_id,
        type: "failed-push",
        platform: PLATFORM_NAMES[platform],
        token: maskToken(push.token),
        message,
        error,
      };
    }
    this.recordedPushes.push(push);
    this.emit("push", push);
    return null;
  }
}

/** Starts a relay on loopback. Port 0 selects a free port. */
export function startLocalPushRelay(port = 0): Promise<LocalPushRelay> {
  return new LocalPushRelay().listen(port);
}
