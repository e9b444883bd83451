import decodeQr from "jsqr";
import { randomUUID } from "node:crypto";
import sharp from "sharp";
import {
  createFixAtDistance,
  createTestDevice,
  createTestFence,
  createTestUser,
  shareDevice,
} from "../src/testing/fixtures";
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

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

async function createOwnedDevice(backend) {
  const owner = await createTestUser(backend);
  const device = await createTestDevice(backend, owner);
  await backend.gateway.postReports([{ imei: device.imei, fix: createFixAtDistance(0), batteryPct: 64 }]);
  const createInvite = (email) =>
    owner.client.fetchJson("POST", `/devices/${device.id}/invites`, { email, role: "viewer" });
  return { owner, device, createInvite };
}

async function openSharing(page, user) {
  await openApp(page, user);
  await openDeviceDetails(page, "Rosa");
  await getButton(page, "Sharing").click();
}

async function submitCode(page, code) {
  await openTab(page, "Devices");
  await getButton(page, "Join with a code").click();
  await fillFields(page, { "Invite code": code });
  await getButton(page, "Join").click();
}

test("acceptance check 3: device limit", async ({ page, backend }) => {
  const { owner, device, createInvite } = await createOwnedDevice(backend);
  const user = await createTestUser(backend);
  await Promise.all(Array.from({ length: 50 }, () => createTestDevice(backend, user)));
  await openApp(page, user);
  await submitCode(page, (await createInvite(user.email)).code);
  await expect(getText(page, "Limit of 50 devices reached")).toBeVisible();
  await checkScreen(page, "join-limit");
  expect(await owner.client.fetchJson("GET", `/devices/${device.id}/members`)).toMatchObject({
    members: [{ userId: owner.id }],
  });
});

test("acceptance check 8: sharing an invite", async ({ page, secondPage, backend }) => {
  const { owner, device } = await createOwnedDevice(backend);
  const viewer = await createTestUser(backend);
  await openSharing(page, owner);
  await getButton(page, "Invite").click();
  await fillFields(page, { Email: owner.email });
  await getButton(page, "Create invite").click();
  await expect(getText(page, "This person already has access")).toBeVisible();
  await checkScreen(page, "invite-form");
  await fillFields(page, { Email: ` ${viewer.email.toUpperCase()}` });
  await getButton(page, "Create invite").click();
  await expect(getText(page, /only for the account with that email/)).toContainText(viewer.email);
  await checkScreen(page, "invite");

  await getButton(page, "Copy").click();
  await expect(getButton(page, "Copied")).toBeVisible();
  const code = await page.evaluate(() => navigator.clipboard.readText());
  const groupedCode = code.replace(/^.{4}/, "$& ");
  await expect(getText(page, groupedCode)).toBeVisible();
  const download = page.waitForEvent("download");
  await getButton(page, "Share").click();
  const { data, info } = await sharp(await (await download).path())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(decodeQr(data, info.width, info.height).data).toBe(`hereabouts://join/${code}`);

  await openApp(secondPage, viewer);
  await submitCode(secondPage, groupedCode.toLowerCase());
  await expect(secondPage.getByRole("heading", { name: "Rosa" })).toBeVisible();
  await expect(getText(secondPage, "Below 20%")).toBeVisible();
  await expect(getButton(secondPage, /Edit|frequency|battery|SOS contacts|Locate|Remove/)).toHaveCount(0);
  await expect(getText(secondPage, device.imei)).toBeHidden();
  await checkScreen(secondPage, "details-viewer");
  await getButton(secondPage, "Sharing").click();
  await expect(getText(secondPage, owner.email)).toBeVisible();
  await expect(getButton(secondPage, /Invite|@/)).toHaveCount(0);
  await expect(getButton(page, `${viewer.email} Viewer`)).toBeVisible();

  await secondPage.reload();
  await submitCode(secondPage, code);
  await expect(getText(secondPage, "Already shared with you")).toBeVisible();
  await openApp(secondPage, await createTestUser(backend), `/join/${code}`);
  await getButton(secondPage, "Join").click();
  await expect(getText(secondPage, /This invite has already been used/)).toBeVisible();
});

