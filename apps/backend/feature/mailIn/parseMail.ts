import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";

import type { MailBody } from "@quarterbeat/domain/mail/readReport";
import { type ParsedMail, simpleParser } from "mailparser";

import { hashToken } from "../../infra/secrets";
import { htmlText } from "./htmlText";

export type InboundMail = {
  /** In lower case. Undefined unless there is exactly one. */
  from: string | undefined;
  isAutomatic: boolean;
  /** The same for each delivery of one message. */
  fingerprint: string;
  /** The mails that it answers, oldest first. */
  references: string[];
  body: MailBody & { isCut: boolean };
};

const SLICE_BYTES = 64 * 1024;
// Far more than the longest report that could be accepted, and little enough to read without a pause.
const MOST_READ = { html: 1_000_000, text: 300_000, lines: 10_000 };

/** Hands a mail over in slices, and lets other requests run between them. */
export function streamOf(raw: Buffer): Readable {
  async function* slices(): AsyncGenerator<Buffer> {
    for (let start = 0; start < raw.length; start += SLICE_BYTES)
      yield await setImmediate(raw.subarray(start, start + SLICE_BYTES));
  }
  return Readable.from(slices(), { objectMode: false });
}

function headerValues({ headerLines }: ParsedMail, name: string): string[] {
  return headerLines
    .filter(({ key }) => key === name)
    .map(({ line }) => line.slice(line.indexOf(":") + 1).trim());
}

/** Out-of-office replies, bounces and mailing lists, by RFC 3834 and the older habits. */
function isAutomatic(mail: ParsedMail): boolean {
  const has = (name: string, pattern = /^/): boolean =>
    headerValues(mail, name).some((value) => pattern.test(value));
  return (
    has("auto-submitted", /^(?!no\b)/i) ||
    has("precedence", /^(?:bulk|list|junk|auto_reply)/i) ||
    has("content-type", /^multipart\/report/i) ||
    ["list-id", "list-unsubscribe", "x-autoreply", "x-autorespond"].some((name) => has(name))
  );
}

// The HTML part comes first: clients wrap the plain part, and that cannot always be undone.
function bodyOf(mail: ParsedMail): InboundMail["body"] {
  const html = (mail.html || "").replace(/;base64,[\w+/=\r\n]+/g, "");
  const fromHtml = htmlText(html.slice(0, MOST_READ.html));
  const hasHtml = fromHtml.text.trim() !== "" || !mail.text;
  const whole = hasHtml ? fromHtml.text : (mail.text ?? "");
  const text = whole.slice(0, MOST_READ.text).split("\n", MOST_READ.lines).join("\n");
  const isHtmlCut = hasHtml && (fromHtml.isCut || html.length > MOST_READ.html);
  return { text, isWrapped: !hasHtml, isCut: isHtmlCut || text.length < whole.length };
}

/** Rejects a message whose MIME structure is beyond reading. */
export async function parseMail(raw: Buffer): Promise<InboundMail> {
  const mail = await simpleParser(streamOf(raw), {
    skipHtmlToText: true,
    skipTextToHtml: true,
    keepCidLinks: true,
    ignoreEmbedded: true,
    checksumAlgo: false,
  });
  const senders = headerValues(mail, "from").length === 1 ? (mail.from?.value ?? []) : [];
  const body = bodyOf(mail);
  return {
    from: senders.length === 1 ? senders[0]?.address?.toLowerCase() : undefined,
    isAutomatic: isAutomatic(mail),
    fingerprint: hashToken(
      mail.messageId ?? JSON.stringify([headerValues(mail, "date"), mail.subject, body.text]),
    ),
    references: [mail.references ?? [], mail.inReplyTo ?? []].flat(),
    body,
  };
}
