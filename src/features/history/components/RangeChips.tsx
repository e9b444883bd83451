import { Chip, ChipRow } from "@/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRangeLabel } from "../hooks";
import { PRESET_RANGES, type HistoryRange } from "../ranges";

interface RangeChipsProps {
  range: HistoryRange;
  onChange: (range: HistoryRange) => void;
  onCustomPress: () => void;
}

export function RangeChips({ range, onChange, onCustomPress }: RangeChipsProps): ReactNode {
  const { t } = useTranslation();
  const rangeLabel = useRangeLabel(range);
  const isCustom = typeof range !== "string";
  return (
    <ChipRow accessibilityLabel={t("history.ranges.label")}>
      {PRESET_RANGES.map((preset) => (
        <Chip
          key={preset}
          label={t(`history.ranges.${preset}`)}
          isSelected={range === preset}
          onPress={() => onChange(preset)}
        />
      ))}
      <Chip label={isCustom ? rangeLabel : t("history.ranges.custom")} isSelected={isCustom} onPress={onCustomPress} />
    </ChipRow>
  );
}
