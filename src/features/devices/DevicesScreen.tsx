import { synchronizeData } from "@/api/synchronization";
import { useConnectionStore, useIsOffline } from "@/stores/connectionStore";
import { useDeviceIds, useDeviceStore } from "@/stores/deviceStore";
import { sizes, spacing } from "@/theme";
import {
  Button,
  EmptyState,
  ErrorNotice,
  IconButton,
  Screen,
  Skeleton,
  TextField,
  useBottomInset,
  useScreenContentStyle,
} from "@/ui";
import { MAX_DEVICES_PER_USER } from "@hereabouts/contract";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { DeviceCard } from "./components/DeviceCard";

const MIN_SEARCHABLE_DEVICE_COUNT = 10;

/** Removes the differences in letter case, accents and apostrophe style. */
function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .trim()
    .toLowerCase();
}

function useMatchingDeviceIds(searchText: string): string[] {
  const query = normalizeSearchText(searchText);
  return useDeviceStore(
    useShallow(({ devicesById }) =>
      Object.values(devicesById)
        .filter(({ name }) => !query || normalizeSearchText(name).includes(query))
        .map(({ id }) => id),
    ),
  );
}

function ListPlaceholder({ isSearching }: { isSearching: boolean }): ReactNode {
  const { t } = useTranslation();
  const isLoaded = useDeviceStore((state) => state.isLoaded);
  const syncError = useConnectionStore((state) => state.syncError);
  if (!isLoaded)
    return syncError ? (
      <ErrorNotice error={syncError} onRetry={() => void synchronizeData()} />
    ) : (
      <Skeleton heights={[128, 128, 128]} />
    );
  if (isSearching) return <EmptyState icon="search" title={t("devices.list.noMatch")} />;
  return (
    <EmptyState icon="watch-outline" title={t("devices.list.emptyTitle")} message={t("devices.list.emptyMessage")} />
  );
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const contentStyle = useScreenContentStyle();
  const bottomInset = useBottomInset();
  const isLoaded = useDeviceStore((state) => state.isLoaded);
  const deviceCount = useDeviceIds().length;
  const isLongList = deviceCount >= MIN_SEARCHABLE_DEVICE_COUNT;
  const [searchText, setSearchText] = useState("");
  const deviceIds = useMatchingDeviceIds(isLongList ? searchText : "");

  const joinButton = (
    <Button
      variant="secondary"
      icon="ticket-outline"
      label={t("devices.list.join")}
      isDisabled={isOffline}
      onPress={() => navigation.navigate("JoinShare")}
    />
  );
  const longListHeader = (
    <View style={styles.header}>
      {joinButton}
      <TextField
        label={t("devices.list.search")}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          searchText !== "" && (
            <IconButton
              variant="plain"
              icon="close-circle"
              accessibilityLabel={t("devices.list.clearSearch")}
              onPress={() => setSearchText("")}
            />
          )
        }
      />
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      title={t("common.tabs.Devices")}
      overline={
        isLoaded ? t("devices.list.count", { count: deviceCount, limit: String(MAX_DEVICES_PER_USER) }) : undefined
      }
      actions={
        <IconButton
          icon="time-outline"
          accessibilityLabel={t("devices.links.History")}
          onPress={() => navigation.navigate("History")}
        />
      }
    >
      <FlatList
        data={deviceIds}
        keyExtractor={(deviceId) => deviceId}
        renderItem={({ item }) => <DeviceCard deviceId={item} />}
        ListHeaderComponent={isLongList ? longListHeader : null}
        ListEmptyComponent={<ListPlaceholder isSearching={isLongList} />}
        ListFooterComponent={<View style={styles.footer}>{!isLongList && joinButton}</View>}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[contentStyle, styles.list]}
      />
      {deviceCount < MAX_DEVICES_PER_USER && (
        <View style={[styles.addButton, { bottom: bottomInset + spacing.lg }]}>
          <IconButton
            variant="primary"
            icon="add"
            accessibilityLabel={t("devices.list.add")}
            isDisabled={isOffline}
            onPress={() => navigation.navigate("AddDevice")}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  header: { gap: spacing.lg, marginBottom: spacing.xs },
  footer: { paddingBottom: sizes.floatingButton + spacing.md },
  addButton: { position: "absolute", right: spacing.page },
});
