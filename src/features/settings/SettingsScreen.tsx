import { synchronizeData } from "@/api/synchronization";
import { PushBanner } from "@/features/alerts/components/PushBanner";
import { useConnectionStore } from "@/stores/connectionStore";
import { useSessionStore } from "@/stores/sessionStore";
import { ErrorNotice, Row, RowGroup, Screen, Skeleton, Text } from "@/ui";
import { ALERT_TYPES } from "@hereabouts/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AlertSwitch } from "./components/AlertSwitch";
import { AppearanceRow } from "./components/AppearanceRow";
import { SignOutRow } from "./components/SignOutRow";

function AlertSwitches(): ReactNode {
  const { t } = useTranslation();
  const alertPrefs = useSessionStore((state) => state.user?.alertPrefs);
  const syncError = useConnectionStore((state) => state.syncError);
  if (!alertPrefs)
    return syncError ? <ErrorNotice error={syncError} onRetry={() => void synchronizeData()} /> : <Skeleton />;
  return (
    <>
      <RowGroup label={t("settings.notifications.label")}>
        {ALERT_TYPES.map((type) => (
          <AlertSwitch key={type} type={type} isOn={alertPrefs[type]} />
        ))}
      </RowGroup>
      <Text variant="caption" color="secondaryText" isCentered>
        {t("settings.notifications.note")}
      </Text>
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useSessionStore((state) => state.user?.email);
  return (
    <Screen title={t("common.tabs.Settings")} overline={email}>
      <PushBanner />
      <AlertSwitches />
      <RowGroup label={t("common.appName")}>
        <AppearanceRow />
        <Row
          icon="lock-closed-outline"
          title={t("settings.privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
        <Row
          icon="information-circle-outline"
          title={t("settings.about.title")}
          onPress={() => navigation.navigate("About")}
        />
      </RowGroup>
      <RowGroup label={t("settings.account")}>
        <SignOutRow />
        <Row
          isDestructive
          icon="trash-outline"
          title={t("settings.deletion.action")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </RowGroup>
    </Screen>
  );
}
