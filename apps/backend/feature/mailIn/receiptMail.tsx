/** @jsxImportSource hono/jsx */
import { LIMITS } from "@quarterbeat/domain/limits";
import type { Receipt, SkippedLine } from "@quarterbeat/domain/mail/receipt";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { formatWeek } from "@quarterbeat/i18n/format";
import type { Child, FC } from "hono/jsx";

import {
  ButtonLink,
  composeMail,
  Heading,
  List,
  Paragraph,
  Quote,
  Subheading,
} from "../../infra/mail/layout";
import type { MailContent } from "../../infra/mail/mailer";
import { truncateText } from "../../lib/truncateText";

const SKIPPED_SHOWN = 50;
const MAX_EXCERPT_LENGTH = 80;

const Lines: FC<{ title: string; lines: Child[] }> = ({ title, lines }) =>
  lines.length === 0 ? null : (
    <>
      <Subheading>{title}</Subheading>
      <List>
        {lines.map((line) => (
          <li>{line}</li>
        ))}
      </List>
    </>
  );

function renderSkippedLine({ text, reason }: SkippedLine): Child {
  return (
    <>
      {truncateText(text, MAX_EXCERPT_LENGTH)}
      <br />
      <small>{t(`mailIn.receipt.skipped.${reason}`, { max: LIMITS.itemText })}</small>
    </>
  );
}

export function receiptMail(receipt: Receipt, weekStart: WeekStart, link: string): MailContent {
  const week = formatWeek(weekStart);
  const open = <ButtonLink href={link}>{t("mailIn.receipt.open")}</ButtonLink>;

  if ("refusal" in receipt) {
    const title = t("mailIn.receipt.nothingAdded", { week });
    return composeMail(
      title,
      <>
        <Heading>{title}</Heading>
        <Paragraph>{t(`mailIn.receipt.refusals.${receipt.refusal}`, { max: LIMITS.mailItems })}</Paragraph>
        {receipt.refusal === "nothingFound" && (
          <Quote>
            {t("mailIn.example")
              .split("\n")
              .map((line) => [line, <br />])}
          </Quote>
        )}
        {open}
      </>,
    );
  }

  const { added, finished, skipped, isSubmitted, isTruncated } = receipt;
  const count = added.length + finished.length;
  const changes =
    count > 0 ? t("mailIn.receipt.added", { count, week }) : t("mailIn.receipt.nothingAdded", { week });
  const title = isSubmitted ? t("mailIn.receipt.submitted", { week }) : changes;
  const unshown = skipped.length - SKIPPED_SHOWN;
  return composeMail(
    title,
    <>
      <Heading>{title}</Heading>
      {!isSubmitted && <Paragraph>{t("mailIn.receipt.howToSubmit")}</Paragraph>}
      <Lines title={t("mailIn.receipt.finished")} lines={finished} />
      {[...new Set(added.map(({ heading }) => heading))].map((heading) => (
        <Lines
          title={t("mailIn.receipt.addedTo", { heading })}
          lines={added.filter((line) => line.heading === heading).map(({ text }) => text)}
        />
      ))}
      <Lines
        title={t("mailIn.receipt.notAdded")}
        lines={skipped.slice(0, SKIPPED_SHOWN).map(renderSkippedLine)}
      />
      {unshown > 0 && <Paragraph>{t("mailIn.receipt.moreSkipped", { count: unshown })}</Paragraph>}
      {isTruncated && <Paragraph>{t("mailIn.receipt.cut")}</Paragraph>}
      {open}
    </>,
  );
}
