import { spacing, useTheme } from "@/theme";
import type { HealthDay } from "@hereabouts/contract";
import { useState, type ComponentType, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Line } from "react-native-svg";
import { createChartLayout, PLOT_HEIGHT, type PlotProps } from "../chartLayout";
import { AxisLabels } from "./AxisLabels";

interface DailyChartProps {
  accessibilityLabel: string;
  /** The selection as a screen reader speaks it. */
  valueText: string;
  days: HealthDay[];
  axisValues: number[];
  Plot: ComponentType<PlotProps>;
  /** -1 without a selection. */
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Axes around `Plot`. A tap, a horizontal drag or a screen reader's swipe selects a day; a second tap deselects it. */
export function DailyChart(props: DailyChartProps): ReactNode {
  const { accessibilityLabel, valueText, days, axisValues, Plot, selectedIndex, onSelect } = props;
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const layout = createChartLayout(width, days.length, axisValues);
  const { getX, getY, getDayIndex } = layout;
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-spacing.sm, spacing.sm])
      .onUpdate(({ x }) => onSelect(getDayIndex(x))),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(spacing.sm)
      .onStart(({ x }) => onSelect(getDayIndex(x) === selectedIndex ? -1 : getDayIndex(x))),
  );
  const selectAdjacentDay = (offset: number): void =>
    onSelect(selectedIndex < 0 ? days.length - 1 : getDayIndex(getX(selectedIndex + offset)));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // iOS does not derive the adjustable trait from role="slider".
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        aria-valuemin={0}
        aria-valuemax={days.length}
        aria-valuenow={selectedIndex + 1}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) => selectAdjacentDay(nativeEvent.actionName === "increment" ? 1 : -1)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View aria-hidden>
          <Svg width="100%" height={PLOT_HEIGHT + spacing.xl}>
            {layout.valueTicks.map((value) => (
              <Line key={value} x2={layout.plotWidth} y1={getY(value)} y2={getY(value)} stroke={colors.outline} />
            ))}
            {selectedIndex >= 0 && (
              <Line x1={getX(selectedIndex)} x2={getX(selectedIndex)} y2={PLOT_HEIGHT} stroke={colors.track} />
            )}
            <Plot days={days} layout={layout} selectedIndex={selectedIndex} />
          </Svg>
          {width > 0 && <AxisLabels days={days} layout={layout} />}
        </View>
      </View>
    </GestureDetector>
  );
}
