import type { iconSizes } from "@/theme";
import { Icon } from "@/ui";
import type { Device } from "@hereabouts/contract";
import type { ReactNode } from "react";

const MIN_FULL_BATTERY_PCT = 70;

type BatteryState = Pick<Device, "batteryPct" | "lowBatteryPct">;

const ICON_PROPS_BY_LEVEL = {
  unknown: { name: "battery-dead-outline", color: "secondaryText" },
  low: { name: "battery-dead", color: "danger" },
  half: { name: "battery-half", color: "text" },
  full: { name: "battery-full", color: "text" },
} as const;

export function getBatteryLevel({ batteryPct, lowBatteryPct }: BatteryState): keyof typeof ICON_PROPS_BY_LEVEL {
  if (batteryPct === null) return "unknown";
  if (batteryPct < lowBatteryPct) return "low";
  return batteryPct < MIN_FULL_BATTERY_PCT ? "half" : "full";
}

export function BatteryIcon({ device, size }: { device: BatteryState; size?: keyof typeof iconSizes }): ReactNode {
  return <Icon {...ICON_PROPS_BY_LEVEL[getBatteryLevel(device)]} size={size} />;
}
