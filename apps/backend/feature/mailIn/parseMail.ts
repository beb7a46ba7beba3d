import type { MailBody } from "@quarterbeat/domain/mail/readReport";
import { type ParsedMail, simpleParser } from "mailparser";

import { hashToken } from "../../infra/secrets";
import { convertHtmlToText } from "./htmlText";
import { createChunkedStream, stripAttachments } from "./rawMail";

export type InboundMail = {
  /** In lower case. Undefined unless there is exactly one. */
  from: string | undefined;
  isAutomatic: boolean;
  /** The same for each delivery of one message. */
  fingerprint: string;
  /** The mails that it answers, oldest first. */
  references: string[];
  body: MailBody & { isTruncated: boolean };
};

/** Far above the longest valid report, and low enough to parse synchronously. */
const MAX_LINE_COUNT = 5000;

function getHeaderValues({ headerLines }: ParsedMail, name: string): string[] {
  return headerLines
    .filter(({ key }) => key === name)
    .map(({ line }) => line.slice(line.indexOf(":") + 1).trim());
}

/** Out-of-office replies, bounces and mailing lists, by RFC 3834 and the older habits. */
function isAutomatic(mail: ParsedMail): boolean {
  const has = (name: string, pattern = /^/): boolean =>
    getHeaderValues(mail, name).some((value) => pattern.test(value));
  return (
    has("auto-submitted", /^(?!no\b)/i) ||
    has("precedence", /^(?:bulk|list|junk|auto_reply)/i) ||
    has("content-type", /^multipart\/report/i) ||
    ["list-id", "list-unsubscribe", "x-autoreply", "x-autorespond"].some((name) => has(name))
  );
}

// The HTML part comes first: clients wrap the plain part, and that cannot always be undone.
function extractBody(mail: ParsedMail, truncatedTypes: string[]): InboundMail["body"] {
  const html = { ...convertHtmlToText(mail.html || ""), type: "text/html" };
  const part =
    html.text.trim() || !mail.text ? html : { text: mail.text, isTruncated: false, type: "text/plain" };
  const lines = part.text.split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/, MAX_LINE_COUNT);
  return {
    lines,
    isWrapped: part !== html,
    isTruncated: part.isTruncated || truncatedTypes.includes(part.type) || lines.length === MAX_LINE_COUNT,
  };
}

/** Throws a `too_large` refusal if the MIME structure of `raw` exceeds a limit. */
export async function parseMail(raw: Buffer): Promise<InboundMail> {
  const { stripped, truncatedTypes } = await stripAttachments(raw);
  const mail = await simpleParser(createChunkedStream(stripped), {
    skipHtmlToText: true,
    skipTextToHtml: true,
    keepCidLinks: true,
    ignoreEmbedded: true,
    checksumAlgo: false,
  });
  const senders = getHeaderValues(mail, "from").length === 1 ? (mail.from?.value ?? []) : [];
  const body = extractBody(mail, truncatedTypes);
  return {
    from: senders.length === 1 ? senders[0]?.address?.toLowerCase() : undefined,
    isAutomatic: isAutomatic(mail),
    fingerprint: hashToken(
      mail.messageId ?? JSON.stringify([getHeaderValues(mail, "date"), mail.subject, body.lines]),
    ),
    references: [mail.references ?? [], mail.inReplyTo ?? []].flat(),
    body,
  };
}
