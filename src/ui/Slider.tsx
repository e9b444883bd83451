import { sizes, useTheme } from "@/theme";
import NativeSlider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** The number of screen reader swipes that cross the whole range, unless `step` is larger. */
const MAX_ADJUSTMENT_COUNT = 50;

interface SliderProps {
  accessibilityLabel: string;
  /** The value as a screen reader speaks it. */
  valueText: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step: number;
  onValueChange: (value: number) => void;
  onSlidingStart?: () => void;
  isDisabled?: boolean;
}

export function Slider({ accessibilityLabel, valueText, isDisabled, ...props }: SliderProps): ReactNode {
  const { colors } = useTheme();
  const { value, minimumValue, maximumValue, step, onValueChange } = props;
  const adjustValue = (direction: number): void => {
    if (isDisabled) return;
    const increment = step * Math.ceil((maximumValue - minimumValue) / step / MAX_ADJUSTMENT_COUNT);
    onValueChange(Math.max(minimumValue, Math.min(maximumValue, value + direction * increment)));
  };
  // Only View translates aria-* props for the phone's screen reader; the native slider ignores them.
  return (
    <View
      accessible
      // iOS does not derive the adjustable trait from role="slider".
      accessibilityRole="adjustable"
      aria-label={accessibilityLabel}
      aria-disabled={isDisabled}
      aria-valuemin={Math.round(minimumValue)}
      aria-valuemax={Math.round(maximumValue)}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) => adjustValue(nativeEvent.actionName === "increment" ? 1 : -1)}
    >
      <View aria-hidden>
        <NativeSlider
          {...props}
          disabled={isDisabled}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget, flexGrow: 0 } });
