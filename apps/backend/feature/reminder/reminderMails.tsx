/** @jsxImportSource hono/jsx */
import type { CalendarDate } from "@quarterbeat/domain/time/calendar";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { formatDate, formatWeek } from "@quarterbeat/i18n/format";
import type { Child, FC } from "hono/jsx";

import { composeToFit } from "../../infra/mail/fit";
import {
  ButtonLink,
  composeMail,
  Heading,
  List,
  Note,
  Paragraph,
  Subheading,
  TextLink,
} from "../../infra/mail/layout";
import type { LinkTo } from "../../infra/mail/links";
import type { MailContent } from "../../infra/mail/mailer";
import { truncateText } from "../../lib/truncateText";
import type { Deadlines } from "./deadlineRepository";

type Reader = { companyName: string; linkTo: LinkTo; canReply: boolean };
type Draft = { done: number; openPlans: { text: string }[] };

const MOST_PLANS = 10;
const MAX_SUBJECT_LENGTH = 90;

const FirstOf: FC<{ lines: Child[]; most: number }> = ({ lines, most }) => (
  <List>
    {lines.slice(0, most).map((line) => (
      <li style="margin:4px 0">{line}</li>
    ))}
    {lines.length > most && <li>{t("reminder.mail.more", { count: lines.length - most })}</li>}
  </List>
);

const wordsOf = ({ text }: { text: string }): string => text || t("item.textRemoved");

export function reportReminderMail(reader: Reader, week: WeekStart, { done, openPlans }: Draft): MailContent {
  const names = { week: formatWeek(week), company: reader.companyName };
  return composeMail(
    t("reminder.mail.report.subject", names),
    <>
      <Heading>{t("reminder.mail.report.title")}</Heading>
      <Paragraph>
        {t("reminder.mail.report.body", names)} {done > 0 && t("reminder.mail.report.done", { count: done })}
      </Paragraph>
      <ButtonLink href={reader.linkTo("MyWeek", { week })}>{t("reminder.mail.report.open")}</ButtonLink>
      {openPlans.length > 0 && (
        <>
          <Subheading>{t("reminder.mail.report.openPlans")}</Subheading>
          <FirstOf lines={openPlans.map(wordsOf)} most={MOST_PLANS} />
        </>
      )}
      {reader.canReply && <Note>{t("reminder.mail.report.reply")}</Note>}
    </>,
  );
}

export function deadlineMail(
  { companyName, linkTo, canReply }: Reader,
  dueDate: CalendarDate,
  { items, projects }: Deadlines,
): MailContent {
  const due = [
    ...projects.map(({ id, name }) => ({
      words: t("reminder.mail.deadline.project", { name }),
      href: linkTo("Project", { id }),
    })),
    ...items.map((item) => ({ words: wordsOf(item), href: linkTo("Item", { id: item.id }) })),
  ];
  const subject = t("reminder.mail.deadline.subject", { count: due.length, first: due[0]?.words });
  const lines = due.map(({ words, href }) => <TextLink href={href}>{words}</TextLink>);
  return composeToFit(truncateText(subject, MAX_SUBJECT_LENGTH), due.length, (most) => (
    <>
      <Heading>{t("reminder.mail.deadline.title")}</Heading>
      <Paragraph>
        {t("reminder.mail.deadline.body", {
          count: due.length,
          company: companyName,
          date: formatDate(dueDate),
        })}
      </Paragraph>
      <FirstOf lines={lines} most={most} />
      <ButtonLink href={linkTo("MyWeek")}>{t("reminder.mail.deadline.open")}</ButtonLink>
      {canReply && <Note>{t("reminder.mail.deadline.reply")}</Note>}
    </>
  ));
}
