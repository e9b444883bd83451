import { formatDay } from "@/i18n/format";
import { useTodayStartMs } from "@/i18n/timeHooks";
import { Row, RowGroup } from "@/ui";
import { startOfDay } from "date-fns/startOfDay";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { DayRange } from "../ranges";
import type { Replay } from "../replay";

/** Narrows a range of several days to the day of the replay position. */
export function DayLink({ replay, onSelect }: { replay: Replay; onSelect: (range: DayRange) => void }): ReactNode {
  const { t } = useTranslation();
  const todayStartMs = useTodayStartMs();
  const dayStartMs = useStore(replay.store, ({ timeMs }) => startOfDay(timeMs).getTime());
  return (
    <RowGroup label={t("history.timeline.title")}>
      <Row
        icon="calendar-outline"
        title={formatDay(dayStartMs, todayStartMs)}
        description={t("history.timeline.openDay")}
        onPress={() => onSelect({ firstDay: new Date(dayStartMs), lastDay: new Date(dayStartMs) })}
      />
    </RowGroup>
  );
}
