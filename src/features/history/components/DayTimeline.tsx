import { formatDayAndTime, formatDistance, formatDuration, formatTime } from "@/i18n/format";
import { useTodayStartMs } from "@/i18n/timeHooks";
import { useIsOffline } from "@/stores/connectionStore";
import { createStyleHook, radii, spacing } from "@/theme";
import { ErrorNotice, Icon, Row, RowGroup, Skeleton, type IconName } from "@/ui";
import { MINUTE_MS, type TimelineSegment } from "@hereabouts/contract";
import { isSameDay } from "date-fns/isSameDay";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { useTimeline } from "../hooks";
import type { HistoryRange } from "../ranges";
import type { Replay } from "../replay";

const ICONS: Record<TimelineSegment["kind"], IconName> = { stop: "location", trip: "walk", gap: "help" };

function getSegmentTitle(t: TFunction, segment: TimelineSegment, segments: TimelineSegment[]): string {
  const duration = formatDuration(Math.max(MINUTE_MS, Date.parse(segment.to) - Date.parse(segment.from)));
  if (segment.kind === "gap") return t("history.timeline.gap", { duration });
  if (segment.kind === "trip")
    return t("history.timeline.trip", { duration, distance: formatDistance(segment.distanceM) });
  if (segment.fenceName === null) return t("history.timeline.stop", { duration });
  if (segments.length === 1) return t("history.timeline.fence", { name: segment.fenceName, duration });
  return segment === segments.at(-1)
    ? t("history.timeline.fenceSince", { name: segment.fenceName, time: formatTime(segment.from) })
    : t("history.timeline.fenceUntil", { name: segment.fenceName, time: formatTime(segment.to) });
}

interface SegmentRowProps {
  segment: TimelineSegment;
  title: string;
  isActive: boolean;
  replay: Replay;
}

function SegmentRow({ segment, title, isActive, replay }: SegmentRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const todayStartMs = useTodayStartMs();
  const fromMs = Date.parse(segment.from);
  const toMs = Date.parse(segment.to);
  return (
    <Row
      title={title}
      description={t("history.period", {
        start: formatDayAndTime(fromMs, todayStartMs),
        end: isSameDay(fromMs, toMs) ? formatTime(toMs) : formatDayAndTime(toMs, todayStartMs),
      })}
      leading={
        <View style={[styles.iconFrame, isActive && styles.activeIconFrame]}>
          <Icon name={ICONS[segment.kind]} color={isActive ? "onInk" : "secondaryText"} />
        </View>
      }
      // A gap begins after the fix at fromMs.
      onPress={() => replay.seekTo(segment.kind === "gap" ? fromMs + 1 : fromMs, { fromMs, toMs })}
    />
  );
}

/** The stops, trips and gaps of a range of one day or less. */
export function DayTimeline({
  deviceId,
  range,
  replay,
}: {
  deviceId: string;
  range: HistoryRange;
  replay: Replay;
}): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data, error, refetch } = useTimeline(deviceId, range);
  const segments = data?.segments ?? [];
  const activeSegment = useStore(replay.store, ({ timeMs }) =>
    segments.findLast(({ from }) => Date.parse(from) <= timeMs),
  );
  if (!data && !isOffline) return error ? <ErrorNotice error={error} onRetry={() => void refetch()} /> : <Skeleton />;
  if (segments.length === 0) return null;
  return (
    <RowGroup label={t("history.timeline.title")}>
      {segments.map((segment) => (
        <SegmentRow
          key={segment.from}
          segment={segment}
          title={getSegmentTitle(t, segment, segments)}
          isActive={segment === activeSegment}
          replay={replay}
        />
      ))}
    </RowGroup>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  iconFrame: { padding: spacing.sm, borderRadius: radii.input, backgroundColor: colors.inset },
  activeIconFrame: { backgroundColor: colors.accent },
}));
