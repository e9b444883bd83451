import { getDistanceM, type AlertPage, type FenceList } from "@hereabouts/contract";
import type { Page } from "@playwright/test";
import {
  createFixAtDistance,
  createTestDevice,
  createTestFence,
  createTestUser,
  HOME_POSITION,
  shareDevice,
  type TestUser,
} from "../src/testing/fixtures";
import { dismissNotification, returnToForeground, suspendRequests } from "./support/alertActions";
import {
  fillFields,
  getButton,
  getText,
  openApp,
  openDeviceDetails,
  openTab,
  setAirplaneMode,
} from "./support/appActions";
import { checkScreen } from "./support/checkScreen";
import { expect, test } from "./support/test";

async function openFences(page: Page, user: TestUser) {
  await openApp(page, user);
  await openDeviceDetails(page, "Rosa");
  await page.getByRole("button", { name: "Fences" }).click();
}

async function fetchFences(user: TestUser) {
  return (await user.client.fetchJson<FenceList>("GET", "/fences")).fences;
}

test("acceptance check 4: fence exit alert", async ({ page, backend }) => {
  const user = await createTestUser(backend);
  const { id, imei } = await createTestDevice(backend, user);
  await backend.gateway.postReports([{ imei, fix: createFixAtDistance(0) }]);
  await openFences(page, user);
  await expect(getText(page, "No fences yet")).toBeVisible();
  await checkScreen(page, "fences-empty");
  await getButton(page, "Add a fence").click();
  await fillFields(page, { Name: "Home", "Radius (m)": "200" });
  await checkScreen(page, "fence-editor");
  await getButton(page, "Save").click();
  await expect(getText(page, "Inside")).toBeVisible();

  await backend.gateway.postReports([{ imei, fix: createFixAtDistance(400, 20) }]);
  await expect(getText(page, "Outside")).toBeVisible();
  await checkScreen(page, "fences");
  await backend.gateway.postReports([{ imei, fix: createFixAtDistance(560, 20) }]);
  await getButton(page, "Back").click();
  await getButton(page, "Back").click();
  await openTab(page, "Alerts");
  await page.locator("#root").getByRole("button", { name: "Rosa left Home" }).click();
  await expect(page.getByRole("heading", { name: "Rosa left Home" })).toBeVisible();
  const alertMarker = page.getByRole("img", { name: "Position of the alert" });
  await expect.poll(async () => (await alertMarker.boundingBox())?.x).toBeCloseTo((390 - 44) / 2, -1);
  await checkScreen(page, "map-alert");
  await getButton(page, "Show latest position").click();
  await expect(getText(page, "Within 20 m")).toBeVisible();

  expect((await user.client.fetchJson<AlertPage>("GET", "/alerts")).alerts).toMatchObject([{ type: "fenceExit" }]);
  await expect
    .poll(() => backend.pushSender.recordedPushes.filter((push) => JSON.stringify(push).includes(id)))
    .toHaveLength(1);
});

