import { createStyleHook, sizes, spacing } from "@/theme";
import { ErrorNotice, IconButton, Screen, Sheet, useScreenContentStyle } from "@/ui";
import type { Device } from "@hereabouts/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useReplay, useTrack } from "../hooks";
import type { HistoryRange } from "../ranges";
import { CustomRangeForm } from "./CustomRangeForm";
import { ExportButton } from "./ExportButton";
import { HistoryDetails } from "./HistoryDetails";
import { RangeChips } from "./RangeChips";
import { ReplayCard } from "./ReplayCard";
import { RouteMap } from "./RouteMap";

export function DeviceHistory({ device, selector }: { device: Device; selector?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const contentStyle = useScreenContentStyle();
  const [range, setRange] = useState<HistoryRange>("last24Hours");
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const { track, isSaved, error, refetch } = useTrack(device.id, range);
  const replay = useReplay(track);
  const openDateSheet = (): void => setIsDateSheetOpen(true);
  const selectRange = (selectedRange: HistoryRange): void => {
    setRange(selectedRange);
    setIsDateSheetOpen(false);
  };

  return (
    <Screen
      title={t("history.title")}
      overline={device.name}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="calendar-outline"
            accessibilityLabel={t("history.customRange.title")}
            onPress={openDateSheet}
          />
          <ExportButton key={device.id} deviceId={device.id} range={range} isDisabled={!replay} />
        </>
      }
    >
      {selector}
      {(device.lastFix ?? replay) && (
        <View style={styles.map}>
          <RouteMap key={device.id} device={device} replay={replay} />
        </View>
      )}
      <View style={styles.panel}>
        <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
          <RangeChips range={range} onChange={selectRange} onCustomPress={openDateSheet} />
          <ErrorNotice error={error} onRetry={refetch} />
          {replay && <ReplayCard replay={replay} />}
          <HistoryDetails
            deviceId={device.id}
            range={range}
            replay={replay}
            isLoading={!track}
            isSaved={isSaved}
            onRangeChange={selectRange}
          />
        </ScrollView>
      </View>
      <Sheet isOpen={isDateSheetOpen} title={t("history.customRange.title")} onClose={() => setIsDateSheetOpen(false)}>
        <CustomRangeForm initialRange={range} onSubmit={selectRange} />
      </Sheet>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  map: { flex: 2, borderTopWidth: sizes.outline, borderBottomWidth: sizes.outline, borderColor: colors.outline },
  panel: { flex: 3 },
  content: { gap: spacing.md, paddingTop: spacing.md },
}));
