import { fireEvent, render, screen } from "@testing-library/react-native";
import { Slider } from "./Slider";

test.each([
  ["increment", { value: 20, maximumValue: 50 }, [[21]]],
  ["decrement", { value: 500, maximumValue: 1000 }, [[480]]],
  ["increment", { value: 995, maximumValue: 1000 }, [[1000]]],
  ["increment", { value: 20, maximumValue: 50, isDisabled: true }, []],
])("a screen reader's %s of %j reports %j", (actionName, props, expectedCalls) => {
  const onValueChange = jest.fn();
  render(
    <Slider accessibilityLabel="Radius" valueText="200 m" minimumValue={0} step={1} {...{ onValueChange, ...props }} />,
  );
  const slider = screen.getByRole("adjustable", { name: "Radius", value: { text: "200 m" } });
  fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName } });
  expect(onValueChange.mock.calls).toEqual(expectedCalls);
});
