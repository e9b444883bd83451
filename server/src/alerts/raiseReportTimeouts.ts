import type { ServerContext } from "../context";

export async function raiseReportTimeouts(_context: ServerContext, _now: Date): Promise<void> {}
