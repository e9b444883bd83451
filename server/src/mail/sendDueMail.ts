import { sql } from "kysely";
import type { ServerContext } from "../context";
import { composeMessage } from "./composeMessage";
import type { Mail } from "./queueMails";

type QueuedMail = Mail & { id: string };

/** Number of concurrent SMTP connections. */
const BATCH_SIZE = 5;
/** The retry delay doubles from 1 minute to 2 ** MAX_BACKOFF_EXPONENT minutes. */
const MAX_BACKOFF_EXPONENT = 4;

/** Schedules the retry before the attempt, so that other servers skip the mail and a crash does not lose it. */
function claimDueMails({ db, clock }: ServerContext, now: Date): Promise<QueuedMail[]> {
  const dueMails = db
    .selectFrom("queuedMails")
    .select("id")
    .where("nextAttemptAt", "<=", now)
    .orderBy("expiresAt")
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  const retryDelay = sql`interval '1 minute' * 2 ^ least(attempt_count, ${MAX_BACKOFF_EXPONENT})`;
  return db
    .updateTable("queuedMails")
    .set({ attemptCount: sql`attempt_count + 1`, nextAttemptAt: sql`${clock.getNow()}::timestamptz + ${retryDelay}` })
    .where(sql<boolean>`id = ANY(ARRAY${dueMails})`)
    .returning(["id", "kind", "recipient", "deviceName"])
    .$castTo<QueuedMail>()
    .execute();
}

async function deliverMail(context: ServerContext, mail: QueuedMail): Promise<void> {
  try {
    const message = await composeMessage(context, mail);
    if (message) await context.mailTransport.sendMail(message);
    await context.db.deleteFrom("queuedMails").where("id", "=", mail.id).execute();
  } catch (error) {
    // The text of an SMTP response can quote the recipient or the message, so only its status code is logged.
    const { code, responseCode, message } = error as NodeJS.ErrnoException & { responseCode?: number };
    context.logger.warn({ kind: mail.kind, code, cause: responseCode ?? message }, "Mail delivery failed");
  }
}

/** Sends the queued mails that are due at `now`, each at least once. */
export async function sendDueMail(context: ServerContext, now: Date): Promise<void> {
  const expiredMails = await context.db
    .deleteFrom("queuedMails")
    .where("expiresAt", "<=", now)
    .returning("kind")
    .execute();
  for (const { kind } of expiredMails) context.logger.error({ kind }, "Mail expired without delivery");
  let mails: QueuedMail[];
  do {
    mails = await claimDueMails(context, now);
    await Promise.all(mails.map((mail) => deliverMail(context, mail)));
  } while (mails.length === BATCH_SIZE);
}

/** Sends the due mails in the background. Call it after the transaction that queued them has committed. */
export function startMailDelivery(context: ServerContext): void {
  context.backgroundTasks.startTask("sendDueMail", () => sendDueMail(context, context.clock.getNow()));
}
