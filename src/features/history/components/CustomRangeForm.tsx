import { useTodayStartMs } from "@/i18n/timeHooks";
import { usePlatformServices } from "@/services/PlatformServices";
import { Button, Card, Inline, Text } from "@/ui";
import { RETENTION_DAYS } from "@hereabouts/contract";
import { clamp } from "date-fns/clamp";
import { max } from "date-fns/max";
import { min } from "date-fns/min";
import { subDays } from "date-fns/subDays";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { resolveRange, type DayRange, type HistoryRange } from "../ranges";

interface CustomRangeFormProps {
  initialRange: HistoryRange;
  onSubmit: (range: DayRange) => void;
}

/** Picks days within the retention period. A bound that passes the other one moves it along. */
export function CustomRangeForm({ initialRange, onSubmit }: CustomRangeFormProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = usePlatformServices();
  const todayStartMs = useTodayStartMs();
  const limits = { start: subDays(todayStartMs, RETENTION_DAYS), end: new Date(todayStartMs) };
  const [range, setRange] = useState<DayRange>(() => {
    const { fromMs, toMs } = resolveRange(initialRange, todayStartMs);
    return { firstDay: clamp(fromMs, limits), lastDay: clamp(toMs, limits) };
  });
  return (
    <>
      <Text color="secondaryText">{t("history.customRange.limit", { count: RETENTION_DAYS })}</Text>
      <Card>
        {(["firstDay", "lastDay"] as const).map((bound) => (
          <Inline key={bound} style={styles.field}>
            <Text variant="rowTitle">{t(`history.customRange.${bound}`)}</Text>
            <DatePicker
              accessibilityLabel={t(`history.customRange.${bound}`)}
              value={range[bound]}
              minimumDate={limits.start}
              maximumDate={limits.end}
              onChange={(day) =>
                setRange({ firstDay: min([range.firstDay, day]), lastDay: max([range.lastDay, day]), [bound]: day })
              }
            />
          </Inline>
        ))}
      </Card>
      <Button label={t("history.customRange.confirm")} onPress={() => onSubmit(range)} />
    </>
  );
}

const styles = StyleSheet.create({ field: { justifyContent: "space-between" } });
