import { SECOND_MS } from "@hereabouts/contract";
import { create } from "zustand";

interface ClockState {
  /** Server time minus phone time. */
  offsetMs: number;
  /** Server time at the last tick. */
  nowMs: number;
}

export const useClockStore = create<ClockState>(() => ({ offsetMs: 0, nowMs: Date.now() }));

export function getServerNowMs(): number {
  return Date.now() + useClockStore.getState().offsetMs;
}

export function setServerTimeOffset(offsetMs: number): void {
  useClockStore.setState({ offsetMs, nowMs: Date.now() + offsetMs });
}

export function setServerTime(serverTime: string): void {
  setServerTimeOffset(Date.parse(serverTime) - Date.now());
}

/** Updates nowMs every second until the returned function is called. */
export function startClockTimer(): () => void {
  const timer = setInterval(() => useClockStore.setState({ nowMs: getServerNowMs() }), SECOND_MS);
  return () => clearInterval(timer);
}

/** Derives a primitive value from server time, and re-renders only when that value changes. */
export function useServerTime<Value extends string | number | boolean | null>(
  selectValue: (nowMs: number) => Value,
): Value {
  return useClockStore((state) => selectValue(state.nowMs));
}
