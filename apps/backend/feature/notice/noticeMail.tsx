/** @jsxImportSource hono/jsx */
import type { Notice } from "@quarterbeat/contract/notice";
import { describeSubject, headlineOf } from "@quarterbeat/contract/noticeWording";
import { t } from "@quarterbeat/i18n";

import { ButtonLink, composeMail, Heading, Note, Paragraph, Quote } from "../../infra/mail/layout";
import type { MailContent } from "../../infra/mail/mailer";

function invitationTo({ kind, ownerId }: Notice): string {
  if (kind === "question") return t("inbox.mail.answer");
  return t(ownerId ? "inbox.mail.reply" : "inbox.mail.open");
}

export function noticeMail(
  notice: Notice,
  { link, unsubscribeUrl }: Record<"link" | "unsubscribeUrl", string>,
): MailContent {
  const headline = headlineOf(notice);
  const subject = describeSubject(notice);
  return composeMail(
    headline,
    <>
      <Heading>{headline}</Heading>
      {subject && <Paragraph>{notice.itemId ? t("inbox.about", { subject }) : subject}</Paragraph>}
      {notice.text && <Quote>{notice.text}</Quote>}
      {notice.threadId && <Paragraph>{t("inbox.mail.private")}</Paragraph>}
      <ButtonLink href={link}>{invitationTo(notice)}</ButtonLink>
      <Note>{t("inbox.mail.noReply")}</Note>
    </>,
    unsubscribeUrl,
  );
}
