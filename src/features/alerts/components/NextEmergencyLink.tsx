import { Row, RowGroup } from "@/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ALERT_ICONS, getAlertTitle, getEmergencyParams } from "../alertPresentation";
import { usePinnedAlerts } from "../hooks";

/** Leads to the open emergency after `alertId`. Repeated presses visit all of them. */
export function NextEmergencyLink({ alertId }: { alertId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pinnedAlerts = usePinnedAlerts();
  const index = pinnedAlerts.findIndex(({ id }) => id === alertId);
  const nextAlert = pinnedAlerts[(index + 1) % pinnedAlerts.length];
  if (!nextAlert || nextAlert.id === alertId) return null;
  const count = pinnedAlerts.filter(({ id }) => id !== alertId).length;
  return (
    <RowGroup>
      <Row
        icon={ALERT_ICONS[nextAlert.type]}
        iconColor="danger"
        title={t("alerts.emergency.otherAlerts", { count, title: getAlertTitle(nextAlert) })}
        onPress={() => navigation.navigate("Emergency", getEmergencyParams(nextAlert))}
      />
    </RowGroup>
  );
}
