import { once } from "node:events";
import { readFile } from "node:fs/promises";

import { LIMITS } from "@quarterbeat/domain/limits";
import { SMTPServer, type SMTPServerDataStream, type SMTPServerOptions } from "smtp-server";

import type { Stop, Surroundings } from "../../dependencies";
import { Refusal } from "../../error";
import type { Settings } from "../../settings";
import type { MailInUsecase } from "./mailInUsecase";
import { hasOversizedLine } from "./rawMail";

const MEGABYTE = 1024 * 1024;

class SmtpError extends Error {
  readonly responseCode: number;

  constructor(responseCode: number, message: string) {
    super(message);
    this.responseCode = responseCode;
  }
}

// Without a certificate the library would offer STARTTLS with its own, whose key is public.
async function loadTlsOptions({
  INBOUND_TLS_CERT_FILE,
  INBOUND_TLS_KEY_FILE,
}: Settings): Promise<SMTPServerOptions> {
  if (!INBOUND_TLS_CERT_FILE || !INBOUND_TLS_KEY_FILE) return { disabledCommands: ["AUTH", "STARTTLS"] };
  const [cert, key] = await Promise.all([readFile(INBOUND_TLS_CERT_FILE), readFile(INBOUND_TLS_KEY_FILE)]);
  return { disabledCommands: ["AUTH"], cert, key, minVersion: "TLSv1.2" };
}

// An oversized message must be drained before the listener can reply.
async function readMessage(stream: SMTPServerDataStream): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let bytes = 0;
  for await (const chunk of stream) {
    bytes += chunk.length;
    if (bytes <= LIMITS.mailBytes) chunks.push(chunk);
  }
  if (bytes > LIMITS.mailBytes)
    throw new Refusal("too_large", `A mail can be at most ${LIMITS.mailBytes / MEGABYTE} MB`);
  const raw = Buffer.concat(chunks);
  if (hasOversizedLine(raw))
    throw new Refusal("too_large", `A line can be at most ${LIMITS.mailTextBytes / MEGABYTE} MB`);
  return raw;
}

/** Takes mail for people's inbound addresses and for no other, so it relays nothing. */
export async function openSmtpListener(
  { settings, logger }: Surroundings,
  mailIn: MailInUsecase,
): Promise<Stop> {
  function toSmtpError(error: unknown): SmtpError {
    if (error instanceof SmtpError) return error;
    if (error instanceof Refusal && error.code === "too_large") return new SmtpError(552, error.message);
    // After a 451 the sender keeps the mail and retries.
    logger.warn({ error }, "inbound mail deferred");
    return new SmtpError(451, "Cannot take mail just now, try again later");
  }

  function replyWhenSettled(task: Promise<unknown>, reply: (error?: Error) => void): void {
    task.then(
      () => reply(),
      (error: unknown) => reply(toSmtpError(error)),
    );
  }

  async function assertRecipientExists(address: string): Promise<void> {
    if (!(await mailIn.findRecipient(address))) throw new SmtpError(550, "No such address here");
  }

  const server = new SMTPServer({
    ...(await loadTlsOptions(settings)),
    name: settings.INBOUND_MAIL_DOMAIN,
    size: LIMITS.mailBytes,
    maxClients: 50,
    maxRecipients: 20,
    closeTimeout: 10_000,
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, reply) => replyWhenSettled(assertRecipientExists(address), reply),
    onData(stream, { envelope: { mailFrom, rcptTo }, remoteAddress, hostNameAppearsAs }, reply) {
      const envelope = {
        ip: remoteAddress,
        helo: hostNameAppearsAs,
        sender: mailFrom ? mailFrom.address : "",
      };
      const recipients = rcptTo.map(({ address }) => address);
      replyWhenSettled(
        readMessage(stream).then((raw) => mailIn.receiveMail(raw, envelope, recipients)),
        reply,
      );
    },
  });
  server.on("error", (error) => logger.debug({ error }, "inbound connection failed"));
  await once(
    server.listen(settings.INBOUND_SMTP_PORT, settings.INBOUND_SMTP_HOST ?? settings.HOST),
    "listening",
  );
  return () => new Promise((done) => server.close(() => done()));
}
