import { describe, expect, test } from "vitest";
import { watchProtocol } from ".";
import { encodeWatchFrame, WatchFramer } from "./framing";

const ADDRESS = { prefix: "3G", deviceId: "0000123456" };
const LOCATION_FIELDS = "050127,101530,A,48.858370,N,2.294481,E,3.70,152.0,35.0,9,80,76,4210,3,00000000".split(",");

function readFrames(text, framer = new WatchFramer()) {
  return [...framer.readFrames(Buffer.from(text, "latin1"))];
}

function getContents(frames) {
  return Array.from(frames, (frame) => frame.content);
}

function decodeText(text) {
  const frames = readFrames(text);
  expect(frames).toHaveLength(1);
  const message = watchProtocol.decodeFrame(frames[0], new Date());
  return { ...message, reply: message.reply?.toString() };
}

function decodeContent(content, prefix = "3G") {
  return decodeText(encodeWatchFrame({ ...ADDRESS, prefix }, content).toString("latin1"));
}

function decodeLocation(fieldOverrides, { keyword = "UD", networkData = ",0" } = {}) {
  return decodeContent(`${keyword},${Object.assign([...LOCATION_FIELDS], fieldOverrides)}${networkData}`).reports[0];
}

function createRequest(step, context = {}) {
  return step({ commandAddress: decodeContent("LK").commandAddress, requestIndex: 0, retryCount: 0, ...context });
}

describe("protocol examples", () => {
  test("heartbeat", () => {
    expect(decodeText("[3G*0000123456*000C*LK,4210,3,76]")).toMatchObject({
      trackerId: "0000123456",
      reports: [{ cumulativeStepCount: 4210, batteryPct: 76 }],
      reply: "[3G*0000123456*0002*LK]",
      isHeartbeat: true,
    });
  });

  test("fix with a space before the longitude and brackets in a Wi-Fi name", () => {
    const { reports, reply } = decodeText(
      "[3G*0000123456*009A*UD_LTE,050127,101530,A,48.858370,N, 2.2944810,E,3.70,152.0,35.0,9,80,76,4210,3,00000000,1,1,208,01,1200,5550001,140,1,[Guest] Cafe,02:0:0:aa:bb:1,-61,12.5]",
    );
    const fix = { lat: 48.85837, lng: 2.294481, source: "gps", accuracyM: 12.5, speedKmh: 3.7 };
    expect(reports).toEqual([{ ts: "2027-01-05T10:15:30Z", fix, batteryPct: 76, cumulativeStepCount: 4210 }]);
    expect(reply).toBeUndefined();
  });

  test("stored fix with a minus sign and W", () => {
    const { reports, reply } = decodeText(
      "[3G*0000123456*005B*UD2,040127,235958,A,22.951916,S,-43.2104870,W,0.00,0.0,700.0,7,60,54,980,0,00000010,0,0,0.0]",
    );
    const fix = { lat: -22.951916, lng: -43.210487, source: "gps", speedKmh: 0 };
    expect(reports).toEqual([{ ts: "2027-01-04T23:59:58Z", fix, batteryPct: 54, cumulativeStepCount: 980 }]);
    expect(reply).toBeUndefined();
  });

  test("SOS without a fix", () => {
    const { reports, reply, isHeartbeat } = decodeText(
      "[3G*0000123456*0074*AL_LTE,050127,102000,V,48.858370,N,2.2944810,E,0.00,0.0,0.0,0,45,9,4302,3,00010001,1,1,208,01,1200,5550001,120,0,0.0]",
    );
    expect(reports).toEqual([
      { ts: "2027-01-05T10:20:00Z", batteryPct: 9, cumulativeStepCount: 4302, alarms: ["sos"] },
    ]);
    expect([reply, isHeartbeat]).toEqual(["[3G*0000123456*0002*AL]", false]);
  });

  test("fall with an index and a 15-digit id", () => {
    const { trackerId, reports, reply } = decodeText(
      "[ZJ*350000001234562*002a*0061*AL,050127,030000,A,33.856784,S,151.215297,E,0,0,4,8,90,63,150,0,00200000,1,255,505,1,2100,7001,38]",
    );
    const fix = { lat: -33.856784, lng: 151.215297, source: "gps", speedKmh: 0 };
    expect(reports).toEqual([
      { ts: "2027-01-05T03:00:00Z", fix, batteryPct: 63, cumulativeStepCount: 150, alarms: ["fall"] },
    ]);
    expect([trackerId, reply]).toEqual(["350000001234562", "[ZJ*350000001234562*002a*0002*AL]"]);
  });

  test("heart rate", () => {
    expect(decodeText("[3G*0000123456*0010*bphrt,0,0,68,,,,]")).toMatchObject({
      reports: [{ heartRate: 68 }],
      reply: "[3G*0000123456*0005*bphrt]",
    });
  });

  test.each([
    ["setInterval", 300, "000A*UPLOAD,300", "0006*UPLOAD"],
    ["setSosContacts", ["+447700900123", "+447700900456"], "0020*SOS,+447700900123,+447700900456,", "0003*SOS"],
    ["setSosContacts", [], "0006*SOS,,,", "0004*SOS3"],
    ["requestFix", null, "0002*CR", "0002*CR"],
  ])("%s %j", (kind, value, expectedRequest, confirmation) => {
    const request = createRequest(watchProtocol.encodeCommand({ kind, value })[0]);
    expect(request.bytes.toString()).toBe(`[3G*0000123456*${expectedRequest}]`);
    expect(request.matchResponse(readFrames(`[3G*0000123456*${confirmation}]`)[0])).toEqual({ state: "applied" });
    expect(request.matchResponse({ content: "SOSSMS" })).toBeUndefined();
    expect(decodeText(`[3G*0000123456*${confirmation}]`).reply).toBeUndefined();
  });

  test("firmware query", () => {
    expect(createRequest(watchProtocol.setupSteps[0]).bytes.toString()).toBe("[3G*0000123456*0005*VERNO]");
    expect(decodeText("[3G*0000123456*001A*VERNO,DEMO_V1.2_2026.11.03]")).toMatchObject({
      reports: [{ firmware: "DEMO_V1.2_2026.11.03" }],
      reply: undefined,
    });
  });
});

