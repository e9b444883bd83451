import { SECOND_MS } from "@hereabouts/contract";
import { EventEmitter } from "node:events";
import pg from "pg";
import type { ServerContext } from "../context";
import { CHANGE_CHANNEL } from "./publishChanges";

export const LISTENER_APPLICATION_NAME = "hereabouts-stream";
const PROBE_INTERVAL_MS = 5 * SECOND_MS;
const RESPONSE_TIMEOUT_MS = 10 * SECOND_MS;
const RECONNECT_DELAY_MS = 500;

/** Keeps a dedicated LISTEN connection open. "disconnect" means that payloads are lost until `isListening` is true. */
export class ChangeListener extends EventEmitter<{ payload: [string]; disconnect: [] }> {
  isListening = false;
  private client?: pg.Client;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly context: Pick<ServerContext, "databaseUrl" | "logger">) {
    super();
  }

  /** Resolves after the first attempt. A failed attempt is retried in the background. */
  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.context.databaseUrl,
      application_name: LISTENER_APPLICATION_NAME,
      connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    this.client = client;
    client.on("error", (error) => this.handleFailure(client, error));
    client.on("notification", ({ payload }) => {
      if (payload && client === this.client) this.emit("payload", payload);
    });
    await client.connect().then(
      () => this.renewListen(client),
      (error: unknown) => this.handleFailure(client, error),
    );
  }

  async close(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    this.isListening = false;
    clearTimeout(this.timer);
    await client?.end();
  }

  /** LISTEN is idempotent, so repeating it also detects a connection that failed without a socket error. */
  private async renewListen(client: pg.Client): Promise<void> {
    try {
      await client.query(`LISTEN ${CHANGE_CHANNEL}`);
      if (client !== this.client) return;
      this.isListening = true;
      this.timer = setTimeout(() => void this.renewListen(client), PROBE_INTERVAL_MS);
    } catch (error) {
      this.handleFailure(client, error);
    }
  }

  private handleFailure(client: pg.Client, error: unknown): void {
    if (client !== this.client) return;
    this.context.logger[this.isListening ? "warn" : "debug"]({ err: error }, "LISTEN connection failed; reconnecting");
    void this.close();
    this.emit("disconnect");
    this.timer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
