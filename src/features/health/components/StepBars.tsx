import { opacities, radii, useTheme } from "@/theme";
import type { ReactNode } from "react";
import { Rect } from "react-native-svg";
import { PLOT_HEIGHT, type PlotProps } from "../chartLayout";

const BAR_WIDTH_RATIO = 0.66;
/** Distinguishes a day with 0 steps from a day without data. */
const MIN_BAR_HEIGHT = 2;

export function StepBars({ days, layout: { dayWidth, getX, getY }, selectedIndex }: PlotProps): ReactNode {
  const { colors } = useTheme();
  const width = BAR_WIDTH_RATIO * dayWidth;
  return days.map(({ date, steps }, index) => {
    if (steps === null) return null;
    const height = Math.max(MIN_BAR_HEIGHT, PLOT_HEIGHT - getY(steps));
    return (
      <Rect
        key={date}
        x={getX(index) - width / 2}
        y={PLOT_HEIGHT - height}
        width={width}
        height={height}
        rx={Math.min(radii.small, width / 2, height / 2)}
        fill={colors.accent}
        opacity={selectedIndex < 0 || index === selectedIndex ? 1 : opacities.disabled}
      />
    );
  });
}
