import { DAY_MS, getDestination, HOUR_MS, MAX_DEVICES_PER_USER, MINUTE_MS } from "@hereabouts/contract";
import {
  createFixAtDistance,
  createTestDevice,
  createTestFence,
  createTestUser,
  HOME_POSITION,
  shareDevice,
} from "../src/testing/fixtures";
import { generateHomeTrack, storeFixes } from "../src/testing/historyData";
import { getButton, getText, openApp, openDeviceDetails, openTab, setAirplaneMode } from "./support/appActions";
import { checkScreen } from "./support/checkScreen";
import { createTrackReports, getRouteLines, openHistory, selectChip } from "./support/historyActions";
import { expect, test } from "./support/test";

const OFFLINE_BANNER = "Offline — showing saved data";
const SAVED_POINT_COUNT = 400;

/** Creates a device whose 10-minute walk ended 2 minutes ago. */
async function createWalkingDevice(backend, user, name) {
  const device = await createTestDevice(backend, user, { name, voicePlan: true });
  const walk = Array.from({ length: 11 }, (_, index) => getDestination(HOME_POSITION, 60 * index, 90 - 4 * index));
  await backend.gateway.postReports(createTrackReports(device.imei, backend.clock.getNow() - 12 * MINUTE_MS, walk));
  return device;
}

function readSavedTracks(page) {
  return page.evaluate(() =>
    Object.entries(localStorage).flatMap(([key, json]) => (key.startsWith("user/history/") ? JSON.parse(json) : [])),
  );
}

async function waitForFetchedTracks(page, expectedCount) {
  const countFetchedTracks = async () => (await readSavedTracks(page)).filter((track) => track.fetchedAtMs > 0).length;
  await expect.poll(countFetchedTracks, { timeout: 60_000 }).toBe(expectedCount);
}

/** Asserts that the offline screen has no enabled control other than those that match `allowedPattern`. */
async function expectReadOnlyScreen(page, allowedPattern) {
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
  for (const role of ["button", "switch", "radio", "slider", "checkbox"]) {
    const name = new RegExp(`^(?!Back$|${allowedPattern.source})`);
    await expect(page.getByRole(role, { name, disabled: false })).toHaveText([]);
  }
}

test("acceptance check 10: offline phone", async ({ page, backend }) => {
  const user = await createTestUser(backend);
  const device = await createWalkingDevice(backend, user, "Rosa");
  await createTestFence(user, device.id);
  await backend.gateway.postReports([{ imei: device.imei, batteryPct: 12 }]);
  await openApp(page, user);
  await waitForFetchedTracks(page, 1);
  await setAirplaneMode(page, true);
  await page.reload();

  await page.getByRole("button", { name: /^Rosa, / }).click();
  await expect(getButton(page, "Call")).toBeEnabled();
  await expect(getButton(page, "Open in maps")).toBeEnabled();
  await expectReadOnlyScreen(page, /Rosa|Show|Close|Call|Open in maps|History|Details/);
  await openTab(page, "Alerts");
  await expect(getText(page, "Rosa has a low battery")).toBeVisible();
  await expectReadOnlyScreen(page, /Rosa has a low battery/);
  await openTab(page, "Settings");
  await expect(page.getByRole("switch", { name: "SOS" }).first()).toBeDisabled();
  await expectReadOnlyScreen(page, /Appearance|Privacy|About|Sign out|Delete my account/);
  await getButton(page, /Delete my account/).click();
  await expect(getText(page, "Deleting needs a connection")).toBeVisible();
  await expectReadOnlyScreen(page, /Retry/);
  await getButton(page, "Back").click();
  await openTab(page, "Devices");
  await expect(getButton(page, "Add a device")).toBeDisabled();
  await expectReadOnlyScreen(page, /History|Rosa/);
  await openDeviceDetails(page, "Rosa");
  await expect(getButton(page, /Update frequency/)).toBeDisabled();
  await expectReadOnlyScreen(page, /Call|Show on the map|Safety check|Fences|Health|History|Sharing/);
  for (const screenName of ["Safety check", "Fences", "Sharing", "Health"]) {
    await getButton(page, screenName).click();
    await expect(page.getByRole("heading", { name: screenName })).toBeVisible();
    await expectReadOnlyScreen(page, /Retry|\d+ days/);
    if (screenName === "Fences") await expect(getText(page, "Home")).toBeVisible();
    if (screenName === "Health") await checkScreen(page, "health-offline");
    await getButton(page, "Back").click();
  }
  await getButton(page, "History").click();
  await expect(getRouteLines(page).last()).toBeVisible();
  await expect(getButton(page, "Export route")).toBeDisabled();
  await checkScreen(page, "history-offline");

  await setAirplaneMode(page, false);
  await expect(getButton(page, /^Moving, 10 min/)).toBeVisible();
  await expect(getText(page, OFFLINE_BANNER)).toBeHidden();
});

