import type { ServerContext } from "../context";

export async function repeatEmergencyAlerts(_context: ServerContext, _now: Date): Promise<void> {}
