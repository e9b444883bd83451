import { MINUTE_MS, type Coordinates, type Report } from "@hereabouts/contract";
import type { Locator, Page } from "@playwright/test";
import { getButton, openTab } from "./appActions";

/** Returns one report per position, one minute apart. A null position leaves its minute without a report. */
export function createTrackReports(imei: string, startMs: number, positions: (Coordinates | null)[]): Report[] {
  return positions.flatMap((position, index) => {
    const ts = new Date(startMs + index * MINUTE_MS).toISOString();
    const speedKmh = position === positions[index + 1] ? 0 : 3.6;
    return position ? { imei, ts, fix: { ...position, source: "gps" as const, accuracyM: 10, speedKmh } } : [];
  });
}

/** Returns the time `hour` on the calendar day `dayOffset` days from `now`, in the browser's time zone. */
export function getLocalTimeMs(page: Page, now: Date, dayOffset: number, hour: number): Promise<number> {
  return page.evaluate(
    ({ now, dayOffset, hour }) =>
      new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, hour).getTime(),
    { now, dayOffset, hour },
  );
}

export async function openHistory(page: Page): Promise<void> {
  await openTab(page, "Devices");
  await getButton(page, "History").click();
}

export async function selectChip(page: Page, name: string): Promise<void> {
  await page.getByRole("radio", { name, exact: true }).click();
}

export function getRouteLines(page: Page): Locator {
  return page.getByRole("region", { name: "Route of" }).locator(".map-polyline");
}
