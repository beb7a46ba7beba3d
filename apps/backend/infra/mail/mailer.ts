import { createTransport } from "nodemailer";

export type MailContent = { subject: string; html: string; text: string; unsubscribeUrl?: string };

export type Mail = MailContent & {
  to: { name: string; address: string };
  replyTo?: string;
  messageId?: string;
  inReplyTo?: string;
  references?: string[];
  headers?: Record<string, string>;
};

export type Delivery = { delivered: true } | { delivered: false; reason: string };

export type Mailer = {
  /** Throws when trying again may help. A lasting refusal (5xx) is a result, so that jobs do not retry it. */
  send(mail: Mail): Promise<Delivery>;
  close(): void;
};

// A refused login is a 5xx too, but it is about our settings, and the mail should wait for the fix.
function isLastingRefusal(error: unknown): error is Error {
  if (!(error instanceof Error) || ("code" in error && error.code === "EAUTH")) return false;
  return "responseCode" in error && Number(error.responseCode) >= 500;
}

function oneClickHeaders(unsubscribeUrl: string): Record<string, string> {
  return { "List-Unsubscribe": `<${unsubscribeUrl}>`, "List-Unsubscribe-Post": "List-Unsubscribe=One-Click" };
}

export function makeSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({ url, pool: true });
  return {
    async send({ unsubscribeUrl, ...mail }) {
      try {
        await transport.sendMail({
          ...mail,
          from,
          headers: {
            "Auto-Submitted": "auto-generated",
            ...(unsubscribeUrl && oneClickHeaders(unsubscribeUrl)),
            ...mail.headers,
          },
        });
        return { delivered: true };
      } catch (error) {
        if (isLastingRefusal(error)) return { delivered: false, reason: error.message };
        throw error;
      }
    },
    close: () => transport.close(),
  };
}
