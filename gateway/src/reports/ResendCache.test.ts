import { MINUTE_MS } from "@hereabouts/contract";
import { expect, onTestFinished, test, vi } from "vitest";
import { ResendCache } from "./ResendCache";

test("a report expires 2 minutes after its last resend, so that a later alarm with the same ts is new", () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const cache = new ResendCache();
  cache.retainReport("key", "{}");
  vi.advanceTimersByTime(MINUTE_MS);
  cache.retainReport("key", "{}");
  vi.advanceTimersByTime(2 * MINUTE_MS - 1);
  expect(cache.findReport("key")).toBe("{}");
  vi.advanceTimersByTime(1);
  expect(cache.findReport("key")).toBeUndefined();
});
