import { createStyleHook, floatingShadow, radii, sizes } from "@/theme";
import type { ReactNode } from "react";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** "floating" is for a button over a map; "primary" is the large ink square that adds an item. */
  variant?: "plain" | "outlined" | "floating" | "primary";
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = "outlined",
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.plain, styles[variant]]}
    >
      {variant === "primary" ? <Icon name={icon} size="large" color="onInk" /> : <Icon name={icon} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => {
  const outlined = { backgroundColor: colors.card, borderWidth: sizes.outline, borderColor: colors.outline };
  return {
    plain: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      borderRadius: radii.input,
      alignItems: "center",
      justifyContent: "center",
    },
    outlined,
    floating: { ...outlined, boxShadow: floatingShadow },
    primary: {
      width: sizes.floatingButton,
      height: sizes.floatingButton,
      borderRadius: radii.floatingButton,
      backgroundColor: colors.ink,
      boxShadow: floatingShadow,
    },
  };
});
