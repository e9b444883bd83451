import { EmptyState, Notice, Skeleton } from "@/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isAtMostOneDay, type HistoryRange } from "../ranges";
import type { Replay } from "../replay";
import { DayLink } from "./DayLink";
import { DayTimeline } from "./DayTimeline";

const SKELETON_HEIGHTS = [208, 128];

interface HistoryDetailsProps {
  deviceId: string;
  range: HistoryRange;
  replay: Replay | null;
  isLoading: boolean;
  isSaved: boolean;
  onRangeChange: (range: HistoryRange) => void;
}

/** The stops and trips of the range, or the reason why there are none to show. */
export function HistoryDetails({
  deviceId,
  range,
  replay,
  isLoading,
  isSaved,
  onRangeChange,
}: HistoryDetailsProps): ReactNode {
  const { t } = useTranslation();
  if (isLoading) return <Skeleton heights={SKELETON_HEIGHTS} />;
  if (isSaved && replay) return <Notice message={t("history.saved.partial")} />;
  if (isSaved) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t("history.saved.emptyTitle")}
        message={t("history.saved.emptyMessage")}
      />
    );
  }
  if (!replay) {
    return (
      <EmptyState icon="footsteps-outline" title={t("history.empty.title")} message={t("history.empty.message")} />
    );
  }
  if (!isAtMostOneDay(range)) return <DayLink replay={replay} onSelect={onRangeChange} />;
  return <DayTimeline deviceId={deviceId} range={range} replay={replay} />;
}
