import { synchronizeData } from "@/api/synchronization";
import { useConnectionStore } from "@/stores/connectionStore";
import { useDeviceStore } from "@/stores/deviceStore";
import { sizes } from "@/theme";
import { Button, EmptyState, ErrorNotice, Skeleton } from "@/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MapCard } from "./MapCard";

/** The card for a device list that is loading, has failed to load, or is empty. */
export function NoDevicesCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLoaded = useDeviceStore((state) => state.isLoaded);
  const syncError = useConnectionStore((state) => state.syncError);
  if (!isLoaded) {
    return (
      <MapCard>
        {syncError ? (
          <ErrorNotice error={syncError} onRetry={() => void synchronizeData()} />
        ) : (
          <Skeleton heights={[sizes.input, sizes.largeButton]} />
        )}
      </MapCard>
    );
  }
  return (
    <MapCard>
      <EmptyState icon="watch-outline" title={t("map.empty.title")} message={t("map.empty.message")} />
      <Button
        icon="add"
        label={t("devices.list.add")}
        isDisabled={!!syncError}
        onPress={() => navigation.navigate("AddDevice")}
      />
      <Button
        variant="secondary"
        label={t("devices.list.join")}
        isDisabled={!!syncError}
        onPress={() => navigation.navigate("JoinShare")}
      />
    </MapCard>
  );
}
