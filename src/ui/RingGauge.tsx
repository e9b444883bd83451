import { useTheme, type ColorRole } from "@/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Text } from "./Text";

const DIAMETER = 112;
const STROKE_WIDTH = 11;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
/** The ring has a fixed diameter, which limits the size of its text. */
const MAX_FONT_SCALE = 1.2;

interface RingGaugeProps {
  /** From 0 to 1. */
  fraction: number;
  value: string;
  label: string;
  color?: ColorRole;
}

export function RingGauge({ fraction, value, label, color = "accent" }: RingGaugeProps): ReactNode {
  const { colors } = useTheme();
  const circleProps = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" };
  return (
    <View accessible role="img" aria-label={`${label} ${value}`} style={styles.ring}>
      <Svg width={DIAMETER} height={DIAMETER} style={styles.graphic}>
        <Circle {...circleProps} stroke={colors.inset} />
        {fraction > 0 && (
          <Circle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <Text variant="figure" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {value}
      </Text>
      <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: "center", justifyContent: "center" },
  graphic: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
