import { createTestDevice, createTestUser, shareDevice } from "../src/testing/fixtures";
import { getDevicePushes, getNotification, postReport, waitForPushRegistration } from "./support/alertActions";
import { fillFields, getButton, getText, openApp, openTab, setAirplaneMode, submitSignIn } from "./support/appActions";
import { checkScreen } from "./support/checkScreen";
import { expect, test } from "./support/test";

const getSwitch = (page, name) => page.getByRole("switch", { name, exact: true });

test("a switch stops the pushes of its type, shows a failed save, and is disabled offline", async ({
  page,
  backend,
}) => {
  const owner = await createTestUser(backend);
  const device = await createTestDevice(backend, owner);
  await openApp(page, owner);
  await waitForPushRegistration(owner);
  await openTab(page, "Settings");
  await expect(page.getByRole("switch", { checked: true })).toHaveCount(6);
  await checkScreen(page, "settings");

  await page.route("**/me", (route) => (route.request().method() === "PATCH" ? route.abort() : route.continue()));
  await getSwitch(page, "Falls").click();
  await expect(getButton(page, "Retry")).toBeVisible();
  await expect(getSwitch(page, "Falls")).toBeChecked();
  await page.unrouteAll();
  await getButton(page, "Retry").click();
  await expect(getText(page, /^You will not hear about this emergency/)).toBeVisible();

  await postReport(backend, device, { alarms: ["fall"], batteryPct: 10 });
  await expect(getNotification(page, "low battery")).toBeVisible();
  await getButton(page, "Acknowledge").click();
  await expect(getText(page, "You are responding")).toBeVisible();
  expect(getDevicePushes(backend, device)).toMatchObject([{ type: "lowBattery" }]);

  await setAirplaneMode(page, true);
  await page.reload();
  await openTab(page, "Settings");
  await expect(getSwitch(page, "Falls")).not.toBeChecked();
  await expect(page.getByRole("switch", { disabled: true })).toHaveCount(6);
  await checkScreen(page, "settings-offline");
  await getButton(page, "Delete my account and data").click();
  await expect(getText(page, "Deleting needs a connection")).toBeVisible();
  await checkScreen(page, "delete-account-offline");
  await setAirplaneMode(page, false);
  await expect(getText(page, "1 device is removed")).toBeVisible();
});

test("the appearance survives a restart, and Privacy and About open", async ({ page, backend }) => {
  await openApp(page, await createTestUser(backend));
  await openTab(page, "Settings");
  for (const [name, expectedText] of [
    ["Privacy", "90 days of history"],
    ["About", "Not an emergency service"],
  ]) {
    await getButton(page, name).click();
    await expect(getText(page, expectedText)).toBeVisible();
    await checkScreen(page, name.toLowerCase());
    await getButton(page, "Back").click();
  }
  await getButton(page, /^Appearance/).click();
  await checkScreen(page, "appearance");
  await page.getByRole("radio", { name: "Dark" }).click();
  await page.reload();
  await openTab(page, "Settings");
  await expect(page.getByRole("heading", { name: "Settings" })).toHaveCSS("color", "rgb(250, 250, 250)");
});

test("field case 11: a phone receives no push for the account that signed out", async ({ page, backend }) => {
  const [firstUser, secondUser] = await Promise.all([createTestUser(backend), createTestUser(backend)]);
  const firstDevice = await createTestDevice(backend, firstUser);
  const secondDevice = await createTestDevice(backend, secondUser, { name: "Leo" });
  await openApp(page, firstUser);
  await waitForPushRegistration(firstUser);
  await openTab(page, "Settings");
  await getButton(page, "Sign out").click();
  await checkScreen(page, "sign-out");
  await getButton(page.getByRole("dialog"), "Sign out").click();
  await submitSignIn(page, secondUser);
  await waitForPushRegistration(secondUser);

  await postReport(backend, firstDevice, { alarms: ["sos"] });
  await postReport(backend, secondDevice, { alarms: ["sos"] });
  await expect(getNotification(page, "pressed the SOS button")).toHaveText([/Leo/]);
  expect(getDevicePushes(backend, firstDevice)).toEqual([]);
});

test("account deletion needs its summary, and Retry needs the confirmation text", async ({ page, backend }) => {
  await openApp(page, await createTestUser(backend));
  await openTab(page, "Settings");
  const deleteButton = getButton(page, "Delete my account and data");
  await page.route("**/me/deletion-summary", (route) => route.abort());
  await deleteButton.click();
  await fillFields(page, { "Type DELETE to confirm": "DELETE" });
  await expect(getButton(page, "Retry")).toBeVisible();
  await expect(deleteButton).toBeDisabled();
  await page.unrouteAll();
  await getButton(page, "Retry").click();

  await page.route("**/me", (route) => (route.request().method() === "DELETE" ? route.abort() : route.continue()));
  await deleteButton.click();
  await expect(getButton(page, "Retry")).toBeVisible();
  await checkScreen(page, "delete-account-error");
  await fillFields(page, { "Type DELETE to confirm": "" });
  await expect(getButton(page, "Retry")).toBeHidden();
});

test("acceptance check 11: account deletion", async ({ page, backend }) => {
  const [owner, viewer] = await Promise.all([createTestUser(backend), createTestUser(backend)]);
  const device = await createTestDevice(backend, owner);
  await shareDevice(owner, device.id, viewer, "viewer");
  await openApp(page, owner);
  await openTab(page, "Settings");
  const deleteButton = getButton(page, "Delete my account and data");
  await deleteButton.click();
  await expect(getText(page, "1 other person loses access")).toBeVisible();
  await fillFields(page, { "Type DELETE to confirm": "DELET" });
  await expect(deleteButton).toBeDisabled();
  await fillFields(page, { "Type DELETE to confirm": "DELETE " });
  await checkScreen(page, "delete-account");
  await deleteButton.click();

  await submitSignIn(page, owner);
  await expect(getText(page, "Wrong email or password")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`${device.id}|${owner.email}`),
  );
});
