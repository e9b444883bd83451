import { createTestDevice, createTestUser, generateImei } from "@hereabouts/dev/testing/fixtures";
import { countOutcomes, getOutcome } from "@hereabouts/dev/testing/responses";
import { startTestServer, type TestServer } from "@hereabouts/dev/testing/testServer";
import { afterAll, beforeAll, expect, test } from "vitest";

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const putTracker = (imei, body) => server.gateway.sendRequest("PUT", `/gateway/trackers/${imei}`, body);
const deleteTracker = (imei) => getOutcome(server.gateway.sendRequest("DELETE", `/gateway/trackers/${imei}`));

async function findTracker(imei) {
  const { trackers } = await server.gateway.fetchJson("GET", "/gateway/trackers");
  return trackers.find((tracker) => tracker.imei === imei);
}

test("registration has defaults, and repeating it keeps the omitted fields", async () => {
  const imei = "350000001234562";
  const expected = { imei, protocolDeviceId: "0000123456", voicePlan: false, isClaimed: false };
  expect((await putTracker(imei)).body).toEqual(expected);
  await putTracker(imei, { protocolDeviceId: "42" });
  await putTracker(imei, { voicePlan: true });
  expect(await findTracker(imei)).toEqual({ ...expected, protocolDeviceId: "42", voicePlan: true });
});

test("concurrent registrations of one IMEI all succeed", async () => {
  const responses = Array.from({ length: 40 }, generateImei).flatMap((imei) =>
    [1, 2, 3, 4, 5].map(() => putTracker(imei)),
  );
  expect(await countOutcomes(responses)).toEqual({ OK: 200 });
});

test("two trackers cannot have the same protocolDeviceId", async () => {
  await putTracker("351177777777771");
  expect(await getOutcome(putTracker("862277777777779"))).toBe("PROTOCOL_DEVICE_ID_CONFLICT");
  expect(await getOutcome(putTracker("862277777777779", { protocolDeviceId: "7" }))).toBe("OK");
  expect(await getOutcome(putTracker("862277777777779", { voicePlan: true }))).toBe("OK");
  expect(await getOutcome(putTracker("351177777777771", { protocolDeviceId: "7" }))).toBe(
    "PROTOCOL_DEVICE_ID_CONFLICT",
  );
});

test("only an unclaimed tracker can be removed, and its earlier claim is remembered", async () => {
  const owner = await createTestUser(server);
  const isReclaimed = async ({ id }) =>
    (await server.context.db.selectFrom("devices").selectAll().where("id", "=", id).executeTakeFirst()).isReclaimed;
  const device = await createTestDevice(server, owner);
  expect(await isReclaimed(device)).toBe(false);
  expect(await deleteTracker(device.imei)).toBe("TRACKER_ALREADY_CLAIMED");
  expect(await findTracker(device.imei)).toMatchObject({ isClaimed: true });

  await owner.client.fetchJson("DELETE", `/devices/${device.id}`);
  expect(await deleteTracker(device.imei)).toBe("OK");
  expect(await findTracker(device.imei)).toBeUndefined();
  expect(await deleteTracker(device.imei)).toBe("TRACKER_NOT_FOUND");
  expect(await isReclaimed(await createTestDevice(server, owner, { imei: device.imei }))).toBe(true);
});
