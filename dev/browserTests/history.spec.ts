import { getDestination, HOUR_MS, MINUTE_MS } from "@hereabouts/contract";
import { readFile } from "node:fs/promises";
import { loadStreetNetwork } from "../src/streets/StreetNetwork";
import { createTestDevice, createTestFence, createTestUser, HOME_POSITION } from "../src/testing/fixtures";
import { generateHomeTrack, storeFixes } from "../src/testing/historyData";
import { getButton, getText, openApp, openDeviceDetails, openTab } from "./support/appActions";
import { checkScreen } from "./support/checkScreen";
import { createTrackReports, getLocalTimeMs, getRouteLines, openHistory, selectChip } from "./support/historyActions";
import { expect, test } from "./support/test";

const getSlider = (page) => page.getByRole("slider", { name: "Replay time" });
const getMarker = (page) => page.getByRole("img", { name: "Replay position" });

test("acceptance check 1: empty start", async ({ page, backend }) => {
  await openApp(page, await createTestUser(backend));
  await expect(getText(page, "Add your first device")).toBeVisible();
  await openTab(page, "Alerts");
  await expect(getText(page, /^No alerts/)).toBeVisible();
  await openTab(page, "Devices");
  await expect(getText(page, "No devices yet")).toBeVisible();
  await getButton(page, "History").click();
  await expect(getText(page, "No movement recorded")).toBeVisible();
  await checkScreen(page, "history-no-devices");
});

test("acceptance check 9: history range limit", async ({ page, backend }) => {
  const user = await createTestUser(backend);
  const { imei } = await createTestDevice(backend, user);
  const getNoonMs = (dayOffset) => getLocalTimeMs(page, backend.clock.getNow(), dayOffset, 12);
  const getDate = async (dayOffset) => new Date(await getNoonMs(dayOffset)).toISOString().slice(0, 10);
  const walk = Array.from({ length: 11 }, (_, index) => getDestination(HOME_POSITION, 60 * index, 90));
  await backend.gateway.postReports(createTrackReports(imei, await getNoonMs(-89), walk));
  await openApp(page, user);
  await openDeviceDetails(page, "Rosa");
  await getButton(page, "History").click();
  await expect(getText(page, "No movement recorded")).toBeVisible();
  await checkScreen(page, "history-empty");

  await selectChip(page, "Custom");
  const fromField = page.getByLabel("From", { exact: true });
  await expect(fromField).toHaveAttribute("min", await getDate(-90));
  await expect(page.getByLabel("To", { exact: true })).toHaveAttribute("max", await getDate(0));
  await fromField.fill(await getDate(-90));
  await fromField.fill(await getDate(-91));
  await fromField.blur();
  await expect(fromField).toHaveValue(await getDate(-90));
  await checkScreen(page, "history-custom-range");
  await getButton(page, "Show route").click();

  await expect(getSlider(page)).toHaveAttribute("aria-valuetext", /12:00$/);
  await expect(getText(page, "3.6 km/h")).toBeVisible();
  await expect(getText(page, "Within 10 m")).toBeVisible();
  const startX = (await getMarker(page).boundingBox()).x;
  await getSlider(page).click();
  await expect(getSlider(page)).toHaveAttribute("aria-valuetext", /12:0[45]$/);
  expect((await getMarker(page).boundingBox()).x).toBeGreaterThan(startX + 50);
  await getButton(page, "Play").click();
  await expect(getSlider(page)).toHaveAttribute("aria-valuetext", /12:10$/);
  await expect(getButton(page, "Play")).toBeVisible();
});

test("a day reads as stops and trips, and exports as GPX and CSV", async ({ page, backend }) => {
  const user = await createTestUser(backend);
  const device = await createTestDevice(backend, user);
  await createTestFence(user, device.id);
  const route = (await loadStreetNetwork()).findRoute(HOME_POSITION, getDestination(HOME_POSITION, 900, 55));
  const walk = Array.from({ length: 20 }, (_, index) => route.getPositionAt((route.lengthM * index) / 20));
  const createStay = (position, minuteCount) => Array(minuteCount).fill(position);
  const reports = createTrackReports(device.imei, await getLocalTimeMs(page, backend.clock.getNow(), -1, 8), [
    ...createStay(HOME_POSITION, 70),
    ...walk,
    ...createStay(route.end, 40),
    ...createStay(null, 29),
    ...createStay(HOME_POSITION, 60),
  ]);
  await backend.gateway.postReports(reports);
  await openApp(page, user);
  await openDeviceDetails(page, "Rosa");
  await getButton(page, "History").click();
  await selectChip(page, "Yesterday");

  await expect(getButton(page, /^(Home|Moving|Stopped|No data)/)).toContainText([
    /Home until 09:1\d/,
    /Moving, 1\d min, 9\d\d m/,
    /Stopped, 4\d min/,
    "No data, 30 min",
    "Home",
  ]);
  await expect(getRouteLines(page).and(page.locator("[stroke-dasharray]"))).toHaveCount(1);
  await getButton(page, "Next movement").click();
  await checkScreen(page, "history");
  await getButton(page, /^No data, 30 min/).click();
  await expect(getSlider(page)).toHaveAttribute("aria-valuetext", "Yesterday, 10:09");
  await expect(getText(page, "No position for 30 min")).toBeVisible();
  await checkScreen(page, "history-timeline");

  for (const [format, expectedFixPattern] of Object.entries({ GPX: /<trkpt/g, CSV: /,gps/g })) {
    await getButton(page, "Export route").click();
    if (format === "GPX") await checkScreen(page, "history-export");
    const [download] = await Promise.all([page.waitForEvent("download"), getButton(page, new RegExp(format)).click()]);
    expect((await readFile(await download.path(), "utf8")).match(expectedFixPattern)).toHaveLength(reports.length);
  }
});

