import { MINUTE_MS } from "@hereabouts/contract";
import { TrackerSimulator } from "../src/simulator/TrackerSimulator";
import { createFixAtDistance, createTestDevice, createTestUser, shareDevice } from "../src/testing/fixtures";
import { fillFields, getButton, getText, openApp, openDeviceDetails, setAirplaneMode } from "./support/appActions";
import { checkScreen } from "./support/checkScreen";
import { test as baseTest, expect } from "./support/test";

const test = baseTest.extend({
  owner: async ({ backend }, provide) => provide(await createTestUser(backend)),
  device: async ({ backend, owner }, provide) => provide(await createTestDevice(backend, owner)),
  /** An online watch that has confirmed its initial setInterval command. */
  watch: async ({ backend, owner, device }, provide) => {
    const watch = new TrackerSimulator({
      protocol: "watch",
      imei: device.imei,
      port: backend.gatewayPorts.watch,
      clock: backend.clock,
    });
    await watch.connect();
    watch.sendFix(createFixAtDistance(0));
    await expect
      .poll(() => owner.client.fetchJson("GET", `/devices/${device.id}/commands`))
      .toMatchObject({ commands: [{ state: "applied" }] });
    await provide(watch);
    watch.disconnect();
  },
});

async function selectFrequency(page, label) {
  await getButton(page, /^Update frequency/).click();
  await page.getByRole("radio", { name: new RegExp(`^${label}`) }).click();
}

/** Answers the dialogs of the preview's contact picker. Null denies the permission. */
async function pickContact(page, position, phoneNumbers) {
  page.removeAllListeners("dialog");
  page.on("dialog", (dialog) => (phoneNumbers === null ? dialog.dismiss() : dialog.accept(phoneNumbers)));
  await getButton(page, `Pick contact ${position} from your contacts`).click();
}

test("acceptance check 7: frequency change times out", async ({ page, backend, owner, watch }) => {
  watch.isIgnoringCommands = true;
  await openApp(page, owner);
  await openDeviceDetails(page, "Rosa");
  await expect(getText(page, "Online")).toBeVisible();
  await checkScreen(page, "details");
  await selectFrequency(page, "30 s");
  await expect(getText(page, "Pending")).toBeVisible();
  await getButton(page, "Locate now").click();
  await expect(getText(page, /Waiting for the tracker to answer/)).toBeVisible();

  await backend.advanceClock(8 * MINUTE_MS);
  await expect(getText(page, "Stale")).toBeVisible();
  await expect(getText(page, "Pending")).toBeVisible();
  // The failure must show before runDueTasks, which runs only once a minute, has stored it.
  backend.clock.advanceBy(2 * MINUTE_MS);
  backend.server.app.streamHub.sendHeartbeats();
  await expect(getText(page, /^Failed: the tracker did not confirm the 30 s setting/)).toBeVisible();
  await expect(getText(page, /The tracker did not send its position/)).toBeVisible();
  await expect(getButton(page, /^Update frequency/)).toContainText("1 min");
  await checkScreen(page, "details-failed");

  watch.isIgnoringCommands = false;
  await getButton(page, "Retry").click();
  await expect(getButton(page, /^Update frequency/)).toContainText("30 s");
  await expect(getText(page, /^(Pending|Failed)/)).toBeHidden();
  expect(watch.updateIntervalSec).toBe(30);
  await getButton(page, "Locate now").click();
  await expect(getText(page, "A new position has arrived")).toBeVisible();
});

