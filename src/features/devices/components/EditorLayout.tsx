import { useIsOffline } from "@/stores/connectionStore";
import { Button, DiscardGuard, ErrorNotice, Screen, type ScreenHeaderProps } from "@/ui";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompletionNavigation } from "../useCompletionNavigation";

interface EditorLayoutProps extends ScreenHeaderProps {
  isDirty: boolean;
  submission: { error: Error | null; isPending: boolean; isSuccess: boolean };
  onSubmit: () => void;
  children: ReactNode;
}

/** A form screen with a Save button. It goes back after a successful save. */
export function EditorLayout({
  isDirty,
  submission,
  onSubmit,
  children,
  ...headerProps
}: EditorLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  useCompletionNavigation(submission.isSuccess, navigation.goBack);
  const footer = (
    <>
      <ErrorNotice error={submission.error} onRetry={onSubmit} />
      <Button label={t("common.save")} isLoading={submission.isPending} isDisabled={isOffline} onPress={onSubmit} />
    </>
  );
  return (
    <Screen {...headerProps} footer={footer}>
      {children}
      <DiscardGuard hasUnsavedChanges={isDirty && !submission.isSuccess} />
    </Screen>
  );
}
