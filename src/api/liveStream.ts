import { SECOND_MS, STREAM_HEARTBEAT_INTERVAL_MS, type StreamEvent } from "@hereabouts/contract";
import { resolveApiUrl } from "./httpClient";

/** A connection without any message for this duration is dead, even if it has not been closed. */
const IDLE_TIMEOUT_MS = 1.5 * STREAM_HEARTBEAT_INTERVAL_MS;
const MAX_RETRY_DELAY_MS = 10 * SECOND_MS;

export interface LiveStream {
  /** True between the server's `ready` event and the end of that connection. */
  isReady(): boolean;
  reconnect(): void;
  close(): void;
}

/** Opens the WebSocket stream and keeps it open. `onInterrupt` is called when a ready connection is lost. */
export function openLiveStream(
  token: string,
  onEvent: (event: StreamEvent) => void,
  onInterrupt: () => void,
): LiveStream {
  let socket: WebSocket | undefined;
  let isReady = false;
  let retryCount = 0;
  /** The idle timeout while there is a socket, otherwise the retry delay. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    isReady = false;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function handleConnectionLoss(): void {
    if (isReady) onInterrupt();
    closeSocket();
    // The jitter spreads the reconnections of many phones after a server restart.
    restartTimer(openSocket, Math.min(2 ** retryCount++ * SECOND_MS, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2));
  }

  function openSocket(): void {
    closeSocket();
    restartTimer(handleConnectionLoss, IDLE_TIMEOUT_MS);
    socket = new WebSocket(resolveApiUrl("/stream").replace(/^http/, "ws"));
    socket.onopen = () => socket?.send(JSON.stringify({ type: "auth", token }));
    socket.onclose = handleConnectionLoss;
    socket.onmessage = (message) => {
      restartTimer(handleConnectionLoss, IDLE_TIMEOUT_MS);
      const event = JSON.parse(message.data as string) as StreamEvent;
      if (event.type === "ready") {
        isReady = true;
        retryCount = 0;
      }
      onEvent(event);
    };
  }

  openSocket();
  return { isReady: () => isReady, reconnect: openSocket, close: closeSocket };
}
