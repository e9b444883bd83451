import { createStyleHook, radii, sizes, spacing, useTheme, type ColorRole } from "@/theme";
import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LABEL_COLORS = { primary: "onInk", secondary: "text", danger: "onDanger", link: "text" } satisfies Record<
  string,
  ColorRole
>;
const LABEL_VARIANTS = { small: "label", medium: "rowTitle", large: "heading" } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: keyof typeof LABEL_VARIANTS;
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    onPress,
    variant = "primary",
    size = "medium",
    icon,
    accessibilityLabel,
    isDisabled,
    isLoading,
    style,
  } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={size} color={color} />
      )}
      <Text
        variant={LABEL_VARIANTS[size]}
        color={color}
        isCentered
        style={[styles.label, variant === "link" && styles.linkLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    maxWidth: "100%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.input },
  medium: { minHeight: sizes.button },
  large: { minHeight: sizes.largeButton, borderRadius: radii.card },
  primary: { backgroundColor: colors.ink },
  secondary: { backgroundColor: colors.card, borderWidth: sizes.outline, borderColor: colors.outline },
  danger: { backgroundColor: colors.danger },
  link: { paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
  linkLabel: { textDecorationLine: "underline" },
}));
