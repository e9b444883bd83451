import { createStyleHook, radii, spacing } from "@/theme";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { Row, type RowProps } from "./Row";
import { Touchable } from "./Touchable";

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<RowProps, "title" | "description" | "icon" | "isDisabled"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** Defaults to `title`. */
  accessibilityLabel?: string;
}

/** A row that is one large switch, so that its whole area is the touch target. */
export function SwitchRow({ isOn, onChange, isDisabled, accessibilityLabel, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel ?? rowProps.title}
      accessibilityHint={rowProps.description}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <Row
        {...rowProps}
        trailing={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  activeTrack: { backgroundColor: colors.ink },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, backgroundColor: colors.thumb },
  activeThumb: { backgroundColor: colors.onInk },
}));
