import type { Protocol } from "../protocol";
import { decodeEviewFrame } from "./decoder";
import { encodeEviewCommand, EVIEW_SETUP_STEPS } from "./encoder";
import { EviewFramer, type EviewFrame } from "./framing";

export const eviewProtocol: Protocol<EviewFrame> = {
  createFramer: () => new EviewFramer(),
  decodeFrame: decodeEviewFrame,
  encodeCommand: encodeEviewCommand,
  setupSteps: EVIEW_SETUP_STEPS,
};