describe("framing", () => {
  test.each([
    ["bytes before a header", "AT+OK\r\n[[3G*1*0002*LK]", ["LK"]],
    ["a 9-digit id, and a lower-case prefix and length", "[sg*123456789*000c*LK,4210,3,76]", ["LK,4210,3,76"]],
    ["a length 3 bytes too short", "[SG*1*0009*LK,4210,3,76]", ["LK,4210,3,76"]],
    ["a length that points into the next frame", "[3G*1*0010*LK][3G*1*0002*CR]", ["LK", "CR"]],
    ["an unbalanced ] with a correct length", "[3G*1*0006*UD,a]b]", ["UD,a]b"]],
    ["balanced brackets with a wrong length", "[3G*1*0002*UD,[a]b]", ["UD,[a]b"]],
    ["an unbalanced [ with a wrong length", "[3G*1*0002*UD,[ab][3G*1*0002*LK]", ["UD,[ab", "LK"]],
    ["a fragment without a closing bracket", "[3G*1*0040*UD,0501[3G*1*0002*LK]", ["LK"]],
    ["bytes that are not UTF-8, and an escape byte", "[3G*1*0006*UD,\xff}\x01]", ["UD,\xff}\x01"]],
  ])("handles %s", (_description, text, expectedContents) => {
    expect(getContents(readFrames(text))).toEqual(expectedContents);
  });

  test.each(["0040*AL,1", "0002*AL,[1"])("a flush ends %s at its last bracket", (text) => {
    const framer = new WatchFramer();
    expect(readFrames(`[3G*1*${text}]`, framer)).toEqual([]);
    expect(getContents(framer.flushFrames())).toEqual([text.slice(5)]);
  });

  test("a flush keeps a frame that is still arriving", () => {
    const framer = new WatchFramer();
    readFrames("[3G*1*0004*AL", framer);
    expect([...framer.flushFrames()]).toEqual([]);
    expect(getContents(readFrames(",1]", framer))).toEqual(["AL,1"]);
  });
});

