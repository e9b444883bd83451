export interface DatePickerProps {
  accessibilityLabel: string;
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onChange: (date: Date) => void;
}
