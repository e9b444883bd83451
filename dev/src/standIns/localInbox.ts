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
        messages.push({ to, subject, text });
        done();
      }, done);
    },
  });
  smtpServer.on("error", (error) => console.warn(`Local inbox connection failed: ${error.message}`));
  await once(smtpServer.listen(port, "127.0.0.1"), "listening");
  return {
    smtpUrl: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
