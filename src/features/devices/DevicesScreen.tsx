import { synchronizeData } from "@/api/synchronization";
import { useConnectionStore, useIsOffline } from "@/stores/connectionStore";
import { useDeviceIds, useDeviceStore } from "@/stores/deviceStore";
import { sizes, spacing } from "@/theme";
import {
  Button,
  EmptyState,
  ErrorNotice,
  Icon,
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
import { DeviceCard } from "./components/DeviceCard";
import { useMatchingDeviceIds } from "./useMatchingDeviceIds";

const MIN_SEARCHABLE_DEVICE_COUNT = 10;

function LoadingState(): ReactNode {
  const syncError = useConnectionStore((state) => state.syncError);
  if (!syncError) return <Skeleton heights={[128, 128, 128]} />;
  return <ErrorNotice error={syncError} onRetry={() => void synchronizeData()} />;
}

function SearchField({ text, onChange }: { text: string; onChange: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const trailing = text ? (
    <IconButton
      variant="plain"
      icon="close-circle"
      accessibilityLabel={t("devices.list.clearSearch")}
      onPress={() => onChange("")}
    />
  ) : (
    <View style={styles.searchIcon}>
      <Icon name="search" color="secondaryText" />
    </View>
  );
  return (
    <TextField
      label={t("devices.list.search")}
      value={text}
      onChangeText={onChange}
      autoCorrect={false}
      enterKeyHint="search"
      trailing={trailing}
    />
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
  const openAddDevice = (): void => navigation.navigate("AddDevice");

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
      <SearchField text={searchText} onChange={setSearchText} />
    </View>
  );
  const emptyState = isLongList ? (
    <EmptyState icon="search" title={t("devices.list.noMatch")} />
  ) : (
    <EmptyState icon="watch-outline" title={t("devices.list.emptyTitle")} message={t("devices.list.emptyMessage")}>
      <Button icon="add" label={t("devices.list.addFirst")} isDisabled={isOffline} onPress={openAddDevice} />
      {joinButton}
    </EmptyState>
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
        ListEmptyComponent={isLoaded ? emptyState : <LoadingState />}
        ListFooterComponent={<View style={styles.footer}>{deviceCount > 0 && !isLongList && joinButton}</View>}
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
            onPress={openAddDevice}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  header: { gap: spacing.lg, marginBottom: spacing.xs },
  searchIcon: { paddingHorizontal: spacing.md },
  footer: { paddingBottom: sizes.floatingButton + spacing.md },
  addButton: { position: "absolute", right: spacing.page },
});
