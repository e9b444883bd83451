import { describe, expect, test } from "vitest";
import { eviewProtocol } from ".";
import { encodeEviewFrame, EviewFramer } from "./framing";
import { decodeItems } from "./items";

const NOW = new Date("2027-01-05T10:15:30Z");
const TS = NOW.toISOString();
const IMEI_ITEM = "1001383630303030303036353433323138";
const HEARTBEAT_FRAME = `AB10150005B50100 03 ${IMEI_ITEM} 02105A`;
const STATUS = "24 C2C23C6B 0102B34C";
const POSITION = "CEAF4018 B4B4DDD3";
const GPS = `20 ${POSITION} 0400 0E01 0A00 0900 DC050000 0B`;
const MAC = "03BBAA000002";
const LABEL = "4C6976696E6720726F6F6D";
const GPS_FIX = { lat: 40.6892494, lng: -74.0445004, source: "gps", accuracyM: 15, speedKmh: 4 };
const ACCESSORY_FIX = { lat: 40.6892494, lng: -74.0445004, source: "wifi", accuracyM: 50 };
const APPLIED = { state: "applied" };

function parseHex(text) {
  return Buffer.from(text.replaceAll(" ", ""), "hex");
}

function readFrames(hex, framer = new EviewFramer()) {
  return [...framer.readFrames(parseHex(hex))];
}

function decodeHex(hex) {
  const frames = readFrames(hex);
  expect(frames).toHaveLength(1);
  return eviewProtocol.decodeFrame(frames[0], NOW);
}

/** Each of `items` is a key and its value in hex. */
function createFrame(items, overrides = {}) {
  const parsedItems = items.map(parseHex).map((bytes) => ({ key: bytes[0], value: bytes.subarray(1) }));
  return { flags: 0x10, sequenceId: 1, command: 0x01, items: parsedItems, ...overrides };
}

function decodeFrame(items, overrides) {
  return decodeHex(encodeEviewFrame(createFrame(items, overrides)).toString("hex"));
}

function createRequests(steps, sequenceId) {
  return steps.map((step) => step({ requestIndex: sequenceId - 1, retryCount: 0 }));
}

