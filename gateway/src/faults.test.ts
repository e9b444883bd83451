import { MAX_JSON_BODY_BYTES, MAX_REPORTS_PER_REQUEST } from "@hereabouts/contract";
import { buildEviewHeartbeatFrame, buildEviewLocationFrame } from "@hereabouts/dev/simulator/eviewFrames";
import { buildWatchFrame, buildWatchLocationFrame } from "@hereabouts/dev/simulator/watchFrames";
import { startTestGateway } from "@hereabouts/dev/testing/testGateway";
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { afterEach, beforeEach, describe, expect, test } from "vitest";

const IMEI = "350000001234562";
const OTHER_IMEI = "350000001234570";
const START_MS = Date.parse("2027-01-05T10:00:00Z");
const ALARM_REPLY = "[3G*0000123456*0002*AL]";

// A scripted HTTP server produces the faults. createGateway.test.ts uses the real server.
let httpServer, gateway, requests, storedReports, handleRequest;

function acceptRequest({ reports, response }) {
  storedReports.push(...reports);
  response.end(JSON.stringify({ acceptedCount: reports.length, rejectedReports: [] }));
}

function refuseRequest({ response }) {
  response.writeHead(503).end();
}

function ignoreRequest() {}

async function startGateway(limits) {
  gateway = await startTestGateway({ url: `http://127.0.0.1:${httpServer.address().port}` }, { limits });
}

function buildFrame(index, alarm = undefined, imei = IMEI) {
  return buildWatchLocationFrame(imei, { ts: new Date(START_MS + index * 1000), batteryPct: 50, alarm });
}

function buildFrames(count, imei = IMEI) {
  return Buffer.concat(Array.from({ length: count }, (_, index) => buildFrame(index, undefined, imei)));
}

function getIndexes(reports) {
  return reports.map(({ ts }) => (Date.parse(ts) - START_MS) / 1000);
}

/** Resolves when the gateway has read `frames`, which its reply to a trailing TKQ frame proves. */
async function sendWatchFrames(frames, imei = IMEI) {
  const connection = await gateway.connectSocket("watch");
  connection.socket.write(Buffer.concat([...frames, buildWatchFrame(imei, "TKQ")]));
  await expect.poll(connection.getReceivedText).toContain("TKQ");
  return connection;
}

function countAlarmReplies(connection) {
  return connection.getReceivedText().split(ALARM_REPLY).length - 1;
}

function findLogEntries(message) {
  return gateway.logLines.map((line) => JSON.parse(line)).filter(({ msg }) => msg.includes(message));
}

beforeEach(async () => {
  requests = [];
  storedReports = [];
  handleRequest = acceptRequest;
  httpServer = createServer(async (request, response) => {
    if (request.method === "GET") return response.end('{"commands":[]}');
    const body = await text(request).catch(() => undefined);
    if (!body) return;
    requests.push({ ...JSON.parse(body), response, byteCount: Buffer.byteLength(body), arrivalMs: performance.now() });
    handleRequest(requests.at(-1));
  });
  await once(httpServer.listen(0, "127.0.0.1"), "listening");
});

afterEach(async () => {
  await gateway.close();
  httpServer.close().closeAllConnections();
});

