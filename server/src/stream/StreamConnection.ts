import type { WebSocket } from "@fastify/websocket";
import { STREAM_UNAUTHENTICATED_CLOSE_CODE, type StreamEvent } from "@hereabouts/contract";
import type { Socket } from "node:net";
import type { Session } from "../accounts/sessions";

/** A client signs out on `unauthenticated` and reconnects on every other code. */
export const CLOSE_CODES = {
  goingAway: 1001,
  policyViolation: 1008,
  tryAgainLater: 1013,
  unauthenticated: STREAM_UNAUTHENTICATED_CLOSE_CODE,
} as const;

const BATCH_INTERVAL_MS = 250;
const MAX_BATCH_BYTES = 16 * 1024;
/** Unsent bytes, beyond the kernel's socket buffer, at which a client counts as not reading. */
const MAX_BUFFERED_BYTES = 256 * 1024;

/** The sending side of one authenticated WebSocket. */
export class StreamConnection {
  private batchTimer?: NodeJS.Timeout;
  private lastBatchTimeMs = -Infinity;
  private isAwaitingPong = false;

  constructor(
    readonly session: Session,
    readonly webSocket: WebSocket,
    private readonly tcpSocket: Socket,
  ) {
    webSocket.on("pong", () => (this.isAwaitingPong = false));
  }

  get isOpen(): boolean {
    return this.webSocket.readyState === this.webSocket.OPEN;
  }

  sendEvent(event: StreamEvent): void {
    this.sendMessage(JSON.stringify(event));
  }

  /** Writes `message` at once, after any batched messages. */
  sendMessage(message: string): void {
    if (!this.isOpen) return;
    this.webSocket.send(message);
    this.flushBatch();
  }

  /** Writes `message` within BATCH_INTERVAL_MS, in one system call with the other messages of that interval. */
  batchMessage(message: string): void {
    if (!this.isOpen) return;
    if (!this.batchTimer) {
      const delayMs = Math.max(0, Math.ceil(this.lastBatchTimeMs + BATCH_INTERVAL_MS - performance.now()));
      this.batchTimer = setTimeout(() => this.flushBatch(), delayMs);
      this.tcpSocket.cork();
    }
    this.webSocket.send(message);
    if (this.webSocket.bufferedAmount > MAX_BATCH_BYTES) this.flushBatch();
  }

  /** Sends a ping, or terminates the connection if the previous ping has no pong. */
  pingPeer(): void {
    if (this.isAwaitingPong) return this.webSocket.terminate();
    this.isAwaitingPong = true;
    this.webSocket.ping();
  }

  close(reason: keyof typeof CLOSE_CODES): void {
    this.flushBatch();
    this.webSocket.close(CLOSE_CODES[reason], reason);
  }

  private flushBatch(): void {
    if (this.batchTimer) {
      clearTimeout(this.batchTimer);
      this.batchTimer = undefined;
      this.lastBatchTimeMs = performance.now();
      this.tcpSocket.uncork();
    }
    if (this.webSocket.bufferedAmount > MAX_BUFFERED_BYTES) this.webSocket.terminate();
  }
}
