import { useTheme } from "@/theme";
import type { HealthDay } from "@hereabouts/contract";
import { area, curveMonotoneX } from "d3-shape";
import type { ReactNode } from "react";
import { Circle, Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { PLOT_HEIGHT, type PlotProps } from "../chartLayout";

const GRADIENT_ID = "heartRateGradient";
const LINE_WIDTH = 2.5;
const DOT_RADIUS = 4;
const SELECTED_DOT_RADIUS = 6;
const MAX_RANGE_WIDTH = 10;
const RANGE_OPACITY = 0.24;

/** Draws the daily average as a line, which is interrupted at days without data, over a bar for each day's range. */
export function HeartRateLine({ days, layout: { dayWidth, getX, getY }, selectedIndex }: PlotProps): ReactNode {
  const { colors } = useTheme();
  const createAreaPath = area<HealthDay>()
    .defined((day) => day.heartRate !== null)
    .x((_day, index) => getX(index))
    .y0(PLOT_HEIGHT)
    .y1((day) => getY(day.heartRate?.average ?? 0))
    .curve(curveMonotoneX);
  const rates = days.flatMap(({ heartRate }, index) => (heartRate ? { ...heartRate, index } : []));
  const isIsolated = (index: number): boolean => !days[index - 1]?.heartRate && !days[index + 1]?.heartRate;
  const hasDot = (index: number): boolean => index === selectedIndex || dayWidth > 4 * DOT_RADIUS || isIsolated(index);
  return (
    <>
      <Defs>
        <LinearGradient id={GRADIENT_ID} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={RANGE_OPACITY} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={createAreaPath(days) ?? ""} fill={`url(#${GRADIENT_ID})`} />
      <Path
        d={rates.map(({ index, min, max }) => `M${getX(index)} ${getY(min)}V${getY(max)}`).join("")}
        stroke={colors.accent}
        strokeOpacity={RANGE_OPACITY}
        strokeWidth={Math.min(MAX_RANGE_WIDTH, dayWidth / 2)}
        strokeLinecap="round"
      />
      <Path
        d={createAreaPath.lineY1()(days) ?? ""}
        fill="none"
        stroke={colors.accent}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
      />
      {rates
        .filter(({ index }) => hasDot(index))
        .map(({ index, average }) => (
          <Circle
            key={index}
            cx={getX(index)}
            cy={getY(average)}
            r={index === selectedIndex ? SELECTED_DOT_RADIUS : DOT_RADIUS}
            fill={colors.card}
            stroke={colors.accent}
            strokeWidth={LINE_WIDTH}
          />
        ))}
    </>
  );
}
