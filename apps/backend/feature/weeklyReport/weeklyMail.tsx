/** @jsxImportSource hono/jsx */
import type { Shortlist, WeeklyReport } from "@quarterbeat/contract/weeklyReport";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { formatWeek } from "@quarterbeat/i18n/format";
import { mapShown } from "@quarterbeat/report/entries";
import { toHtml } from "@quarterbeat/report/html";
import type { Line, Outline, Section } from "@quarterbeat/report/outline";
import { outlineReport } from "@quarterbeat/report/outlineReport";
import { truncate } from "es-toolkit/compat";
import { raw } from "hono/html";

import { composeToFit } from "../../infra/mail/fit";
import { ButtonLink, Note } from "../../infra/mail/layout";
import type { LinkTo } from "../../infra/mail/links";
import type { MailContent } from "../../infra/mail/mailer";

/** The row limit of each list at a size of 100%. */
const MAX_ROWS: Record<Section["id"] | "items", number> = {
  problems: 15,
  objectives: 10,
  kpis: 8,
  teams: 12,
  people: 90,
  items: 6,
  upvotes: 8,
  missing: 40,
};
const MAX_LINE_LENGTH = 200;
const FULL_SIZE_PERCENT = 100;

function truncateText(text = ""): string {
  return truncate(text, { length: MAX_LINE_LENGTH, omission: "…" });
}

function truncateList<Row extends Line>(list: Shortlist<Row>, maxRows: number): Shortlist<Row> {
  const shown = list.shown
    .slice(0, maxRows)
    .map((row) => ({ ...row, text: truncateText(row.text), note: truncateText(row.note) }));
  return { ...list, shown };
}

function truncateOutline(outline: Outline, sizePercent: number): Outline {
  const getLimit = (list: keyof typeof MAX_ROWS): number =>
    Math.ceil((MAX_ROWS[list] * sizePercent) / FULL_SIZE_PERCENT);
  const sections = outline.sections.map((section) => ({
    ...section,
    entries: mapShown(truncateList(section.entries, getLimit(section.id)), (entry) => ({
      ...entry,
      lists: entry.lists?.map((list) => ({ ...list, lines: truncateList(list.lines, getLimit("items")) })),
    })),
  }));
  return { ...outline, sections };
}

export function weeklyMail(
  company: string,
  week: WeekStart,
  reports: WeeklyReport[],
  linkTo: LinkTo,
): MailContent {
  const outlines = reports
    .map(outlineReport)
    .filter(({ sections }, index) => index === 0 || sections.length > 0);
  const subject = t("weeklyReport.mail.subject", { company, week: formatWeek(week) });
  return composeToFit(subject, FULL_SIZE_PERCENT, (sizePercent) =>
    outlines.map((outline, index) => (
      <div style={index > 0 ? "margin-top:40px" : undefined}>
        <div style="margin-bottom:24px">
          {raw(toHtml(truncateOutline(outline, sizePercent), { medium: "mail", linkTo }))}
          {outline.sections.length === 0 && <Note>{t("weeklyReport.empty.body")}</Note>}
        </div>
        <ButtonLink href={linkTo(...outline.to)}>{t("weeklyReport.mail.open")}</ButtonLink>
      </div>
    )),
  );
}
