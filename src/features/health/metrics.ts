import { i18n } from "@/i18n";
import { formatNumber } from "@/i18n/format";
import type { HealthDay, HealthReading } from "@hereabouts/contract";

interface Metric {
  /** Returns the values that the value axis must contain. */
  getAxisValues(days: HealthDay[]): number[];
  /** Formats the average of the days that have data. Returns null if there are none. */
  formatAverage(days: HealthDay[]): string | null;
}

/** Each axis covers at least this range, so that a small variation does not look large. */
const MIN_STEPS_DOMAIN = [0, 1000];
const MIN_HEART_RATE_DOMAIN = [60, 100];

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export const METRICS: Record<HealthReading["kind"], Metric> = {
  steps: {
    getAxisValues: (days) => [...MIN_STEPS_DOMAIN, ...days.flatMap((day) => day.steps ?? [])],
    formatAverage(days) {
      const stepCounts = days.flatMap((day) => day.steps ?? []);
      if (stepCounts.length === 0) return null;
      const count = Math.round(getMean(stepCounts));
      return i18n.t("health.steps.value", { count, value: formatNumber(count) });
    },
  },
  heartRate: {
    getAxisValues: (days) => [
      ...MIN_HEART_RATE_DOMAIN,
      ...days.flatMap(({ heartRate }) => (heartRate ? [heartRate.min, heartRate.max] : [])),
    ],
    formatAverage(days) {
      const rates = days.flatMap((day) => day.heartRate ?? []);
      if (rates.length === 0) return null;
      return i18n.t("health.heartRate.value", {
        average: formatNumber(getMean(rates.map((rate) => rate.average))),
        min: formatNumber(Math.min(...rates.map((rate) => rate.min))),
        max: formatNumber(Math.max(...rates.map((rate) => rate.max))),
      });
    },
  },
};
