import { formatDay, formatDistance, formatDuration, formatNumber, formatTime } from "@/i18n/format";
import { useTodayStartMs } from "@/i18n/timeHooks";
import { spacing } from "@/theme";
import { Badge, IconButton, Inline, SummaryCard, Text } from "@/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useReplayMinuteMs } from "../hooks";
import type { Replay } from "../replay";
import { sampleTrack } from "../track";
import { ReplaySlider } from "./ReplaySlider";

function ReplayTime({ replay }: { replay: Replay }): ReactNode {
  const minuteMs = useReplayMinuteMs(replay);
  const todayStartMs = useTodayStartMs();
  return (
    <View accessible style={styles.time}>
      <Text variant="caption" color="secondaryText">
        {formatDay(minuteMs, todayStartMs)}
      </Text>
      <Text variant="title" style={styles.digits}>
        {formatTime(minuteMs)}
      </Text>
    </View>
  );
}

function ReplayButtons({ replay }: { replay: Replay }): ReactNode {
  const { t } = useTranslation();
  const { store, movements, period } = replay;
  const isPlaying = useStore(store, (state) => state.isPlaying);
  const previous = useStore(store, ({ timeMs }) => movements.findLast(({ fromMs }) => fromMs < timeMs));
  const next = useStore(store, ({ timeMs }) => movements.find(({ fromMs }) => fromMs > timeMs));
  return (
    <View style={styles.buttons}>
      <IconButton
        variant="plain"
        icon="play-skip-back"
        accessibilityLabel={t("history.replay.previous")}
        isDisabled={!previous}
        onPress={() => previous && replay.seekTo(previous.fromMs, previous)}
      />
      <IconButton
        variant="primary"
        icon={isPlaying ? "pause" : "play"}
        accessibilityLabel={t(isPlaying ? "history.replay.pause" : "history.replay.play")}
        isDisabled={period.fromMs === period.toMs}
        onPress={isPlaying ? replay.stopPlayback : replay.startPlayback}
      />
      <IconButton
        variant="plain"
        icon="play-skip-forward"
        accessibilityLabel={t("history.replay.next")}
        isDisabled={!next}
        onPress={() => next && replay.seekTo(next.fromMs, next)}
      />
    </View>
  );
}

function FixBadges({ replay }: { replay: Replay }): ReactNode {
  const { t } = useTranslation();
  const { store, track } = replay;
  const { speedKmh, accuracyM } = useStore(store, ({ timeMs }) => sampleTrack(track, timeMs).point);
  const gapMs = useStore(store, ({ timeMs }) => sampleTrack(track, timeMs).gapMs);
  if (gapMs > 0) {
    return <Badge icon="help-circle-outline" label={t("history.replay.gap", { duration: formatDuration(gapMs) })} />;
  }
  return (
    <>
      <Badge
        icon="speedometer-outline"
        label={
          speedKmh === null
            ? t("history.replay.noSpeed")
            : t("history.replay.speed", { value: formatNumber(speedKmh, 1) })
        }
      />
      <Badge icon="locate-outline" label={t("history.replay.accuracy", { distance: formatDistance(accuracyM) })} />
    </>
  );
}

export function ReplayCard({ replay }: { replay: Replay }): ReactNode {
  return (
    <SummaryCard>
      <Inline>
        <ReplayTime replay={replay} />
        <ReplayButtons replay={replay} />
      </Inline>
      <ReplaySlider replay={replay} />
      <Inline>
        <FixBadges replay={replay} />
      </Inline>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  time: { flexGrow: 1 },
  digits: { fontVariant: ["tabular-nums"] },
  buttons: { flexDirection: "row", alignItems: "center", marginHorizontal: -spacing.sm },
});
