import { expect, type Locator, type Page } from "@playwright/test";

/** Starts the app with the stored session of `user`. */
export async function openApp(page: Page, user: { token: string }, path = "/"): Promise<void> {
  await page.addInitScript((token) => {
    // The marker keeps a reload from restoring the token after a sign-out.
    const markerKey = `test/storedToken/${token}`;
    if (location.protocol !== "http:" || sessionStorage.getItem(markerKey)) return;
    sessionStorage.setItem(markerKey, "true");
    localStorage.setItem("sessionToken", token);
  }, user.token);
  await page.goto(path);
  await expect(page.locator("[role=tablist]")).toBeAttached();
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

/** Finds text on the active screen. The navigators keep inactive screens in the document. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(":not([aria-hidden=true] *, [inert] *)"))
    .filter({ visible: true });
}

export async function openTab(page: Page, name: "Map" | "Devices" | "Alerts" | "Settings"): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

export async function openDeviceDetails(page: Page, deviceName: string): Promise<void> {
  await openTab(page, "Devices");
  await page.getByRole("button", { name: deviceName }).click();
}

/** Fills the text fields whose labels are the keys of `valuesByLabel`. */
export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole("textbox", { name, exact: true }).fill(value);
  }
}

export async function submitSignIn(
  page: Page,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await fillFields(page, { Email: email, Password: password });
  await getButton(page, "Sign in").click();
}

/** Cuts or restores the network. The app's own files stay loadable, as they are on a phone. */
export async function setAirplaneMode(page: Page, isOn: boolean): Promise<void> {
  const context = page.context();
  if (isOn) {
    // Chromium treats an intercepted document as public, and then guards its requests to loopback.
    await context.grantPermissions(["local-network-access"]);
    await context.route(`${new URL(page.url()).origin}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
  }
  await context.setOffline(isOn);
}
