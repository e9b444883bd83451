import type { WebSocket } from "@fastify/websocket";
import { SECOND_MS, STREAM_UNAUTHENTICATED_CLOSE_CODE, type StreamEvent } from "@hereabouts/contract";
import type { Socket } from "node:net";
import type { Session } from "../accounts/sessions";
import type { StateMessage } from "./StateMessage";

/** `unauthenticated` means that the session has ended. Every other code is transient. */
export const CLOSE_CODES = {
  goingAway: 1001,
  policyViolation: 1008,
  tryAgainLater: 1013,
  unauthenticated: STREAM_UNAUTHENTICATED_CLOSE_CODE,
} as const;

/** Minimum time between two writes of deviceState events. It bounds a connection's cost at any ingest rate. */
const STATE_INTERVAL_MS = SECOND_MS;
/** Unsent bytes, beyond the kernel's socket buffer, at which a client counts as not reading. */
const MAX_BUFFERED_BYTES = 256 * 1024;

/** The sending side of one authenticated WebSocket. */
export class StreamConnection {
  private readonly pendingStatesByDeviceId = new Map<string, StateMessage>();
  private stateTimer?: ReturnType<typeof setTimeout>;
  private lastStateTimeMs = -Infinity;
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

  /** Writes `message` at once, after the pending states. */
  sendMessage(message: string): void {
    this.writeMessages([...this.takePendingStates(), message]);
  }

  /** Writes a deviceState event within STATE_INTERVAL_MS, unless a newer one for `deviceId` replaces it first. */
  queueState(deviceId: string, message: StateMessage): void {
    this.pendingStatesByDeviceId.set(deviceId, message);
    this.stateTimer ??= setTimeout(
      () => this.writeMessages(this.takePendingStates()),
      Math.max(0, this.lastStateTimeMs + STATE_INTERVAL_MS - performance.now()),
    );
  }

  /** Sends a ping, or terminates the connection if the previous ping has no pong. */
  pingPeer(): void {
    if (this.isAwaitingPong) return this.webSocket.terminate();
    this.isAwaitingPong = true;
    this.webSocket.ping();
  }

  close(reason: keyof typeof CLOSE_CODES): void {
    this.webSocket.close(CLOSE_CODES[reason], reason);
  }

  private takePendingStates(): string[] {
    if (!this.stateTimer) return [];
    clearTimeout(this.stateTimer);
    this.stateTimer = undefined;
    this.lastStateTimeMs = performance.now();
    const messages = Array.from(this.pendingStatesByDeviceId.values(), (message) => message.getText());
    this.pendingStatesByDeviceId.clear();
    return messages;
  }

  /** Writes `messages` in one system call. */
  private writeMessages(messages: string[]): void {
    if (!this.isOpen) return;
    this.tcpSocket.cork();
    for (const message of messages) this.webSocket.send(message);
    this.tcpSocket.uncork();
    if (this.webSocket.bufferedAmount > MAX_BUFFERED_BYTES) this.webSocket.terminate();
  }
}