describe("server faults", () => {
  test.each([
    ["401", ({ response }) => response.writeHead(401).end(), "GATEWAY_TOKEN"],
    ["503 with a long Retry-After", ({ response }) => response.writeHead(503, { "retry-after": 3600 }).end(), "503"],
    ["200 from another service", ({ response }) => response.end("<html>"), "check API_URL"],
    ["a reset connection", ({ response }) => response.destroy(), "Cannot reach"],
    ["no response", ignoreRequest, "timeout"],
  ])("after %s, an alarm is retried, and acknowledged only when stored", async (_description, fault, expectedCause) => {
    handleRequest = fault;
    await startGateway({ requestTimeoutMs: fault === ignoreRequest ? 1000 : 10_000 });
    const connection = await sendWatchFrames([buildFrame(0, "sos"), buildFrame(0, "sos"), buildFrame(0, "sos")]);
    await expect.poll(() => requests.length).toBeGreaterThan(1);
    expect(countAlarmReplies(connection)).toBe(0);
    expect(findLogEntries("Upload failed")).toMatchObject([{ cause: expect.stringContaining(expectedCause) }]);
    handleRequest = acceptRequest;
    await expect.poll(() => countAlarmReplies(connection)).toBe(1);
    expect(storedReports).toEqual([requests[0].reports[0]]);
  });

  test("a location frame that repeats a queued alarm does not cancel its acknowledgement", async () => {
    await startGateway();
    const alarmFrame = buildFrame(0, "sos");
    const locationFrame = Buffer.from(alarmFrame.toString().replace("AL_LTE", "UD_LTE"));
    const connection = await sendWatchFrames([alarmFrame, locationFrame]);
    await expect.poll(() => countAlarmReplies(connection)).toBe(1);
  });

  test("a heartbeat is answered at once, and data only after the server's 200", async () => {
    handleRequest = refuseRequest;
    await startGateway();
    const { socket, getReceivedText } = await gateway.connectSocket("eview");
    socket.write(buildEviewLocationFrame(IMEI, 1, { ts: new Date(), batteryPct: 50 }));
    socket.write(buildEviewHeartbeatFrame(IMEI, 2));
    await expect.poll(() => getReceivedText("hex")).toBe("ab00030008c702007f0100");
    handleRequest = acceptRequest;
    await expect.poll(() => getReceivedText("hex")).toContain("ab00030008c701007f0100");
  });

  test("an alarm waits neither for a backlog of reports nor for a hung alarm request", async () => {
    handleRequest = ignoreRequest;
    await startGateway({ requestTimeoutMs: 600_000 });
    const connection = await sendWatchFrames([buildFrames(5000), buildFrame(5000, "fall")]);
    await expect.poll(() => requests.length).toBe(2);
    handleRequest = acceptRequest;
    connection.socket.write(buildFrame(5001, "sos"));
    await expect.poll(() => getIndexes(storedReports)).toEqual([5001]);
  });

  test("reports without an alarm wait for Retry-After", async () => {
    handleRequest = ({ response }) => response.writeHead(503, { "retry-after": 1 }).end();
    await startGateway();
    await sendWatchFrames([buildFrame(0)]);
    await expect.poll(() => requests.length).toBeGreaterThan(1);
    expect(requests[1].arrivalMs - requests[0].arrivalMs).toBeGreaterThan(900);
  });

  test("each tracker's reports arrive in order although requests fail", async () => {
    handleRequest = (request) => (requests.length % 3 === 1 ? refuseRequest : acceptRequest)(request);
    await startGateway();
    await Promise.all([IMEI, OTHER_IMEI].map((imei) => sendWatchFrames([buildFrames(2500, imei)], imei)));
    await expect.poll(() => storedReports.length).toBe(5000);
    for (const id of ["0000123456", "0000123457"])
      expect(getIndexes(storedReports.filter((report) => report.protocolDeviceId === id))).toEqual([
        ...Array(2500).keys(),
      ]);
  });

  test("a full batch of the largest reports is within the server's limits", async () => {
    handleRequest = refuseRequest;
    await startGateway();
    const heartbeat = buildWatchFrame(IMEI, `LK,${Number.MAX_SAFE_INTEGER},0,${100 / 3}`);
    await sendWatchFrames([buildWatchFrame(IMEI, `VERNO,${"\x01".repeat(5000)}`), ...Array(1500).fill(heartbeat)]);
    handleRequest = acceptRequest;
    await expect.poll(() => storedReports.length).toBe(1501);
    expect(Math.max(...requests.map(({ reports }) => reports.length))).toBeLessThanOrEqual(MAX_REPORTS_PER_REQUEST);
    expect(Math.max(...requests.map(({ byteCount }) => byteCount))).toBeLessThan(MAX_JSON_BODY_BYTES);
  });
});

describe("a full queue", () => {
  beforeEach(async () => {
    handleRequest = refuseRequest;
    await startGateway({ maxQueuedReportCount: 3, drainTimeoutMs: 20_000 });
  });

  test("drops the oldest reports without an alarm, and logs their count", async () => {
    await sendWatchFrames([
      buildFrame(0, "sos"),
      buildFrame(1),
      buildFrame(2, undefined, OTHER_IMEI),
      buildFrame(3),
      buildFrame(4, "fall"),
    ]);
    handleRequest = acceptRequest;
    await gateway.close();
    expect(getIndexes(storedReports).sort()).toEqual([0, 3, 4]);
    expect(findLogEntries("queue is full")).toMatchObject([{ droppedReportCount: 2, refusedAlarmCount: 0 }]);
  });

  test("of alarms leaves a further alarm unacknowledged until its resend is stored", async () => {
    const connection = await sendWatchFrames([0, 1, 2, 3].map((index) => buildFrame(index, "sos")));
    handleRequest = acceptRequest;
    await expect.poll(() => countAlarmReplies(connection)).toBe(3);
    expect(getIndexes(storedReports).sort()).toEqual([0, 1, 2]);
    connection.socket.write(buildFrame(3, "sos"));
    await expect.poll(() => countAlarmReplies(connection)).toBe(4);
    await gateway.close();
    expect(findLogEntries("queue is full")).toMatchObject([{ droppedReportCount: 0, refusedAlarmCount: 1 }]);
  });
});

