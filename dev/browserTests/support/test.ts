import type { PushPermission } from "@/services/pushService";
import { test as baseTest, expect, type BrowserContext, type Page } from "@playwright/test";
import { createTemporaryDatabase } from "../../src/database/databases";
import { startBackend } from "../../src/environment/startBackend";
import { servePreview } from "../../src/testing/previewBuild";

export { expect };

export type Backend = Awaited<ReturnType<typeof startBackend>>;

interface TestFixtures {
  /** The notification permission that the fake push service starts with. */
  pushPermission: PushPermission;
  /** Matches the console errors that the test causes on purpose. */
  expectedErrorPattern: RegExp | undefined;
  prepareContext: (context: BrowserContext) => Promise<void>;
  /** A page with its own storage, for a second user's phone. */
  secondPage: Page;
}

/** Chromium itself logs each failed or refused request, which tests cause on purpose. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export const test = baseTest.extend<TestFixtures, { backend: Backend; previewUrl: string }>({
  backend: [
    async ({}, provide) => {
      const database = await createTemporaryDatabase();
      try {
        const backend = await startBackend({ databaseUrl: database.url });
        await provide(backend);
        await backend.close();
      } finally {
        await database.drop();
      }
    },
    { scope: "worker" },
  ],
  previewUrl: [
    async ({}, provide) => {
      if (process.env.PREVIEW_URL) return provide(process.env.PREVIEW_URL);
      const server = await servePreview(String(process.env.PREVIEW_BUILD_DIRECTORY));
      await provide(server.url);
      await server.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  pushPermission: ["granted", { option: true }],
  expectedErrorPattern: [undefined, { option: true }],
  prepareContext: async ({ backend, pushPermission, expectedErrorPattern }, provide) => {
    const consoleErrors: string[] = [];
    await provide(async (context) => {
      context.on("weberror", (error) => consoleErrors.push(String(error.error().stack)));
      context.on("console", (message) => {
        if (message.type() === "error" && !NETWORK_LOG_PATTERN.test(message.text())) consoleErrors.push(message.text());
      });
      // Metro's sockets would reload the page when a source file changes.
      if (process.env.PREVIEW_URL) await context.routeWebSocket(/\/(hot|message)\b/, () => {});
      await context.addInitScript(
        ({ permission, ...config }) => {
          window.previewConfig = config;
          if (location.protocol === "http:") localStorage["preview/pushPermission"] ??= permission;
        },
        { apiUrl: backend.url, controlUrl: backend.controlUrl, permission: pushPermission },
      );
    });
    const unexpectedErrors = consoleErrors.filter((text) => !expectedErrorPattern?.test(text));
    expect(unexpectedErrors, "console errors").toEqual([]);
  },
  context: async ({ context, prepareContext }, provide) => {
    await prepareContext(context);
    await provide(context);
  },
  secondPage: async ({ browser, prepareContext }, provide) => {
    const context = await browser.newContext();
    await prepareContext(context);
    await provide(await context.newPage());
    await context.close();
  },
});
