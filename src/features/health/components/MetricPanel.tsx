import { formatDay, formatNumber } from "@/i18n/format";
import { useAgeText, useTodayStartMs } from "@/i18n/timeHooks";
import { createStyleHook, sizes, spacing } from "@/theme";
import { Figure, Icon, Inline, Text } from "@/ui";
import type { HealthDay, HealthReading, HealthSummary } from "@hereabouts/contract";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { METRICS } from "../metrics";
import { DailyChart } from "./DailyChart";
import { HeartRateLine } from "./HeartRateLine";
import { StepBars } from "./StepBars";

const ICONS = { steps: "footsteps", heartRate: "heart" } as const;
const PLOTS = { steps: StepBars, heartRate: HeartRateLine };

/** The chart under the value of the selected day, or under the period's average without a selection. */
function MetricChart({ kind, days }: { kind: HealthReading["kind"]; days: HealthDay[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const todayStartMs = useTodayStartMs();
  const [selectedDate, setSelectedDate] = useState<string>();
  const { formatAverage, getAxisValues } = METRICS[kind];
  const averageText = formatAverage(days);
  if (averageText === null) return <Text color="secondaryText">{t("health.noDataInPeriod")}</Text>;

  const selectedIndex = days.findIndex(({ date }) => date === selectedDate);
  const selectedDay = days[selectedIndex];
  const label = selectedDay ? formatDay(parseISO(selectedDay.date), todayStartMs) : t(`health.${kind}.average`);
  const valueText = selectedDay ? (formatAverage([selectedDay]) ?? t("health.noData")) : averageText;
  return (
    <View style={[styles.section, styles.chart]}>
      <Inline style={styles.line}>
        <Text variant="label" color="secondaryText">
          {label}
        </Text>
        <Text variant="label">{valueText}</Text>
      </Inline>
      <DailyChart
        accessibilityLabel={t(`health.${kind}.chart`)}
        valueText={`${label}: ${valueText}`}
        days={days}
        axisValues={getAxisValues(days)}
        Plot={PLOTS[kind]}
        selectedIndex={selectedIndex}
        onSelect={(index) => setSelectedDate(days[index]?.date)}
      />
    </View>
  );
}

/** The content of one metric's card: its latest value with its age, and its daily chart. */
export function MetricPanel({ kind, summary }: { kind: HealthReading["kind"]; summary: HealthSummary }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const todayStartMs = useTodayStartMs();
  const reading = summary.latestReadings.find((candidate) => candidate.kind === kind);
  const age = useAgeText(reading?.ts);
  return (
    <>
      <View style={styles.section}>
        <Inline>
          <Icon name={ICONS[kind]} size="small" color="accent" />
          <Text role="heading" aria-level={2} variant="section" color="secondaryText" style={styles.title}>
            {t(`health.${kind}.title`)}
          </Text>
          {age !== null && (
            <Text variant="caption" color="secondaryText">
              {t("health.latest", { age })}
            </Text>
          )}
        </Inline>
        {reading && (
          <Figure
            variant="headline"
            value={formatNumber(reading.value)}
            unit={t(`health.${kind}.unit`, { count: reading.value, day: formatDay(reading.ts, todayStartMs) })}
          />
        )}
      </View>
      <MetricChart kind={kind} days={summary.days} />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  section: { gap: spacing.sm },
  chart: { paddingTop: spacing.md, borderTopWidth: sizes.outline, borderColor: colors.outline },
  line: { justifyContent: "space-between" },
  title: { flexGrow: 1 },
}));