describe("shutdown", () => {
  test("drains the queue and acknowledges what it stores", async () => {
    handleRequest = refuseRequest;
    await startGateway({ drainTimeoutMs: 20_000 });
    const connection = await sendWatchFrames([buildFrame(0), buildFrame(1, "sos")]);
    handleRequest = acceptRequest;
    await gateway.close();
    expect(storedReports).toHaveLength(2);
    expect(findLogEntries("Gateway stopped")).toMatchObject([{ unsentReportCount: 0 }]);
    await expect.poll(() => countAlarmReplies(connection)).toBe(1);
  });

  test("ends at its timeout and logs the count of unsent reports", async () => {
    handleRequest = ignoreRequest;
    await startGateway({ requestTimeoutMs: 600_000 });
    await sendWatchFrames([buildFrames(2), buildFrame(2, "sos")]);
    await gateway.close();
    expect(findLogEntries("Gateway stopped")).toMatchObject([{ unsentReportCount: 3, unsentAlarmCount: 1 }]);
  });
});

describe("connection guards", () => {
  const versionOneFrame = Buffer.from(buildEviewHeartbeatFrame(IMEI, 1).with(1, 0x11));

  test.each([
    ["watch", "encrypted watch protocol", Buffer.from("FF41515348002B01", "hex"), {}],
    ["eview", "Eview version 1", versionOneFrame, { trackerId: IMEI }],
    ["eview", "too many Eview CRC mismatches", Buffer.alloc(100_000, "AB10FF7F", "hex"), {}],
    ["watch", "no valid frame", Buffer.alloc(100_000, "[3G*"), {}],
  ])("%s: %s closes only its connection, and is logged once", async (protocol, message, bytes, expectedFields) => {
    await startGateway({ identificationTimeoutMs: 1000 });
    const healthyConnection = await sendWatchFrames([]);
    const connections = await Promise.all([0, 1, 2].map(() => gateway.connectSocket(protocol)));
    for (const { socket } of connections) socket.write(bytes);
    await expect.poll(() => connections.every(({ socket }) => socket.closed)).toBe(true);
    healthyConnection.socket.write(buildFrame(0, "sos"));
    await expect.poll(() => getIndexes(storedReports)).toEqual([0]);
    expect(findLogEntries("Unsupported format")).toMatchObject([
      { ...expectedFields, msg: expect.stringContaining(message) },
    ]);
  });

  test("a tracker on the wrong port is logged although it disconnects before the timeout", async () => {
    await startGateway();
    (await gateway.connectSocket("watch")).socket.end(buildEviewHeartbeatFrame(IMEI, 1));
    await expect.poll(() => findLogEntries("Unsupported format: no valid frame")).toHaveLength(1);
  });

  test("an idle connection is closed", async () => {
    await startGateway({ idleTimeoutMs: 100 });
    const { socket } = await sendWatchFrames([]);
    await expect.poll(() => socket.closed).toBe(true);
  });

  test("a tracker's new connection replaces its old one", async () => {
    await startGateway();
    const connections = [await sendWatchFrames([]), await sendWatchFrames([], OTHER_IMEI), await sendWatchFrames([])];
    await expect.poll(() => connections.map(({ socket }) => socket.closed)).toEqual([true, false, false]);
  });

  test.each([
    ["write", 50],
    ["end", 600_000],
  ])("an SOS with too large a length is stored after socket.%s", async (method, frameStallTimeoutMs) => {
    await startGateway({ frameStallTimeoutMs });
    (await gateway.connectSocket("watch")).socket[method]("[3G*0000123456*00FF*AL]");
    await expect.poll(() => storedReports).toMatchObject([{ alarms: ["sos"] }]);
  });

  test("a false marker does not hold back a tracker that never pauses", async () => {
    await startGateway({ frameStallTimeoutMs: 300 });
    const { socket } = await gateway.connectSocket("eview");
    socket.write(Buffer.from("AB100080", "hex"));
    await expect
      .poll(() => socket.write(buildEviewHeartbeatFrame(IMEI, 1)) && storedReports.length, { interval: 50 })
      .toBeGreaterThan(0);
  });
});
