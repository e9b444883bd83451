import { radii, spacing, useTheme } from "@/theme";
import { Inline, Text } from "@/ui";
import { scaleLinear } from "d3-scale";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { Replay } from "../replay";

const MARK_HEIGHT = 4;
const THUMB_RADIUS = 10;

/** Marks each movement on the slider's time axis. The round caps keep a short one visible in any range. */
export function MovementMarks({ replay: { period, movements } }: { replay: Replay }): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const getX = scaleLinear([period.fromMs, period.toMs], [THUMB_RADIUS, width - THUMB_RADIUS]);
  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.marks}>
      <Svg width={width} height={MARK_HEIGHT}>
        <Path
          d={movements.map(({ fromMs, toMs }) => `M${getX(fromMs)} ${MARK_HEIGHT / 2}H${getX(toMs)}`).join("")}
          stroke={colors.text}
          strokeWidth={MARK_HEIGHT}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

export function MovementLegend(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Inline>
      <View style={[styles.sample, { backgroundColor: colors.text }]} />
      <Text variant="caption" color="secondaryText" allowFontScaling={false}>
        {t("history.replay.legend")}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  marks: { marginBottom: -spacing.sm },
  sample: { width: spacing.md, height: MARK_HEIGHT, borderRadius: radii.pill },
});