test("typed and picked SOS contacts reach the watch after a failure and Retry", async ({
  page,
  backend,
  owner,
  watch,
}) => {
  watch.disconnect();
  await openApp(page, owner);
  await openDeviceDetails(page, "Rosa");
  await getButton(page, /^SOS contacts/).click();
  await pickContact(page, 1, null);
  await expect(getText(page, /no access to your contacts. Type the number instead/)).toBeVisible();
  await fillFields(page, { "Contact 1": "07700 900123" });
  await expect(getText(page, "Will be saved as +44 7700 900123")).toBeVisible();
  await pickContact(page, 2, "");
  await expect(getText(page, /That contact has no phone number/)).toBeVisible();
  await pickContact(page, 2, "020 7946 0000, +44 20 7946 0000, +1 (415) 555-0142");
  await expect(getButton(page, /^\+/)).toHaveCount(2);
  await getButton(page, "+1 415 555 0142").click();
  await fillFields(page, { "Contact 3": "0770" });
  await getButton(page, "Save").click();
  await expect(getText(page, /Enter a full phone number/)).toBeVisible();
  await checkScreen(page, "sos-contacts");

  await pickContact(page, 3, "+447700900123");
  await getButton(page, "Save").click();
  await expect(getText(page, "Pending")).toBeVisible();
  await backend.advanceClock(10 * MINUTE_MS);
  await expect(getText(page, /^Failed: the tracker did not confirm the SOS contacts/)).toBeVisible();

  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain("+14155550142");
  await setAirplaneMode(page, true);
  await page.reload();
  await openDeviceDetails(page, "Rosa");
  await getText(page, "Can't check now whether the tracker has these numbers").scrollIntoViewIfNeeded();
  await checkScreen(page, "sos-contacts-offline");
  await setAirplaneMode(page, false);
  await watch.connect();
  await getButton(page, "Retry").click();
  await expect.poll(() => watch.sosContacts).toEqual(["+447700900123", "+14155550142"]);
  await expect(getText(page, /^(Pending|Failed)/)).toBeHidden();
});

test("a manager edits the threshold, cannot edit offline, and gets the role message once demoted", async ({
  page,
  backend,
  owner,
  device,
}) => {
  const manager = await createTestUser(backend);
  await shareDevice(owner, device.id, manager, "manager");
  await openApp(page, manager);
  await openDeviceDetails(page, "Rosa");
  await getButton(page, /^Low-battery alert/).click();
  await getButton(page, "Raise the level").click();
  await checkScreen(page, "threshold");
  await getButton(page, "Save").click();
  await expect(getButton(page, /^Low-battery alert/)).toContainText("Below 21%");
  expect(await owner.client.fetchJson("GET", `/devices/${device.id}`)).toMatchObject({ lowBatteryPct: 21 });
  await expect(getButton(page, "Edit device")).toBeHidden();

  await setAirplaneMode(page, true);
  for (const name of [/^Update frequency/, /^Low-battery alert/, /^SOS contacts/, "Locate now", "Leave device"]) {
    await expect(getButton(page, name)).toBeDisabled();
  }
  await checkScreen(page, "details-offline");
  await setAirplaneMode(page, false);

  await getButton(page, /^Update frequency/).click();
  await owner.client.fetchJson("PATCH", `/devices/${device.id}/members/${manager.id}`, { role: "viewer" });
  await page.getByRole("radio", { name: /^5 min/ }).click();
  await expect(getText(page, "Your role on this device does not allow this. Ask its owner.")).toBeVisible();
  await checkScreen(page, "frequency");
});

test("an SOS view that opens during a save stays open, and a viewer may locate until it is acknowledged", async ({
  page,
  backend,
  owner,
  device,
}) => {
  const member = await createTestUser(backend);
  await shareDevice(owner, device.id, member, "manager");
  await openApp(page, member);
  await openDeviceDetails(page, "Rosa");
  await getButton(page, /^SOS contacts/).click();
  await fillFields(page, { "Contact 1": "07700 900123" });
  await page.route(`**/devices/${device.id}`, async (route) => {
    await backend.gateway.postReports([{ imei: device.imei, alarms: ["sos"], fix: createFixAtDistance(0) }]);
    await getButton(page, "Acknowledge").waitFor();
    await route.continue();
  });
  const saveResponse = page.waitForResponse(`**/devices/${device.id}`);
  await getButton(page, "Save").click();
  await saveResponse;
  await expect(page.getByText("Waiting for the tracker to confirm the SOS contacts")).toBeAttached();
  await expect(page.locator("[aria-busy=true]")).toHaveCount(0);
  await expect(getButton(page, "Acknowledge")).toBeVisible();

  await owner.client.fetchJson("PATCH", `/devices/${device.id}/members/${member.id}`, { role: "viewer" });
  await getButton(page, /^Close/).click();
  await expect(getText(page, "Shared with you")).toBeVisible();
  await expect(getButton(page, "Locate now")).toBeVisible();
  const { alerts } = await owner.client.fetchJson("GET", "/alerts");
  await owner.client.fetchJson("POST", `/alerts/${alerts[0].id}/ack`);
  await expect(getButton(page, "Locate now")).toBeHidden();
});
