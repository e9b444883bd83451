import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { expect, test } from "vitest";
import { ReadScheduler } from "./ReadScheduler";

test("a backlog is read in arrival order, 32 KiB per event loop iteration", async () => {
  const scheduler = new ReadScheduler();
  const readIndexes = [];
  for (const index of [0, 1, 2]) scheduler.scheduleRead({ readChunk: () => readIndexes.push(index) && 16 * 1024 });
  await yieldToEventLoop();
  expect(readIndexes).toEqual([0, 1]);
  await yieldToEventLoop();
  expect(readIndexes).toEqual([0, 1, 2]);
});
