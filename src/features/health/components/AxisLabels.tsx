import { formatNumber } from "@/i18n/format";
import { sizes, spacing, typography } from "@/theme";
import { Text } from "@/ui";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type TextStyle } from "react-native";
import { PLOT_HEIGHT, type PlotProps } from "../chartLayout";

const DAY_LABEL_WIDTH = sizes.largeButton;

/** Labels have fixed positions and do not scale. The text above the chart gives each value at the system text size. */
function AxisLabel({ text, style }: { text: string; style: StyleProp<TextStyle> }): ReactNode {
  return (
    <Text variant="badge" color="secondaryText" allowFontScaling={false} style={[styles.label, style]}>
      {text}
    </Text>
  );
}

export function AxisLabels({ days, layout }: Omit<PlotProps, "selectedIndex">): ReactNode {
  const { valueTicks, dayTicks, getX, getY } = layout;
  const dateFormat: Intl.DateTimeFormatOptions =
    dayTicks.length === days.length ? { weekday: "short" } : { day: "numeric", month: "short" };
  return (
    <>
      {valueTicks.map((value) => (
        <AxisLabel key={value} text={formatNumber(value)} style={[styles.value, { top: getY(value) }]} />
      ))}
      {days.map(
        ({ date }, index) =>
          dayTicks.includes(index) && (
            <AxisLabel
              key={date}
              text={parseISO(date).toLocaleDateString(undefined, dateFormat)}
              style={[styles.day, { left: getX(index) }]}
            />
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { position: "absolute", fontWeight: typography.caption.fontWeight },
  value: { right: 0, marginTop: -typography.badge.lineHeight / 2 },
  day: { top: PLOT_HEIGHT + spacing.sm, width: DAY_LABEL_WIDTH, marginLeft: -DAY_LABEL_WIDTH / 2, textAlign: "center" },
});
