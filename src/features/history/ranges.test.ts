import { HOUR_MS, MAX_TIMELINE_RANGE_MS } from "@hereabouts/contract";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { isAtMostOneDay, PRESET_RANGES, resolveRange } from "./ranges";

beforeAll(() => void vi.stubEnv("TZ", "Europe/Paris"));
afterAll(() => void vi.unstubAllEnvs());

test.each([
  ["yesterday", "2026-03-30T00:30+02:00", "2026-03-29T00:00+01:00", 23],
  ["today", "2026-10-25T23:30+01:00", "2026-10-25T00:00+02:00", 25],
  ["last7Days", "2026-10-26T12:00+01:00", "2026-10-20T00:00+02:00", 7 * 24 + 1],
])("%s at %s covers calendar days across a clock change", (range, now, expectedStart, expectedHourCount) => {
  const fromMs = Date.parse(expectedStart);
  expect(resolveRange(range, Date.parse(now))).toEqual({ fromMs, toMs: fromMs + expectedHourCount * HOUR_MS - 1 });
});

test.each(PRESET_RANGES)("%s has a timeline exactly when the server accepts its length", (range) => {
  const { fromMs, toMs } = resolveRange(range, Date.parse("2026-10-25T12:00+01:00"));
  expect(isAtMostOneDay(range)).toBe(toMs - fromMs <= MAX_TIMELINE_RANGE_MS);
});
