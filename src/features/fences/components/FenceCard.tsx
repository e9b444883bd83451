import { formatDistance } from "@/i18n/format";
import { useIsOffline } from "@/stores/connectionStore";
import { Badge, ErrorNotice, Inline, Row, RowGroup, SwitchRow, Text } from "@/ui";
import type { Fence } from "@hereabouts/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFenceUpdate } from "../hooks";

const STATE_APPEARANCES = {
  inside: { tone: "success", icon: "checkmark-circle" },
  outside: { tone: "neutral", icon: "walk" },
  unknown: { tone: "neutral", icon: "help-circle" },
} as const;

interface FenceCardProps {
  fence: Fence;
  hasUsableFix: boolean;
  canEdit: boolean;
}

export function FenceCard({ fence, hasUsableFix, canEdit }: FenceCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const update = useFenceUpdate();
  const { id, deviceId, name, alertsOn } = fence;
  const notInsideState = hasUsableFix ? "outside" : "unknown";
  const state = fence.lastInside ? "inside" : notInsideState;
  const openEditor = (): void => navigation.navigate("FenceEditor", { deviceId, fenceId: id });
  return (
    <>
      <RowGroup>
        <Row title={name} onPress={canEdit && !isOffline ? openEditor : undefined}>
          <Inline>
            <Badge label={t(`fences.states.${state}`)} {...STATE_APPEARANCES[state]} />
            <Text variant="caption" color="secondaryText">
              {t(fence.enterAlertsOn ? "fences.radiusWithArrivals" : "fences.radius", {
                distance: formatDistance(fence.radiusM),
              })}
            </Text>
          </Inline>
        </Row>
        {canEdit ? (
          <SwitchRow
            icon="notifications-outline"
            title={t("fences.exitAlerts")}
            accessibilityLabel={t("fences.exitAlertsOf", { name })}
            isOn={update.isPending ? !!update.variables.alertsOn : alertsOn}
            isDisabled={isOffline || update.isPending}
            onChange={(isOn) => update.mutate({ id, alertsOn: isOn })}
          />
        ) : (
          <Row
            icon="notifications-outline"
            title={t("fences.exitAlerts")}
            value={t(alertsOn ? "fences.on" : "fences.off")}
          />
        )}
      </RowGroup>
      {update.isError && <ErrorNotice error={update.error} onRetry={() => update.mutate(update.variables)} />}
    </>
  );
}
