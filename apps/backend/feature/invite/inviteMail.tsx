/** @jsxImportSource hono/jsx */
import { t } from "@quarterbeat/i18n";

import type { Actor } from "../../access/actor";
import { ButtonLink, Code, composeMail, Heading, Note, Paragraph } from "../../infra/mail/layout";
import type { MailContent } from "../../infra/mail/mailer";

export function inviteMail(inviter: Actor, { code, link }: { code: string; link: string }): MailContent {
  const names = { name: inviter.name, company: inviter.companyName };
  return composeMail(
    t("invite.mail.subject", names),
    <>
      <Heading>{t("invite.mail.title", names)}</Heading>
      <Paragraph>{t("invite.mail.body", names)}</Paragraph>
      <ButtonLink href={link}>{t("invite.mail.accept")}</ButtonLink>
      <Paragraph>{t("invite.mail.orCode")}</Paragraph>
      <Code>{code}</Code>
      <Note>{t("invite.mail.note")}</Note>
    </>,
  );
}
