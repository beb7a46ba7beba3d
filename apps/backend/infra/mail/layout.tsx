/** @jsxImportSource hono/jsx */
import { t } from "@quarterbeat/i18n";
import { raw } from "hono/html";
import type { Child, FC, PropsWithChildren } from "hono/jsx";
import { compile } from "html-to-text";

import type { MailContent } from "./mailer";

const toText = compile({
  wordwrap: false,
  selectors: [
    { selector: "h1", options: { uppercase: false } },
    { selector: "h2", options: { leadingLineBreaks: 2 } },
    { selector: "ul", options: { itemPrefix: "- ", leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    { selector: ".entry", format: "block", options: { leadingLineBreaks: 2 } },
    { selector: "a.quiet", format: "inline" },
    { selector: "a", options: { hideLinkHrefIfSameAsText: true } },
  ],
});

export const Heading: FC<PropsWithChildren> = ({ children }) => (
  <h1 style="margin:0 0 12px;font-size:22px;line-height:28px;font-weight:800">{children}</h1>
);

export const Subheading: FC<PropsWithChildren> = ({ children }) => (
  <h2 style="margin:24px 0 8px;font-size:16px;font-weight:800">{children}</h2>
);

export const List: FC<PropsWithChildren> = ({ children }) => (
  <ul style="margin:0 0 16px;padding:0 0 0 20px">{children}</ul>
);

/** Someone's own words. */
export const Quote: FC<PropsWithChildren> = ({ children }) => (
  <blockquote style="margin:0 0 16px;padding:12px 16px;border-radius:12px;background:#f7f6f4;white-space:pre-line">
    {children}
  </blockquote>
);

export const TextLink: FC<PropsWithChildren<{ href: string }>> = ({ href, children }) => (
  <a href={href} style="color:#4338ca">
    {children}
  </a>
);

export const Paragraph: FC<PropsWithChildren> = ({ children }) => <p style="margin:0 0 16px">{children}</p>;

export const Note: FC<PropsWithChildren> = ({ children }) => (
  <p style="margin:16px 0 0;font-size:13px;color:#6b645f">{children}</p>
);

export const Code: FC<PropsWithChildren> = ({ children }) => (
  <p style="margin:0;padding:16px;border-radius:12px;background:#eef2ff;color:#4338ca;font-size:24px;font-weight:800;letter-spacing:3px;text-align:center">
    {children}
  </p>
);

export const BUTTON_STYLE =
  "display:inline-block;padding:12px 20px;border-radius:12px;background:#4338ca;color:#ffffff;font-weight:700;text-decoration:none";

export const ButtonLink: FC<PropsWithChildren<{ href: string }>> = ({ href, children }) => (
  <Paragraph>
    <a href={href} style={BUTTON_STYLE}>
      {children}
    </a>
  </Paragraph>
);

/** The page that every mail shares. */
export function inFrame(title: string, body: Child): string {
  const page = (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>{title}</title>
      </head>
      <body style="margin:0;padding:24px 12px;background:#f7f6f4;color:#1c1917;font:15px/22px Nunito,'Segoe UI',Helvetica,Arial,sans-serif">
        <div style="max-width:600px;margin:0 auto;overflow-wrap:anywhere">
          <p style="margin:0 0 12px 4px;font-size:18px;font-weight:800;color:#4338ca">
            {t("common.appName")}
          </p>
          <div style="padding:24px;border:1px solid #e7e5e4;border-radius:16px;background:#ffffff">
            {body}
          </div>
        </div>
      </body>
    </html>
  );
  return `<!doctype html>${page}`;
}

/** Adds one person's way out to a finished mail, so that many can share the work of composing it. */
export function withUnsubscribe({ subject, html, text }: MailContent, unsubscribeUrl: string): MailContent {
  const footer = (
    <p style="margin:16px 4px 0;font-size:13px;text-align:center">
      <a href={unsubscribeUrl} style="color:#6b645f">
        {t("unsubscribe.link")}
      </a>
    </p>
  );
  return {
    subject,
    html: html.replace("</body>", (end) => `${footer}${end}`),
    text: `${text}\n\n${toText(String(footer))}`,
    unsubscribeUrl,
  };
}

/** A mail as HTML and as plain text. */
export function composeMail(subject: string, body: Child, unsubscribeUrl?: string): MailContent {
  const html = inFrame(subject, body);
  const mail = { subject, html, text: toText(html) };
  return unsubscribeUrl ? withUnsubscribe(mail, unsubscribeUrl) : mail;
}

/** A part of a body in both formats. Converting to text is slow, so mails that share a part share its block. */
export type MailBlock = Pick<MailContent, "html" | "text">;

export function toBlock(html: string): MailBlock {
  return { html, text: toText(html) };
}

/** A block whose text is only about the right size, and is far quicker to make. */
export function estimateBlock(html: string): MailBlock {
  return { html, text: html.replace(/<[^>]*>/g, "  ") };
}

export function composeFromBlocks(subject: string, blocks: MailBlock[]): MailContent {
  return {
    subject,
    html: inFrame(
      subject,
      blocks.map(({ html }) => raw(html)),
    ),
    text: [t("common.appName"), ...blocks.map(({ text }) => text)].join("\n\n").trimEnd(),
  };
}
