import type { CommandPayload, Report } from "@hereabouts/contract";

/** A report without the fields that the connection adds. */
export type DecodedReport = Omit<Report, "imei" | "protocolDeviceId" | "receivedAt">;

export interface Message {
  /** An IMEI if it has 15 digits, otherwise a protocolDeviceId. Defaults to the id of the connection's tracker. */
  trackerId?: string;
  /** Protocol-specific text that the encoder needs to address this tracker. */
  commandAddress?: string;
  reports: DecodedReport[];
  /** Sent after the server has answered 200 for all of `reports`, or at once if `isHeartbeat` is true. */
  reply?: Buffer;
  isHeartbeat?: boolean;
}

/** Splits the byte stream of one connection into frames. */
export interface Framer<Frame> {
  readonly bufferedByteCount: number;
  /** Yields the frames that `chunk` completes. The frames do not depend on how the stream is split into chunks. */
  readFrames(chunk: Buffer): Iterable<Frame>;
  /** Yields the frames that a wrong length field holds back. Called when the stream has stalled. */
  flushFrames(): Iterable<Frame>;
}

export interface RequestContext {
  /** From the message that identified the tracker on this connection. */
  commandAddress?: string;
  /** Number of earlier requests on this connection. */
  requestIndex: number;
  /** Number of earlier attempts of this command that timed out. */
  retryCount: number;
}

/** `cause` is logged, so it contains no phone number. */
export type TrackerResponse = { state: "applied" } | { state: "failed"; cause: string };

export interface TrackerRequest<Frame> {
  bytes: Buffer;
  /** If true, a timeout completes the step instead of repeating it. */
  isResponseOptional?: boolean;
  /** Returns undefined unless `frame` can be the response to this request. */
  matchResponse(frame: Frame): TrackerResponse | undefined;
}

/** One request and response of a command. A command is applied when all its steps have completed in order. */
export type CommandStep<Frame> = (context: RequestContext) => TrackerRequest<Frame>;

export interface Protocol<Frame> {
  createFramer(): Framer<Frame>;
  decodeFrame(frame: Frame, now: Date): Message;
  encodeCommand(command: CommandPayload): CommandStep<Frame>[];
  /** Sent once per connection, after the server has stored a report of the tracker. */
  setupSteps: CommandStep<Frame>[];
}

/** Thrown by a framer or decoder for a stream that it cannot process. The message is logged and the connection closed. */
export class ProtocolError extends Error {
  constructor(
    message: string,
    readonly trackerId?: string,
  ) {
    super(message);
  }
}

export function isImei(trackerId: string): boolean {
  return /^\d{15}$/.test(trackerId);
}

/** Returns false for NaN, for a coordinate out of range and for (0, 0), which trackers send without a fix. */
export function isValidPosition(lat: number, lng: number): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
}
