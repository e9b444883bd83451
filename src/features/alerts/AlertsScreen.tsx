import { formatDay } from "@/i18n/format";
import { useTodayStartMs } from "@/i18n/timeHooks";
import { useIsOffline } from "@/stores/connectionStore";
import { spacing } from "@/theme";
import { Button, EmptyState, ErrorNotice, RowGroup, Screen, Skeleton, useScreenContentStyle } from "@/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { AlertRow } from "./components/AlertRow";
import { PinnedAlertCard } from "./components/PinnedAlertCard";
import { PushBanner } from "./components/PushBanner";
import { groupAlertsByDay } from "./groupAlertsByDay";
import { useAlertFeed, usePinnedAlerts } from "./hooks";

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useScreenContentStyle();
  const todayStartMs = useTodayStartMs();
  const isOffline = useIsOffline();
  const {
    data: alerts,
    error,
    refetch,
    hasNextPage,
    fetchNextPage,
    isFetchingNextPage,
    isFetchNextPageError,
  } = useAlertFeed();
  const pinnedAlerts = usePinnedAlerts();
  // A refetch in flight can contain a new emergency, so it is not cancelled.
  const loadNextPage = (): void => void fetchNextPage({ cancelRefetch: false });
  const canLoadNextPage = hasNextPage && !isOffline && !error;
  const overline =
    pinnedAlerts.length > 0 ? t("alerts.openCount", { count: pinnedAlerts.length }) : t("alerts.overline");
  return (
    <Screen title={t("common.tabs.Alerts")} overline={overline} isScrollable={false}>
      <FlatList
        data={groupAlertsByDay(alerts ?? [])}
        keyExtractor={(day) => String(day.startMs)}
        renderItem={({ item: day }) => (
          <RowGroup label={formatDay(day.startMs, todayStartMs)}>
            {day.alerts.map((alert) => (
              <AlertRow key={alert.id} alert={alert} />
            ))}
          </RowGroup>
        )}
        contentContainerStyle={contentStyle}
        onEndReached={canLoadNextPage ? loadNextPage : undefined}
        ListHeaderComponentStyle={[styles.header, alerts?.length === 0 && styles.emptyHeader]}
        ListHeaderComponent={
          <>
            {pinnedAlerts.map((alert) => (
              <PinnedAlertCard key={alert.id} alert={alert} />
            ))}
            <PushBanner />
            {!isFetchNextPageError && !(isOffline && alerts) && (
              <ErrorNotice error={error} onRetry={() => void refetch()} />
            )}
            {!alerts && !error && <Skeleton />}
            {alerts?.length === 0 && (
              <EmptyState
                icon="notifications-outline"
                title={t("alerts.empty.title")}
                message={t("alerts.empty.message")}
              />
            )}
          </>
        }
        ListFooterComponent={
          <>
            {isFetchNextPageError && <ErrorNotice error={error} onRetry={loadNextPage} />}
            {canLoadNextPage && (
              <Button
                variant="secondary"
                label={t("alerts.showOlder")}
                isLoading={isFetchingNextPage}
                onPress={loadNextPage}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: -spacing.sm },
  emptyHeader: { flexGrow: 1 },
});
