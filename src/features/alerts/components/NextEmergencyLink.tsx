import { Row, RowGroup } from "@/ui";
import type { AlertEvent } from "@hereabouts/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ALERT_ICONS, getAlertTitle, getEmergencyParams } from "../alertPresentation";

/** Leads to the first of `alerts`. */
export function NextEmergencyLink({ alerts }: { alerts: AlertEvent[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [nextAlert] = alerts;
  if (!nextAlert) return null;
  return (
    <RowGroup>
      <Row
        icon={ALERT_ICONS[nextAlert.type]}
        iconColor="danger"
        title={t("alerts.emergency.otherAlerts", { count: alerts.length, title: getAlertTitle(nextAlert) })}
        onPress={() => navigation.navigate("Emergency", getEmergencyParams(nextAlert))}
      />
    </RowGroup>
  );
}