test("an invite link survives registration, a pasted link joins, and the member can leave", async ({
  page,
  backend,
}) => {
  const { createInvite } = await createOwnedDevice(backend);
  const email = `carer-${randomUUID().slice(0, 8)}@example.com`;
  const foreignInvite = await createInvite(`other-${email}`);
  const invite = await createInvite(email);
  const codeField = page.getByRole("textbox", { name: "Invite code" });
  const pasteText = async (text) => {
    await page.evaluate((value) => navigator.clipboard.writeText(value), text);
    await getButton(page, "Paste").click();
  };
  await page.goto(`/join/${foreignInvite.code}`);
  await getButton(page, /Create an account/).click();
  await fillFields(page, { Email: email, Password: "test-password" });
  await getButton(page, "Create account").click();
  await expect(codeField).toHaveValue(foreignInvite.code);
  await getButton(page, "Join").click();
  await expect(getText(page, /This invite is for a different email address/)).toBeVisible();

  // In a browser, expo-linking reports the page's URL at each message event.
  await page.evaluate(() => {
    history.replaceState(null, "", "/join/AAAA2222");
    postMessage(null);
  });
  await expect(codeField).toHaveValue("AAAA2222");
  await expect(getText(page, /different email address/)).toBeHidden();

  await pasteText("See you on Sunday");
  await expect(getText(page, /There is no invite code to paste/)).toBeVisible();
  await pasteText("Hi, the code for Rosa is BBBB3333. See you Thursday!");
  await expect(codeField).toHaveValue("BBBB3333");
  await pasteText(`Open hereabouts://join/${invite.code}.`);
  await expect(codeField).toHaveValue(invite.code);
  await getButton(page, "Join").click();
  await getButton(page, "Leave device").click();
  await getButton(page, "Leave").click();
  await expect(getText(page, "No devices yet")).toBeVisible();
});

test("the owner revokes an invite, changes a role and revokes a member, whose app drops the device", async ({
  page,
  secondPage,
  backend,
}) => {
  const { owner, device, createInvite } = await createOwnedDevice(backend);
  const member = await createTestUser(backend);
  await shareDevice(owner, device.id, member, "viewer");
  await createTestFence(owner, device.id);
  await createInvite("maximiliane.featherstonehaugh@night-care-services.example.com");
  const readMemberStorage = () => secondPage.evaluate(() => JSON.stringify(localStorage));
  await openApp(secondPage, member);
  await openDeviceDetails(secondPage, "Rosa");
  await expect.poll(readMemberStorage).toContain(device.id);

  await page.route("**/members", (route) => route.abort());
  await openSharing(page, owner);
  await expect(getButton(page, "Retry")).toBeVisible();
  await page.unroute("**/members");
  await getButton(page, "Retry").click();
  await expect(getText(page, "Open invites")).toBeVisible();
  await checkScreen(page, "sharing");
  await getButton(page, /^maximiliane/).click();
  await getButton(page, "Revoke invite").click();
  await expect(getText(page, /will stop working/)).toBeVisible();
  await getButton(page, "Revoke invite").click();
  await expect(getText(page, "Open invites")).toBeHidden();
  expect(await owner.client.fetchJson("GET", `/devices/${device.id}/invites`)).toEqual({ invites: [] });

  await getButton(page, `${member.email} Viewer`).click();
  await page.getByRole("radio", { name: "Manager" }).click();
  await expect(getButton(secondPage, /^Update frequency/)).toBeVisible();
  await checkScreen(page, "member");
  await getButton(page, "Revoke access").click();
  await expect(getText(page, /will stop seeing this device.*SOS contact/)).toBeVisible();
  await checkScreen(page, "member-revocation");
  await getButton(page, "Revoke access").click();
  await expect(getText(secondPage, "This device is no longer available")).toBeVisible();
  await expect.poll(readMemberStorage).not.toContain(device.id);
  await expect(getText(page, member.email)).toBeHidden();

  await setAirplaneMode(page, true);
  await expect(getButton(page, "Invite")).toBeDisabled();
  await openSharing(page, owner);
  await expect(getText(page, "Sharing needs a connection")).toBeVisible();
  await checkScreen(page, "sharing-offline");
  await setAirplaneMode(page, false);
  await expect(getButton(page, "Invite")).toBeEnabled();
});
