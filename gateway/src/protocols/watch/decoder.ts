import type { DecodedReport, Message } from "../protocol";
import { parseNumber, parsePercent, splitContent } from "./fields";
import { encodeWatchFrame, type WatchFrame } from "./framing";
import { decodeLocation } from "./location";

/** The index of every command to a watch that sends indexes. */
const COMMAND_INDEX = "0001";

/** A command's keyword has no reply, because the watch would execute the reply as a new command. */
const REPLY_BY_KEYWORD = new Map([
  ["LK", "LK"],
  ["BPHRT", "bphrt"],
  ["OXYGEN", "oxygen,1"],
  ["TKQ", "TKQ"],
  ["TKQ2", "TKQ2"],
  ["INIT", "INIT,1"],
  ["CONFIG", "CONFIG,1"],
  ["RYIMEI", "RYIMEI,1"],
  ["JXTK", "JXTKR,1"],
]);

const HEART_RATE_INDEX_BY_KEYWORD = new Map([
  ["BPHRT", 2],
  ["BLOOD", 2],
  ["HEART", 0],
  ["PULSE", 0],
]);

function decodeHeartbeat(fields: string[], prefix: string): DecodedReport {
  // SG firmware also sends `LK,<unknown>,<battery>` and `LK,0,<battery>,0`.
  const hasBatteryInSecondField = fields.length === 2 || (fields[0] === "0" && fields[2] === "0");
  if (prefix.toUpperCase() === "SG" && hasBatteryInSecondField) return { batteryPct: parsePercent(fields[1]) };
  return { cumulativeStepCount: parseNumber(fields[0]), batteryPct: parsePercent(fields[2]) };
}

function decodeReport(keyword: string, fields: string[], prefix: string): DecodedReport | undefined {
  if (/^(UD|AL|WT)/.test(keyword)) return decodeLocation(fields, keyword.startsWith("AL"));
  if (keyword === "LK") return decodeHeartbeat(fields, prefix);
  if (keyword === "VERNO") return { firmware: fields.join(",") || undefined };
  const heartRateIndex = HEART_RATE_INDEX_BY_KEYWORD.get(keyword);
  // A heart rate of 0 is a failed measurement.
  return heartRateIndex === undefined ? undefined : { heartRate: parseNumber(fields[heartRateIndex]) || undefined };
}

function getReplyContent(keyword: string, fields: string[]): string | undefined {
  if (keyword.startsWith("AL")) return "AL";
  // `TK,0` and `TK,1` are delivery results and contain no audio.
  if (keyword === "TK") return fields.join().length > 1 ? "TK,1" : undefined;
  return REPLY_BY_KEYWORD.get(keyword);
}

export function decodeWatchFrame(frame: WatchFrame): Message {
  const { keyword, fields } = splitContent(frame.content);
  const report = decodeReport(keyword, fields, frame.prefix);
  const replyContent = getReplyContent(keyword, fields);
  return {
    trackerId: frame.deviceId,
    commandAddress: `${frame.prefix}*${frame.deviceId}*${frame.index ? COMMAND_INDEX : ""}`,
    reports: report ? [report] : [],
    reply: replyContent ? encodeWatchFrame(frame, replyContent) : undefined,
    isHeartbeat: keyword === "LK",
  };
}
