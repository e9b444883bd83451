import { HOUR_MS, MINUTE_MS } from "@hereabouts/contract";

export interface BatteryReading {
  ts: Date;
  batteryPct: number;
}

/** A rise of more than this above the lowest level of a discharge is a charge; a smaller one is noise. */
const MAX_NOISE_PCT = 3;
/** The rate is measured over the latest drop of this size, so that it follows a changed update interval. */
const RECENT_DROP_PCT = 10;
const MIN_DROP_PCT = MAX_NOISE_PCT + 1;
const MIN_DURATION_MS = 30 * MINUTE_MS;

/** Splits `readings` at each charge. Omits the peak after a charge, where the level stays while on the charger. */
function splitDischarges(readings: BatteryReading[]): BatteryReading[][] {
  const discharges: BatteryReading[][] = [];
  let peakPct = 0;
  let lowestPct = 0;
  for (const reading of readings) {
    if (reading.batteryPct >= peakPct || reading.batteryPct > lowestPct + MAX_NOISE_PCT) {
      discharges.push([]);
      peakPct = lowestPct = reading.batteryPct;
    } else {
      discharges.at(-1)?.push(reading);
      lowestPct = Math.min(lowestPct, reading.batteryPct);
    }
  }
  return discharges;
}

/** Returns the recent milliseconds per percentage point of `discharge`, or null if it is too short. */
function getMsPerPct(discharge: BatteryReading[]): number | null {
  // The measurement ends at the lowest level, because the readings after it may be the start of a charge.
  const lowestPct = Math.min(...discharge.map((reading) => reading.batteryPct));
  const [first, last] = [discharge[0], discharge.findLast((reading) => reading.batteryPct === lowestPct)];
  if (!first || !last) return null;
  const isBaseline = ({ ts, batteryPct }: BatteryReading, minDropPct: number): boolean =>
    batteryPct - last.batteryPct >= minDropPct && last.ts.getTime() - ts.getTime() >= MIN_DURATION_MS;
  const baseline = discharge.findLast((reading) => isBaseline(reading, RECENT_DROP_PCT)) ?? first;
  if (!isBaseline(baseline, MIN_DROP_PCT)) return null;
  return (last.ts.getTime() - baseline.ts.getTime()) / (baseline.batteryPct - last.batteryPct);
}

/**
 * Returns the hours from `now` until the battery is empty, or null without a measurable discharge. `readings` are
 * oldest first. During and just after a charge, the rate of the preceding discharge applies to the current level.
 */
export function estimateBatteryHours(readings: BatteryReading[], now: Date): number | null {
  const msPerPct = splitDischarges(readings)
    .map(getMsPerPct)
    .findLast((rate) => rate !== null);
  const latest = readings.at(-1);
  if (!latest || !msPerPct) return null;
  return Math.max(0, latest.ts.getTime() + latest.batteryPct * msPerPct - now.getTime()) / HOUR_MS;
}
