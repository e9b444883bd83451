import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";
import { DatePicker } from "./DatePicker";

const { open: mockOpenDialog, dismiss: mockDismissDialog } = NativeModules.RNCDatePicker;

const minimumDate = new Date(2026, 9, 9);
const maximumDate = new Date(2027, 0, 7);
const pickedDate = new Date(2026, 11, 24);

function renderPicker() {
  const onChange = jest.fn();
  render(<DatePicker accessibilityLabel="From" value={maximumDate} {...{ minimumDate, maximumDate, onChange }} />);
  return onChange;
}

if (Platform.OS === "ios") {
  test("the native view allows both boundary days in full and reports the picked date", () => {
    const onChange = renderPicker();
    const picker = screen.getByLabelText("From");
    expect(picker.props).toMatchObject({
      mode: "date",
      minimumDate: minimumDate.getTime(),
      maximumDate: new Date(2027, 0, 8).getTime() - 1,
    });
    fireEvent(picker, "change", { nativeEvent: { timestamp: pickedDate.getTime() } });
    expect(onChange.mock.calls).toEqual([[pickedDate]]);
  });
} else {
  test("the dialog receives the limits, and only a confirmed date is reported", async () => {
    mockOpenDialog.mockResolvedValueOnce({ action: "dismissedAction" });
    mockOpenDialog.mockResolvedValueOnce({ action: "dateSetAction", timestamp: pickedDate.getTime() });
    const onChange = renderPicker();
    fireEvent.press(screen.getByRole("button", { name: "From" }));
    fireEvent.press(screen.getByRole("button", { name: "From" }));
    await waitFor(() => expect(onChange.mock.calls).toEqual([[pickedDate]]));
    expect(mockOpenDialog).toHaveBeenCalledWith(
      expect.objectContaining({ minimumDate: minimumDate.getTime(), maximumDate: maximumDate.getTime() }),
    );
  });

  test("unmounting dismisses the dialog", () => {
    renderPicker();
    mockDismissDialog.mockClear();
    screen.unmount();
    expect(mockDismissDialog).toHaveBeenCalledTimes(1);
  });
}
