import { queryClient, queryKeys } from "@/api/queryClient";
import { useServerTime } from "@/stores/clockStore";
import {
  COMMAND_TIMEOUT_FAILURE,
  hasCommandExpired,
  type CommandCreation,
  type CommandKind,
  type CommandRequest,
} from "@hereabouts/contract";
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { createCommand, fetchCommands } from "./api";

type CommandOfKind<Kind extends CommandKind> = Extract<CommandRequest, { kind: Kind }>;

export function useCommands(deviceId: string): UseQueryResult<CommandRequest[]> {
  return useQuery({
    queryKey: queryKeys.getCommandsKey(deviceId),
    queryFn: ({ signal }) => fetchCommands(deviceId, signal),
    meta: { isLive: true },
  });
}

/** Returns the newest command of `kind`, in its state at the current server time. */
export function useLatestCommand<Kind extends CommandKind>(
  deviceId: string,
  kind: Kind,
): CommandOfKind<Kind> | undefined {
  const command = useCommands(deviceId).data?.find(
    (candidate): candidate is CommandOfKind<Kind> => candidate.kind === kind,
  );
  const hasExpired = useServerTime((nowMs) => command !== undefined && hasCommandExpired(command, nowMs));
  return command && hasExpired ? { ...command, ...COMMAND_TIMEOUT_FAILURE } : command;
}

/** Follows a request that creates a command. Its response is not cached: the confirmation can arrive before it. */
export function refetchCommands(deviceId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.getCommandsKey(deviceId) });
}

export function useCommandCreation(deviceId: string): UseMutationResult<CommandRequest, Error, CommandCreation> {
  return useMutation({
    mutationFn: (command: CommandCreation) => createCommand(deviceId, command),
    onSuccess: () => refetchCommands(deviceId),
  });
}
