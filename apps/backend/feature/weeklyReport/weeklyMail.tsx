/** @jsxImportSource hono/jsx */
import type { Shortlist, WeeklyReport } from "@quarterbeat/contract/weeklyReport";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";
import { formatWeek } from "@quarterbeat/i18n/format";
import { mapShown } from "@quarterbeat/report/entries";
import { toHtml } from "@quarterbeat/report/html";
import type { Line, Outline, Section } from "@quarterbeat/report/outline";
import { outlineReport } from "@quarterbeat/report/outlineReport";
import { memoize } from "es-toolkit";
import { raw } from "hono/html";
import { LRUCache } from "lru-cache";

import type { Actor } from "../../access/actor";
import { shrinkToFit } from "../../infra/mail/fit";
import {
  ButtonLink,
  composeFromBlocks,
  estimateBlock,
  type MailBlock,
  Note,
  toBlock,
} from "../../infra/mail/layout";
import { type LinkTo, linksInto } from "../../infra/mail/links";
import type { MailContent } from "../../infra/mail/mailer";
import { truncateText } from "../../lib/truncateText";
import type { Settings } from "../../settings";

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

function truncateList<Row extends Line>(list: Shortlist<Row>, maxRows: number): Shortlist<Row> {
  const shown = list.shown.slice(0, maxRows).map((row) => ({
    ...row,
    text: truncateText(row.text, MAX_LINE_LENGTH),
    note: truncateText(row.note ?? "", MAX_LINE_LENGTH),
  }));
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

/** An empty report is left out unless it is the first. */
function renderOutline(outline: Outline, isFirst: boolean, linkTo: LinkTo): string {
  const isEmpty = outline.sections.length === 0;
  if (isEmpty && !isFirst) return "";
  return String(
    <div style={isFirst ? undefined : "margin-top:40px"}>
      <div style="margin-bottom:24px">
        {raw(toHtml(outline, { medium: "mail", linkTo }))}
        {isEmpty && <Note>{t("weeklyReport.empty.body")}</Note>}
      </div>
      <ButtonLink href={linkTo(...outline.to)}>{t("weeklyReport.mail.open")}</ButtonLink>
    </div>,
  );
}

type ReportBlocks = Record<"estimated" | "exact", (sizePercent: number) => MailBlock>;

function makeReportBlocks(report: WeeklyReport, isFirst: boolean, linkTo: LinkTo): ReportBlocks {
  const outline = outlineReport(report);
  const renderHtml = memoize((sizePercent: number) =>
    renderOutline(truncateOutline(outline, sizePercent), isFirst, linkTo),
  );
  return {
    estimated: memoize((sizePercent: number) => estimateBlock(renderHtml(sizePercent))),
    exact: memoize((sizePercent: number) => toBlock(renderHtml(sizePercent))),
  };
}

type RenderWeeklyMail = (reader: Actor, week: WeekStart, reports: WeeklyReport[]) => MailContent;

export function makeRenderWeeklyMail(settings: Settings): RenderWeeklyMail {
  // Keyed by content, so an entry is never stale and reaches only readers who were given the same report.
  const cache = new LRUCache<string, ReportBlocks>({ max: 12 });

  return ({ companyId, companyName }, week, reports) => {
    const subject = t("weeklyReport.mail.subject", { company: companyName, week: formatWeek(week) });
    const reportBlocks = reports.map((report, index) => {
      const key = JSON.stringify([companyId, index, report]);
      const blocks = cache.get(key) ?? makeReportBlocks(report, index === 0, linksInto(companyId, settings));
      cache.set(key, blocks);
      return blocks;
    });

    const estimate = shrinkToFit(FULL_SIZE_PERCENT, (sizePercent) =>
      composeFromBlocks(
        subject,
        reportBlocks.map((blocks) => blocks.estimated(sizePercent)),
      ),
    );
    return shrinkToFit(estimate.amount, (sizePercent) =>
      composeFromBlocks(
        subject,
        reportBlocks.map((blocks) => blocks.exact(sizePercent)),
      ),
    ).mail;
  };
}
