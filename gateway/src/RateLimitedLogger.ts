import { MINUTE_MS } from "@hereabouts/contract";
import type { Level, Logger } from "pino";

const WINDOW_MS = 10 * MINUTE_MS;
const MAX_LINES_PER_MESSAGE = 100;

/** Per WINDOW_MS, writes each distinct line once, and at most MAX_LINES_PER_MESSAGE lines with the same message. */
export class RateLimitedLogger {
  private readonly loggedFieldsByMessage = new Map<string, Set<string>>();
  private windowEndMs = 0;

  constructor(private readonly logger: Logger) {}

  writeLine(level: Level, fields: Record<string, string | undefined>, message: string): void {
    if (performance.now() >= this.windowEndMs) {
      this.loggedFieldsByMessage.clear();
      this.windowEndMs = performance.now() + WINDOW_MS;
    }
    const loggedFields = this.loggedFieldsByMessage.get(message) ?? new Set();
    const key = JSON.stringify(fields);
    if (loggedFields.size >= MAX_LINES_PER_MESSAGE || loggedFields.has(key)) return;
    this.loggedFieldsByMessage.set(message, loggedFields.add(key));
    this.logger[level](fields, message);
  }
}
