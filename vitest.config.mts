import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

// Vitest runs *.test.ts in Node. jest-expo runs *.test.tsx, and Playwright runs *.spec.ts.
export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("src", import.meta.url)) } },
  test: {
    include: ["{app,src,contract,server,gateway,dev}/**/*.test.ts"],
    setupFiles: ["dev/src/testing/configureFastCheck.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 25 } },
    // Each worker holds up to two connection pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});
