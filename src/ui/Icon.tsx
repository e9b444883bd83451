import { iconSizes, useTheme, type ColorRole } from "@/theme";
import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorRole;
}

/** A decorative icon. The text beside it, or its button, carries the accessibility label. */
export function Icon({ name, size = "medium", color = "text" }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={iconSizes[size]} color={colors[color]} />;
}
