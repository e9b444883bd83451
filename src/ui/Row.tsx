import { sizes, spacing, type ColorRole } from "@/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface RowProps {
  title: string;
  description?: string;
  /** The current value of a setting. It moves below the title when both do not fit. */
  value?: string;
  icon?: IconName;
  iconColor?: ColorRole;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. It must not be a control if the row is pressable. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Content below the description. */
  children?: ReactNode;
}

/** One row of a RowGroup. */
export function Row(props: RowProps): ReactNode {
  const {
    title,
    description,
    value,
    icon,
    leading,
    trailing,
    onPress,
    isSelected,
    isDestructive,
    isDisabled,
    children,
  } = props;
  const { iconColor = isDestructive && !isDisabled ? "danger" : "secondaryText" } = props;
  const titleColor = isDestructive ? "danger" : "text";
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={iconColor} />)}
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" color={isDisabled ? "secondaryText" : titleColor} style={styles.text}>
            {title}
          </Text>
          {!!value && (
            <Text color="secondaryText" style={styles.text}>
              {value}
            </Text>
          )}
        </View>
        {!!description && (
          <Text variant="caption" color="secondaryText">
            {description}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  const isRadio = isSelected !== undefined;
  return (
    <Touchable
      role={isRadio ? "radio" : "button"}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, styles.legible]}
    >
      {content}
      {isRadio && (
        <Icon name={isSelected ? "checkmark-circle" : "ellipse-outline"} color={isSelected ? "text" : "track"} />
      )}
      {!isRadio && !trailing && !isDisabled && <Icon name="chevron-forward" size="small" color="secondaryText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
  // A disabled row still shows a value; its title colour marks the state.
  legible: { opacity: 1 },
  body: { flex: 1, gap: spacing.xxs },
  titleLine: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: spacing.md },
  text: { maxWidth: "100%" },
});
