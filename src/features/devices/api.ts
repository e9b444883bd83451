import { sendRequest } from "@/api/httpClient";
import type { CommandCreation, CommandList, CommandRequest } from "@hereabouts/contract";

export async function fetchCommands(deviceId: string, signal: AbortSignal): Promise<CommandRequest[]> {
  return (await sendRequest<CommandList>("GET", `/devices/${deviceId}/commands`, { signal })).commands;
}

export function createCommand(deviceId: string, command: CommandCreation): Promise<CommandRequest> {
  return sendRequest("POST", `/devices/${deviceId}/commands`, { data: command });
}