describe("location fields", () => {
  test.each([
    ["-48.5", "N", "-2.5", "E", { lat: -48.5, lng: -2.5 }],
    ["-48.5", "S", "2.5", "W", { lat: -48.5, lng: -2.5 }],
    ["-48.5", "", "-2.5", "", { lat: -48.5, lng: -2.5 }],
    ["048", "N", "002", "E", { lat: 48, lng: 2 }],
    ["0.0", "N", "2.5", "E", { lat: 0, lng: 2.5 }],
  ])("%s,%s,%s,%s is %j", (lat, latHemisphere, lng, lngHemisphere, expectedPosition) => {
    expect(decodeLocation({ 3: lat, 4: latHemisphere, 5: lng, 6: lngHemisphere }).fix).toMatchObject(expectedPosition);
  });

  test.each([
    ["V with many satellites", { 2: "V", 10: "12" }],
    ["an unsigned longitude without a letter", { 6: "" }],
    ["an empty latitude", { 3: "" }],
    ["0, 0", { 3: "0.000000", 5: "0.000000" }],
    ["a latitude out of range", { 3: "90.1" }],
    ["a date that does not exist", { 0: "300227" }],
    ["a zero date", { 0: "000000" }],
  ])("%s gives no fix, and keeps the battery level and the alarm", (_description, overrides) => {
    expect(decodeLocation({ ...overrides, 15: "00010000" })).toMatchObject({
      fix: undefined,
      batteryPct: 76,
      alarms: ["sos"],
    });
  });

  test("A with 0 satellites is a fix", () => {
    expect(decodeLocation({ 10: "0" }).fix.lat).toBe(48.85837);
  });

  test.each([
    ["no network data", "", undefined],
    ["an accuracy of 0", ",0,0,0", undefined],
    ["an accuracy of 0.0", ",0,0,0.0", undefined],
    ["the SG trailer", ",1,255,460,0,9360,5081,156,,10", undefined],
    ["a cell header without cells", ",0,255,460,0,,00", undefined],
    ["hex and empty cell values", ",2,1,460,0,FFFF,1a2b,,,,,0,8.5", 8.5],
    ["7 unnamed access points with short octets", `,0,7${",,2:0:0:a:b:1,-61".repeat(7)},40.0`, 40],
    ["counts that exceed the entries", ",9,1,460", undefined],
  ])("%s keeps the fix", (_description, networkData, accuracyM) => {
    expect(decodeLocation({}, { networkData }).fix).toMatchObject({ lat: 48.85837, accuracyM });
  });

  test.each(["UD2", "UD3", "ud_wcdma", "UD_TDSCDMA", "UD_CDMA", "WT", "WT_LTE"])("%s contains a fix", (keyword) => {
    expect(decodeLocation({}, { keyword })).toMatchObject({ fix: { lng: 2.294481 }, alarms: undefined });
  });

  test.each([
    ["UD", "00010000", ["sos"]],
    ["AL", "00330009", ["sos", "fall"]],
    ["AL", "00000000", ["sos"]],
    ["ALCUSTOMER1", "0008", ["sos"]],
    ["AL_WCDMA", "invalid", ["sos"]],
    ["AL", "00020000", undefined],
    ["AL", "00400000", undefined],
    ["AL", "80000000", undefined],
  ])("%s with status %s has the alarms %j", (keyword, status, expectedAlarms) => {
    expect(decodeLocation({ 15: status }, { keyword }).alarms).toEqual(expectedAlarms);
  });
});

test.each([
  ["3G", "LK", {}],
  ["SG", "LK,0,87", { batteryPct: 87 }],
  ["SG", "LK,0,87,0", { batteryPct: 87 }],
  ["SG", "LK,50,87,12", { cumulativeStepCount: 50, batteryPct: 12 }],
  ["3G", "LK,0,87,0", { cumulativeStepCount: 0, batteryPct: 0 }],
  ["3G", "LK,,,255", {}],
  ["3G", "AL", { alarms: ["sos"] }],
  ["3G", "heart,71", { heartRate: 71 }],
  ["3G", "PULSE,72", { heartRate: 72 }],
  ["3G", "BLOOD,120,80,73", { heartRate: 73 }],
  ["3G", "BLOOD,120,80", {}],
  ["3G", "heart,0", {}],
])("%s %s reports %j", (prefix, content, expectedReport) => {
  expect(decodeContent(content, prefix).reports).toEqual([expectedReport]);
});

test.each([
  ["oxygen,0,97", "oxygen,1"],
  ["TKQ", "TKQ"],
  ["TKQ2", "TKQ2"],
  ["INIT,1,2", "INIT,1"],
  ["CONFIG,UL:60", "CONFIG,1"],
  ["RYIMEI,350000001234562", "RYIMEI,1"],
  ["TK,#!AMR\n}\x03", "TK,1"],
  ["JXTK,0,a.amr,1,1,#!AMR", "JXTKR,1"],
  ...["TK,1", "TK2,#!AMR", "img,5", "ICCID,8944", "TEMP,36.5", "PEDO", "hrtstart", "constructor", ""].map((content) => [
    content,
    undefined,
  ]),
])("the reply to %j is %s", (content, expectedReply) => {
  const { reports, reply = "" } = decodeContent(content);
  expect([reports, readFrames(reply)[0]?.content]).toEqual([[], expectedReply]);
});

test("a command has index 0001 for a watch that sends an index, and the prefix SG on a retry", () => {
  const [step] = watchProtocol.encodeCommand({ kind: "requestFix", value: null });
  const { commandAddress } = decodeText("[ZJ*1*002a*0002*LK]");
  expect(createRequest(step, { commandAddress }).bytes.toString()).toBe("[ZJ*1*0001*0002*CR]");
  expect(createRequest(step, { retryCount: 1 }).bytes.toString()).toBe("[SG*0000123456*0002*CR]");
});
