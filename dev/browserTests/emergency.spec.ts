import { isPinnedAlert, MINUTE_MS } from "@hereabouts/contract";
import { TrackerSimulator } from "../src/simulator/TrackerSimulator";
import { fetchAlerts } from "../src/testing/alertFixtures";
import {
  createFixAtDistance,
  createTestDevice,
  createTestUser,
  HOME_POSITION,
  shareDevice,
} from "../src/testing/fixtures";
import {
  dismissNotification,
  getDevicePushes,
  getNotification,
  postReport,
  returnToForeground,
  waitForPushRegistration,
} from "./support/alertActions";
import { getButton, getText, openApp, openTab, setAirplaneMode } from "./support/appActions";
import { checkScreen } from "./support/checkScreen";
import { expect, test } from "./support/test";

const getHeading = (page, name) => page.getByRole("heading", { name, exact: true });
const startFromPush = (page, push) => page.goto(`/?${new URLSearchParams({ push: JSON.stringify(push) })}`);
const waitForSavedText = (page, text) =>
  expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);

async function createOwnedDevice(backend, overrides = { voicePlan: true }) {
  const owner = await createTestUser(backend);
  return { owner, device: await createTestDevice(backend, owner, overrides) };
}

test("acceptance check 6: SOS without voice plan", async ({ page, backend }) => {
  const { owner, device } = await createOwnedDevice(backend, { voicePlan: false });
  await openApp(page, owner);
  await waitForPushRegistration(owner);
  const watch = new TrackerSimulator({
    protocol: "watch",
    imei: device.imei,
    port: backend.gatewayPorts.watch,
    clock: backend.clock,
  });
  try {
    await watch.connect();
    watch.sendSos(HOME_POSITION);
    await dismissNotification(page);
    await expect(getHeading(page, "SOS")).toBeVisible();
    await expect(getText(page, "Rosa")).toBeVisible();
    await expect(getText(page, /^37\.76650, -122\.44850/)).toBeVisible();
    await expect(getButton(page, "Voice plan needed")).toBeDisabled();
    await checkScreen(page, "sos-without-voice-plan");

    await getButton(page, "Close").click();
    await expect(page.getByRole("tab", { name: "Alerts, 1 open" })).toBeVisible();
    await backend.advanceClock(MINUTE_MS);
    await expect(getHeading(page, "SOS"), "a repeat push opens the view again").toBeVisible();

    watch.position = createFixAtDistance(300);
    await getButton(page, "Locate now").click();
    await expect(getText(page, "300 m from the first position")).toBeVisible();
  } finally {
    watch.disconnect();
  }
});

test("field case 8: an SOS without a fix shows the position's age, and every member sees who responds", async ({
  page,
  secondPage,
  backend,
}) => {
  const { owner, device } = await createOwnedDevice(backend);
  const viewer = await createTestUser(backend);
  await shareDevice(owner, device.id, viewer, "viewer");
  await postReport(backend, device, { fix: createFixAtDistance(0) }, 40.1 * MINUTE_MS);
  await Promise.all([openApp(page, owner), openApp(secondPage, viewer)]);
  await Promise.all([owner, viewer].map(waitForPushRegistration));

  await postReport(backend, device, { alarms: ["sos"] });
  await getNotification(page, "Rosa pressed the SOS button").click();
  await expect(getText(page, /^Last known position 4[01] min ago$/)).toBeVisible();
  await expect(getButton(page, "Call device")).toBeEnabled();
  await checkScreen(page, "sos");

  await postReport(backend, device, { fix: createFixAtDistance(150) });
  await expect(getText(secondPage, "Newer position just now")).toBeVisible();
  await expect(getButton(secondPage, "Locate now")).toBeVisible();
  await getButton(secondPage, "Acknowledge").click();
  await getNotification(page, "Someone is responding").click();
  await expect(getText(secondPage, "You are responding")).toBeVisible();
  await expect(getButton(secondPage, "Locate now")).toBeHidden();
  await expect(getText(page, `${viewer.email} is responding`)).toBeVisible();
  await checkScreen(page, "sos-acknowledged");

  await owner.client.fetchJson("DELETE", `/devices/${device.id}/members/${viewer.id}`);
  await expect(getText(secondPage, "This alert is no longer available")).toBeVisible();
  await checkScreen(secondPage, "sos-unavailable");
});

test("field case 12: a tapped push opens the SOS view once, and Call works without the alert", async ({
  page,
  backend,
}) => {
  const { owner, device } = await createOwnedDevice(backend);
  await openApp(page, owner);
  await waitForPushRegistration(owner);
  await waitForSavedText(page, device.id);
  await page.goto("about:blank");
  await postReport(backend, device, { alarms: ["sos"] });
  await expect.poll(() => getDevicePushes(backend, device)).toHaveLength(1);

  await page.route(`${backend.url}/alerts{,/**}`, (route) => route.abort());
  await startFromPush(page, getDevicePushes(backend, device)[0]);
  await expect(getHeading(page, "SOS")).toBeVisible();
  await expect(getButton(page, "Call device")).toBeEnabled();
  await expect(getText(page, "Position unknown")).toBeVisible();
  await getButton(page, "Acknowledge").click();
  await expect(getText(page, /^Not acknowledged yet/)).toBeVisible();
  await checkScreen(page, "sos-error");

  await page.unrouteAll();
  await getButton(page, "Acknowledge").click();
  await expect(getText(page, "You are responding")).toBeVisible();
  await page.reload();
  await openTab(page, "Alerts");
  await expect(getButton(page, /SOS from Rosa.*Acknowledged by you/)).toBeVisible();
  await expect(getHeading(page, "SOS")).toBeHidden();
});

