import type { PushData, Report, User } from "@hereabouts/contract";
import { expect, type Locator, type Page } from "@playwright/test";
import type { TestUser } from "../../src/testing/fixtures";
import type { Backend } from "./test";

/** Posts `report` through the stand-in gateway, dated `ageMs` before the backend's time. */
export async function postReport(
  backend: Backend,
  { imei }: { imei: string },
  report: Report,
  ageMs = 0,
): Promise<void> {
  const ts = new Date(backend.clock.getNow().getTime() - ageMs).toISOString();
  await backend.gateway.postReports([{ imei, ts, ...report }]);
}

export async function fetchPushTokens(user: TestUser): Promise<string[]> {
  return (await user.client.fetchJson<User>("GET", "/me")).pushTokens;
}

export async function waitForPushRegistration(user: TestUser): Promise<void> {
  await expect.poll(() => fetchPushTokens(user)).toHaveLength(1);
}

export function getDevicePushes(backend: Backend, device: { id: string }): PushData[] {
  return backend.pushSender.recordedPushes
    .map(({ payload }) => payload.data)
    .filter((data) => data.type !== "test" && data.deviceId === device.id);
}

/** Finds the tappable part of the fake push service's notification. */
export function getNotification(page: Page, text: string): Locator {
  return page.getByRole("button", { name: "Open notification" }).filter({ hasText: text });
}

export async function dismissNotification(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Dismiss notification" }).last().click();
}

/** Emits the AppState change to "active". */
export async function returnToForeground(page: Page): Promise<void> {
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}

/** Leaves the requests to `url` pending until the returned function is called, and answers 503 from then on. */
export async function suspendRequests(page: Page, url: string): Promise<() => void> {
  let failRequests = (): void => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  const json = { code: "UNAVAILABLE", message: "The database is unavailable" };
  await page.route(url, (route) => failure.then(() => route.fulfill({ status: 503, json })));
  return failRequests;
}
