import { createStyleHook, sizes, spacing } from "@/theme";
import { EmptyState, ErrorNotice, Notice, Screen, Skeleton, useScreenContentStyle } from "@/ui";
import type { Device } from "@hereabouts/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useReplay, useTrack } from "../hooks";
import { isAtMostOneDay, type HistoryRange } from "../ranges";
import { DayLink } from "./DayLink";
import { DayTimeline } from "./DayTimeline";
import { ExportButton } from "./ExportButton";
import { RangeSelector } from "./RangeSelector";
import { ReplayCard } from "./ReplayCard";
import { RouteMap } from "./RouteMap";

const SKELETON_HEIGHTS = [208, 128];

export function DeviceHistory({ device, selector }: { device: Device; selector?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const contentStyle = useScreenContentStyle();
  const [range, setRange] = useState<HistoryRange>("last24Hours");
  const { track, isSaved, error, refetch } = useTrack(device.id, range);
  const replay = useReplay(track);

  function renderDetails(): ReactNode {
    if (!track) return <Skeleton heights={SKELETON_HEIGHTS} />;
    if (isSaved && replay) return <Notice message={t("history.saved.partial")} />;
    if (isSaved) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={t("history.saved.emptyTitle")}
          message={t("history.saved.emptyMessage")}
        />
      );
    }
    if (!replay) {
      return (
        <EmptyState icon="footsteps-outline" title={t("history.empty.title")} message={t("history.empty.message")} />
      );
    }
    if (!isAtMostOneDay(range)) return <DayLink replay={replay} onSelect={setRange} />;
    return <DayTimeline deviceId={device.id} range={range} replay={replay} />;
  }

  return (
    <Screen
      title={t("history.title")}
      overline={device.name}
      isScrollable={false}
      actions={<ExportButton key={device.id} deviceId={device.id} range={range} isDisabled={!replay} />}
    >
      {selector}
      <View style={styles.map}>
        <RouteMap key={device.id} device={device} replay={replay} />
      </View>
      <View style={styles.panel}>
        <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
          <RangeSelector range={range} onChange={setRange} />
          <ErrorNotice error={error} onRetry={refetch} />
          {replay && <ReplayCard replay={replay} />}
          {renderDetails()}
        </ScrollView>
      </View>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  map: { flex: 2, borderTopWidth: sizes.outline, borderBottomWidth: sizes.outline, borderColor: colors.outline },
  panel: { flex: 3 },
  content: { gap: spacing.md, paddingTop: spacing.md },
}));
