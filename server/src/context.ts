import type { Clock } from "@hereabouts/contract";
import type { Pool } from "pg";
import type { Logger } from "pino";
import type { Database } from "./database/connection";
import type { MailTransport } from "./mail/mailTransport";
import type { PushSender } from "./push/pushSender";
import type { BackgroundTasks } from "./tasks/backgroundTasks";

/** What an entry point hands to createServer. */
export interface ServerDependencies {
  databaseUrl: string;
  gatewayToken: string;
  /** Comma-separated addresses or subnets whose X-Forwarded-For header is trusted. */
  trustProxy: string;
  clock: Clock;
  logger: Logger;
  mailTransport: MailTransport;
  /** null when no push relay is configured. */
  pushSender: PushSender | null;
}

export interface ServerContext extends ServerDependencies {
  pool: Pool;
  db: Database;
  backgroundTasks: BackgroundTasks;
}
