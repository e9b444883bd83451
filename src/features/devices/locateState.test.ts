import { MINUTE_MS } from "@hereabouts/contract";
import { expect, test } from "vitest";
import { getLocateState } from "./locateState";

const createdAt = "2027-01-05T10:00:00.700Z";

test.each([
  ["pending", undefined, 0, "pending"],
  ["applied", "2027-01-05T09:59:59Z", 1, "applied"],
  ["applied", "2027-01-05T10:00:00Z", 1, "located"],
  ["failed", "2027-01-05T09:00:00Z", 11, "failed"],
  ["failed", "2027-01-05T10:10:30Z", 11, "located"],
  ["failed", "2027-01-05T09:00:00Z", 21, null],
])("a %s command with last fix %s is, after %i minutes, %s", (state, lastFixTs, minuteCount, expectedState) => {
  const nowMs = Date.parse(createdAt) + minuteCount * MINUTE_MS;
  expect(getLocateState({ state, createdAt }, lastFixTs, nowMs)).toBe(expectedState);
});
