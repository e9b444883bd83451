import { sendRequest } from "@/api/httpClient";
import {
  PHOTO_FIELD_NAME,
  type CommandCreation,
  type CommandList,
  type CommandRequest,
  type Device,
  type DeviceClaim,
  type DeviceUpdate,
} from "@hereabouts/contract";

export function claimDevice(claim: DeviceClaim): Promise<Device> {
  return sendRequest("POST", "/devices", { data: claim });
}

export function updateDevice(deviceId: string, update: DeviceUpdate): Promise<Device> {
  return sendRequest("PATCH", `/devices/${deviceId}`, { data: update });
}

export function deleteDevice(deviceId: string): Promise<void> {
  return sendRequest("DELETE", `/devices/${deviceId}`);
}

export function deleteMembership(deviceId: string, userId: string): Promise<void> {
  return sendRequest("DELETE", `/devices/${deviceId}/members/${userId}`);
}

export function uploadPhoto(deviceId: string, photo: Blob): Promise<Device> {
  const data = new FormData();
  data.append(PHOTO_FIELD_NAME, photo);
  return sendRequest("PUT", `/devices/${deviceId}/photo`, { data });
}

export function deletePhoto(deviceId: string): Promise<Device> {
  return sendRequest("DELETE", `/devices/${deviceId}/photo`);
}

export async function fetchCommands(deviceId: string, signal: AbortSignal): Promise<CommandRequest[]> {
  return (await sendRequest<CommandList>("GET", `/devices/${deviceId}/commands`, { signal })).commands;
}

export function createCommand(deviceId: string, command: CommandCreation): Promise<CommandRequest> {
  return sendRequest("POST", `/devices/${deviceId}/commands`, { data: command });
}