test("a tapped low-battery push opens the Map below an open SOS view", async ({ page, backend }) => {
  const { owner, device } = await createOwnedDevice(backend);
  await postReport(backend, device, { alarms: ["sos"], fix: createFixAtDistance(0) });
  await openApp(page, owner);
  await waitForPushRegistration(owner);
  await expect(getHeading(page, "SOS")).toBeVisible();
  await postReport(backend, device, { batteryPct: 10 });
  await getNotification(page, "low battery").click();
  await getButton(page, "Acknowledge").click();
  await expect(getText(page, "You are responding")).toBeVisible();
  await getButton(page, "Close").click();
  await expect(getHeading(page, "Rosa has a low battery")).toBeVisible();
});

test.describe("without pushes", () => {
  test.use({ pushPermission: "denied" });

  test("two open SOS and a late fall are all reachable, and saved ones do not open the view", async ({
    page,
    backend,
  }) => {
    const { owner, device } = await createOwnedDevice(backend);
    const name = "Grandfather Bartholomew Featherstonehaugh";
    const secondDevice = await createTestDevice(backend, owner, { name });
    await openApp(page, owner);
    await postReport(backend, device, { alarms: ["sos"], fix: createFixAtDistance(0) });
    await expect(getHeading(page, "SOS")).toBeVisible();
    await postReport(backend, secondDevice, { alarms: ["sos"] });
    await expect(getButton(page, `Also open: SOS from ${name}`)).toBeVisible();
    await expect(getText(page, "Rosa")).toBeVisible();
    await getButton(page, /^Also open/).click();
    await getButton(page, "Acknowledge").click();
    await expect(getText(page, "You are responding")).toBeVisible();
    await expect(getButton(page, "Also open: SOS from Rosa")).toBeVisible();

    await postReport(backend, secondDevice, { alarms: ["fall"], fix: createFixAtDistance(200) }, 40 * MINUTE_MS);
    await expect(getHeading(page, "Fall detected")).toBeVisible();
    await expect(getText(page, /^Received late: /)).toBeVisible();
    await checkScreen(page, "fall");

    await waitForSavedText(page, (await fetchAlerts(backend, owner)).find(({ type }) => type === "fall").id);
    await setAirplaneMode(page, true);
    await page.reload();
    await openTab(page, "Alerts");
    await expect(getText(page, "2 need an answer")).toBeVisible();
    await checkScreen(page, "alerts-pinned-offline");
    await getButton(page, /^SOS Rosa/).click();
    await expect(getButton(page, "Call device")).toBeEnabled();
    await expect(getButton(page, "Open in maps")).toBeEnabled();
    await checkScreen(page, "sos-offline");
  });

  test("one acknowledgement covers five SOS presses, but no fall, other device or later press", async ({
    page,
    backend,
  }) => {
    const { owner, device } = await createOwnedDevice(backend);
    const secondDevice = await createTestDevice(backend, owner, { name: "Theo" });
    await openApp(page, owner);
    await postReport(backend, device, { alarms: ["sos"], fix: createFixAtDistance(0) }, 4.1 * MINUTE_MS);
    await expect(getHeading(page, "SOS")).toBeVisible();
    await postReport(backend, secondDevice, { alarms: ["sos"] }, 3.5 * MINUTE_MS);
    for (const ageMinutes of [3, 2, 1, 0])
      await postReport(backend, device, { alarms: ["sos"] }, ageMinutes * MINUTE_MS);
    await expect(getText(page, /^Pressed 5 times: first [45] min ago, last /)).toBeVisible();
    await expect(getButton(page, "Also open: SOS from Theo")).toBeVisible();
    await checkScreen(page, "sos-repeated");

    await postReport(backend, device, { alarms: ["fall"] });
    for (const title of ["SOS from Theo", "Rosa may have fallen", "SOS from Rosa"]) {
      await getButton(page, `2 more open. Next: ${title}`).click();
    }
    await getButton(page, "Acknowledge").click();
    await expect(getText(page, "You are responding")).toBeVisible();
    await expect
      .poll(async () => (await fetchAlerts(backend, owner)).filter(isPinnedAlert))
      .toMatchObject([{ type: "fall" }, { deviceName: "Theo" }]);

    await postReport(backend, device, { alarms: ["sos"] });
    await expect(getButton(page, "Acknowledge")).toBeEnabled();
  });

  test("field case 13: a fix and an SOS that a dead connection missed show on return to the app", async ({
    page,
    backend,
  }) => {
    const { owner, device } = await createOwnedDevice(backend);
    const sockets = [];
    await page.routeWebSocket("**/stream", (socket) => {
      socket.send(JSON.stringify({ type: "ready" }));
      sockets.push(socket);
    });
    await openApp(page, owner);
    await openTab(page, "Alerts");
    await expect(getText(page, "No alerts")).toBeVisible();
    await postReport(backend, device, { alarms: ["sos"] }, MINUTE_MS);
    await postReport(backend, device, { fix: createFixAtDistance(0) });
    await expect(getHeading(page, "SOS")).toBeHidden();

    await returnToForeground(page);
    await expect(getHeading(page, "SOS")).toBeVisible();
    await expect(getText(page, "Newer position just now")).toBeVisible();
    expect(sockets).toHaveLength(2);
  });

  test("polling opens the SOS view while the stream is blocked", async ({ page, backend }) => {
    const { owner, device } = await createOwnedDevice(backend);
    await page.routeWebSocket("**/stream", (socket) => socket.close());
    await page.clock.install();
    await openApp(page, owner);
    await openTab(page, "Alerts");
    await expect(getText(page, "No alerts")).toBeVisible();
    await postReport(backend, device, { alarms: ["sos"] });
    await page.clock.fastForward(10_000);
    await expect(getHeading(page, "SOS")).toBeVisible();
  });
});
