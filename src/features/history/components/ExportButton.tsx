import { useIsOffline } from "@/stores/connectionStore";
import { ErrorNotice, IconButton, Row, RowGroup, Sheet, Text } from "@/ui";
import type { ExportCreation } from "@hereabouts/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useExport, useRangeLabel } from "../hooks";
import type { HistoryRange } from "../ranges";

const FORMAT_OPTIONS = [
  { format: "gpx", icon: "map-outline" },
  { format: "csv", icon: "grid-outline" },
] as const;

interface ExportButtonProps {
  deviceId: string;
  range: HistoryRange;
  isDisabled: boolean;
}

export function ExportButton({ deviceId, range, isDisabled }: ExportButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const rangeLabel = useRangeLabel(range);
  const [isOpen, setIsOpen] = useState(false);
  const { mutate, reset, error, variables, isPending } = useExport(deviceId, range);
  const closeSheet = (): void => {
    setIsOpen(false);
    reset();
  };
  const startExport = (format: ExportCreation["format"]): void => mutate(format, { onSuccess: closeSheet });
  return (
    <>
      <IconButton
        icon="download-outline"
        accessibilityLabel={t("history.export.title")}
        isDisabled={isDisabled || isOffline}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t("history.export.title")} onClose={closeSheet}>
        <Text color="secondaryText">{t("history.export.message")}</Text>
        <ErrorNotice error={error} onRetry={() => variables && startExport(variables)} />
        <RowGroup label={rangeLabel}>
          {FORMAT_OPTIONS.map(({ format, icon }) => (
            <Row
              key={format}
              icon={icon}
              title={t(`history.export.${format}.title`)}
              description={t(`history.export.${format}.description`)}
              isDisabled={isPending || isOffline}
              onPress={() => startExport(format)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
