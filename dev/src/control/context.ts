import type { Backend } from "../environment/startBackend";

export type ControlContext = Pick<Backend, "server" | "clock" | "pushSender" | "inbox" | "fleet" | "advanceClock">;
