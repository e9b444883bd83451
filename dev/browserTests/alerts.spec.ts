import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@hereabouts/contract";
import { createFixAtDistance, createTestDevice, createTestFence, createTestUser } from "../src/testing/fixtures";
import {
  dismissNotification,
  getDevicePushes,
  getNotification,
  postReport,
  returnToForeground,
  waitForPushRegistration,
} from "./support/alertActions";
import { getButton, getText, openApp, openTab } from "./support/appActions";
import { checkScreen } from "./support/checkScreen";
import { expect, test } from "./support/test";

const BANNER_PATTERN = /^Alerts will only appear in the app/;

async function waitForReachableCount(user, device, reachableMemberCount) {
  await waitForPushRegistration(user);
  await expect
    .poll(() => user.client.fetchJson("GET", `/devices/${device.id}/safety-check`))
    .toMatchObject({ reachableMemberCount });
}

test("acceptance check 5: low-battery alert", async ({ page, backend }) => {
  const owner = await createTestUser(backend);
  const device = await createTestDevice(backend, owner);
  await openApp(page, owner);
  await waitForPushRegistration(owner);
  await openTab(page, "Alerts");
  await expect(getText(page, "No alerts")).toBeVisible();
  await checkScreen(page, "alerts-empty");

  for (const [index, batteryPct] of [25, 18, 17, 19].entries()) {
    await postReport(backend, device, { batteryPct }, (3 - index) * SECOND_MS);
  }
  await expect(getNotification(page, "Rosa reported a low battery")).toBeVisible();
  await expect(getButton(page, /low battery/)).toHaveText([/Battery at 18%/]);
  await page.reload();
  await openTab(page, "Alerts");
  await expect(getButton(page, /low battery/)).toHaveCount(1);
  expect(getDevicePushes(backend, device)).toHaveLength(1);
});

test("an exit, an arrival and a silent tracker are pushed, listed and shown on the map", async ({ page, backend }) => {
  const owner = await createTestUser(backend);
  const device = await createTestDevice(backend, owner);
  await createTestFence(owner, device.id, { enterAlertsOn: true });
  await postReport(backend, device, { fix: createFixAtDistance(0), batteryPct: 12 }, DAY_MS);
  await openApp(page, owner);
  await waitForPushRegistration(owner);
  await openTab(page, "Settings");
  await getButton(page, "Privacy").click();

  await postReport(backend, device, { fix: createFixAtDistance(400) }, MINUTE_MS);
  await getNotification(page, "Left a fence").click();
  await expect(page.getByRole("tab", { name: "Map", selected: true })).toBeVisible();
  await expect(getText(page, "Rosa left Home")).toBeVisible();

  await postReport(backend, device, { fix: createFixAtDistance(20), batteryPct: 64 });
  await getNotification(page, "Arrived").click();
  await expect(getText(page, "Rosa arrived at Home")).toBeVisible();

  await openTab(page, "Alerts");
  await backend.advanceClock(31 * MINUTE_MS);
  await expect(getNotification(page, "Tracker silent")).toBeVisible();
  await dismissNotification(page);
  await checkScreen(page, "alerts");
  await getButton(page, /^Rosa stopped reporting.*Last heard.*Battery at 64%.*Was inside Home/).click();
  await expect(page.getByRole("tab", { name: "Map", selected: true })).toBeVisible();
  await expect(getText(page, "Rosa stopped reporting")).toBeVisible();
});

test("the feed recovers from a failure and loads older pages on scrolling", async ({ page, backend }) => {
  const owner = await createTestUser(backend);
  const { imei } = await createTestDevice(backend, owner);
  const startMs = backend.clock.getNow().getTime() - 6 * DAY_MS;
  await backend.gateway.postReports(
    Array.from({ length: 120 }, (_, index) => ({
      imei,
      ts: new Date(startMs + index * HOUR_MS).toISOString(),
      batteryPct: index % 2 ? 10 : 90,
    })),
  );
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(`${backend.url}/alerts`, (route) => failure.then(() => route.abort()));
  await openApp(page, owner);
  await openTab(page, "Alerts");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await checkScreen(page, "alerts-loading");
  failRequests();
  await expect(getButton(page, "Retry")).toBeVisible();
  await checkScreen(page, "alerts-error");
  await page.unrouteAll();
  await returnToForeground(page);

  const rows = getButton(page, /low battery/);
  await expect(rows).toHaveCount(50);
  await rows.last().scrollIntoViewIfNeeded();
  await expect(rows).toHaveCount(60);
  await expect(getButton(page, "Show older alerts")).toBeHidden();
});

test.describe("before the permission request", () => {
  test.use({ pushPermission: "undetermined" });

  test("the app asks for notifications when the account first has a device", async ({ page, backend }) => {
    const owner = await createTestUser(backend);
    await openApp(page, owner);
    await expect(getText(page, "Add your first device")).toBeVisible();
    await expect(page.getByRole("dialog")).toBeHidden();

    const device = await createTestDevice(backend, owner);
    await expect(getText(page, "Hear an SOS at once")).toBeVisible();
    await waitForReachableCount(owner, device, 0);
    await checkScreen(page, "push-prompt");
    await postReport(backend, device, { alarms: ["sos"] });
    await getButton(page, "Acknowledge").click();
    await getButton(page, "Close").click();
    await getButton(page.getByRole("dialog"), "Allow notifications").click();
    await waitForReachableCount(owner, device, 1);
  });
});

test.describe("with denied permission", () => {
  test.use({ pushPermission: "denied" });

  test("the banner names each cause and offers its remedy", async ({ page, backend }) => {
    const owner = await createTestUser(backend);
    const device = await createTestDevice(backend, owner);
    await openApp(page, owner);
    await openTab(page, "Alerts");
    await expect(getText(page, BANNER_PATTERN)).toContainText("switched off in your phone's settings");
    await checkScreen(page, "alerts-denied");
    await waitForReachableCount(owner, device, 0);

    await page.route("**/me/push-token", (route) => route.abort());
    await getButton(page, "Open Settings").click();
    await expect(getText(page, BANNER_PATTERN)).toContainText("could not be set up");
    await page.unrouteAll();
    await getButton(page, "Try again").click();
    await expect(getText(page, BANNER_PATTERN)).toBeHidden();
    await waitForReachableCount(owner, device, 1);

    await page.route("**/me", async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), isPushAvailable: false } });
    });
    await returnToForeground(page);
    await expect(getText(page, BANNER_PATTERN)).toContainText("Your provider has not set up notifications");
    await page.unrouteAll({ behavior: "wait" });
  });
});
