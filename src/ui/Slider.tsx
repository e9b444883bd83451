import { sizes, useTheme } from "@/theme";
import NativeSlider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

interface SliderProps {
  accessibilityLabel: string;
  /** The value as a screen reader speaks it. */
  valueText: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step?: number;
  onValueChange: (value: number) => void;
  onSlidingStart?: () => void;
  isDisabled?: boolean;
}

export function Slider({ accessibilityLabel, valueText, isDisabled, ...props }: SliderProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeSlider
      {...props}
      aria-label={accessibilityLabel}
      aria-valuemin={Math.round(props.minimumValue)}
      aria-valuemax={Math.round(props.maximumValue)}
      aria-valuenow={Math.round(props.value)}
      aria-valuetext={valueText}
      disabled={isDisabled}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.accent}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget, flexGrow: 0 } });
