import { useServerTime } from "@/stores/clockStore";
import { getDeviceStatus, type Device, type DeviceStatus } from "@hereabouts/contract";

/** Returns the status at the current server time, and re-renders when it changes. */
export function useDeviceStatus(device: Device): DeviceStatus {
  return useServerTime((nowMs) => getDeviceStatus(device, nowMs));
}
