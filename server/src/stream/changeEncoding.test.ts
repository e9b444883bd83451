import { createFix } from "@hereabouts/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { decodePayload, decodeState, encodePayloads, type Change } from "./changeEncoding";

const coordinateArbitrary = fc.integer({ min: -90e6, max: 90e6 }).map((microdegrees) => microdegrees / 1e6);
const dateArbitrary = fc.date({ min: new Date(0), max: new Date("2100-01-01"), noInvalidDate: true });
const stateEventArbitrary = fc.uuid().chain((deviceId) =>
  fc.record({
    type: fc.constant("deviceState" as const),
    deviceId: fc.constant(deviceId),
    state: fc.record({
      lastFix: fc.option(
        fc
          .tuple(dateArbitrary, coordinateArbitrary, coordinateArbitrary, fc.option(fc.nat(200)))
          .map(([ts, lat, lng, speedKmh]) =>
            createFix(deviceId, ts, { lat, lng, speedKmh, accuracyM: 7.5, source: "gps" }),
          ),
      ),
      lastSeenAt: fc.option(dateArbitrary.map((date) => date.toISOString())),
      batteryPct: fc.option(fc.nat(100)),
      firmware: fc.option(fc.string({ unit: fc.constantFrom("\n", "\r", '"', "\\", "a", "é", "👵"), maxLength: 60 })),
    }),
  }),
);

test("payloads stay under 8,000 bytes and decode to the same states in the same order", () => {
  fc.assert(
    fc.property(fc.array(stateEventArbitrary, { maxLength: 200, size: "max" }), (events) => {
      const payloads = encodePayloads(
        events.map((event): Change => ({ type: "event", deviceId: event.deviceId, event })),
      );
      const byteCounts = payloads.map((payload) => Buffer.byteLength(payload));
      expect(Math.max(...byteCounts)).toBeLessThan(8000);
      expect(Math.min(...byteCounts.slice(0, -1))).toBeGreaterThan(7500);
      expect(payloads.flatMap(decodePayload).map(decodeState)).toEqual(events.map((event) => event.state));
    }),
    { numRuns: 30 },
  );
});
