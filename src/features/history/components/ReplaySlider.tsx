import { formatDay, formatDayAndTime, formatTime } from "@/i18n/format";
import { useTodayStartMs } from "@/i18n/timeHooks";
import { spacing } from "@/theme";
import { Slider, Text } from "@/ui";
import { isSameDay } from "date-fns/isSameDay";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useReplayMinuteMs } from "../hooks";
import type { Replay } from "../replay";
import { MovementLegend, MovementMarks } from "./MovementMarks";

/** Native sliders hold 32-bit floats, which cannot represent epoch milliseconds, so the value is a step index. */
const STEP_COUNT = 1000;

/** The labels share one line and do not scale. The replay time above them does. */
function AxisLabels({ replay: { period, movements } }: { replay: Replay }): ReactNode {
  const todayStartMs = useTodayStartMs();
  const renderLabel = (timeMs: number): ReactNode => (
    <Text variant="caption" color="secondaryText" allowFontScaling={false}>
      {isSameDay(period.fromMs, period.toMs) ? formatTime(timeMs) : formatDay(timeMs, todayStartMs)}
    </Text>
  );
  return (
    <View aria-hidden style={styles.labels}>
      {renderLabel(period.fromMs)}
      {movements.length > 0 && <MovementLegend />}
      {renderLabel(period.toMs)}
    </View>
  );
}

export function ReplaySlider({ replay }: { replay: Replay }): ReactNode {
  const { t } = useTranslation();
  const { period, store } = replay;
  const durationMs = period.toMs - period.fromMs;
  const step = useStore(store, ({ timeMs }) =>
    Math.round((STEP_COUNT * (timeMs - period.fromMs)) / Math.max(1, durationMs)),
  );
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
        onSlidingStart={replay.stopPlayback}
        onValueChange={(value) => replay.seekTo(period.fromMs + (durationMs * value) / STEP_COUNT)}
      />
      <AxisLabels replay={replay} />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginTop: -spacing.sm,
    pointerEvents: "none",
  },
});