describe("protocol examples", () => {
  test("heartbeat", () => {
    expect(decodeHex(HEARTBEAT_FRAME)).toEqual({
      trackerId: "860000006543218",
      reports: [{}],
      reply: parseHex("AB00030008C70100 7F 0100"),
      isHeartbeat: true,
    });
  });

  test("time request", () => {
    expect(decodeHex(`AB101400E0800200 03 ${IMEI_ITEM} 0112`).reply).toEqual(
      parseHex("AB00070034500200 03 0512C2C23C6B"),
    );
  });

  test("GPS fix", () => {
    expect(
      decodeHex(`AB10330026E40301 01 ${IMEI_ITEM} 0924C2C23C6B0102B34C 1620CEAF4018B4B4DDD304000E010A000900DC0500000B`),
    ).toEqual({
      trackerId: "860000006543218",
      reports: [{ ts: TS, fix: GPS_FIX, batteryPct: 76 }],
      reply: parseHex("AB00030008C70301 7F 0100"),
      isHeartbeat: false,
    });
  });

  test("historical SOS without coordinates, with flags 0x18 and 12-byte values", () => {
    const { reports, reply } = decodeHex(
      `AB184300683A0401 01 ${IMEI_ITEM} 0D24D5C33C6B8600B30900000000 0D0201100000D0C33C6B00000000 0822C3020000AABB01 0B29D0000112B004B1AF5400`,
    );
    expect(reports).toEqual([
      { ts: "2027-01-05T10:20:05.000Z", batteryPct: 9 },
      { ts: "2027-01-05T10:20:00.000Z", alarms: ["sos"] },
    ]);
    expect(reply).toEqual(parseHex("AB00030008C70401 7F 0100"));
  });

  test("three records", () => {
    const { reports, reply } = decodeHex(
      `AB10730078A50501 01 ${IMEI_ITEM} 09241AC53C6B8100B33C 16205CDDD1EB879F215A0000000004004600DC05000000 092456C53C6B8040B33C 142A4002BBAA000002C44C6976696E6720726F6F6D 092492C53C6B0008B33B 1628C003BBAA000002BAC5498CD2EB5FEF205A48616C6C`,
    );
    const gpsFix = { lat: -33.8567844, lng: 151.2152967, source: "gps", accuracyM: 35, speedKmh: 0 };
    expect(reports).toEqual([
      { ts: "2027-01-05T10:25:30.000Z", batteryPct: 60, fix: gpsFix },
      { ts: "2027-01-05T10:26:30.000Z", batteryPct: 60 },
      { ts: "2027-01-05T10:27:30.000Z", batteryPct: 59, fix: { ...ACCESSORY_FIX, lat: -33.8523063, lng: 151.2107871 } },
    ]);
    expect(reply).toEqual(parseHex("AB00030008C70501 7F 0100"));
  });

  test("health without a record", () => {
    const { reports, reply } = decodeHex(`AB10230055A50601 01 ${IMEI_ITEM} 093020BF3C6B9C010000 0640C2C23C6B44`);
    expect(reports).toEqual([
      { ts: "2027-01-05T10:00:00.000Z", stepDelta: 412 },
      { ts: TS, heartRate: 68 },
    ]);
    expect(reply).toEqual(parseHex("AB00030008C70601 7F 0100"));
  });

  test("set the interval", () => {
    const [write, read] = createRequests(eviewProtocol.encodeCommand({ kind: "setInterval", value: 60 }), 7);
    expect(write.bytes).toEqual(parseHex("AB10150052310700 02 050A00000003 0D44C80000803C000000100E0000"));
    const responses = ["0700", "0000", "0600"].flatMap((sequenceId) => readFrames(`AB00030008C7${sequenceId} 7F 0100`));
    expect(responses.map(write.matchResponse)).toEqual([APPLIED, APPLIED, undefined]);
    const values = ["3C", "78"].map((interval) =>
      createFrame([`44 C8000080 ${interval}000000 100E0000`], { command: 2, sequenceId: 0 }),
    );
    expect(values.map(read.matchResponse)).toMatchObject([APPLIED, { state: "failed" }]);
  });

  test("set the contacts", () => {
    const [write, read] = createRequests(
      eviewProtocol.encodeCommand({ kind: "setSosContacts", value: ["+447700900123"] }),
      8,
    );
    expect(write.bytes).toEqual(parseHex("AB101700362B0800 02 0F30E02B343437373030393030313233 023001 023002"));
    expect(write.matchResponse(readFrames("AB0003009C850800 7F 0115")[0])).toEqual({
      state: "failed",
      cause: "result code 21",
    });
    const values = ["3001", "30E13939"].map((secondContact) =>
      createFrame(["30E02B343437373030393030313233", secondContact, "3002", "30E93939"], { command: 2, sequenceId: 8 }),
    );
    expect(values.map(read.matchResponse)).toMatchObject([APPLIED, { state: "failed" }]);
  });

  test("read the firmware version", () => {
    expect(createRequests(eviewProtocol.setupSteps, 9)[0].bytes).toEqual(parseHex("AB100400B2230900 02 02F01A"));
    expect(decodeHex("AB0012000DFC0900 02 101A44454D4F2E313030302E3237303100")).toEqual({
      reports: [{ firmware: "DEMO.1000.2701" }],
      isHeartbeat: false,
    });
  });

  test("locate now is confirmed by a result code or a fix", () => {
    const [request] = createRequests(eviewProtocol.encodeCommand({ kind: "requestFix", value: null }), 10);
    expect(request.bytes).toEqual(parseHex("AB10030072360A00 01 0112"));
    const frames = [readFrames("AB00030008C70A00 7F 0100")[0], createFrame([STATUS, GPS]), createFrame([STATUS])];
    expect(frames.map(request.matchResponse)).toEqual([APPLIED, APPLIED, undefined]);
  });
});

describe("framing", () => {
  test.each([
    ["modem text", Buffer.from("AT+QISEND=0\r\n").toString("hex")],
    ["a CRC mismatch", HEARTBEAT_FRAME.replace("105A", "105B")],
    ["a truncated frame", HEARTBEAT_FRAME.slice(0, 30)],
    ["a body length of 0", "AB10000000000100"],
    ["a body length above 32 KiB", "AB10018000000100"],
  ])("resynchronizes after %s", (_description, garbage) => {
    expect(readFrames(garbage + HEARTBEAT_FRAME)).toEqual(readFrames(HEARTBEAT_FRAME));
  });

  test("a flush releases the frame behind a false marker, and keeps a frame that is still arriving", () => {
    const framer = new EviewFramer();
    expect(readFrames(`AB100070 ${HEARTBEAT_FRAME} ${HEARTBEAT_FRAME.slice(0, 30)}`, framer)).toEqual([]);
    expect([...framer.flushFrames()]).toEqual(readFrames(HEARTBEAT_FRAME));
    expect([...framer.flushFrames()]).toEqual([]);
    expect(readFrames(HEARTBEAT_FRAME.slice(30), framer)).toEqual(readFrames(HEARTBEAT_FRAME));
  });

  test("a stream of false markers is refused instead of rescanned", () => {
    expect(() => readFrames("AB10FF7F".repeat(16_384))).toThrow("too many Eview CRC mismatches");
  });

  test.each(["00", "F0"])("an item with length %s extends to the end of the body", (length) => {
    expect(decodeItems(parseHex(`0110 ${length}1A4142`))).toEqual(createFrame(["10", "1A4142"]).items);
  });
});

