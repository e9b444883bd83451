import {
  COMMAND,
  CONFIGURATION_KEY,
  CONTACT_MASK,
  DATA_KEY,
  SUCCESS_KEY,
} from "@hereabouts/gateway/protocols/eview/codes";
import { encodeEviewFrame, EviewFramer, type EviewFrame } from "@hereabouts/gateway/protocols/eview/framing";
import { createItem, decodeText, findValue, type Item } from "@hereabouts/gateway/protocols/eview/items";
import {
  buildEviewHeartbeatFrame,
  buildEviewHeartRateFrame,
  buildEviewLocationFrame,
  buildEviewStepsFrame,
} from "./eviewFrames";
import type { FrameEffect, TrackerCodec, TrackerState } from "./trackerCodec";

export function createEviewCodec(state: TrackerState): TrackerCodec {
  const { imei } = state;
  let configurationItems = [createItem(CONFIGURATION_KEY.firmware, Buffer.from(`${state.firmware}\0`))];
  let lastSequenceId = 0;
  let alarmSequenceId: number | undefined;
  const getNextSequenceId = (): number => (lastSequenceId = (lastSequenceId % 0xffff) + 1);

  function writeConfiguration(items: Item[]): void {
    configurationItems = [...configurationItems.filter(({ key }) => !findValue(items, key)), ...items];
    state.updateIntervalSec = findValue(items, CONFIGURATION_KEY.intervals)?.readUInt32LE(4) ?? state.updateIntervalSec;
    if (!findValue(items, CONFIGURATION_KEY.contact)) return;
    state.sosContacts = items
      .filter(({ key, value }) => key === CONFIGURATION_KEY.contact && value.readUInt8(0) & CONTACT_MASK.enabled)
      .map(({ value }) => decodeText(value.subarray(1)));
  }

  function handleFrame({ command, sequenceId, items }: EviewFrame): FrameEffect {
    if (command === COMMAND.response) return sequenceId === alarmSequenceId ? { event: "alarmAcknowledged" } : {};
    if (state.isIgnoringCommands) return {};
    const response = encodeEviewFrame({
      flags: 0,
      sequenceId,
      command: COMMAND.response,
      items: [createItem(SUCCESS_KEY)],
    });
    if (command === COMMAND.data && findValue(items, DATA_KEY.locateNow)) return { response, event: "fixRequested" };
    if (command !== COMMAND.configuration) return {};
    const requestedKeys = findValue(items, CONFIGURATION_KEY.read);
    if (requestedKeys) {
      const requestedItems = configurationItems.filter(({ key }) => requestedKeys.includes(key));
      return { response: encodeEviewFrame({ flags: 0, sequenceId, command, items: requestedItems }) };
    }
    writeConfiguration(items);
    return { response, event: "settingsChanged" };
  }

  return {
    encodeHeartbeat: () => buildEviewHeartbeatFrame(imei, getNextSequenceId()),
    encodeLocation: (sample) => {
      const sequenceId = getNextSequenceId();
      if (sample.alarm) alarmSequenceId = sequenceId;
      return buildEviewLocationFrame(imei, sequenceId, sample);
    },
    encodeSteps: (stepDelta, ts) => buildEviewStepsFrame(imei, getNextSequenceId(), stepDelta, ts),
    encodeHeartRate: (heartRate, ts) => buildEviewHeartRateFrame(imei, getNextSequenceId(), heartRate, ts),
    createChunkHandler: () => {
      const framer = new EviewFramer();
      return (chunk) => Array.from(framer.readFrames(chunk), handleFrame);
    },
  };
}
