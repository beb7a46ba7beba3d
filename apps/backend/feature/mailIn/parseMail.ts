import type { MailBody } from "@quarterbeat/domain/mail/readReport";
import { type ParsedMail, simpleParser } from "mailparser";

import { hashToken } from "../../infra/secrets";
import { htmlText } from "./htmlText";
import { streamOf, withoutBulk } from "./rawMail";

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

/** Far more than the longest report that could be accepted, and few enough to read without a pause. */
const MOST_LINES = 5000;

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
function bodyOf(mail: ParsedMail, cutTypes: string[]): InboundMail["body"] {
  const html = { ...htmlText(mail.html || ""), type: "text/html" };
  const part = html.text.trim() || !mail.text ? html : { text: mail.text, isCut: false, type: "text/plain" };
  const lines = part.text.split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/, MOST_LINES);
  return {
    lines,
    isWrapped: part !== html,
    isCut: part.isCut || cutTypes.includes(part.type) || lines.length === MOST_LINES,
  };
}

/** Rejects a message whose MIME structure is beyond reading. */
export async function parseMail(raw: Buffer): Promise<InboundMail> {
  const { slim, cutTypes } = await withoutBulk(raw);
  const mail = await simpleParser(streamOf(slim), {
    skipHtmlToText: true,
    skipTextToHtml: true,
    keepCidLinks: true,
    ignoreEmbedded: true,
    checksumAlgo: false,
  });
  const senders = headerValues(mail, "from").length === 1 ? (mail.from?.value ?? []) : [];
  const body = bodyOf(mail, cutTypes);
  return {
    from: senders.length === 1 ? senders[0]?.address?.toLowerCase() : undefined,
    isAutomatic: isAutomatic(mail),
    fingerprint: hashToken(
      mail.messageId ?? JSON.stringify([headerValues(mail, "date"), mail.subject, body.lines]),
    ),
    references: [mail.references ?? [], mail.inReplyTo ?? []].flat(),
    body,
  };
}
