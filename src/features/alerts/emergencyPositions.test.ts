import { expect, test } from "vitest";
import { getEmergencyPositions } from "./emergencyPositions";

const createPosition = (time) => time && { lat: 0, lng: 10, accuracyM: 20, ts: `2027-01-05T${time}:00Z` };

function createAlert(positionTime) {
  const { ts: positionTs = null, lat = null, lng = null, accuracyM = null } = createPosition(positionTime) ?? {};
  return { ts: "2027-01-05T10:00:00Z", positionTs, lat, lng, accuracyM };
}

test.each([
  ["10:00", "10:00", "10:00", "atAlert", null],
  ["10:01", "10:01", "10:01", "atAlert", null],
  ["09:20", "09:20", "09:20", "lastKnown", null],
  ["10:00", "09:20", "10:00", "atAlert", null],
  ["09:20", "09:50", "09:50", "lastKnown", "09:20"],
  ["10:00", "10:01", "10:01", "newer", "10:00"],
  [null, "10:01", "10:01", "newer", null],
])(
  "an alert at 10:00 with position time %s and last fix %s shows %s as %s",
  (positionTime, fixTime, newestTime, recency, firstTime) => {
    expect(getEmergencyPositions(createAlert(positionTime), createPosition(fixTime))).toEqual({
      newest: createPosition(newestTime),
      recency,
      first: createPosition(firstTime),
    });
  },
);

test("the last fix stands in for an alert that has not loaded, and without any position the result is null", () => {
  expect(getEmergencyPositions(undefined, createPosition("09:20"))).toMatchObject({ recency: "lastKnown" });
  expect(getEmergencyPositions(createAlert(null), null)).toBeNull();
});
