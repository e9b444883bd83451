import { i18n } from "@/i18n";
import { useIsOffline } from "@/stores/connectionStore";
import { ErrorNotice, Row, RowGroup, Sheet, Text } from "@/ui";
import { hasRole, UPDATE_INTERVALS_SEC, type Device } from "@hereabouts/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCommandCreation, useLatestCommand } from "../commandHooks";
import { CommandRow } from "./CommandRow";

type IntervalSec = (typeof UPDATE_INTERVALS_SEC)[number];

function formatInterval(intervalSec: number): string {
  return intervalSec < 60
    ? i18n.t("common.units.seconds", { count: intervalSec })
    : i18n.t("common.units.minutes", { count: intervalSec / 60 });
}

export function FrequencySetting({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  const command = useLatestCommand(device.id, "setInterval");
  const creation = useCommandCreation(device.id);
  const canEdit = hasRole(device.role, "manager");
  const requestedSec = (command?.value ?? device.updateIntervalSec) as IntervalSec;
  const selectedSec = command?.state === "pending" ? requestedSec : device.updateIntervalSec;

  const closeSheet = (): void => {
    setIsOpen(false);
    creation.reset();
  };
  const requestInterval = (value: IntervalSec): void =>
    creation.mutate({ kind: "setInterval", value }, { onSuccess: closeSheet });

  return (
    <>
      <CommandRow
        icon="timer-outline"
        title={t("devices.frequency.title")}
        value={formatInterval(device.updateIntervalSec)}
        onPress={canEdit ? () => setIsOpen(true) : undefined}
        command={command}
        change={t("devices.frequency.change", { interval: formatInterval(requestedSec) })}
        retryState={creation}
        onRetry={canEdit ? () => requestInterval(requestedSec) : undefined}
      />
      <Sheet isOpen={isOpen} title={t("devices.frequency.title")} onClose={() => !creation.isPending && closeSheet()}>
        <Text color="secondaryText">{t("devices.frequency.message")}</Text>
        {creation.isError && (
          <ErrorNotice
            error={creation.error}
            onRetry={() => creation.mutate(creation.variables, { onSuccess: closeSheet })}
          />
        )}
        <RowGroup>
          {UPDATE_INTERVALS_SEC.map((intervalSec) => (
            <Row
              key={intervalSec}
              title={formatInterval(intervalSec)}
              description={t(`devices.frequency.hints.${intervalSec}s`)}
              isSelected={intervalSec === (creation.isPending ? creation.variables.value : selectedSec)}
              isDisabled={isOffline || creation.isPending}
              onPress={() => requestInterval(intervalSec)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
