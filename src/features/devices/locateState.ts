import { COMMAND_TIMEOUT_MS, SECOND_MS, type CommandRequest } from "@hereabouts/contract";

/** The outcome of a requestFix command is shown until this long after its creation. */
const DISPLAY_DURATION_MS = 2 * COMMAND_TIMEOUT_MS;

/** Returns the progress of a requestFix command. "applied" means that the tracker confirmed it but has sent no fix. */
export function getLocateState(
  command: Pick<CommandRequest, "state" | "createdAt"> | undefined,
  lastFixTs: string | undefined,
  nowMs: number,
): CommandRequest["state"] | "located" | null {
  if (!command) return null;
  const createdAtMs = Date.parse(command.createdAt);
  if (nowMs - createdAtMs > DISPLAY_DURATION_MS) return null;
  // Trackers truncate ts to whole seconds.
  return lastFixTs && Date.parse(lastFixTs) > createdAtMs - SECOND_MS ? "located" : command.state;
}
