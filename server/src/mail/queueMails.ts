import { DAY_MS, HOUR_MS } from "@hereabouts/contract";
import type { Database } from "../database/connection";

export type Mail = { recipient: string } & ({ kind: "passwordReset" } | { kind: "accessEnded"; deviceName: string });

/** Duration after which an undelivered mail is discarded. */
const DELIVERY_TIMEOUT_MS: Record<Mail["kind"], number> = { passwordReset: 2 * HOUR_MS, accessEnded: 5 * DAY_MS };

/** Stores `mails` in the outbox, due at `now`. */
export async function queueMails(db: Database, mails: Mail[], now: Date): Promise<void> {
  if (mails.length === 0) return;
  const rows = mails.map((mail) => ({
    ...mail,
    nextAttemptAt: now,
    expiresAt: new Date(now.getTime() + DELIVERY_TIMEOUT_MS[mail.kind]),
  }));
  await db.insertInto("queuedMails").values(rows).execute();
}
