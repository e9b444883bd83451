import { SECOND_MS } from "@hereabouts/contract";
import { isImei, ProtocolError, type DecodedReport, type Message } from "../protocol";
import { ACK_REQUEST_FLAG, COMMAND, CONFIGURATION_KEY, IMEI_KEY, SERVICE_KEY, SUCCESS_KEY } from "./codes";
import { encodeEviewFrame, type EviewFrame } from "./framing";
import { createItem, decodeText, encodeInt32, findValue } from "./items";
import { decodeRecords } from "./records";

const VERSION_MASK = 0x0f;
const SUCCESS_ITEMS = [createItem(SUCCESS_KEY)];

function decodeImei({ command, items }: EviewFrame): string | undefined {
  if (command !== COMMAND.data && command !== COMMAND.service) return undefined;
  const text = decodeText(findValue(items, IMEI_KEY)).slice(0, 15);
  return isImei(text) ? text : undefined;
}

function decodeReports({ command, items }: EviewFrame): DecodedReport[] {
  switch (command) {
    case COMMAND.data: {
      const reports = decodeRecords(items);
      return reports.length > 0 ? reports : [{}];
    }
    case COMMAND.service:
      return [{}];
    case COMMAND.configuration: {
      const firmware = decodeText(findValue(items, CONFIGURATION_KEY.firmware));
      return firmware ? [{ firmware }] : [];
    }
    default:
      return [];
  }
}

function encodeReply({ flags, sequenceId, command, items }: EviewFrame, now: Date): Buffer | undefined {
  if (!(flags & ACK_REQUEST_FLAG) || command === COMMAND.response) return undefined;
  if (command !== COMMAND.service || !findValue(items, SERVICE_KEY.time))
    return encodeEviewFrame({ flags: 0, sequenceId, command: COMMAND.response, items: SUCCESS_ITEMS });
  const timeItem = createItem(SERVICE_KEY.time, encodeInt32(now.getTime() / SECOND_MS));
  return encodeEviewFrame({ flags: 0, sequenceId, command, items: [timeItem] });
}

export function decodeEviewFrame(frame: EviewFrame, now: Date): Message {
  const trackerId = decodeImei(frame);
  // Version 1 has the same header but different keys and float coordinates.
  if ((frame.flags & VERSION_MASK) === 1) throw new ProtocolError("Unsupported format: Eview version 1", trackerId);
  return {
    trackerId,
    reports: decodeReports(frame),
    reply: encodeReply(frame, now),
    isHeartbeat: frame.command === COMMAND.service,
  };
}
