import { HOUR_MS } from "@hereabouts/contract";
import {
  createFixAtDistance,
  createTestDevice,
  createTestFence,
  createTestUser,
  shareDevice,
} from "../src/testing/fixtures";
import {
  dismissNotification,
  fetchPushTokens,
  postReport,
  returnToForeground,
  suspendRequests,
  waitForPushRegistration,
} from "./support/alertActions";
import { getButton, getText, openApp, openDeviceDetails, setAirplaneMode } from "./support/appActions";
import { checkScreen } from "./support/checkScreen";
import { expect, test } from "./support/test";

async function openSafetyCheck(page, user) {
  await openApp(page, user);
  await waitForPushRegistration(user);
  await openDeviceDetails(page, "Rosa");
  await getButton(page, /^Safety check/).click();
}

test("the safety check leads to each remedy, and its test alert arrives", async ({ page, backend }) => {
  const owner = await createTestUser(backend);
  const device = await createTestDevice(backend, owner);
  const failRequests = await suspendRequests(page, "**/safety-check");
  await openSafetyCheck(page, owner);
  await checkScreen(page, "safety-check-loading");
  failRequests();
  await expect(getButton(page, "Retry")).toBeVisible();
  await checkScreen(page, "safety-check-error");
  await page.unrouteAll();
  await returnToForeground(page);
  await expect(getText(page, "4 things to fix")).toBeVisible();
  await expect(getText(page, /too little data to say/)).toBeVisible();
  await checkScreen(page, "safety-check-failed");
  await getButton(page, /^No fence/).click();
  await expect(page.getByRole("heading", { name: "Fences", exact: true })).toBeVisible();

  await createTestFence(owner, device.id);
  for (const hourCount of [6, 4, 2, 0]) {
    await postReport(
      backend,
      device,
      { fix: createFixAtDistance(0), batteryPct: 80 + 2 * hourCount },
      hourCount * HOUR_MS,
    );
  }
  await owner.client.fetchJson("PATCH", `/devices/${device.id}`, { voicePlan: true, sosContacts: ["+14155550100"] });
  const { commands } = await owner.client.fetchJson("GET", `/devices/${device.id}/commands`);
  const { id: commandId } = commands.find(({ kind }) => kind === "setSosContacts");
  await backend.gateway.fetchJson("POST", `/gateway/commands/${commandId}/result`, { state: "applied" });
  await getButton(page, "Back").click();
  await expect(getText(page, "No problems found")).toBeVisible();
  await expect(getText(page, "The battery should last about 1 day")).toBeVisible();

  await getButton(page, "Send a test alert").click();
  await dismissNotification(page);
  await expect(getText(page, /^The test alert arrived/)).toBeVisible();
  await checkScreen(page, "safety-check-passed");
});

test("a viewer learns whom to ask, that a test alert was lost, and nothing outdated while offline", async ({
  page,
  backend,
}) => {
  const [owner, viewer] = await Promise.all([createTestUser(backend), createTestUser(backend)]);
  const device = await createTestDevice(backend, owner);
  await shareDevice(owner, device.id, viewer, "viewer");
  await page.clock.install();
  await openSafetyCheck(page, viewer);
  await expect(getText(page, "1 of 2 members can receive an SOS")).toBeVisible();
  await expect(getText(page, "Only the owner can change this.")).toBeVisible();
  await expect(getButton(page, /^No (fence|voice plan|SOS contacts)/)).toHaveCount(0);

  const [pushToken] = await fetchPushTokens(viewer);
  backend.pushSender.resultsByToken.set(pushToken, { status: "invalidToken" });
  await getButton(page, "Send a test alert").click();
  await expect(async () => {
    await page.clock.fastForward(20_000);
    await expect(getText(page, /^The test alert did not arrive/)).toBeVisible({ timeout: 1000 });
  }).toPass();
  await getButton(page, /^This phone cannot receive an SOS/).click();
  await expect(getText(page, "This phone can receive an SOS")).toBeVisible();

  await setAirplaneMode(page, true);
  await expect(getText(page, "The check needs a connection")).toBeVisible();
  await checkScreen(page, "safety-check-offline");
});
