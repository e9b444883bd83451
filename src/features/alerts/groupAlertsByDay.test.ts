import { expect, test } from "vitest";
import { groupAlertsByDay } from "./groupAlertsByDay";

const createAlert = (id, localTime, type = "lowBattery", state = "open") => ({
  id,
  ts: new Date(localTime).toISOString(),
  type,
  state,
});

test("alerts are sorted into local calendar days, without pinned ones or duplicates", () => {
  const lateAlert = createAlert("late", "2027-01-04T23:59", "sos", "acknowledged");
  const days = groupAlertsByDay([
    lateAlert,
    createAlert("pinned", "2027-01-03T12:00", "fall"),
    createAlert("evening", "2027-01-05T23:59"),
    createAlert("midnight", "2027-01-05T00:00"),
    lateAlert,
  ]);
  expect(days.map((day) => day.alerts.map(({ id }) => id))).toEqual([["evening", "midnight"], ["late"]]);
});