test("a short walk among 2,000 points is found and replayed without redrawing the route", async ({ page, backend }) => {
  const user = await createTestUser(backend);
  const device = await createTestDevice(backend, user);
  const startMs = await getLocalTimeMs(page, backend.clock.getNow(), -4, 0);
  const { fixes } = generateHomeTrack({ startMs, dayCount: 3, excursionCount: 1, excursionMs: 8 * MINUTE_MS, seed: 1 });
  await storeFixes(backend.server.context.db, device.id, fixes);
  await openApp(page, user);
  await openHistory(page);
  await selectChip(page, "7 days");
  await getButton(page, "Next movement").click();
  await expect(getButton(page, "Next movement")).toBeDisabled();
  await checkScreen(page, "history-week");

  const startStep = await getSlider(page).getAttribute("aria-valuenow");
  const recordChanges = (element, attribute) => {
    const records = [];
    new MutationObserver((changes) => records.push(...changes)).observe(element, {
      attributeFilter: [attribute],
      subtree: true,
    });
    return records;
  };
  const routeChanges = await getRouteLines(page).last().evaluateHandle(recordChanges, "d");
  const markerChanges = await page
    .locator(".leaflet-marker-icon", { has: getMarker(page) })
    .evaluateHandle(recordChanges, "style");
  await getButton(page, "Play").click();
  await expect(getSlider(page)).toHaveAttribute("aria-valuenow", "1000");
  expect(await markerChanges.evaluate((records) => records.length)).toBeGreaterThan(30);
  // Leaflet projects the route again when the camera returns to the whole track.
  expect(await routeChanges.evaluate((records) => records.length)).toBeLessThan(5);

  await getButton(page, "Previous movement").click();
  await expect(getSlider(page)).toHaveAttribute("aria-valuenow", startStep);
  await getButton(page, /See this day in detail/).click();
  await expect(page.getByRole("radio", { name: /^\w+,? \d+ \w{3,}$/ })).toBeChecked();
  await expect(getButton(page, /^Stopped/).first()).toBeVisible();
});

test("a route across longitude 180 takes the short way, and belongs to the selected device only", async ({
  page,
  backend,
}) => {
  const user = await createTestUser(backend);
  const { imei } = await createTestDevice(backend, user, { name: "Litia" });
  await createTestDevice(backend, user, { name: "Rosa" });
  const walk = [0, 1, 2, 3].map((index) => getDestination({ lat: -16.8, lng: 179.997 }, 200 * index, 90));
  await backend.gateway.postReports(createTrackReports(imei, backend.clock.getNow().getTime() - HOUR_MS, walk));
  await openApp(page, user);
  await openHistory(page);

  await getSlider(page).click();
  const routeBox = await getRouteLines(page).last().boundingBox();
  expect(routeBox.width).toBeGreaterThan(200);
  expect(routeBox.width).toBeLessThan(390);
  const getCenterX = ({ x, width }) => x + width / 2;
  await expect.poll(async () => getCenterX(await getMarker(page).boundingBox())).toBeCloseTo(getCenterX(routeBox), -1);

  await selectChip(page, "Rosa");
  await expect(getText(page, "No movement recorded")).toBeVisible();
  await expect(getRouteLines(page)).toHaveCount(0);
});

test("an open History catches up when the app returns from the background", async ({ page, backend }) => {
  const user = await createTestUser(backend);
  const { imei } = await createTestDevice(backend, user);
  await page.clock.install();
  await openApp(page, user);
  await openHistory(page);
  await expect(getText(page, "No movement recorded")).toBeVisible();
  await backend.gateway.postReports(createTrackReports(imei, backend.clock.getNow().getTime(), [HOME_POSITION]));
  await page.clock.fastForward(HOUR_MS);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect(getMarker(page)).toBeVisible();
});
