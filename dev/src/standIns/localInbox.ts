import { simpleParser } from "mailparser";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { SMTPServer } from "smtp-server";

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

export interface LocalInbox {
  smtpUrl: string;
  messages: ReceivedMail[];
  /** "fail" answers a message with 451 and "hang" never answers it; neither stores it. */
  mode: "deliver" | "fail" | "hang";
  /** The number of messages received in any mode. */
  attemptCount: number;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps each message in memory. Port 0 selects a free port. */
export async function startLocalInbox(port = 0): Promise<LocalInbox> {
  const messages: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) => {
      const to = session.envelope.rcptTo.map((recipient) => recipient.address).join(", ");
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        inbox.attemptCount += 1;
        if (inbox.mode === "hang") return;
        if (inbox.mode === "fail") return done(Object.assign(new Error("Try again later"), { responseCode: 451 }));
        messages.push({ to, subject, text });
        done();
      }, done);
    },
  });
  smtpServer.on("error", (error) => console.warn(`Local inbox connection failed: ${error.message}`));
  await once(smtpServer.listen(port, "127.0.0.1"), "listening");
  const inbox: LocalInbox = {
    smtpUrl: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    messages,
    mode: "deliver",
    attemptCount: 0,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
  return inbox;
}
