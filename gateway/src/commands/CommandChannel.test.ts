import { beforeEach, expect, test } from "vitest";
import { watchProtocol } from "../protocols/watch";
import { CommandChannel } from "./CommandChannel";

const TIMEOUT_MS = 10_000;
const INTERVAL_30 = { id: "interval-30", kind: "setInterval", value: 30 };
const INTERVAL_300 = { id: "interval-300", kind: "setInterval", value: 300 };
const FIX_REQUEST = { id: "fix", kind: "requestFix", value: null };

let channel, requests, results;

function createChannel(protocol) {
  return new CommandChannel({
    protocol,
    commandAddress: "3G*1*",
    responseTimeoutMs: TIMEOUT_MS,
    writeBytes: (bytes) => requests.push(bytes.toString().replace(/^\[(..)\*.*\*(.*)\]$/, "$1 $2")),
    onResult: (commandId, { state }) => results.push(`${commandId} ${state}`),
  });
}

beforeEach(() => {
  requests = [];
  results = [];
  channel = createChannel(watchProtocol);
});

test("one command is in flight at a time, and polling does not repeat it", () => {
  channel.setPendingCommands([INTERVAL_30, FIX_REQUEST], 0);
  channel.setPendingCommands([INTERVAL_30, FIX_REQUEST], 1000);
  channel.handleFrame({ content: "CR" }, 1000);
  expect([requests, results]).toEqual([["3G UPLOAD,30"], []]);
  channel.handleFrame({ content: "UPLOAD" }, 2000);
  expect([requests, results]).toEqual([["3G UPLOAD,30", "3G CR"], ["interval-30 applied"]]);
});

test("an ignored command is retried with backoff and alternating prefixes", () => {
  channel.setPendingCommands([FIX_REQUEST], 0);
  const retryTimesSec = [];
  for (let nowSec = 1; nowSec <= 600; nowSec++) {
    channel.checkDeadlines(nowSec * 1000);
    if (requests.length > retryTimesSec.length + 1) retryTimesSec.push(nowSec);
  }
  expect(retryTimesSec).toEqual([10, 30, 70, 150, 270, 390, 510]);
  expect([requests.slice(0, 3), results]).toEqual([["3G CR", "SG CR", "3G CR"], []]);
});

test("an ignored command delays another by one timeout", () => {
  channel.setPendingCommands([INTERVAL_30, FIX_REQUEST], 0);
  channel.checkDeadlines(TIMEOUT_MS);
  expect(requests).toEqual(["3G UPLOAD,30", "3G CR"]);
});

test("two confirmations of a retried command give one result", () => {
  channel.setPendingCommands([INTERVAL_30], 0);
  channel.checkDeadlines(TIMEOUT_MS);
  channel.handleFrame({ content: "UPLOAD" }, TIMEOUT_MS);
  channel.setPendingCommands([INTERVAL_300], TIMEOUT_MS);
  channel.handleFrame({ content: "UPLOAD" }, TIMEOUT_MS);
  expect(results).toEqual(["interval-30 applied"]);
});

test("a confirmation that fits a superseded command and its successor confirms neither", () => {
  channel.setPendingCommands([INTERVAL_30], 0);
  channel.setPendingCommands([INTERVAL_300], 1000);
  channel.handleFrame({ content: "UPLOAD" }, 2000);
  expect([requests, results]).toEqual([["3G UPLOAD,30", "3G UPLOAD,300", "3G UPLOAD,300"], []]);
  channel.handleFrame({ content: "UPLOAD" }, 3000);
  expect(results).toEqual(["interval-300 applied"]);
});

test("a command that is no longer pending is not retried, and its late confirmation is reported", () => {
  channel.setPendingCommands([INTERVAL_30], 0);
  channel.setPendingCommands([], 1000);
  channel.checkDeadlines(700_000);
  channel.handleFrame({ content: "UPLOAD" }, 700_000);
  expect([requests, results]).toEqual([["3G UPLOAD,30"], ["interval-30 applied"]]);
});

test("ignored setup steps do not delay a command, and report no result", () => {
  channel.startSetup(0);
  channel.setPendingCommands([INTERVAL_30], 0);
  expect(requests).toEqual(["3G VERNO", "3G UPLOAD,30"]);
  channel.handleFrame({ content: "UPLOAD" }, 0);
  for (let index = 1; index <= 10; index++) channel.checkDeadlines(index * TIMEOUT_MS);
  expect(requests.slice(-3)).toEqual([
    "3G WALKTIME,00:00-23:59,00:00-00:00,00:00-00:00",
    "3G PEDO,1",
    "3G hrtstart,3600",
  ]);
  expect(results).toEqual(["interval-30 applied"]);
});

test.each([
  [["applied", "applied"], "applied", 2],
  [["applied", "failed"], "failed", 2],
  [["applied"], "applied", 2],
  [["failed"], "failed", 1],
])("a write and an optional read-back with the responses %j give %s", (states, expectedState, expectedRequestCount) => {
  const steps = [0, 1].map((stepIndex) => () => ({
    bytes: Buffer.from([stepIndex]),
    isResponseOptional: stepIndex === 1,
    matchResponse: (frame) => (frame.stepIndex === stepIndex ? frame : undefined),
  }));
  channel = createChannel({ encodeCommand: () => steps });
  channel.setPendingCommands([INTERVAL_30], 0);
  states.forEach((state, stepIndex) => channel.handleFrame({ state, stepIndex }, 0));
  channel.checkDeadlines(TIMEOUT_MS);
  expect([results, requests.length]).toEqual([[`interval-30 ${expectedState}`], expectedRequestCount]);
});
