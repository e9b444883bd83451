import { HOUR_MS } from "@hereabouts/contract";
import sharp from "sharp";
import { createFixAtDistance, createTestDevice, createTestUser, generateImei } from "../src/testing/fixtures";
import { createSolidImage } from "../src/testing/photos";
import { fillFields, getButton, getText, openApp, openTab } from "./support/appActions";
import { checkScreen } from "./support/checkScreen";
import { expect, test } from "./support/test";

const IMEI_LABEL = "Device ID (IMEI)";
const LONG_NAME = "Großtante Zoë Featherstonehaugh-Wolfeschlegelstein 👵🏽 祖母";

async function pickPhoto(page, buffer, mimeType) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Add a photo").click();
  await (await fileChooser).setFiles({ name: "photo", mimeType, buffer });
}

test("Add Device names the cause of each refusal, then helps until the first position", async ({ page, backend }) => {
  const user = await createTestUser(backend);
  const foreignDevice = await createTestDevice(backend, await createTestUser(backend));
  const imei = generateImei();
  await backend.gateway.registerTracker(imei);
  const submitFields = async (values) => {
    await fillFields(page, values);
    await getButton(page, "Add device").click();
  };
  await openApp(page, user);
  await openTab(page, "Devices");
  await expect(getText(page, "No devices yet")).toBeVisible();
  await expect(getButton(page, "History")).toBeVisible();
  await checkScreen(page, "devices-empty");
  await getButton(page, "Add a device").click();
  await checkScreen(page, "add-device");
  await getButton(page, "Where is the ID?").click();
  await checkScreen(page, "imei-help");
  await getButton(page, "Close").click();

  await submitFields({ [IMEI_LABEL]: "12345", "SIM phone number": "0770" });
  await expect(getText(page, "The device ID (IMEI) has exactly 15 digits")).toBeVisible();
  await expect(getText(page, "Enter a name")).toBeVisible();
  await expect(getText(page, /Enter a full phone number/)).toBeVisible();
  await submitFields({ [IMEI_LABEL]: generateImei(), Name: " Rosa ", "SIM phone number": "(07700) 900-123" });
  await expect(getText(page, /We don't know a tracker with this ID/)).toBeVisible();
  await submitFields({ [IMEI_LABEL]: foreignDevice.imei });
  await expect(getText(page, /belongs to another account/)).toBeVisible();
  await expect(page.getByRole("textbox", { name: IMEI_LABEL })).toBeFocused();
  await expect(getText(page, "Will be saved as +44 7700 900123")).toBeVisible();
  await checkScreen(page, "add-device-error");

  await page.getByRole("switch", { name: "Voice plan" }).click();
  await submitFields({ [IMEI_LABEL]: imei.replace(/(\d{5})(\d{5})/, "$1 $2-") });
  await expect(getText(page, "The tracker has not connected yet")).toBeVisible();
  await expect(getText(page, "Voice plan: yes")).toBeVisible();
  await checkScreen(page, "details-setup");
  expect((await user.client.fetchJson("GET", "/devices")).devices).toMatchObject([
    { imei, name: "Rosa", simNumber: "+447700900123" },
  ]);

  await backend.gateway.postReports([{ imei, batteryPct: 76, firmware: "G4P_2.1" }]);
  await expect(getText(page, "The tracker has connected")).toBeVisible();
  const ts = new Date(backend.clock.getNow() - 2.5 * HOUR_MS).toISOString();
  await backend.gateway.postReports([{ imei, ts, fix: createFixAtDistance(0) }]);
  for (const text of ["Stale", "2 h ago", "just now", "76%", "Firmware G4P_2.1"])
    await expect(getText(page, text)).toBeVisible();
  await expect(getText(page, "Waiting for first position")).toBeHidden();
  await checkScreen(page, "details-stale");

  await getButton(page, "Back").click();
  await getButton(page, "Add a device").click();
  await submitFields({ [IMEI_LABEL]: imei, Name: "Other", "SIM phone number": "07700 900456" });
  await expect(getText(page, "You have already added this tracker as Rosa")).toBeVisible();
  await getButton(page, "Back").click();
  await getButton(page, "Discard").click();
  await expect(getText(page, "1 of 50")).toBeVisible();
});

test("a large rotated photo is saved upright after a failed upload, and the owner edits and removes the device", async ({
  page,
  backend,
}) => {
  const user = await createTestUser(backend);
  const imei = generateImei();
  await backend.gateway.registerTracker(imei);
  const listDevices = async () => (await user.client.fetchJson("GET", "/devices")).devices;
  await openApp(page, user);
  await openTab(page, "Devices");
  await getButton(page, "Add a device").click();
  await fillFields(page, { [IMEI_LABEL]: imei, Name: "Rosa", "SIM phone number": "+1 415 555 0123" });
  await pickPhoto(page, Buffer.from("not an image"), "image/jpeg");
  await expect(getText(page, /That file is not a photo/)).toBeVisible();

  // EXIF orientation 6 displays the red left half at the top.
  const image = createSolidImage(2016, 3024).extend({ right: 2016, background: "blue" });
  await pickPhoto(page, await image.withMetadata({ orientation: 6 }).jpeg().toBuffer(), "image/jpeg");
  await expect(getButton(page, "Change photo")).toBeEnabled();
  await page.route("**/photo", (route) => route.abort(), { times: 1 });
  await getButton(page, "Add device").click();
  await expect(getText(page, /has been added, but its photo has not been saved/)).toBeVisible();
  await checkScreen(page, "add-device-photo-failed");
  await getButton(page, "Retry").click();
  await expect(getText(page, "Voice plan: no")).toBeVisible();

  const devices = await listDevices();
  expect(devices).toHaveLength(1);
  const response = await fetch(backend.url + devices[0].photoUrl, {
    headers: { authorization: `Bearer ${user.token}` },
  });
  const { data, info } = await sharp(await response.arrayBuffer())
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(info).toMatchObject({ width: 384, height: 512 });
  expect(data[(info.width - 1) * info.channels], "red at the top right").toBeGreaterThan(200);
  expect(data.at(-1), "blue at the bottom right").toBeGreaterThan(200);

  await getButton(page, "Edit device").click();
  await checkScreen(page, "edit-device");
  await getButton(page, "Remove photo").click();
  await fillFields(page, { Name: "Mum", "SIM phone number": "07700 900456" });
  await page.getByRole("switch", { name: "Voice plan" }).click();
  await getButton(page, "Save").click();
  await expect(getText(page, "Voice plan: yes")).toBeVisible();
  expect(await listDevices()).toMatchObject([{ name: "Mum", simNumber: "+447700900456", photoUrl: null }]);

  await getButton(page, "Remove device").click();
  await checkScreen(page, "remove-device");
  await getButton(page, "Remove").click();
  await expect(getText(page, "No devices yet")).toBeVisible();
  expect(await listDevices()).toEqual([]);
});

test("the list recovers from a failed load, and searches 50 devices with long names", async ({ page, backend }) => {
  const user = await createTestUser(backend);
  const { imei } = await createTestDevice(backend, user, { name: LONG_NAME });
  const devices = await Promise.all(
    Array.from({ length: 48 }, (_, index) => createTestDevice(backend, user, { name: `Resident ${index}` })),
  );
  const fix = createFixAtDistance(0);
  await backend.gateway.postReports([
    { imei, fix, batteryPct: 9 },
    ...devices.map((device) => ({ imei: device.imei, batteryPct: 100 })),
  ]);
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(`${backend.url}/devices`, (route) => failure.then(() => route.abort()));
  await openApp(page, user);
  await openTab(page, "Devices");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await checkScreen(page, "devices-loading");
  failRequests();
  await expect(getButton(page, "Retry")).toBeVisible();
  await checkScreen(page, "devices-error");
  // A key press, unlike a click, does not fail if polling removes the button first.
  await getButton(page, "Retry").focus();
  await page.unrouteAll({ behavior: "wait" });
  await page.keyboard.press("Enter");

  await expect(getText(page, "49 of 50")).toBeVisible();
  await expect(getButton(page, "Add a device")).toBeEnabled();
  await checkScreen(page, "devices");
  await createTestDevice(backend, user);
  await expect(getText(page, "50 of 50")).toBeVisible();
  await expect(getButton(page, "Add a device")).toBeHidden();

  await fillFields(page, { "Search by name": "nobody" });
  await expect(getText(page, "No device has that name")).toBeVisible();
  await fillFields(page, { "Search by name": " ZOE" });
  await expect(getButton(page, /Resident/)).toHaveCount(0);
  await getButton(page, /Zoë.*Online.*Owner.*Battery 9%/).click();
  await expect(page.getByRole("heading", { name: LONG_NAME })).toBeVisible();
  await checkScreen(page, "details-long-name");
});
