import { createStyleHook, opacities, radii, sizes, spacing, typography, useTheme } from "@/theme";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";
import { useEffect, type ReactNode } from "react";
import { Platform, Pressable, Text } from "react-native";
import { runInBackground } from "@/lib/runInBackground";
import type { DatePickerProps } from "../datePicker";

function IosDatePicker({ minimumDate, maximumDate, onChange, ...props }: DatePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  return (
    <DateTimePicker
      {...props}
      mode="date"
      display="compact"
      // UIDatePicker compares instants, also in date mode.
      minimumDate={startOfDay(minimumDate)}
      maximumDate={endOfDay(maximumDate)}
      themeVariant={scheme}
      accentColor={colors.accent}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android's picker is a dialog without an inline view, so a button shows the value and opens it. */
function AndroidDatePicker({ accessibilityLabel, onChange, ...dates }: DatePickerProps): ReactNode {
  const styles = useStyles();
  const valueText = dates.value.toLocaleDateString(undefined, { day: "numeric", month: "short", year: "numeric" });
  // An open dialog would outlive this component and cover the SOS view.
  useEffect(() => () => runInBackground("Dismissing the date picker", DateTimePickerAndroid.dismiss("date")), []);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-valuetext={valueText}
      onPress={() =>
        DateTimePickerAndroid.open({ ...dates, mode: "date", onValueChange: (_event, date) => onChange(date) })
      }
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={styles.value}>{valueText}</Text>
    </Pressable>
  );
}

export const DatePicker = Platform.OS === "ios" ? IosDatePicker : AndroidDatePicker;

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
  pressed: { opacity: opacities.pressed },
  value: { ...typography.body, color: colors.text },
}));
