const REARM_MARGIN_PCT = 5;

export interface BatteryEvaluation {
  isLowBatteryArmed: boolean;
  hasBecomeLow: boolean;
}

/** The alert is raised once below lowBatteryPct, and re-armed above lowBatteryPct + REARM_MARGIN_PCT. */
export function evaluateBattery(
  { lowBatteryPct, isLowBatteryArmed }: { lowBatteryPct: number; isLowBatteryArmed: boolean },
  batteryPct: number,
): BatteryEvaluation {
  if (batteryPct < lowBatteryPct) return { isLowBatteryArmed: false, hasBecomeLow: isLowBatteryArmed };
  return { isLowBatteryArmed: isLowBatteryArmed || batteryPct > lowBatteryPct + REARM_MARGIN_PCT, hasBecomeLow: false };
}
