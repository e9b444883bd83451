import type { Device, DeviceState } from "@hereabouts/contract";
import { replaceEqualDeep } from "@tanstack/react-query";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";

interface DeviceStoreState {
  /** In the order of the server's list. A stored `status` ages: compute it with useDeviceStatus. */
  devicesById: Record<string, Device>;
  /** False until the list has been loaded from storage or the server. */
  isLoaded: boolean;
}

export const useDeviceStore = create<DeviceStoreState>(() => ({ devicesById: {}, isLoaded: false }));

/** Replaces the list. An unchanged device keeps its identity, so that its components do not re-render. */
export function replaceDevices(devices: Device[]): void {
  const devicesById = Object.fromEntries(devices.map((device) => [device.id, device]));
  useDeviceStore.setState((state) => ({
    devicesById: replaceEqualDeep(state.devicesById, devicesById),
    isLoaded: true,
  }));
}

/** Returns `device` with the DeviceState of `storedDevice` if that is newer. On the server both times only increase. */
function mergeNewerState(device: Device, storedDevice: Device): Device {
  const { lastFix, lastFixId, lastSeenAt, batteryPct, firmware } = storedDevice;
  const isOutdated = (device.lastSeenAt ?? "") < (lastSeenAt ?? "") || (device.lastFix?.ts ?? "") < (lastFix?.ts ?? "");
  return isOutdated ? { ...device, lastFix, lastFixId, lastSeenAt, batteryPct, firmware } : device;
}

/** Responses and stream events arrive in any order, so an older DeviceState never replaces a newer one. */
export function upsertDevice(device: Device): void {
  const { devicesById } = useDeviceStore.getState();
  const storedDevice = devicesById[device.id] ?? device;
  const mergedDevice = replaceEqualDeep(storedDevice, mergeNewerState(device, storedDevice));
  useDeviceStore.setState({ devicesById: { ...devicesById, [device.id]: mergedDevice } });
}

export function updateDeviceState(deviceId: string, state: DeviceState): void {
  const device = useDeviceStore.getState().devicesById[deviceId];
  if (device) upsertDevice({ ...device, ...state, lastFixId: state.lastFix?.id ?? null });
}

export function removeDevice(deviceId: string): void {
  const devicesById = { ...useDeviceStore.getState().devicesById };
  delete devicesById[deviceId];
  useDeviceStore.setState({ devicesById });
}

export function getDeviceIds(): string[] {
  return Object.keys(useDeviceStore.getState().devicesById);
}

/** Re-renders only when a device is added or removed. */
export function useDeviceIds(): string[] {
  return useDeviceStore(useShallow((state) => Object.keys(state.devicesById)));
}

export function useDevice(deviceId: string | undefined): Device | undefined {
  return useDeviceStore((state) => (deviceId === undefined ? undefined : state.devicesById[deviceId]));
}
