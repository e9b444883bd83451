import { defineConfig, type LaunchOptions } from "@playwright/test";
import { getChromiumLaunchOptions } from "./src/testing/chromium";

function getLaunchOptionsOrExit(): LaunchOptions {
  try {
    return getChromiumLaunchOptions();
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}

export default defineConfig({
  testDir: "browserTests",
  testMatch: "*.spec.ts",
  globalSetup: "./browserTests/support/globalSetup.ts",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions: getLaunchOptionsOrExit(),
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "America/Los_Angeles",
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: "reduce" },
    screenshot: "only-on-failure",
  },
});
