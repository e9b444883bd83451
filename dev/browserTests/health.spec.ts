import { HOUR_MS } from "@hereabouts/contract";
import { createTestDevice, createTestUser } from "../src/testing/fixtures";
import { getButton, getText, openApp, openDeviceDetails } from "./support/appActions";
import { checkScreen } from "./support/checkScreen";
import { getLocalTimeMs, selectChip } from "./support/historyActions";
import { expect, test } from "./support/test";

test("Health shows the latest values, the value of a touched day, and a day without data as a gap", async ({
  page,
  backend,
}) => {
  const user = await createTestUser(backend);
  const { imei } = await createTestDevice(backend, user);
  const yesterdayNoonMs = await getLocalTimeMs(page, backend.clock.getNow(), -1, 12);
  const dayIndices = [...Array(80).keys()].filter((dayIndex) => dayIndex !== 2);
  const reports = dayIndices.flatMap((dayIndex) =>
    [60, 69, 96].map((heartRate, hourIndex) => ({
      imei,
      ts: new Date(yesterdayNoonMs + (hourIndex - 24 * dayIndex) * HOUR_MS).toISOString(),
      stepDelta: 1400 + Math.round(700 * Math.sin(dayIndex ** 2)),
      heartRate: heartRate + Math.round((2 + 3 * hourIndex) * Math.sin(dayIndex ** 2)),
    })),
  );
  await backend.gateway.postReports([...reports, { imei, stepDelta: 2750, heartRate: 72 }]);
  await openApp(page, user);
  await openDeviceDetails(page, "Rosa");
  await getButton(page, "Health").click();
  await expect(getText(page, "2,750")).toBeVisible();
  await expect(getText(page, "72")).toBeVisible();
  await expect(getText(page, "Updated just now")).toHaveCount(2);
  const stepChart = page.getByRole("slider", { name: "Steps per day" });
  await expect(stepChart.locator("rect")).toHaveCount(6);
  await checkScreen(page, "health");

  const touchDay = (chart, index) => chart.click({ position: { x: 18 + 37 * index, y: 60 } });
  await touchDay(stepChart, 3);
  await expect(getText(page, "No data")).toBeVisible();
  await touchDay(stepChart, 5);
  await expect(stepChart).toHaveAttribute("aria-valuetext", "Yesterday: 4,200 steps");
  await touchDay(page.getByRole("slider", { name: "Heart rate per day" }), 5);
  await expect(getText(page, "75 bpm (60–96)")).toBeVisible();
  await checkScreen(page, "health-selected-day");

  await selectChip(page, "30 days");
  await expect(stepChart.locator("rect")).toHaveCount(29);
  await selectChip(page, "90 days");
  await expect(stepChart.locator("rect")).toHaveCount(80);
  await checkScreen(page, "health-90-days");
});

test("Health offers Retry after a failure, and says when a device has no health data", async ({ page, backend }) => {
  const user = await createTestUser(backend);
  await createTestDevice(backend, user);
  await openApp(page, user);
  await openDeviceDetails(page, "Rosa");
  const heldRoutes = [];
  await page.route("**/health?*", (route) => void heldRoutes.push(route));
  await getButton(page, "Health").click();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await checkScreen(page, "health-loading");
  await heldRoutes.at(-1).abort();
  await expect(getButton(page, "Retry")).toBeVisible();
  await checkScreen(page, "health-error");

  await page.unrouteAll();
  await getButton(page, "Retry").click();
  await expect(getText(page, "This device has not reported health data")).toBeVisible();
  await checkScreen(page, "health-empty");
});
