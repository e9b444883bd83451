import type { DatePickerProps } from "@/services/datePicker";
import { radii, sizes, spacing, typography, useTheme } from "@/theme";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactNode } from "react";

function formatInputDate(date: Date): string {
  return formatISO(date, { representation: "date" });
}

/** The browser's date input. A typed date outside the limits is not reported, and is discarded on blur. */
export function DatePicker({
  accessibilityLabel,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  const [invalidText, setInvalidText] = useState<string | null>(null);
  return (
    <input
      type="date"
      required
      aria-label={accessibilityLabel}
      value={invalidText ?? formatInputDate(value)}
      min={formatInputDate(minimumDate)}
      max={formatInputDate(maximumDate)}
      onChange={({ target }) => {
        setInvalidText(target.validity.valid ? null : target.value);
        if (target.validity.valid) onChange(parseISO(target.value));
      }}
      onBlur={() => setInvalidText(null)}
      style={{
        minHeight: sizes.touchTarget,
        maxWidth: "100%",
        boxSizing: "border-box",
        paddingInline: spacing.md,
        border: 0,
        borderRadius: radii.input,
        fontFamily: "-apple-system, Segoe UI, Roboto, sans-serif",
        fontSize: typography.body.fontSize,
        colorScheme: scheme,
        color: invalidText === null ? colors.text : colors.danger,
        background: colors.inset,
      }}
    />
  );
}