describe("replies", () => {
  test.each(["11", "13", "21", "22"])("service key %s gets a success response", (key) => {
    expect(decodeFrame([key], { command: 0x03 }).reply).toEqual(parseHex("AB00030008C70100 7F 0100"));
  });

  test.each([{ flags: 0x00 }, { command: 0x7f }])("a frame with %j gets no reply", (overrides) => {
    expect(decodeFrame(["00"], overrides).reply).toBeUndefined();
  });

  test("a frame of truncated and unknown items is acknowledged", () => {
    const { reports, reply } = decodeFrame([
      "24C2C2",
      "20CEAF",
      "0200",
      "30C2",
      "40",
      "28",
      "31 C2C23C6B 9C010000",
      "EE01",
    ]);
    expect([reports, reply]).toEqual([[{}], parseHex("AB00030008C70100 7F 0100")]);
  });

  test("key 0x01 of a configuration frame is not an IMEI", () => {
    expect(decodeFrame([IMEI_ITEM.slice(2)], { command: 0x02 }).trackerId).toBeUndefined();
  });
});

describe("records", () => {
  test("a frame holds 80 records", () => {
    const { reports } = decodeFrame(Array(80).fill([STATUS, GPS]).flat());
    expect(reports).toEqual(Array(80).fill({ ts: TS, fix: GPS_FIX, batteryPct: 76 }));
  });

  test("the time of a restarted tracker is passed on, and a battery level above 100 is not", () => {
    expect(decodeFrame(["24 003B3D4B 000000FF"]).reports).toEqual([{ ts: "2010-01-01T00:00:00.000Z" }]);
  });

  test.each([
    ["GPS without status bit 0", ["24 C2C23C6B 0002B34C", GPS], undefined],
    ["GPS with precision 0", [STATUS, GPS.replace("0900", "0000")], undefined],
    ["GPS at 0, 0", [STATUS, GPS.replace(POSITION, "00".repeat(8))], undefined],
    ["GPS out of range", [STATUS, GPS.replace("CEAF4018", "CEAF4078")], undefined],
    ["GPS with surplus bytes after an accessory", [STATUS, `23 ${MAC} ${POSITION}`, `${GPS} FFFF`], GPS_FIX],
    ["Wi-Fi and cell scans", ["24 C2C23C6B 0600B34C", `22 C3 ${MAC}`, "21 D000 01 12 B004 B1AF"], undefined],
    ["a BLE base station", ["24 C2C23C6B 0800B34C", `23 ${MAC} ${POSITION} ${LABEL}`], ACCESSORY_FIX],
    ["a BLE base station without coordinates", [STATUS, `23 ${MAC}`], undefined],
    ["BLE", [STATUS, `26 ${MAC} ${POSITION} 0900 0A00`], ACCESSORY_FIX],
    ["a smart location", [STATUS, `27 ${POSITION} 0900 0A00`], ACCESSORY_FIX],
    ["a beacon with only a label", [STATUS, `28 40 ${MAC} BAC5 ${"20".repeat(8)}`], undefined],
    ["repeated beacons", [STATUS, `2C 40 ${MAC} BAC564 0B${LABEL}`, `2C 81 ${MAC} BAC564 ${POSITION}`], ACCESSORY_FIX],
    ["home Wi-Fi", ["24 C2C23C6B 0040B34C", `2A C0 ${MAC} C4 ${POSITION} ${LABEL}`], ACCESSORY_FIX],
  ])("decodes %s", (_description, items, expectedFix) => {
    expect(decodeFrame(items).reports).toEqual([{ ts: TS, batteryPct: 76, fix: expectedFix }]);
  });

  test.each([
    ["a 4-byte SOS", "00100000", [{ ts: TS, alarms: ["sos"], fix: GPS_FIX }]],
    [
      "a fall and an SOS",
      "04100000 BDC23C6B",
      [{ ts: "2027-01-05T10:15:25.000Z", alarms: ["sos", "fall"], fix: GPS_FIX }],
    ],
    ["the end of an earlier SOS", "00100200 20BF3C6B", [{ ts: "2027-01-05T10:00:00.000Z", alarms: ["sosEnded"] }]],
    ["a low battery", "01000000", []],
  ])("decodes the alarm item of %s", (_description, value, expectedReports) => {
    expect(decodeFrame([STATUS, `02 ${value}`, GPS]).reports.filter((report) => report.alarms)).toMatchObject(
      expectedReports,
    );
  });

  test("an SOS without a record is reported without a time", () => {
    expect(decodeFrame(["02 00100000"]).reports).toEqual([{ alarms: ["sos"] }]);
  });

  test("step entries repeat, and heart rate 1 is no reading", () => {
    expect(decodeFrame(["30 20BF3C6B 9C010000 C2C23C6B 05000000 FF", "40 C2C23C6B 01"]).reports).toEqual([
      { ts: "2027-01-05T10:00:00.000Z", stepDelta: 412 },
      { ts: TS, stepDelta: 5 },
    ]);
  });
});
