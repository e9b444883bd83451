import { queryClient, queryKeys, type AlertFeed } from "@/api/queryClient";
import { applyChange } from "@/api/synchronization";
import { usePlatformServices } from "@/services/PlatformServices";
import { useSessionStore } from "@/stores/sessionStore";
import { isPinnedAlert, type Device, type DeviceClaim, type DeviceUpdate } from "@hereabouts/contract";
import { notifyManager, useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { shallow } from "zustand/shallow";
import { claimDevice, deleteDevice, deleteMembership, deletePhoto, updateDevice, uploadPhoto } from "./api";
import { refetchCommands } from "./commandHooks";
import type { DeviceProfile } from "./formSchemas";

/** The local URI of a new photo, null to remove the photo, or undefined to keep it. */
export type PhotoChange = string | null | undefined;

interface ProfileChange {
  device: Device;
  profile: DeviceProfile;
  photo: PhotoChange;
}

function storeDevice(device: Device): void {
  applyChange({ type: "device", device });
}

export function useDeviceClaim(): UseMutationResult<Device, Error, DeviceClaim> {
  return useMutation({ mutationFn: claimDevice, onSuccess: storeDevice });
}

export function useDeviceUpdate(deviceId: string): UseMutationResult<Device, Error, DeviceUpdate> {
  return useMutation({
    mutationFn: (update: DeviceUpdate) => updateDevice(deviceId, update),
    onSuccess: async (device, { sosContacts }) => {
      storeDevice(device);
      if (sosContacts) await refetchCommands(deviceId);
    },
  });
}

/** Saves the profile if it differs from the device's, and then the photo. */
export function useProfileUpdate(): UseMutationResult<void, Error, ProfileChange> {
  const { createUploadPart } = usePlatformServices();
  return useMutation({
    mutationFn: async ({ device: { id, name, simNumber, voicePlan }, profile, photo }: ProfileChange) => {
      if (!shallow(profile, { name, simNumber, voicePlan })) storeDevice(await updateDevice(id, profile));
      if (photo === null) storeDevice(await deletePhoto(id));
      if (!photo) return;
      const part = await createUploadPart({ uri: photo, name: "photo.jpg", type: "image/jpeg" });
      storeDevice(await uploadPhoto(id, part));
    },
  });
}

export type DeviceRemoval = UseMutationResult<void, Error, "remove" | "leave">;

/** "remove" deletes the device for all members; "leave" ends only the user's own membership. */
export function useDeviceRemoval(deviceId: string): DeviceRemoval {
  const userId = useSessionStore((state) => state.user?.id);
  return useMutation({
    mutationFn: (action) => {
      if (action === "remove") return deleteDevice(deviceId);
      if (!userId) throw new Error("Leaving a device requires the user's profile, which is not loaded");
      return deleteMembership(deviceId, userId);
    },
    onSuccess: () => applyChange({ type: "deviceRemoved", deviceId }),
  });
}

function subscribeToQueryCache(onChange: () => void): () => void {
  return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));
}

/** True while an SOS or fall of the device is open. A second useQuery would overwrite the alert feed's query options. */
export function useHasOpenEmergency(deviceId: string): boolean {
  return useSyncExternalStore(subscribeToQueryCache, () => {
    const alerts = queryClient.getQueryData<AlertFeed>(queryKeys.alertFeed)?.pages[0]?.alerts ?? [];
    return alerts.some((alert) => alert.deviceId === deviceId && isPinnedAlert(alert));
  });
}
