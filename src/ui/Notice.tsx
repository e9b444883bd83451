import { radii, spacing, TONE_COLORS, useTheme, type Tone } from "@/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

/** The action moves to its own line when it would leave the message less than this width. */
const MIN_MESSAGE_WIDTH = 200;

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void; isDisabled?: boolean };
}

/** A tinted inline message with an optional action. */
export function Notice({ message, tone = "neutral", icon = "information-circle", action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(tone === "danger" ? message : undefined);
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <View style={styles.message}>
        <Icon name={icon} color={foreground} />
        <Text variant="label" color={foreground} style={styles.text}>
          {message}
        </Text>
      </View>
      {action && <Button variant="secondary" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  message: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_MESSAGE_WIDTH,
  },
  text: { flex: 1 },
});
