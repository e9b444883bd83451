import type { Readable } from "node:stream";
import type { Framer } from "../protocols/protocol";
import type { ReadScheduler } from "./ReadScheduler";

/** While bytes keep arriving without completing a frame, the framer is flushed after this many stall timeouts. */
const MAX_STALL_TIMEOUT_COUNT = 3;

export interface FrameListener<Frame> {
  /** While true, only one chunk is read per deadline check. */
  readonly isThrottled: boolean;
  handleFrame(frame: Frame, nowMs: number): void;
  /** Receives an error of the framer or of `handleFrame`. No frame follows it. */
  handleError(error: Error): void;
}

/** Feeds a framer from `stream` when the scheduler allows it, and flushes the framer when the stream stalls. */
export class FrameReader<Frame> {
  private isStopped = false;
  private isScheduled = false;
  private lastChunkAtMs = 0;
  /** Start of the wait for the buffered frame. Undefined if nothing was buffered since the last flush. */
  private incompleteSinceMs?: number;

  constructor(
    private readonly stream: Readable,
    private readonly framer: Framer<Frame>,
    private readonly scheduler: ReadScheduler,
    private readonly listener: FrameListener<Frame>,
  ) {
    stream.on("readable", () => {
      if (!listener.isThrottled) this.scheduleRead();
    });
  }

  /** Processes the bytes that the stream has buffered, and returns their count. */
  readChunk(): number {
    this.isScheduled = false;
    const chunk = this.stream.read() as Buffer | null;
    if (!chunk) return 0;
    this.lastChunkAtMs = performance.now();
    this.emitFrames(() => this.framer.readFrames(chunk), this.lastChunkAtMs);
    if (this.framer.bufferedByteCount > 0) this.incompleteSinceMs ??= this.lastChunkAtMs;
    return chunk.length;
  }

  checkDeadlines(nowMs: number, stallTimeoutMs: number): void {
    if (this.stream.readableLength > 0) return this.scheduleRead();
    if (this.incompleteSinceMs === undefined) return;
    const isSilent = nowMs - this.lastChunkAtMs >= stallTimeoutMs;
    if (isSilent || nowMs - this.incompleteSinceMs >= MAX_STALL_TIMEOUT_COUNT * stallTimeoutMs) this.flushFrames(nowMs);
  }

  /** Emits the buffered frames and discards later bytes. */
  stopReading(): void {
    this.readChunk();
    this.flushFrames(performance.now());
    this.isStopped = true;
  }

  private scheduleRead(): void {
    if (!this.isScheduled) this.scheduler.scheduleRead(this);
    this.isScheduled = true;
  }

  private flushFrames(nowMs: number): void {
    this.emitFrames(() => this.framer.flushFrames(), nowMs);
    this.incompleteSinceMs = undefined;
  }

  private emitFrames(getFrames: () => Iterable<Frame>, nowMs: number): void {
    if (this.isStopped) return;
    try {
      for (const frame of getFrames()) {
        this.incompleteSinceMs = undefined;
        this.listener.handleFrame(frame, nowMs);
      }
    } catch (error) {
      this.isStopped = true;
      this.listener.handleError(error as Error);
    }
  }
}
