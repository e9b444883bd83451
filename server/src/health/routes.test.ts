import { DAY_MS } from "@hereabouts/contract";
import { AdjustableClock } from "@hereabouts/dev/standIns/AdjustableClock";
import { createTestDevice, createTestUser } from "@hereabouts/dev/testing/fixtures";
import { startTestServer } from "@hereabouts/dev/testing/testServer";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

let server, owner, device;

beforeAll(async () => {
  server = await startTestServer({ clock: new AdjustableClock(new Date("2026-11-10T12:00:00Z")) });
  owner = await createTestUser(server);
});
beforeEach(async () => {
  device = await createTestDevice(server, owner);
});
afterAll(() => server.close());

/** The keys of `valuesByTime` are UTC times in 2026, such as "11-09T08:00". */
function postReadings(field, valuesByTime) {
  return server.gateway.postReports(
    Object.entries(valuesByTime).map(([time, value]) => ({
      imei: device.imei,
      ts: `2026-${time}:00Z`,
      [field]: value,
    })),
  );
}

function requestHealth(from, to, timeZone = "UTC") {
  return owner.client.sendRequest("GET", `/devices/${device.id}/health?${new URLSearchParams({ from, to, timeZone })}`);
}

async function fetchSteps(firstDate, lastDate = firstDate) {
  const { body } = await requestHealth(`2026-${firstDate}T00:00:00Z`, `2026-${lastDate}T23:59:59Z`);
  return body.days.map((day) => day.steps);
}

test("field case 16: cumulativeStepCount 1000, 2500, 0, 300 in one day gives 2,800 steps", async () => {
  await postReadings("cumulativeStepCount", {
    "11-09T08:00": 1000,
    "11-09T09:00": 2500,
    "11-09T10:00": 0,
    "11-09T11:00": 300,
  });
  expect(await fetchSteps("11-09")).toEqual([2800]);
});

test.each([
  [50_000, 50_100],
  [50_001, 99],
])("a first counter value of %i, then 50,100, gives %i steps", async (firstValue, expectedSteps) => {
  await postReadings("cumulativeStepCount", { "11-09T08:00": firstValue, "11-09T09:00": 50_100 });
  expect(await fetchSteps("11-09")).toEqual([expectedSteps]);
});

test("steps count from the counter value before the range, in time order, and a day without data is null", async () => {
  await postReadings("cumulativeStepCount", { "11-06T08:00": 4500, "11-08T08:00": 4500, "11-09T08:00": 200 });
  await postReadings("cumulativeStepCount", { "10-01T08:00": 4000 });
  await postReadings("stepDelta", { "11-05T09:00": 7, "11-09T09:00": 30 });
  expect(await fetchSteps("11-05", "11-09")).toEqual([7, 500, null, 0, 230]);
});

test.each([
  ["Europe/Paris", "2026-10-25", ["10-24T21:59", "10-24T22:00", "10-25T22:59", "10-25T23:00"]],
  ["Australia/Lord_Howe", "2026-10-04", ["10-03T13:29", "10-03T13:30", "10-04T12:59", "10-04T13:00"]],
  // Midnight is skipped in Santiago and repeated in Havana.
  ["America/Santiago", "2026-09-06", ["09-06T03:59", "09-06T04:00", "09-07T02:59", "09-07T03:00"]],
  ["America/Havana", "2026-11-01", ["11-01T03:59", "11-01T04:00", "11-02T04:59", "11-02T05:00"]],
])("the day of a clock change in %s runs from midnight to midnight", async (timeZone, date, times) => {
  await postReadings("stepDelta", Object.fromEntries(times.map((time, index) => [time, 10 ** index])));
  const { body } = await requestHealth(`2026-${times[0]}:00Z`, `2026-${times[3]}:00Z`, timeZone);
  expect(body.days).toMatchObject([{ steps: 1 }, { date, steps: 110 }, { steps: 1000 }]);
});

test("heart rate is summarized per day, and the latest readings do not depend on the range", async () => {
  await postReadings("heartRate", { "11-08T08:00": 60, "11-08T09:00": 0, "11-08T10:00": 90, "11-09T10:00": 71 });
  await postReadings("cumulativeStepCount", { "11-08T08:00": 100, "11-09T08:00": 150 });
  await postReadings("stepDelta", { "11-09T09:00": 5 });
  expect((await requestHealth("2026-11-08T00:00:00Z", "2026-11-08T23:00:00Z")).body).toEqual({
    days: [{ date: "2026-11-08", steps: 100, heartRate: { min: 60, average: 75, max: 90 } }],
    latestReadings: [
      { deviceId: device.id, ts: "2026-11-09T09:00:00.000Z", kind: "steps", value: 55 },
      { deviceId: device.id, ts: "2026-11-09T10:00:00.000Z", kind: "heartRate", value: 71 },
    ],
  });
});

test("a range of millennia is clamped", async () => {
  const { body } = await requestHealth("0001-01-01T00:00:00Z", "9999-01-01T00:00:00Z");
  expect([body.days[0].date, body.days.at(-1).date, body.latestReadings]).toEqual(["2026-08-12", "2026-11-11", []]);
});

test.each(["Mars/Olympus", "local", "UTC'; --"])(
  "the time zone %s gives a 400 that names timeZone",
  async (timeZone) => {
    const response = await requestHealth("2026-11-08T00:00:00Z", "2026-11-09T00:00:00Z", timeZone);
    expect(response).toMatchObject({ status: 400, body: { fields: [{ field: "timeZone" }] } });
  },
);

test("the oldest counter value that the purge leaves does not count as the first", async () => {
  await postReadings("cumulativeStepCount", { "08-13T08:00": 30_000, "08-20T08:00": 30_400 });
  await server.advanceClock(3 * DAY_MS);
  await server.advanceClock(DAY_MS);
  const { rows } = await server.context.pool.query("SELECT value FROM health_readings WHERE device_id = $1", [
    device.id,
  ]);
  expect(rows).toEqual([{ value: 30_400 }]);
  expect(await fetchSteps("08-20")).toEqual([400]);
});
