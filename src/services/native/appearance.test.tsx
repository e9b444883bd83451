import { setAppearance } from "@/stores/appearanceStore";
import { Appearance } from "react-native";
import { startAppearanceSynchronization } from "./appearance";

test("the setting overrides the native colour scheme, and system removes the override", () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  startAppearanceSynchronization();
  setAppearance("dark");
  setAppearance("system");
  expect(setColorScheme.mock.calls).toEqual([["dark"], ["unspecified"]]);
});
