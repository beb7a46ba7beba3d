import { createTransport } from "nodemailer";
import { z } from "zod";

export type MailContent = { subject: string; html: string; text: string; unsubscribeUrl?: string };

export type Mail = MailContent & {
  to: { name: string; address: string };
  replyTo?: string;
  headers?: Record<string, string>;
};

export type Delivery = { delivered: true } | { delivered: false; reason: string };

export type Mailer = {
  /** Throws when trying again may help. A lasting refusal (5xx) is a result, so that jobs do not retry it. */
  send(mail: Mail): Promise<Delivery>;
  close(): void;
};

/** Each message costs SMTP four round trips, so many mails are quick only side by side. */
export const BULK_MAILS_AT_ONCE = 16;
// The spare connections keep a sign-up code from waiting behind a company's weekly mails.
const CONNECTIONS = BULK_MAILS_AT_ONCE + 3;
const TIMEOUT_MS = 30_000;

const refusalSchema = z.object({ code: z.string(), responseCode: z.number(), response: z.string() });

/** What the mail server said about a message. A refused login is about our settings, so it is not that. */
export function refusalIn(error: unknown): z.infer<typeof refusalSchema> | undefined {
  const refusal = refusalSchema.safeParse(error).data;
  return refusal?.code === "EENVELOPE" || refusal?.code === "EMESSAGE" ? refusal : undefined;
}

function oneClickHeaders(unsubscribeUrl: string): Record<string, string> {
  return { "List-Unsubscribe": `<${unsubscribeUrl}>`, "List-Unsubscribe-Post": "List-Unsubscribe=One-Click" };
}

export function makeSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    pool: true,
    maxConnections: CONNECTIONS,
    connectionTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ unsubscribeUrl, ...mail }) {
      try {
        await transport.sendMail({
          ...mail,
          from,
          textEncoding: "quoted-printable",
          headers: {
            "Auto-Submitted": "auto-generated",
            ...(unsubscribeUrl && oneClickHeaders(unsubscribeUrl)),
            ...mail.headers,
          },
        });
        return { delivered: true };
      } catch (error) {
        const refusal = refusalIn(error);
        if (refusal && refusal.responseCode >= 500) return { delivered: false, reason: refusal.response };
        throw error;
      }
    },
    close: () => transport.close(),
  };
}
