/** A control that picks one calendar day in the phone's time zone. The time of day of each Date is unspecified. */
export interface DatePickerProps {
  accessibilityLabel: string;
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onChange: (date: Date) => void;
}
