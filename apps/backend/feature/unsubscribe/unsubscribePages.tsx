/** @jsxImportSource hono/jsx */
import type { NoticeKind } from "@quarterbeat/domain/notice/kinds";
import { t } from "@quarterbeat/i18n";

import { BUTTON_STYLE, ButtonLink, Heading, inFrame, Paragraph } from "../../infra/mail/layout";

export function questionPage(kind: NoticeKind): string {
  return inFrame(
    t("unsubscribe.ask.title"),
    <form method="post">
      <Heading>{t("unsubscribe.ask.title")}</Heading>
      <Paragraph>{t("unsubscribe.ask.body", { mails: t(`unsubscribe.kinds.${kind}`) })}</Paragraph>
      <button type="submit" style={`font:inherit;border:0;cursor:pointer;${BUTTON_STYLE}`}>
        {t("unsubscribe.ask.confirm")}
      </button>
    </form>,
  );
}

/** Without a kind, it says that the link is broken. */
export function outcomePage(settingsUrl: string, kind?: NoticeKind): string {
  const title = t(kind ? "unsubscribe.done.title" : "unsubscribe.broken.title");
  return inFrame(
    title,
    <>
      <Heading>{title}</Heading>
      <Paragraph>
        {kind
          ? t("unsubscribe.done.body", { mails: t(`unsubscribe.kinds.${kind}`) })
          : t("unsubscribe.broken.body")}
      </Paragraph>
      <ButtonLink href={settingsUrl}>{t("unsubscribe.openSettings")}</ButtonLink>
    </>,
  );
}
