import { SECOND_MS, type StreamEvent } from "@hereabouts/contract";
import { once } from "node:events";
import { WebSocket, type ClientOptions } from "ws";

type EventOfType<Type> = Extract<StreamEvent, { type: Type }>;

const EVENT_TIMEOUT_MS = 20 * SECOND_MS;

/** A client of GET /stream that records every event. */
export class StreamClient {
  readonly events: StreamEvent[] = [];
  readonly socket: WebSocket;
  /** Resolves when the connection has closed. */
  readonly closeCode: Promise<number>;

  /** Connects without authenticating. */
  constructor({ url }: { url: string }, options?: ClientOptions) {
    this.socket = new WebSocket(`${url}/stream`, options);
    this.socket.on("message", (message: Buffer) => this.events.push(JSON.parse(message.toString()) as StreamEvent));
    this.socket.on("error", () => this.socket.terminate());
    this.closeCode = new Promise((resolve) => this.socket.once("close", resolve));
  }

  async sendAuth(token: string): Promise<void> {
    if (this.socket.readyState === WebSocket.CONNECTING) await once(this.socket, "open");
    this.socket.send(JSON.stringify({ type: "auth", token }));
  }

  getEvents<Type extends StreamEvent["type"]>(type: Type): EventOfType<Type>[] {
    return this.events.filter((event): event is EventOfType<Type> => event.type === type);
  }

  /** Returns the first recorded or future event of `type` that satisfies `predicate`. Throws on close or timeout. */
  async waitForEvent<Type extends StreamEvent["type"]>(
    type: Type,
    predicate: (event: EventOfType<Type>) => boolean = () => true,
  ): Promise<EventOfType<Type>> {
    const signal = AbortSignal.timeout(EVENT_TIMEOUT_MS);
    for (;;) {
      const event = this.getEvents(type).find(predicate);
      if (event) return event;
      if (this.socket.readyState === WebSocket.CLOSED) {
        throw new Error(`The stream closed with code ${await this.closeCode} before a matching ${type} event`);
      }
      await Promise.race([once(this.socket, "message", { signal }), this.closeCode]).catch((cause: unknown) => {
        throw new Error(`No matching ${type} event within ${EVENT_TIMEOUT_MS} ms`, { cause });
      });
    }
  }

  async close(): Promise<void> {
    this.socket.terminate();
    await this.closeCode;
  }
}

/** Connects to `server`, authenticates with the session of `user` and waits for `ready`. */
export async function openStream(
  server: { url: string },
  user: { token: string },
  options?: ClientOptions,
): Promise<StreamClient> {
  const client = new StreamClient(server, options);
  await client.sendAuth(user.token);
  await client.waitForEvent("ready");
  return client;
}
