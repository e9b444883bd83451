import { runInBackground } from "@/lib/runInBackground";
import { opacities } from "@/theme";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, pressed and disabled opacity, and a light haptic. */
export function Touchable({ onPress, style, disabled, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={() => {
        runInBackground("Haptic feedback", impactAsync(ImpactFeedbackStyle.Light));
        onPress();
      }}
      style={({ pressed }) => [
        disabled && { opacity: opacities.disabled },
        style,
        pressed && { opacity: opacities.pressed },
      ]}
    />
  );
}
