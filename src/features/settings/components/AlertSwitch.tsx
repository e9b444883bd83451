import { ALERT_ICONS } from "@/features/alerts/alertPresentation";
import { useIsOffline } from "@/stores/connectionStore";
import { spacing } from "@/theme";
import { ErrorNotice, Notice, SwitchRow } from "@/ui";
import { isEmergencyType, type AlertType } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAlertPrefUpdate } from "../hooks";

export function AlertSwitch({ type, isOn }: { type: AlertType; isOn: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const update = useAlertPrefUpdate(type);
  const isEmergencyMuted = !isOn && isEmergencyType(type);
  return (
    <>
      <SwitchRow
        icon={ALERT_ICONS[type]}
        title={t(`settings.notifications.types.${type}.title`)}
        description={t(`settings.notifications.types.${type}.description`)}
        isOn={update.isPending ? update.variables : isOn}
        isDisabled={isOffline}
        onChange={update.mutate}
      />
      {(update.isError || isEmergencyMuted) && (
        <View style={styles.notices}>
          {update.isError && <ErrorNotice error={update.error} onRetry={() => update.mutate(update.variables)} />}
          {isEmergencyMuted && (
            <Notice tone="warning" icon="warning" message={t("settings.notifications.emergencyMuted")} />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.sm, padding: spacing.md, paddingTop: 0 } });
