import { useCompletionNavigation } from "@/features/devices/useCompletionNavigation";
import type { ScreenProps } from "@/lib/navigation";
import { useIsOffline } from "@/stores/connectionStore";
import { useSessionStore } from "@/stores/sessionStore";
import { sizes, spacing, typography } from "@/theme";
import { Button, ErrorNotice, FormField, Screen, Text, useSchemaForm } from "@/ui";
import { getStringAsync } from "expo-clipboard";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { useJoin } from "./hooks";
import { inviteInputSchema } from "./inviteCode";

const joinFormSchema = z.object({ code: inviteInputSchema });

export function JoinShareScreen({ navigation, route: { params } }: ScreenProps<"JoinShare">): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const email = useSessionStore((state) => state.user?.email);
  const { control, handleSubmit, setError, setValue } = useSchemaForm(joinFormSchema, { code: "" });
  const { data: device, error, isPending, isSuccess, mutate: joinDevice, reset: resetJoin } = useJoin();
  useCompletionNavigation(isSuccess, () => device && navigation.replace("DeviceDetails", { deviceId: device.id }));

  // An invite link that arrives while this screen is open replaces `params`.
  useEffect(() => {
    if (!params) return;
    setValue("code", params.code, { shouldValidate: true });
    resetJoin();
  }, [params, setValue, resetJoin]);

  const pasteCode = async (): Promise<void> => {
    const { data: code } = inviteInputSchema.safeParse(await getStringAsync().catch(() => null));
    resetJoin();
    if (code) setValue("code", code, { shouldValidate: true });
    else setError("code", { message: t("sharing.join.nothingToPaste") });
  };
  const submitForm = (): void => void handleSubmit(({ code }) => joinDevice(code), resetJoin)();

  return (
    <Screen
      title={t("sharing.join.title")}
      footer={
        <Button label={t("sharing.join.submit")} isLoading={isPending} isDisabled={isOffline} onPress={submitForm} />
      }
    >
      <Text color="secondaryText">{t("sharing.join.message")}</Text>
      <FormField
        control={control}
        name="code"
        label={t("sharing.join.code")}
        hint={email && t("sharing.join.accountHint", { email })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={isOffline || isPending ? undefined : submitForm}
        style={styles.code}
      />
      <ErrorNotice error={error} onRetry={submitForm} />
      <Button
        variant="secondary"
        icon="clipboard-outline"
        label={t("sharing.join.paste")}
        isDisabled={isPending}
        onPress={() => void pasteCode()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: sizes.largeButton,
    fontSize: typography.figure.fontSize,
    fontWeight: typography.figure.fontWeight,
    letterSpacing: spacing.xxs,
    textAlign: "center",
  },
});
