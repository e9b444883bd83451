import { Row, RowGroup } from "@/ui";
import type { DeletionSummary } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function DeletionConsequences({ ownedDeviceCount, affectedUserCount }: DeletionSummary): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup label={t("settings.deletion.warning")}>
      <Row
        icon="person-outline"
        title={t("settings.deletion.account.title")}
        description={t("settings.deletion.account.description")}
      />
      {ownedDeviceCount > 0 && (
        <Row
          icon="watch-outline"
          title={t("settings.deletion.devices", { count: ownedDeviceCount })}
          description={t("settings.deletion.devicesDescription")}
        />
      )}
      <Row
        icon="people-outline"
        isDestructive={affectedUserCount > 0}
        title={t("settings.deletion.people", { count: affectedUserCount })}
        description={affectedUserCount > 0 ? t("settings.deletion.peopleDescription") : undefined}
      />
    </RowGroup>
  );
}
