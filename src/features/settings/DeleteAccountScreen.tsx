import { useIsOffline } from "@/stores/connectionStore";
import { useSessionStore } from "@/stores/sessionStore";
import { Button, EmptyState, ErrorNotice, Screen, Skeleton, TextField } from "@/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DeletionConsequences } from "./components/DeletionConsequences";
import { useAccountDeletion, useDeletionSummary } from "./hooks";

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const email = useSessionStore((state) => state.user?.email);
  const summary = useDeletionSummary();
  const deletion = useAccountDeletion();
  const [confirmationText, setConfirmationText] = useState("");
  const isConfirmed = confirmationText.trim() === t("settings.deletion.keyword");

  if (isOffline && !summary.data) {
    return (
      <Screen title={t("settings.deletion.title")} overline={email}>
        <EmptyState
          icon="cloud-offline-outline"
          title={t("settings.deletion.offline.title")}
          message={t("settings.deletion.offline.message")}
        />
      </Screen>
    );
  }
  const footer = (
    <>
      {isConfirmed && <ErrorNotice error={deletion.error} onRetry={deletion.mutate} />}
      <Button
        variant="danger"
        label={t("settings.deletion.action")}
        isDisabled={!isConfirmed || !summary.isSuccess || isOffline}
        isLoading={deletion.isPending}
        onPress={deletion.mutate}
      />
    </>
  );
  return (
    <Screen title={t("settings.deletion.title")} overline={email} footer={footer}>
      {summary.isPending && <Skeleton />}
      <ErrorNotice error={summary.error} onRetry={() => void summary.refetch()} />
      {summary.data && <DeletionConsequences {...summary.data} />}
      <TextField
        label={t("settings.deletion.fieldLabel")}
        hint={t("settings.deletion.fieldHint")}
        value={confirmationText}
        onChangeText={setConfirmationText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Screen>
  );
}
