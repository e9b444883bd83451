import { readStoredValue, storageKeys, writeStoredValue } from "@/lib/storage";
import { z } from "zod";
import { create } from "zustand";

export const APPEARANCES = ["system", "light", "dark"] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const useAppearanceStore = create<{ appearance: Appearance }>(() => ({ appearance: "system" }));

export function setAppearance(appearance: Appearance): void {
  useAppearanceStore.setState({ appearance });
  writeStoredValue(storageKeys.appearance, appearance);
}

export async function restoreAppearance(): Promise<void> {
  const appearance = await readStoredValue(storageKeys.appearance, z.enum(APPEARANCES));
  if (appearance) useAppearanceStore.setState({ appearance });
}
