import { i18n } from "@/i18n";

export function getBatteryText(batteryPct: number | null): string {
  return batteryPct === null ? i18n.t("map.batteryUnknown") : i18n.t("devices.list.battery", { count: batteryPct });
}
