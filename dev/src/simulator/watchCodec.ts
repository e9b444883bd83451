import { splitContent } from "@hereabouts/gateway/protocols/watch/fields";
import { WatchFramer, type WatchFrame } from "@hereabouts/gateway/protocols/watch/framing";
import type { FrameEffect, TrackerCodec, TrackerState } from "./trackerCodec";
import {
  buildWatchFrame,
  buildWatchHeartbeatFrame,
  buildWatchHeartRateFrame,
  buildWatchLocationFrame,
} from "./watchFrames";

export function createWatchCodec(state: TrackerState): TrackerCodec {
  const { imei } = state;

  function handleFrame({ content }: WatchFrame): FrameEffect {
    const { keyword, fields } = splitContent(content);
    if (keyword === "AL") return { event: "alarmAcknowledged" };
    if (state.isIgnoringCommands) return {};
    const response = buildWatchFrame(imei, content.slice(0, keyword.length));
    switch (keyword) {
      case "UPLOAD":
        state.updateIntervalSec = Number(fields[0]);
        return { response, event: "settingsChanged" };
      case "SOS":
        state.sosContacts = fields.filter(Boolean);
        return { response, event: "settingsChanged" };
      case "CR":
        return { response, event: "fixRequested" };
      case "VERNO":
        return { response: buildWatchFrame(imei, `VERNO,${state.firmware}`) };
      default:
        return ["WALKTIME", "PEDO", "HRTSTART"].includes(keyword) ? { response } : {};
    }
  }

  const encodeHeartbeat = (): Buffer => buildWatchHeartbeatFrame(imei, state.batteryPct, state.cumulativeStepCount);
  return {
    encodeHeartbeat,
    encodeLocation: (sample) => buildWatchLocationFrame(imei, sample),
    encodeSteps: encodeHeartbeat,
    encodeHeartRate: (heartRate) => buildWatchHeartRateFrame(imei, heartRate),
    createChunkHandler: () => {
      const framer = new WatchFramer();
      return (chunk) => Array.from(framer.readFrames(chunk), handleFrame);
    },
  };
}
