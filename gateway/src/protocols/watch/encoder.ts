import { MAX_SOS_CONTACTS, type CommandPayload } from "@hereabouts/contract";
import type { CommandStep, TrackerResponse } from "../protocol";
import { splitContent } from "./fields";
import { encodeWatchFrame, type WatchFrame } from "./framing";

/** A confirmation repeats the command's keyword. The protocol has no error response. */
function createStep(content: string, isResponseOptional = false): CommandStep<WatchFrame> {
  const { keyword } = splitContent(content);
  const confirmationPattern = new RegExp(`^${keyword === "SOS" ? "SOS3?" : keyword}(,|$)`, "i");
  const matchResponse = (frame: WatchFrame): TrackerResponse | undefined =>
    confirmationPattern.test(frame.content) ? { state: "applied" } : undefined;
  return ({ commandAddress = "", retryCount }) => {
    const [prefix = "", deviceId = "", index] = commandAddress.split("*");
    // Some watches accept only their own prefix and others only SG, so retries alternate.
    const bytes = encodeWatchFrame({ prefix: retryCount % 2 ? "SG" : prefix, deviceId, index }, content);
    return { bytes, isResponseOptional, matchResponse };
  };
}

export function encodeWatchCommand({ kind, value }: CommandPayload): CommandStep<WatchFrame>[] {
  switch (kind) {
    case "setInterval":
      return [createStep(`UPLOAD,${value}`)];
    case "setSosContacts":
      return [createStep(`SOS,${Array.from({ length: MAX_SOS_CONTACTS }, (_, index) => value[index] ?? "").join()}`)];
    case "requestFix":
      return [createStep("CR")];
  }
}

/** Requests the firmware version, and enables all-day step counting and hourly heart rate. */
export const WATCH_SETUP_STEPS = [
  "VERNO",
  "WALKTIME,00:00-23:59,00:00-00:00,00:00-00:00",
  "PEDO,1",
  "hrtstart,3600",
].map((content) => createStep(content, true));
