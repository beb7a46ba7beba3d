/** @jsxImportSource hono/jsx */
import { pathTo } from "@quarterbeat/contract/links";
import { LIMITS } from "@quarterbeat/domain/limits";
import { t } from "@quarterbeat/i18n";

import { ButtonLink, Code, composeMail, Heading, Note, Paragraph } from "../../infra/mail/layout";
import type { MailContent } from "../../infra/mail/mailer";

const CODE_WORDS = {
  verify: "auth.mail.verify",
  reset: "auth.mail.reset",
  changeEmail: "account.mail.changeEmail",
} as const;

export function codeMail(purpose: keyof typeof CODE_WORDS, code: string): MailContent {
  return composeMail(
    t(`${CODE_WORDS[purpose]}.subject`, { code }),
    <>
      <Heading>{t(`${CODE_WORDS[purpose]}.title`)}</Heading>
      <Paragraph>{t("auth.mail.enterCode", { minutes: LIMITS.codeMinutes })}</Paragraph>
      <Code>{code}</Code>
      <Note>{t("auth.mail.notYou")}</Note>
    </>,
  );
}

export function alreadyRegisteredMail(publicUrl: string): MailContent {
  return composeMail(
    t("auth.mail.registered.subject"),
    <>
      <Heading>{t("auth.mail.registered.subject")}</Heading>
      <Paragraph>{t("auth.mail.registered.body")}</Paragraph>
      <ButtonLink href={publicUrl + pathTo("SignIn")}>{t("auth.signIn")}</ButtonLink>
      <Note>{t("auth.mail.notYou")}</Note>
    </>,
  );
}

export function addressNoticeMail(notice: "addressTaken" | "addressChanged"): MailContent {
  return composeMail(
    t(`account.mail.${notice}.subject`),
    <>
      <Heading>{t(`account.mail.${notice}.subject`)}</Heading>
      <Paragraph>{t(`account.mail.${notice}.body`)}</Paragraph>
    </>,
  );
}
