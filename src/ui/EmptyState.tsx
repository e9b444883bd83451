import { createStyleHook, radii, sizes, spacing } from "@/theme";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconFrame}>
        <Icon name={icon} size="large" color="accent" />
      </View>
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {!!message && (
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { flexGrow: 1, justifyContent: "center", gap: spacing.sm, paddingVertical: spacing.xl },
  iconFrame: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    width: sizes.largeButton,
    height: sizes.largeButton,
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
}));
