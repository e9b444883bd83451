import { typography, useTheme, type ColorRole, type TextVariant } from "@/theme";
import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

/** Large variants stop growing with the system text size at this size, so that one word still fits a line. */
const MAX_SCALED_FONT_SIZE = 44;

export function Text({ variant = "body", color = "text", isCentered, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / typography[variant].fontSize}
      {...props}
      style={[typography[variant], { minWidth: 0, color: colors[color] }, isCentered && { textAlign: "center" }, style]}
    />
  );
}
