import { createStyleHook, radii, typography } from "@/theme";
import { Image, type ImageSource } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";

const AVATAR_SIZES = { small: 28, medium: 48, large: 80 } as const;

export interface AvatarProps {
  name: string;
  source?: ImageSource | null;
  size?: keyof typeof AVATAR_SIZES;
  /** Called when the photo is visible. */
  onDisplay?: () => void;
}

/** A round photo over the initial of `name`. Photos are private, so they are never cached on disk. */
export function Avatar({ name, source, size = "medium", onDisplay }: AvatarProps): ReactNode {
  const styles = useStyles();
  const diameter = AVATAR_SIZES[size];
  const fontSize = Math.max(typography.badge.fontSize, 0.42 * diameter);
  return (
    <View aria-hidden style={[styles.avatar, { width: diameter, height: diameter }]}>
      <Text variant="heading" allowFontScaling={false} style={{ fontSize, lineHeight: diameter }}>
        {[...name.trim()][0]?.toUpperCase()}
      </Text>
      {source && (
        <Image alt="" source={source} cachePolicy="memory" onDisplay={onDisplay} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
}));
