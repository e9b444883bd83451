import { resolveApiUrl } from "@/api/httpClient";
import { formatDay } from "@/i18n/format";
import { useTodayStartMs } from "@/i18n/timeHooks";
import { getServerNowMs } from "@/stores/clockStore";
import { useIsOffline } from "@/stores/connectionStore";
import { MINUTE_MS, type ExportCreation, type Timeline } from "@hereabouts/contract";
import { useFocusEffect } from "@react-navigation/native";
import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { openURL } from "expo-linking";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { createExport, fetchTimeline, fetchTrack } from "./api";
import { isAtMostOneDay, resolveRange, type HistoryRange } from "./ranges";
import { createReplay, type Replay } from "./replay";
import type { Track } from "./track";
import { readSavedPeriod } from "./trackStorage";
import { useRangeQuery } from "./useRangeQuery";

export interface TrackResult {
  /** undefined while it is loading. */
  track: Track | undefined;
  /** Whether `track` comes from the phone's storage. */
  isSaved: boolean;
  /** null while offline, which the banner reports. */
  error: Error | null;
  refetch: () => void;
}

/** Returns the server's track, or the saved one while the server's cannot be loaded. */
export function useTrack(deviceId: string, range: HistoryRange): TrackResult {
  const isOffline = useIsOffline();
  const { data, error, errorUpdateCount, refetch } = useRangeQuery("track", deviceId, range, fetchTrack);
  const isSaved = !data && (isOffline || errorUpdateCount > 0);
  const savedQuery = useRangeQuery("savedTrack", deviceId, range, readSavedPeriod, isSaved);
  return {
    track: isSaved ? savedQuery.data : data,
    isSaved,
    error: isOffline ? null : error,
    refetch: () => void refetch(),
  };
}

export function useTimeline(deviceId: string, range: HistoryRange): UseQueryResult<Timeline> {
  return useRangeQuery("timeline", deviceId, range, fetchTimeline);
}

/** Returns the replay of `track`, which pauses when it is replaced or its screen loses focus. */
export function useReplay(track: Track | undefined): Replay | null {
  const replay = useMemo(() => createReplay(track ?? []), [track]);
  useFocusEffect(useCallback(() => () => replay?.stopPlayback(), [replay]));
  return replay;
}

export function useExport(
  deviceId: string,
  range: HistoryRange,
): UseMutationResult<void, Error, ExportCreation["format"]> {
  return useMutation({
    mutationFn: async (format) => {
      const { downloadPath } = await createExport(deviceId, resolveRange(range, getServerNowMs()), format);
      await openURL(resolveApiUrl(downloadPath));
    },
  });
}

/** Returns the replay time rounded down to minutes, so that its text is not formatted for every frame. */
export function useReplayMinuteMs({ store }: Replay): number {
  return useStore(store, ({ timeMs }) => Math.floor(timeMs / MINUTE_MS) * MINUTE_MS);
}

/** Example results: "Last 24 h", "Tue 5 Jan", "Tue 5 Jan – Today". */
export function useRangeLabel(range: HistoryRange): string {
  const { t } = useTranslation();
  const todayStartMs = useTodayStartMs();
  if (typeof range === "string") return t(`history.ranges.${range}`);
  const start = formatDay(range.firstDay, todayStartMs);
  return isAtMostOneDay(range) ? start : t("history.period", { start, end: formatDay(range.lastDay, todayStartMs) });
}
