import { spacing } from "@/theme";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "./Button";
import { ErrorNotice } from "./ErrorNotice";
import { Text } from "./Text";

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  error?: Error | null;
  isLoading?: boolean;
  isDisabled?: boolean;
}

/** The content of a Sheet that confirms a destructive action. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  error,
  ...buttonState
}: ConfirmationProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text color="secondaryText">{message}</Text>
      <ErrorNotice error={error} onRetry={onConfirm} />
      <View style={styles.buttons}>
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} {...buttonState} />
        <Button variant="secondary" label={cancelLabel ?? t("common.cancel")} onPress={onCancel} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } });
