import { createFixAtDistance, createTestDevice, createTestUser } from "../src/testing/fixtures";
import { postReport } from "./support/alertActions";
import { getButton, getText, openApp, openDeviceDetails, openTab, submitSignIn } from "./support/appActions";
import { checkScreen } from "./support/checkScreen";
import { expect, test } from "./support/test";

// Without pushes, only the stream and polling deliver an SOS.
test.use({ pushPermission: "denied" });

test.describe("with a response that a screen cannot render", () => {
  test.use({ expectedErrorPattern: /TypeError/ });

  test("the screen offers Retry and Back, and an SOS still opens its view", async ({ page, backend }) => {
    const user = await createTestUser(backend);
    const device = await createTestDevice(backend, user);
    await page.route(/\/health\?/, async (route) => route.fulfill({ response: await route.fetch(), json: {} }));
    await openApp(page, user);
    // Metro's development bundle draws its own error overlay over the app.
    await page.addStyleTag({ content: "#error-overlay, #error-toast { display: none }" });
    await openDeviceDetails(page, device.name);
    await getButton(page, /Health/).click();
    await expect(getText(page, "This screen could not be shown")).toBeVisible();
    await checkScreen(page, "render-error");

    await postReport(backend, device, { alarms: ["sos"] });
    await expect(getButton(page, "Acknowledge")).toBeVisible();
    await getButton(page, /^Close/).click();
    await getButton(page, "Back").click();
    await getButton(page, /Health/).click();
    await expect(getButton(page, "Retry")).toBeVisible();
    await page.unroute(/\/health\?/);
    await getButton(page, "Retry").click();
    await expect(getText(page, "This device has not reported health data")).toBeVisible();
  });
});

test("while the first requests hang, the Map shows its loading state and an SOS opens from the stream", async ({
  page,
  backend,
}) => {
  const user = await createTestUser(backend);
  const device = await createTestDevice(backend, user);
  await page.route(/\/(devices|alerts)$/, () => {});
  const streamReady = page
    .waitForEvent("websocket", (socket) => socket.url().endsWith("/stream"))
    .then((socket) => socket.waitForEvent("framereceived"));
  await openApp(page, user);
  await streamReady;
  await expect(getText(page, "Add your first device")).toBeHidden();
  await checkScreen(page, "map-loading");

  await postReport(backend, device, { alarms: ["sos"], fix: createFixAtDistance(0) });
  await expect(getButton(page, "Acknowledge")).toBeVisible();
  await checkScreen(page, "sos-without-device-list");
});

test("a sign-out without a server leaves nothing for the next account, and ends the session later", async ({
  page,
  backend,
}) => {
  const [user, nextUser] = await Promise.all([createTestUser(backend), createTestUser(backend)]);
  const device = await createTestDevice(backend, user);
  await postReport(backend, device, { fix: createFixAtDistance(0), batteryPct: 9 });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  let blockedUrlPattern = /^$/;
  await page.route(`${backend.url}/**`, (route) =>
    blockedUrlPattern.test(route.request().url()) ? route.abort() : route.continue(),
  );
  await openApp(page, user);
  await expect.poll(readStorage).toContain(device.id);

  blockedUrlPattern = /./;
  await openTab(page, "Settings");
  await getButton(page, "Sign out").click();
  await getButton(page.getByRole("dialog"), "Sign out").click();
  await expect(getButton(page, "Sign in")).toBeVisible();

  blockedUrlPattern = /logout/;
  await submitSignIn(page, nextUser);
  await expect(getText(page, "Add your first device")).toBeVisible();
  expect(await readStorage()).not.toContain(device.id);

  blockedUrlPattern = /^$/;
  await page.reload();
  await expect(getText(page, "Add your first device")).toBeVisible();
  await expect.poll(readStorage).not.toContain(user.token);
  await expect(user.client.fetchJson("GET", "/me")).rejects.toThrow(/401/);
});
