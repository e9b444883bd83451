import { MINUTE_MS, SECOND_MS } from "@hereabouts/contract";

/** Durations are measured in monotonic time, so that a change of the Clock closes no connection. */
export const DEFAULT_LIMITS = {
  /** Period of the one timer that checks the deadlines of all connections. */
  deadlineCheckIntervalMs: 500,
  /** Time from connecting to the first frame that identifies the tracker. */
  identificationTimeoutMs: MINUTE_MS,
  /** Time without a valid frame. Exceeds the longest update interval. */
  idleTimeoutMs: 65 * MINUTE_MS,
  /** Time without a byte, after which the framer is flushed. */
  frameStallTimeoutMs: 2 * SECOND_MS,
  maxWriteBufferBytes: 64 * 1024,

  maxQueuedReportCount: 50_000,
  /** A connection with more queued reports reads only one chunk per deadline check. */
  throttleReportCount: 2000,
  requestTimeoutMs: 10 * SECOND_MS,
  drainTimeoutMs: 8 * SECOND_MS,

  commandPollIntervalMs: SECOND_MS,
  commandResponseTimeoutMs: 10 * SECOND_MS,
};
export type Limits = typeof DEFAULT_LIMITS;