test("field case 18: one corrupt saved history leaves the devices and the other histories", async ({
  page,
  backend,
}) => {
  const user = await createTestUser(backend);
  const device = await createWalkingDevice(backend, user, "Ben");
  await createWalkingDevice(backend, user, "Rosa");
  await openApp(page, user);
  await waitForFetchedTracks(page, 2);
  await setAirplaneMode(page, true);
  await page.evaluate((key) => (localStorage[key] = localStorage[key].slice(0, 80)), `user/history/${device.id}`);
  await page.reload();

  await openHistory(page);
  await expect(getButton(page, "Play"), "only the last fix is left").toBeDisabled();
  await selectChip(page, "Rosa");
  await expect(getRouteLines(page).last()).toBeVisible();
  await checkScreen(page, "history-offline-selector");
});

test("History shows the saved route while its request fails or the server is unreachable, and recovers by itself", async ({
  page,
  backend,
}) => {
  const user = await createTestUser(backend);
  await createWalkingDevice(backend, user, "Rosa");
  await page.clock.install();
  await openApp(page, user);
  await waitForFetchedTracks(page, 1);
  await page.route("**/fixes?*", (route) => route.fulfill({ status: 502 }));
  await openHistory(page);
  await expect(getButton(page, "Retry")).toBeVisible();
  await expect(getRouteLines(page).last()).toBeVisible();
  await checkScreen(page, "history-error");

  await page.route(`${backend.url}/**`, (route) => route.abort("connectionrefused"));
  await page.routeWebSocket("**/stream", (socket) => socket.close());
  await page.reload();
  await openHistory(page);
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
  await expect(getText(page, /This route was saved on your phone/)).toBeVisible();

  await page.unrouteAll();
  await page.clock.fastForward(MINUTE_MS);
  await expect(getButton(page, /^Moving, 10 min/)).toBeVisible();
  await expect(getText(page, OFFLINE_BANNER)).toBeHidden();
});

test("a live fix is saved without a request, and nothing is saved after revocation or sign-out", async ({
  page,
  backend,
}) => {
  const [owner, viewer] = await Promise.all([createTestUser(backend), createTestUser(backend)]);
  const ownDevice = await createWalkingDevice(backend, viewer, "Ben");
  const sharedDevice = await createWalkingDevice(backend, owner, "Rosa");
  await page.clock.install();
  await openApp(page, viewer);
  await waitForFetchedTracks(page, 1);
  await openTab(page, "Devices");
  const heldResponses = [];
  await page.route("**/fixes?*", async (route) => heldResponses.push({ route, response: await route.fetch() }));
  await shareDevice(owner, sharedDevice.id, viewer, "viewer");
  await expect.poll(() => heldResponses.length).toBe(1);
  await owner.client.fetchJson("DELETE", `/devices/${sharedDevice.id}/members/${viewer.id}`);
  await expect(getText(page, "1 of 50")).toBeVisible();
  const [{ route, response }] = heldResponses;
  await route.fulfill({ response });

  await backend.gateway.postReports([{ imei: ownDevice.imei, fix: createFixAtDistance(700) }]);
  await expect(getText(page, /just now/)).toBeVisible();
  await page.clock.fastForward(MINUTE_MS);
  await expect.poll(async () => (await readSavedTracks(page)).map((track) => track.livePoints.length)).toEqual([1]);
  expect(heldResponses).toHaveLength(1);

  await backend.gateway.postReports([{ imei: ownDevice.imei, fix: createFixAtDistance(800) }]);
  await viewer.client.fetchJson("POST", "/auth/logout");
  await expect(getButton(page, "Sign in")).toBeVisible();
  await page.clock.fastForward(MINUTE_MS);
  expect(await readSavedTracks(page)).toEqual([]);
});

test("the whole cache of 50 devices at 10 s is under 4 MB", async ({ page, backend }) => {
  test.slow();
  const user = await createTestUser(backend);
  const startMs = backend.clock.getNow() - DAY_MS;
  const track = generateHomeTrack({ startMs, dayCount: 1, excursionCount: 3, excursionMs: HOUR_MS, seed: 1 });
  // A saved track has its full size from SAVED_POINT_COUNT fixes on.
  const fixes = track.fixes.slice(-2 * SAVED_POINT_COUNT);
  for (let index = 0; index < MAX_DEVICES_PER_USER; index++) {
    const device = await createTestDevice(backend, user);
    await Promise.all([createTestFence(user, device.id), storeFixes(backend.server.context.db, device.id, fixes)]);
    await backend.gateway.postReports([{ imei: device.imei, fix: createFixAtDistance(0), batteryPct: 10 }]);
  }
  const requestUrls = [];
  page.on("request", (request) => requestUrls.push(request.url()));
  await openApp(page, user);
  await waitForFetchedTracks(page, MAX_DEVICES_PER_USER);

  expect(requestUrls.filter((url) => url.includes("/fixes?"))).toHaveLength(MAX_DEVICES_PER_USER);
  const pointCounts = (await readSavedTracks(page)).map(({ fetchedPoints }) => fetchedPoints.length);
  expect(new Set(pointCounts)).toEqual(new Set([SAVED_POINT_COUNT]));
  expect(await page.evaluate(() => new Blob(Object.entries(localStorage).flat()).size)).toBeLessThan(4e6);
});
