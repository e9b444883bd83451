import { getDestination, HOUR_MS, MINUTE_MS } from "@hereabouts/contract";
import type { Locator, Page } from "@playwright/test";
import { TrackerSimulator } from "../src/simulator/TrackerSimulator";
import {
  createFixAtDistance,
  createTestDevice,
  createTestFence,
  createTestUser,
  generateImei,
  HOME_POSITION,
  shareDevice,
} from "../src/testing/fixtures";
import { fillFields, getButton, getText, openApp, openTab, setAirplaneMode } from "./support/appActions";
import { checkScreen } from "./support/checkScreen";
import { expect, test } from "./support/test";

function getMarker(page: Page, labelPrefix: string) {
  return page.getByRole("region", { name: "Map of your devices" }).getByRole("button", { name: labelPrefix });
}

/** Returns the horizontal distance in points from the middle of the screen to `marker`. */
function getCenterOffset(marker: Locator) {
  return marker.evaluate((element) => {
    const { x, width } = element.getBoundingClientRect();
    return Math.abs(x + width / 2 - innerWidth / 2);
  });
}

/** Presses the button `name` and returns the URL that the app hands to the operating system. */
async function getOpenedUrl(page: Page, name: string) {
  await page.evaluate(`window.openedUrl = new Promise((resolve) => navigation.addEventListener("navigate", (event) => {
    event.preventDefault();
    resolve(event.destination.url);
  }, { once: true })), null`);
  await getButton(page, name).click();
  return page.evaluate("window.openedUrl");
}

test("acceptance check 2: add a device", async ({ page, backend }) => {
  const imei = generateImei();
  await backend.gateway.registerTracker(imei);
  await openApp(page, await createTestUser(backend));
  await expect(getText(page, "Add your first device")).toBeVisible();
  await checkScreen(page, "map-empty");
  await getButton(page, "Add a device").click();
  await fillFields(page, { "Device ID (IMEI)": imei, Name: "Rosa", "SIM phone number": "+1 415 555 0123" });
  await getButton(page, "Add device").click();
  await expect(page.getByRole("heading", { name: "Rosa" })).toBeVisible();
  await getButton(page, "Back").click();
  await page.getByRole("radio", { name: "Rosa" }).click();
  await expect(getText(page, "Waiting for first position")).toBeVisible();
  await expect(getButton(page, "Offline · Rosa")).toBeVisible();
  await expect(getButton(page, "Voice plan needed")).toBeDisabled();
  await expect(getButton(page, "Open in maps")).toBeDisabled();
  await expect(getMarker(page, "Rosa")).toHaveCount(0);
  await checkScreen(page, "map-waiting");

  const watch = new TrackerSimulator({
    protocol: "watch",
    imei,
    port: backend.gatewayPorts.watch,
    clock: backend.clock,
  });
  await watch.connect();
  try {
    watch.sendFix(HOME_POSITION);
    await expect(getMarker(page, "Rosa, Online, Battery 80%, position just now")).toBeInViewport({ ratio: 1 });
  } finally {
    watch.disconnect();
  }
  await expect(getButton(page, "Offline · Rosa")).toBeHidden();
});

test("the map follows the selected device until the user pans, and its actions work offline", async ({
  page,
  backend,
}) => {
  const user = await createTestUser(backend);
  const { id, imei } = await createTestDevice(backend, user, { voicePlan: true });
  const otherDevice = await createTestDevice(backend, user, { name: "Leo" });
  await backend.gateway.postReports([
    { imei, fix: createFixAtDistance(0), batteryPct: 76 },
    { imei: otherDevice.imei, fix: { ...getDestination(HOME_POSITION, 700, 330), source: "gps" }, batteryPct: 44 },
  ]);
  await createTestFence(user, id);
  await openApp(page, user);
  await expect(page.locator(".map-circle")).toHaveCount(1);
  await expect(page.locator(".leaflet-tile-loaded").first()).toBeAttached();
  await checkScreen(page, "map");

  const marker = getMarker(page, "Rosa");
  await marker.click();
  await backend.gateway.postReports([{ imei, fix: createFixAtDistance(150, 40) }]);
  await expect(getText(page, "Within 40 m")).toBeVisible();
  await expect.poll(() => getCenterOffset(marker)).toBeLessThan(2);
  await expect(page.locator(".map-circle")).toHaveCount(2);
  await checkScreen(page, "map-selected");

  await page.mouse.move(60, 200);
  await page.mouse.down();
  await page.mouse.move(60, 230, { steps: 3 });
  await page.mouse.up();
  await backend.gateway.postReports([{ imei, fix: createFixAtDistance(0, 15) }]);
  await expect(getText(page, "Within 15 m")).toBeVisible();
  await expect.poll(() => getCenterOffset(marker)).toBeGreaterThan(50);

  await getButton(page, "Details").click();
  await getButton(page, "Back").click();
  await getButton(page, "Show all devices").click();
  await expect(getMarker(page, "Leo")).toBeInViewport({ ratio: 1 });

  await setAirplaneMode(page, true);
  await expect(getText(page, "Offline — showing saved data")).toBeVisible();
  await marker.click();
  await checkScreen(page, "map-offline");
  expect(await getOpenedUrl(page, "Call")).toBe("tel:+14155550123");
  expect(await getOpenedUrl(page, "Open in maps")).toBe("geo:37.766500,-122.448500?q=37.766500,-122.448500");
});

