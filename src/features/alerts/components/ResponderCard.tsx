import { formatDayAndTime } from "@/i18n/format";
import { useTodayStartMs } from "@/i18n/timeHooks";
import { useSessionStore } from "@/stores/sessionStore";
import { Row, RowGroup, useAnnouncement } from "@/ui";
import type { AlertEvent } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getResponderKind } from "../alertPresentation";

/** Shows who acknowledged `alert` at `ackAt`. */
export function ResponderCard({ alert, ackAt }: { alert: AlertEvent; ackAt: string }): ReactNode {
  const { t } = useTranslation();
  const userId = useSessionStore((state) => state.user?.id);
  const time = formatDayAndTime(ackAt, useTodayStartMs());
  const title = t(`alerts.emergency.responding.${getResponderKind(alert, userId)}`, { email: alert.ackByEmail ?? "" });
  useAnnouncement(title);
  return (
    <RowGroup>
      <Row
        icon="checkmark-circle"
        iconColor="success"
        title={title}
        description={t("alerts.emergency.acknowledgedAt", { time })}
      />
    </RowGroup>
  );
}
