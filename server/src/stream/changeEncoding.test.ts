import { createFix } from "@hereabouts/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { decodePayload, decodeState, encodePayloads } from "./changeEncoding";

const coordinateArbitrary = fc.integer({ min: -90e6, max: 90e6 }).map((microdegrees) => microdegrees / 1e6);
const timeArbitrary = fc.integer({ min: 0, max: Date.parse("2100-01-01") });
const stateChangeArbitrary = fc.record({
  type: fc.constant("deviceState" as const),
  deviceId: fc.uuid(),
  state: fc.record({
    lastFix: fc.option(
      fc.record({
        tsMs: timeArbitrary,
        lat: coordinateArbitrary,
        lng: coordinateArbitrary,
        accuracyM: fc.constant(7.5),
        speedKmh: fc.option(fc.nat(200)),
        source: fc.constant("gps" as const),
      }),
    ),
    lastSeenAtMs: fc.option(timeArbitrary),
    batteryPct: fc.option(fc.nat(100)),
    firmware: fc.option(fc.string({ unit: fc.constantFrom("\n", "\r", '"', "\\", "a", "é", "👵"), maxLength: 60 })),
  }),
});

function getExpectedState({ deviceId, state: { lastFix, lastSeenAtMs, ...values } }) {
  return {
    ...values,
    lastFix: lastFix && createFix(deviceId, new Date(lastFix.tsMs), lastFix),
    lastSeenAt: lastSeenAtMs === null ? null : new Date(lastSeenAtMs).toISOString(),
  };
}

test("payloads stay under 8,000 bytes and decode to the same states in the same order", () => {
  fc.assert(
    fc.property(fc.array(stateChangeArbitrary, { maxLength: 200, size: "max" }), (changes) => {
      const payloads = encodePayloads(changes);
      const byteCounts = payloads.map((payload) => Buffer.byteLength(payload));
      expect(Math.max(...byteCounts)).toBeLessThan(8000);
      expect(Math.min(...byteCounts.slice(0, -1))).toBeGreaterThan(7500);
      expect(payloads.flatMap(decodePayload).map(decodeState)).toEqual(changes.map(getExpectedState));
    }),
    { numRuns: 30 },
  );
});
