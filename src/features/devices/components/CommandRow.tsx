import { getErrorText } from "@/i18n/errorText";
import { useIsOffline } from "@/stores/connectionStore";
import { spacing } from "@/theme";
import { Badge, Inline, Notice, Row, Text, type RowProps } from "@/ui";
import type { CommandRequest } from "@hereabouts/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

interface CommandRowProps extends RowProps {
  /** The newest command for this setting. */
  command: CommandRequest | undefined;
  /** Names the command's value within a sentence. */
  change: string;
  warning?: string;
  retryState: { error: Error | null; isPending: boolean };
  /** Omitted for a role that may not retry. */
  onRetry?: () => void;
}

/** The row of a setting that the tracker must confirm, with its Pending or failed state. */
export function CommandRow({ command, change, warning, retryState, onRetry, ...rowProps }: CommandRowProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const failureReason = command?.failureReason === "rejected" ? "rejected" : "timeout";
  return (
    <>
      <Row {...rowProps} isDisabled={isOffline} />
      {!!warning && (
        <View style={styles.status}>
          <Notice tone="warning" message={warning} />
        </View>
      )}
      {command?.state === "pending" && (
        <Inline role="status" style={styles.status}>
          <Badge tone="warning" icon="hourglass-outline" label={t("devices.command.pending")} />
          <Text variant="caption" color="secondaryText" style={styles.pendingText}>
            {t("devices.command.waiting", { change })}
          </Text>
        </Inline>
      )}
      {command?.state === "failed" && (
        <View style={styles.status}>
          <Notice
            tone="danger"
            icon="alert-circle"
            message={t(`devices.command.${failureReason}`, { change })}
            action={
              onRetry && { label: t("common.retry"), onPress: onRetry, isDisabled: isOffline || retryState.isPending }
            }
          />
          {retryState.error && <Notice tone="danger" icon="alert-circle" message={getErrorText(retryState.error)} />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm, paddingHorizontal: spacing.card, paddingBottom: spacing.md },
  pendingText: { flexGrow: 1, flexBasis: "55%" },
});
