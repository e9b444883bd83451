import { DeviceGuard } from "@/features/devices/components/DeviceGuard";
import { useCompletionNavigation } from "@/features/devices/useCompletionNavigation";
import type { ScreenProps } from "@/lib/navigation";
import { useIsOffline } from "@/stores/connectionStore";
import { spacing } from "@/theme";
import { Button, DiscardGuard, ErrorNotice, Notice, Screen, useSchemaForm, useScreenContentStyle } from "@/ui";
import { MAX_FENCE_RADIUS_M, MIN_FENCE_RADIUS_M, type Device } from "@hereabouts/contract";
import { useState, type ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { FenceDeletionButton } from "./components/FenceDeletionButton";
import { FenceEditorMap } from "./components/FenceEditorMap";
import { FenceFields } from "./components/FenceFields";
import { fenceFormSchema, getInitialValues } from "./fenceForm";
import { useFenceCreation, useFences, useFenceUpdate } from "./hooks";
import { parseRadiusM } from "./radius";

export function FenceEditorScreen({ navigation, route }: ScreenProps<"FenceEditor">): ReactNode {
  const { deviceId, fenceId } = route.params;
  const closeEditor = (): void => navigation.popTo("Fences", { deviceId });
  return (
    <DeviceGuard deviceId={deviceId}>
      {(device) => <FenceEditor device={device} fenceId={fenceId} onDone={closeEditor} />}
    </DeviceGuard>
  );
}

function FenceEditor({ device, fenceId, onDone }: { device: Device; fenceId?: string; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useScreenContentStyle();
  const isOffline = useIsOffline();
  // The fence as it was when the editor opened. If another member deletes it meanwhile, Save reports that.
  const [fence] = useState(useFences().data?.find(({ id }) => id === fenceId));
  const { control, handleSubmit, formState } = useSchemaForm(fenceFormSchema, getInitialValues(fence, device.lastFix));
  const { field: centerField, fieldState: centerState } = useController({ control, name: "center" });
  const typedRadiusM = parseRadiusM(useWatch({ control, name: "radiusM" })) || 0;
  const radiusM = Math.max(MIN_FENCE_RADIUS_M, Math.min(MAX_FENCE_RADIUS_M, typedRadiusM));

  const creation = useFenceCreation(device.id);
  const update = useFenceUpdate();
  const { error, isPending, isSuccess } = fence ? update : creation;
  useCompletionNavigation(isSuccess, onDone);
  const submitForm = (): void =>
    void handleSubmit((settings) => {
      if (fence) update.mutate({ id: fence.id, ...settings });
      else creation.mutate(settings);
    })();

  return (
    <Screen
      overline={device.name}
      title={t(fence ? "fences.editor.editTitle" : "fences.editor.createTitle")}
      actions={fence && <FenceDeletionButton fence={fence} onDeleted={onDone} />}
      isScrollable={false}
    >
      <FenceEditorMap
        device={device}
        center={centerField.value}
        radiusM={radiusM}
        onCenterChange={centerField.onChange}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.panel}
        contentContainerStyle={[contentStyle, styles.content]}
      >
        <FenceFields control={control} radiusM={radiusM} />
        {centerState.invalid && (
          <Notice tone="danger" icon="alert-circle" message={t("fences.editor.centerRequired")} />
        )}
        <ErrorNotice error={error} onRetry={submitForm} />
        <Button label={t("common.save")} isLoading={isPending} isDisabled={isOffline} onPress={submitForm} />
      </ScrollView>
      <DiscardGuard hasUnsavedChanges={formState.isDirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0 },
  content: { gap: spacing.md, paddingTop: spacing.lg },
});
