import { createTransport } from "nodemailer";

export type MailContent = { subject: string; html: string; text: string };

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

// A refused login is a 5xx too, but it is about our settings, and the mail should wait for the fix.
function isLastingRefusal(error: unknown): error is Error {
  if (!(error instanceof Error) || ("code" in error && error.code === "EAUTH")) return false;
  return "responseCode" in error && Number(error.responseCode) >= 500;
}

export function makeSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({ url, pool: true });
  return {
    async send(mail) {
      try {
        await transport.sendMail({
          ...mail,
          from,
          headers: { "Auto-Submitted": "auto-generated", ...mail.headers },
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
