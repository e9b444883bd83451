import type { Protocol } from "../protocol";
import { decodeWatchFrame } from "./decoder";
import { encodeWatchCommand, WATCH_SETUP_STEPS } from "./encoder";
import { WatchFramer, type WatchFrame } from "./framing";

export const watchProtocol: Protocol<WatchFrame> = {
  createFramer: () => new WatchFramer(),
  decodeFrame: decodeWatchFrame,
  encodeCommand: encodeWatchCommand,
  setupSteps: WATCH_SETUP_STEPS,
};
