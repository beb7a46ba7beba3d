import { once } from "node:events";

import { type ParsedMail, simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export type CaughtMail = Omit<ParsedMail, "to"> & { to: string; bytes: number };

export type MailCatcher = {
  url: string;
  /** Oldest first. */
  mails: CaughtMail[];
  /** Addresses to turn down, each with its SMTP code. */
  refusals: Map<string, number>;
  stop(): Promise<void>;
};

/** A real SMTP server on loopback that keeps what it receives and passes nothing on. */
export async function startMailCatcher(port: number): Promise<MailCatcher> {
  const mails: CaughtMail[] = [];
  const refusals = new Map<string, number>();
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 50,
    onRcptTo({ address }, _session, answer) {
      const responseCode = refusals.get(address);
      answer(responseCode ? Object.assign(new Error("Mailbox unavailable"), { responseCode }) : undefined);
    },
    onData(stream, { envelope }, answer) {
      simpleParser(stream).then((mail) => {
        for (const { address } of envelope.rcptTo)
          mails.push({ ...mail, to: address, bytes: stream.byteLength });
        answer();
      }, answer);
    },
  });
  await once(server.listen(port, "127.0.0.1"), "listening");
  // A sender that is killed drops its connection, which is no fault of the catcher's.
  server.on("error", () => undefined);
  return {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    refusals,
    stop: () => new Promise((done) => server.close(() => done())),
  };
}
