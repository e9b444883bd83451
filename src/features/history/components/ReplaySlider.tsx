import { formatDay, formatDayAndTime, formatTime } from "@/i18n/format";
import { useTodayStartMs } from "@/i18n/timeHooks";
import { spacing, useTheme } from "@/theme";
import { Slider, Text } from "@/ui";
import { isSameDay } from "date-fns/isSameDay";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useStore } from "zustand";
import { useReplayMinuteMs } from "../hooks";
import type { Replay } from "../replay";
import type { Period } from "../track";

/** Native sliders hold 32-bit floats, which cannot represent epoch milliseconds, so the value is a step index. */
const STEP_COUNT = 1000;
const MIN_MARK_STEP_COUNT = 7;

function convertToStep({ fromMs, toMs }: Period, timeMs: number): number {
  return Math.round((STEP_COUNT * (timeMs - fromMs)) / Math.max(1, toMs - fromMs));
}

/** Marks each movement on the slider's time axis, wide enough to be visible in any range. */
function MovementMarks({ replay: { period, movements } }: { replay: Replay }): ReactNode {
  const { colors } = useTheme();
  const marks = movements.map(({ fromMs, toMs }) => {
    const start = Math.min(convertToStep(period, fromMs), STEP_COUNT - MIN_MARK_STEP_COUNT);
    const end = Math.max(convertToStep(period, toMs), start + MIN_MARK_STEP_COUNT);
    return `M${start} 0H${end}V1H${start}Z`;
  });
  return (
    <View aria-hidden style={styles.marks}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${STEP_COUNT} 1`} preserveAspectRatio="none">
        <Path d={marks.join("")} fill={colors.accent} />
      </Svg>
    </View>
  );
}

function PeriodLabels({ period: { fromMs, toMs } }: { period: Period }): ReactNode {
  const todayStartMs = useTodayStartMs();
  return (
    <View style={styles.labels}>
      {[fromMs, toMs].map((timeMs, index) => (
        <Text key={index} variant="caption" color="secondaryText">
          {isSameDay(fromMs, toMs) ? formatTime(timeMs) : formatDay(timeMs, todayStartMs)}
        </Text>
      ))}
    </View>
  );
}

export function ReplaySlider({ replay }: { replay: Replay }): ReactNode {
  const { t } = useTranslation();
  const { period, store } = replay;
  const durationMs = period.toMs - period.fromMs;
  const step = useStore(store, ({ timeMs }) => convertToStep(period, timeMs));
  const minuteMs = useReplayMinuteMs(replay);
  const todayStartMs = useTodayStartMs();
  return (
    <View>
      <MovementMarks replay={replay} />
      <Slider
        accessibilityLabel={t("history.replay.slider")}
        valueText={formatDayAndTime(minuteMs, todayStartMs)}
        value={step}
        minimumValue={0}
        maximumValue={STEP_COUNT}
        step={1}
        isDisabled={durationMs === 0}
        onSlidingStart={replay.pause}
        onValueChange={(value) => replay.seekTo(period.fromMs + (durationMs * value) / STEP_COUNT)}
      />
      <PeriodLabels period={period} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The horizontal margin is the radius of the slider's thumb.
  marks: { height: spacing.sm, marginBottom: -spacing.md, marginHorizontal: spacing.page / 2 },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginTop: -spacing.sm,
    pointerEvents: "none",
  },
});
