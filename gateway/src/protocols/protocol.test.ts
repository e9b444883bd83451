import { reportSchema } from "@hereabouts/contract";
import { buildEviewFrame, buildEviewLocationFrame } from "@hereabouts/dev/simulator/eviewFrames";
import { buildWatchLocationFrame } from "@hereabouts/dev/simulator/watchFrames";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { eviewProtocol } from "./eview";
import { DATA_KEY } from "./eview/codes";
import { ProtocolError } from "./protocol";
import { watchProtocol } from "./watch";

const IMEI = "350000001234562";
const NOW = new Date("2027-01-05T10:15:30Z");
const MAX_BUFFERED_BYTES = 64 * 1024 + 35;

const bytesArbitrary = fc.uint8Array({ maxLength: 40, size: "max" }).map((bytes) => Buffer.from(bytes));
const sampleArbitrary = fc.record({
  ts: fc.nat(1e6).map((offsetSec) => new Date(NOW.getTime() + offsetSec * 1000)),
  batteryPct: fc.nat(100),
  fix: fc.record({
    lat: fc.integer({ min: -9e8, max: 9e8 }).map((units) => units / 1e7),
    lng: fc
      .integer({ min: -18e8, max: 18e8 })
      .filter(Boolean)
      .map((units) => units / 1e7),
  }),
  alarm: fc.constantFrom(undefined, "sos", "fall"),
});
const chunkSizesArbitrary = fc.array(fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 200 })), { minLength: 1 });

const watchTokens = [
  "[",
  "]",
  "*",
  ",",
  "[3G*1*",
  `[ZJ*${"1".repeat(20)}*00ab*`,
  "0002*",
  "0010*",
  "LK",
  "AL",
  "\xffAQSH",
];
const eviewItemArbitrary = fc.record({ key: fc.constantFrom(...Object.values(DATA_KEY)), value: bytesArbitrary });

describe.each([
  {
    name: "watch",
    protocol: watchProtocol,
    buildFrame: (sample) => buildWatchLocationFrame(IMEI, sample),
    malformedArbitrary: fc
      .array(fc.constantFrom(...watchTokens))
      .map((tokens) => Buffer.from(tokens.join(""), "latin1")),
    oversizedHeader: Buffer.from("[3G*1*FFFF*"),
  },
  {
    name: "eview",
    protocol: eviewProtocol,
    buildFrame: (sample) => buildEviewLocationFrame(IMEI, 1, sample),
    malformedArbitrary: fc.array(eviewItemArbitrary).map((items) => buildEviewFrame(IMEI, 1, items)),
    oversizedHeader: Buffer.from("AB100080", "hex"),
  },
])("$name", ({ protocol, buildFrame, malformedArbitrary, oversizedHeader }) => {
  const frameArbitrary = sampleArbitrary.map(buildFrame);
  const mutatedArbitrary = fc
    .tuple(frameArbitrary, fc.nat(), fc.nat(255))
    .map(([frame, offset, byte]) => Buffer.from(frame.with(offset % frame.length, byte)));
  const truncatedArbitrary = fc.tuple(frameArbitrary, fc.nat(60)).map(([frame, length]) => frame.subarray(0, length));
  const streamArbitrary = fc
    .array(fc.oneof(frameArbitrary, mutatedArbitrary, truncatedArbitrary, malformedArbitrary, bytesArbitrary))
    .map((parts) => Buffer.concat(parts));
  const sosFrame = buildFrame({ ts: NOW, batteryPct: 50, alarm: "sos" });

  /** Returns the reports of `stream`, followed by the message of a ProtocolError if one ends it. */
  function decodeStream(stream, chunkSizes = [Infinity]) {
    const framer = protocol.createFramer();
    const results = [];
    const decodeFrames = (frames) => {
      for (const frame of frames) results.push(...protocol.decodeFrame(frame, NOW).reports);
    };
    let maxBufferedByteCount = 0;
    try {
      for (let offset = 0, index = 0; offset < stream.length; index++) {
        decodeFrames(framer.readFrames(stream.subarray(offset, (offset += chunkSizes[index % chunkSizes.length]))));
        maxBufferedByteCount = Math.max(maxBufferedByteCount, framer.bufferedByteCount);
      }
      decodeFrames(framer.flushFrames());
    } catch (error) {
      if (!(error instanceof ProtocolError)) throw error;
      results.push(error.message);
    }
    expect(maxBufferedByteCount).toBeLessThanOrEqual(MAX_BUFFERED_BYTES);
    return results;
  }

  test("a simulated frame decodes to its sample", () => {
    fc.assert(
      fc.property(sampleArbitrary, (sample) => {
        const { ts, batteryPct, fix, alarms } = Object.assign({}, ...decodeStream(buildFrame(sample)));
        expect({ ts: new Date(ts), batteryPct, fix, alarm: alarms?.[0] }).toMatchObject(sample);
      }),
    );
  });

  test("a stream gives the same reports however it is split", () => {
    fc.assert(
      fc.property(streamArbitrary, chunkSizesArbitrary, (stream, chunkSizes) => {
        expect(decodeStream(stream, chunkSizes)).toEqual(decodeStream(stream));
      }),
      { numRuns: 500 },
    );
  });

  test("random and mutated bytes give only well-formed reports, and do not hide the next SOS", () => {
    fc.assert(
      fc.property(streamArbitrary, chunkSizesArbitrary, (stream, chunkSizes) => {
        const results = decodeStream(Buffer.concat([stream, sosFrame]), chunkSizes);
        fc.pre(typeof results.at(-1) !== "string");
        expect(reportSchema.array().safeParse(results).error).toBeUndefined();
        expect(results.at(-1)).toEqual(decodeStream(sosFrame).at(-1));
      }),
      { numRuns: 500 },
    );
  });

  test.each(["x", "[", "\xab"])("an endless frame of %j stays within the buffer limit", (filler) => {
    const stream = Buffer.concat([oversizedHeader, Buffer.alloc(300_000, filler, "latin1"), sosFrame]);
    expect(decodeStream(stream, [1400])).toEqual(decodeStream(sosFrame));
  });
});
