import { useAppearanceStore } from "@/stores/appearanceStore";
import { Appearance } from "react-native";

/** Applies the appearance setting to what the system draws for the app, such as dialogs and pickers. */
export function startAppearanceSynchronization(): void {
  useAppearanceStore.subscribe(({ appearance }) =>
    Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
  );
}