test("a fence is validated, moved, saved once despite a lost response, and deleted", async ({ page, backend }) => {
  const user = await createTestUser(backend);
  const { imei } = await createTestDevice(backend, user);
  await backend.gateway.postReports([{ imei, fix: createFixAtDistance(0) }]);
  await openFences(page, user);
  await getButton(page, "Add a fence").click();
  await fillFields(page, { "Radius (m)": "49" });
  await getButton(page, "Save").click();
  await expect(getText(page, "Enter a name")).toBeVisible();
  await expect(getText(page, "Choose a radius between 50 m and 5 km")).toBeVisible();
  await checkScreen(page, "fence-editor-invalid");
  await getButton(page, "Back").click();
  await getButton(page, "Keep editing").click();

  await page.getByRole("slider", { name: "Radius" }).click();
  await expect(page.getByRole("textbox", { name: "Radius (m)" })).toHaveValue("500");
  await fillFields(page, { Name: "Park", "Radius (m)": "1,250" });
  await page.getByRole("switch", { name: "Alert on arrival" }).click();
  const editorMap = page.getByRole("region", { name: "Map of the fence", exact: true });
  await page
    .getByRole("img", { name: "Centre of the fence" })
    .dragTo(editorMap, { targetPosition: { x: 260, y: 180 }, steps: 4 });
  await page.route("**/devices/*/fences", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getButton(page, "Save").click();
  await getButton(page, "Retry").click();
  await expect(page.getByRole("heading", { name: "Fences" })).toBeVisible();
  const fences = await fetchFences(user);
  expect(fences).toMatchObject([{ name: "Park", radiusM: 1250, alertsOn: true, enterAlertsOn: true }]);
  expect(getDistanceM(HOME_POSITION, { lat: fences[0].centerLat, lng: fences[0].centerLng })).toBeGreaterThan(300);
  expect(fences[0].centerLng).toBeGreaterThan(HOME_POSITION.lng);

  await page.getByRole("switch", { name: "Alert on leaving Park" }).click();
  await expect(page.getByRole("switch", { checked: false, disabled: false })).toBeVisible();
  await page.getByRole("button", { name: "Park" }).click();
  await expect(page.getByRole("img", { name: "Centre of the fence" })).toBeVisible();
  await checkScreen(page, "fence-editor-existing");
  await editorMap.click({ position: { x: 40, y: 180 } });
  await getButton(page, "Save").click();
  await page.getByRole("button", { name: "Park" }).click();
  const [movedFence] = await fetchFences(user);
  expect(movedFence.centerLng).toBeLessThan(HOME_POSITION.lng);
  expect(movedFence).toMatchObject({ radiusM: 1250, alertsOn: false });

  await getButton(page, "Delete fence").click();
  await checkScreen(page, "fence-deletion");
  await getButton(page, "Delete").click();
  await expect(getText(page, "No fences yet")).toBeVisible();
  expect(await fetchFences(user)).toEqual([]);
});

test("a fence needs a centre when the device has no position, and cannot be saved offline", async ({
  page,
  backend,
}) => {
  const user = await createTestUser(backend);
  await createTestDevice(backend, user);
  await openFences(page, user);
  await getButton(page, "Add a fence").click();
  await fillFields(page, { Name: "Home" });
  await getButton(page, "Save").click();
  await expect(getText(page, "Tap the map to place the fence first")).toBeVisible();
  await page.getByRole("region", { name: "Map of the fence" }).click();
  await expect(getText(page, "Tap the map to place the fence first")).toBeHidden();
  await setAirplaneMode(page, true);
  await expect(getButton(page, "Save")).toBeDisabled();
  expect(await fetchFences(user)).toEqual([]);
});

for (const [method, buttonNames] of [
  ["PATCH", ["Save"]],
  ["DELETE", ["Delete fence", "Delete"]],
]) {
  test(`an SOS view that opens during a fence's ${method} request stays open`, async ({ page, backend }) => {
    const user = await createTestUser(backend);
    const { id, imei } = await createTestDevice(backend, user);
    const fenceUrl = `${backend.url}/fences/${(await createTestFence(user, id)).id}`;
    await openFences(page, user);
    await getButton(page, /^Home/).click();
    await fillFields(page, { Name: "Flat" });
    await page.route(fenceUrl, async (route) => {
      await backend.gateway.postReports([{ imei, alarms: ["sos"] }]);
      await expect(getButton(page, "Acknowledge")).toBeVisible();
      await route.continue();
    });
    const response = page.waitForResponse(fenceUrl);
    for (const name of buttonNames) await getButton(page, name).click();
    await response;
    await dismissNotification(page);
    await getButton(page, "Acknowledge").click();
    await expect(getText(page, "You are responding")).toBeVisible();
    await getButton(page, "Close").click();
    await expect(page.getByRole("heading", { name: "Fences", exact: true })).toBeVisible();
  });
}

test("the fences show a failed request, and recover", async ({ page, backend }) => {
  const user = await createTestUser(backend);
  await createTestDevice(backend, user);
  const failRequests = await suspendRequests(page, `${backend.url}/fences`);
  await openFences(page, user);
  await checkScreen(page, "fences-loading");
  failRequests();
  await expect(getButton(page, "Retry")).toBeVisible();
  await checkScreen(page, "fences-error");
  await page.unrouteAll();
  await returnToForeground(page);
  await expect(getText(page, "No fences yet")).toBeVisible();
});

test("a viewer sees the fences without edit controls", async ({ page, backend }) => {
  const [owner, viewer] = await Promise.all([createTestUser(backend), createTestUser(backend)]);
  const { id } = await createTestDevice(backend, owner);
  await createTestFence(owner, id);
  await createTestFence(owner, id, {
    name: "St Bartholomew's day centre and its community garden",
    centerLng: -122.44,
    radiusM: 350,
    alertsOn: false,
    enterAlertsOn: true,
  });
  await shareDevice(owner, id, viewer, "viewer");
  await openFences(page, viewer);
  await expect(getText(page, "Radius 200 m")).toBeVisible();
  await expect(page.getByRole("switch")).toHaveCount(0);
  await expect(page.getByRole("button")).toHaveAccessibleName("Back");
  await checkScreen(page, "fences-viewer");
});

test("a fence reads Outside only after a usable fix", async ({ page, backend }) => {
  const owner = await createTestUser(backend);
  const { id, imei, name } = await createTestDevice(backend, owner);
  await createTestFence(owner, id);
  await backend.gateway.postReports([{ imei, fix: createFixAtDistance(0, 1400) }]);
  await openApp(page, owner);
  await openDeviceDetails(page, name);
  await getButton(page, /Fences/).click();
  await expect(getText(page, "No precise position")).toBeVisible();

  await backend.gateway.postReports([{ imei, fix: createFixAtDistance(900) }]);
  await expect(getText(page, "Outside")).toBeVisible();
});