test("field case 14: an old fix with a new battery report is stale with both ages, also without tiles", async ({
  page,
  backend,
}) => {
  const user = await createTestUser(backend);
  const { imei } = await createTestDevice(backend, user);
  const ts = new Date(backend.clock.getNow().getTime() - 2 * HOUR_MS - MINUTE_MS).toISOString();
  await backend.gateway.postReports([
    { imei, ts, fix: createFixAtDistance(0, 1400) },
    { imei, batteryPct: 55 },
  ]);
  await page.route("**/*.mvt", (route) => route.abort());
  await openApp(page, user);
  await expect(getMarker(page, "Rosa, Stale, Battery 55%, position 2 h ago")).toBeInViewport({ ratio: 1 });
  await getButton(page, "Stale · Rosa").click();
  for (const text of ["Position 2 h ago", "Last heard just now", "Within 1.4 km", "Approximate"]) {
    await expect(getText(page, text)).toBeVisible();
  }
  await checkScreen(page, "map-stale");
});

test("my position explains a denial and shows the dot once it is allowed", async ({ page, context, backend }) => {
  const user = await createTestUser(backend);
  const { imei } = await createTestDevice(backend, user);
  await backend.gateway.postReports([{ imei, fix: createFixAtDistance(0) }]);
  await context.grantPermissions([]);
  await openApp(page, user);
  await getButton(page, "Show my position").click();
  await expect(getText(page, /Allow location in Settings/)).toBeVisible();
  await checkScreen(page, "map-location-denied");
  await getButton(page, "Close").click();

  const { lat, lng } = getDestination(HOME_POSITION, 900, 90);
  await context.setGeolocation({ latitude: lat, longitude: lng });
  await context.grantPermissions(["geolocation"]);
  await getMarker(page, "Rosa").click();
  await getButton(page, "Show my position").click();
  await expect(page.getByRole("img", { name: "My position" })).toBeInViewport();
  await expect(getMarker(page, "Rosa")).toBeInViewport();
  await openTab(page, "Devices");
  await openTab(page, "Map");
  await expect(page.getByRole("img", { name: "My position" })).toBeInViewport();
  await checkScreen(page, "map-own-position");
});

test("a failed load offers Retry, and revoked access removes the device and its alert from the map", async ({
  page,
  backend,
}) => {
  const [owner, viewer] = await Promise.all([createTestUser(backend), createTestUser(backend)]);
  const { id, imei } = await createTestDevice(backend, owner);
  await shareDevice(owner, id, viewer, "viewer");
  await backend.gateway.postReports([{ imei, fix: createFixAtDistance(0), batteryPct: 9 }]);
  await page.route("**/devices", (route) => route.abort());
  await openApp(page, viewer);
  await expect(getButton(page, "Retry")).toBeVisible();
  await expect(getText(page, "Add your first device")).toBeHidden();
  await checkScreen(page, "map-error");
  await page.unrouteAll();
  await page.reload();

  await openTab(page, "Alerts");
  await page.getByRole("button", { name: /Rosa.*battery/i }).click();
  await expect(page.getByRole("img", { name: "Position of the alert" })).toBeVisible();
  await owner.client.fetchJson("DELETE", `/devices/${id}/members/${viewer.id}`);
  await expect(getText(page, "Add your first device")).toBeVisible();
  await expect(page.locator(".leaflet-marker-icon")).toHaveCount(0);
  await expect(getButton(page, "Close")).toBeHidden();
});

test("50 devices with long names on both sides of longitude 180 are all in view and reachable", async ({
  page,
  backend,
}) => {
  const user = await createTestUser(backend);
  const names = Array.from(
    { length: 50 },
    (_, index) => `${index + 10} Grandmother Maria-Magdalena Wolfeschlegelsteinhausen`,
  );
  const devices = await Promise.all(names.map((name) => createTestDevice(backend, user, { name })));
  await backend.gateway.postReports(
    devices.map(({ imei }, index) => ({
      imei,
      ts: new Date(backend.clock.getNow().getTime() - index * HOUR_MS).toISOString(),
      fix: { ...getDestination({ lat: -16.8, lng: 180 }, 100 * index, 137 * index), source: "gps" },
      batteryPct: 100 - index,
    })),
  );
  await openApp(page, user);
  const markers = getMarker(page, "Grandmother");
  await expect(markers).toHaveCount(50);
  const getCenters = () =>
    markers.evaluateAll((elements) =>
      elements.map((element) => element.getBoundingClientRect()).map(({ x, width }) => x + width / 2),
    );
  await expect.poll(async () => (await getCenters()).every((x) => x > 0 && x < 390)).toBe(true);
  await expect.poll(async () => new Set(await getCenters()).size).toBeGreaterThan(30);
  await checkScreen(page, "map-50-devices");

  await page.getByRole("radio", { name: names[49] }).click();
  await expect(page.getByRole("heading", { name: names[49] })).toBeVisible();
  await expect.poll(() => getCenterOffset(getMarker(page, names[49]))).toBeLessThan(2);
  await expect(getButton(page, "Details")).toBeInViewport({ ratio: 1 });
  await checkScreen(page, "map-long-name");
});
