import { DeviceGuard } from "@/features/devices/components/DeviceGuard";
import type { ScreenProps } from "@/lib/navigation";
import { useIsOffline } from "@/stores/connectionStore";
import { Button, EmptyState, ErrorNotice, IconButton, Notice, Screen, Skeleton } from "@/ui";
import { hasRole, MAX_FENCE_ACCURACY_M, MAX_FENCES_PER_DEVICE, type Device } from "@hereabouts/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FenceCard } from "./components/FenceCard";
import { FenceOverview } from "./components/FenceOverview";
import { useDeviceFences } from "./hooks";

export function FencesScreen({ route }: ScreenProps<"Fences">): ReactNode {
  return <DeviceGuard deviceId={route.params.deviceId}>{(device) => <FenceList device={device} />}</DeviceGuard>;
}

function FenceList({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { data: fences, error, isPending, refetch } = useDeviceFences(device.id);
  const canEdit = hasRole(device.role, "manager");
  const hasFences = !!fences?.length;
  const isAtLimit = hasFences && fences.length >= MAX_FENCES_PER_DEVICE;
  const addButtonProps = {
    icon: "add",
    isDisabled: isOffline || isAtLimit,
    onPress: (): void => navigation.navigate("FenceEditor", { deviceId: device.id }),
  } as const;
  return (
    <Screen
      overline={device.name}
      title={t("fences.title")}
      actions={canEdit && hasFences && <IconButton accessibilityLabel={t("fences.add")} {...addButtonProps} />}
    >
      {isPending && <Skeleton heights={[196, 128, 128]} />}
      {!(fences && isOffline) && <ErrorNotice error={error} onRetry={() => void refetch()} />}
      {canEdit && isAtLimit && <Notice message={t("errors.codes.FENCE_LIMIT_REACHED")} />}
      {hasFences && <FenceOverview device={device} fences={fences} />}
      {fences?.map((fence) => (
        <FenceCard
          key={fence.id}
          fence={fence}
          hasUsableFix={!!device.lastFix && device.lastFix.accuracyM <= MAX_FENCE_ACCURACY_M}
          canEdit={canEdit}
        />
      ))}
      {fences?.length === 0 && (
        <EmptyState
          icon="scan-circle-outline"
          title={t("fences.empty.title")}
          message={t(canEdit ? "fences.empty.editorMessage" : "fences.empty.viewerMessage", { name: device.name })}
        >
          {canEdit && <Button label={t("fences.add")} {...addButtonProps} />}
        </EmptyState>
      )}
    </Screen>
  );
}
