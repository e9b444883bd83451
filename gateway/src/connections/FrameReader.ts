import type { Framer } from "../protocols/protocol";

/** While bytes keep arriving without completing a frame, the framer is flushed after this many stall timeouts. */
const MAX_STALL_TIMEOUT_COUNT = 3;

export interface FrameListener<Frame> {
  handleFrame(frame: Frame, nowMs: number): void;
  /** Receives an error of the framer or of `handleFrame`. No frame follows it. */
  handleError(error: Error): void;
}

/** Feeds a framer, and flushes it when the stream stalls or ends. */
export class FrameReader<Frame> {
  private isStopped = false;
  private lastChunkAtMs = 0;
  /** Start of the wait for the buffered frame. Undefined if nothing was buffered since the last flush. */
  private incompleteSinceMs?: number;

  constructor(
    private readonly framer: Framer<Frame>,
    private readonly stallTimeoutMs: number,
    private readonly listener: FrameListener<Frame>,
  ) {}

  readChunk(chunk: Buffer, nowMs: number): void {
    this.emitFrames(() => this.framer.readFrames(chunk), nowMs);
    this.lastChunkAtMs = nowMs;
    if (this.framer.bufferedByteCount > 0) this.incompleteSinceMs ??= nowMs;
  }

  checkDeadlines(nowMs: number): void {
    if (this.incompleteSinceMs === undefined) return;
    const isSilent = nowMs - this.lastChunkAtMs >= this.stallTimeoutMs;
    if (isSilent || nowMs - this.incompleteSinceMs >= MAX_STALL_TIMEOUT_COUNT * this.stallTimeoutMs)
      this.flushFrames(nowMs);
  }

  /** Emits the buffered frames and ignores later chunks. */
  stopReading(nowMs: number): void {
    this.flushFrames(nowMs);
    this.isStopped = true;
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
