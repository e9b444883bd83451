import { DAY_MS, MINUTE_MS } from "@hereabouts/contract";

/** Each phase repeats every `intervalMs` until `endMs` after the alert's arrival. */
const REPEAT_PHASES = [
  { intervalMs: MINUTE_MS, endMs: 15 * MINUTE_MS },
  { intervalMs: 15 * MINUTE_MS, endMs: 15 * MINUTE_MS + DAY_MS },
];

/** Returns the first scheduled repeat after `now`, or null after the last one. Missed repeats are skipped. */
export function getNextRepeatTime(arrivalTime: Date, now: Date): Date | null {
  const elapsedMs = now.getTime() - arrivalTime.getTime();
  const phase = REPEAT_PHASES.find(({ endMs }) => elapsedMs < endMs);
  if (!phase) return null;
  return new Date(arrivalTime.getTime() + (Math.floor(elapsedMs / phase.intervalMs) + 1) * phase.intervalMs);
}
