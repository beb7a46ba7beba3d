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

/** How many entries each list gets while there is room for all. */
const MOST: Record<Section["id"] | "items", number> = {
  problems: 15,
  objectives: 10,
  kpis: 8,
  teams: 12,
  people: 90,
  items: 6,
  upvotes: 8,
  missing: 40,
};
const LONGEST_LINE = 200;
const ALL = 100;

function cut<Row extends Line>(list: Shortlist<Row>, most: number): Shortlist<Row> {
  const clip = (words = ""): string => truncate(words, { length: LONGEST_LINE, omission: "…" });
  const shown = list.shown.slice(0, most);
  return mapShown({ ...list, shown }, (row) => ({ ...row, text: clip(row.text), note: clip(row.note) }));
}

function abridge(outline: Outline, percent: number): Outline {
  const most = (list: keyof typeof MOST): number => Math.ceil((MOST[list] * percent) / ALL);
  const sections = outline.sections.map((section) => ({
    ...section,
    entries: mapShown(cut(section.entries, most(section.id)), (entry) => ({
      ...entry,
      lists: entry.lists?.map((list) => ({ ...list, lines: cut(list.lines, most("items")) })),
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
    .filter(({ sections }, place) => place === 0 || sections.length > 0);
  const subject = t("weeklyReport.mail.subject", { company, week: formatWeek(week) });
  return composeToFit(subject, ALL, (percent) =>
    outlines.map((outline, place) => (
      <div style={place > 0 ? "margin-top:40px" : undefined}>
        <div style="margin-bottom:24px">
          {raw(toHtml(abridge(outline, percent), linkTo))}
          {outline.sections.length === 0 && <Note>{t("weeklyReport.empty.body")}</Note>}
        </div>
        <ButtonLink href={linkTo(...outline.to)}>{t("weeklyReport.mail.open")}</ButtonLink>
      </div>
    )),
  );
}
