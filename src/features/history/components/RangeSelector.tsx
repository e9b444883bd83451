import { Chip, ChipRow, Sheet } from "@/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PRESET_RANGES, type HistoryRange } from "../ranges";
import { CustomRangeForm } from "./CustomRangeForm";

interface RangeSelectorProps {
  range: HistoryRange;
  onChange: (range: HistoryRange) => void;
}

export function RangeSelector({ range, onChange }: RangeSelectorProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ChipRow accessibilityLabel={t("history.ranges.label")}>
        {PRESET_RANGES.map((preset) => (
          <Chip
            key={preset}
            label={t(`history.ranges.${preset}`)}
            isSelected={range === preset}
            onPress={() => onChange(preset)}
          />
        ))}
        <Chip
          label={t("history.ranges.custom")}
          isSelected={typeof range !== "string"}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      <Sheet isOpen={isSheetOpen} title={t("history.customRange.title")} onClose={() => setIsSheetOpen(false)}>
        <CustomRangeForm
          initialRange={range}
          onSubmit={(dayRange) => {
            setIsSheetOpen(false);
            onChange(dayRange);
          }}
        />
      </Sheet>
    </>
  );
}
