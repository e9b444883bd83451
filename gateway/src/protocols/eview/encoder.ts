import { MAX_SOS_CONTACTS, type CommandPayload } from "@hereabouts/contract";
import type { CommandStep, TrackerRequest } from "../protocol";
import { ACK_REQUEST_FLAG, COMMAND, CONFIGURATION_KEY, CONTACT_MASK, DATA_KEY, SUCCESS_KEY } from "./codes";
import { encodeEviewFrame, type EviewFrame } from "./framing";
import { createItem, decodeText, encodeInt32, type Item } from "./items";
import { decodeRecords } from "./records";

type Step = CommandStep<EviewFrame>;
type Request = TrackerRequest<EviewFrame>;

const MAX_SERVER_SEQUENCE_ID = 0xcfff;
const ALWAYS_ON_MODE = 3;
const HEARTBEAT_ENABLED_MASK = 1 << 31;
const HEARTBEAT_INTERVAL_SEC = 200;
const IDLE_INTERVAL_SEC = 3600;

/** Trackers respond with the request's sequenceId or with 0. */
function createRequest(requestIndex: number, command: number, items: Item[], match: Request["matchResponse"]): Request {
  const sequenceId = (requestIndex % MAX_SERVER_SEQUENCE_ID) + 1;
  return {
    bytes: encodeEviewFrame({ flags: ACK_REQUEST_FLAG, sequenceId, command, items }),
    matchResponse: (frame) => (frame.sequenceId === sequenceId || frame.sequenceId === 0 ? match(frame) : undefined),
  };
}

const matchResultCode: Request["matchResponse"] = ({ command, items }) => {
  if (command !== COMMAND.response) return undefined;
  const resultCode = items[0]?.key;
  return resultCode === SUCCESS_KEY ? { state: "applied" } : { state: "failed", cause: `result code ${resultCode}` };
};

function createWriteStep(items: Item[]): Step {
  return ({ requestIndex }) => createRequest(requestIndex, COMMAND.configuration, items, matchResultCode);
}

/** Reads `key`, and rejects the command unless `isExpected` accepts its values. */
function createReadStep(key: number, isExpected: (values: Buffer[]) => boolean): Step {
  return ({ requestIndex }) => ({
    ...createRequest(requestIndex, COMMAND.configuration, [createItem(CONFIGURATION_KEY.read, [key])], (frame) => {
      const values = frame.items.filter((item) => item.key === key).map((item) => item.value);
      if (frame.command !== COMMAND.configuration || values.length === 0) return undefined;
      return isExpected(values)
        ? { state: "applied" }
        : { state: "failed", cause: `key ${key} differs from the written value` };
    }),
    isResponseOptional: true,
  });
}

function createIntervalSteps(intervalSec: number): Step[] {
  const intervals = encodeInt32(HEARTBEAT_ENABLED_MASK | HEARTBEAT_INTERVAL_SEC, intervalSec, IDLE_INTERVAL_SEC);
  return [
    createWriteStep([
      createItem(CONFIGURATION_KEY.workingMode, [0, 0, 0, ALWAYS_ON_MODE]),
      createItem(CONFIGURATION_KEY.intervals, intervals),
    ]),
    createReadStep(CONFIGURATION_KEY.intervals, (values) =>
      values.some((value) => value.length >= 8 && value.readUInt32LE(4) === intervalSec),
    ),
  ];
}

/** Returns the number of the enabled contact at `index`, or "" if there is none. */
function findContactNumber(values: Buffer[], index: number): string {
  const mask = CONTACT_MASK.enabled | CONTACT_MASK.index;
  return decodeText(values.find(([flags = 0]) => (flags & mask) === (CONTACT_MASK.enabled | index))?.subarray(1));
}

function createContactSteps(sosContacts: string[]): Step[] {
  const numbers = Array.from({ length: MAX_SOS_CONTACTS }, (_, index) => sosContacts[index] ?? "");
  const flags = CONTACT_MASK.enabled | CONTACT_MASK.sms | CONTACT_MASK.call;
  return [
    createWriteStep(
      numbers.map((number, index) =>
        createItem(CONFIGURATION_KEY.contact, [number ? flags | index : index], Buffer.from(number)),
      ),
    ),
    createReadStep(CONFIGURATION_KEY.contact, (values) =>
      numbers.every((number, index) => findContactNumber(values, index) === number),
    ),
  ];
}

/** The protocol documents no result code for this request, so a data frame with a fix also confirms it. */
const locateNowStep: Step = ({ requestIndex }) => {
  const request = createRequest(requestIndex, COMMAND.data, [createItem(DATA_KEY.locateNow)], matchResultCode);
  const hasFix = (frame: EviewFrame): boolean =>
    frame.command === COMMAND.data && decodeRecords(frame.items).some((report) => report.fix);
  return {
    ...request,
    matchResponse: (frame) => (hasFix(frame) ? { state: "applied" } : request.matchResponse(frame)),
  };
};

export function encodeEviewCommand({ kind, value }: CommandPayload): Step[] {
  switch (kind) {
    case "setInterval":
      return createIntervalSteps(value);
    case "setSosContacts":
      return createContactSteps(value);
    case "requestFix":
      return [locateNowStep];
  }
}

export const EVIEW_SETUP_STEPS = [createReadStep(CONFIGURATION_KEY.firmware, () => true)];
