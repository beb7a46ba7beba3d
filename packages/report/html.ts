import type { Destination } from "@quarterbeat/contract/links";
import { t } from "@quarterbeat/i18n";
import { html } from "hono/html";

import {
  describeRest,
  type Entry,
  type Figure,
  type List,
  listNames,
  type Outline,
  type Section,
  type Tone,
} from "./outline";

type Html = ReturnType<typeof html>;

/** A mail links its entries to the app. A printout has no links, and sets people in two columns. */
type Target = { medium: "mail"; linkTo(...destination: Destination): string } | { medium: "print" };

// Mail and paper are always light, and mail clients drop style sheets.
const COLOURS: Record<Tone, string> = {
  neutral: "#6b645f",
  accent: "#4338ca",
  good: "#047857",
  warn: "#b45309",
  bad: "#be123c",
};
const NOTE_STYLE = `font-size:13px;color:${COLOURS.neutral}`;

/** The figure that has a `change` takes a line of its own. The others wrap four or two to a line. */
function renderFigure({ label, value, change }: Figure): Html {
  const labelHtml = html`<span style="display:block;${NOTE_STYLE}">${label} </span>`;
  return change
    ? html`<div style="padding:6px 0">${labelHtml}<b style="font-size:32px;line-height:36px">${value}</b> <b style="color:${COLOURS[change.tone]}">${change.text}</b></div>`
    : html`<div style="display:inline-block;width:25%;min-width:104px;padding:6px 0">${labelHtml}<b style="font-size:20px;line-height:26px">${value}</b></div>`;
}

function renderSummary({ figures, dashboard }: Outline, target: Target): Html | undefined {
  if (figures.length === 0) return undefined;
  const dashboardLink =
    target.medium === "mail" &&
    dashboard &&
    html`<div style="padding:6px 0"><a href="${target.linkTo(...dashboard)}" style="font-weight:700;color:${COLOURS.accent}">${t("weeklyReport.mail.openDashboard")}</a></div>`;
  return html`<div style="margin-top:12px;padding:8px 16px;border-radius:12px;background:#f7f6f4">${figures.map(renderFigure)}${dashboardLink}</div>`;
}

function renderList({ title, tone, lines }: List): Html {
  const overflowText = describeRest(lines);
  const rows = lines.shown.map(
    ({ text, note }) => html`<li>${text}${note && html` <span style="${NOTE_STYLE}">(${note})</span>`}</li>`,
  );
  return html`<div style="margin-top:6px;font-size:13px;color:${COLOURS[tone]}"><b>${title}</b></div><ul style="margin:0;padding-left:20px;list-style:disc">${rows}${overflowText && html`<li style="${NOTE_STYLE}">${overflowText}</li>`}</ul>`;
}

function renderBar(progress: number, tone: Tone = "accent"): Html {
  return html`<div style="margin-top:6px;border-radius:3px;background:#e9e7e4"><div style="width:${Math.round(progress * 100)}%;height:6px;border-radius:3px;background:${COLOURS[tone]}"></div></div>`;
}

function renderLink(destination: Destination, text: string, target: Target): Html | string {
  return target.medium === "mail"
    ? html`<a href="${target.linkTo(...destination)}" class="quiet" style="color:inherit;text-decoration:none">${text}</a>`
    : text;
}

function renderEntry({ text, note, to, value, chip, bar, lists }: Entry, target: Target): Html {
  const parts = [
    html`<b>${renderLink(to, text, target)}${value && `: ${value}`}</b>`,
    chip &&
      html` <b style="font-size:13px;white-space:nowrap;color:${COLOURS[chip.tone]}">· ${chip.label}</b>`,
    note && html`<div style="${NOTE_STYLE}">${note}</div>`,
    bar && renderBar(bar.value, chip?.tone),
    lists?.map(renderList),
  ];
  return html`<div class="entry" style="padding:10px 0;border-top:1px solid #e9e7e4">${parts}</div>`;
}

function renderSectionBody(section: Section, target: Target): Html {
  if (section.id === "missing") return html`<div>${listNames(section)}</div>`;
  const entries = section.entries.shown.map((entry) => renderEntry(entry, target));
  const hasColumns = section.id === "people" && target.medium === "print" && entries.length > 1;
  const overflowText = describeRest(section.entries);
  const overflowLink =
    overflowText &&
    html`<div style="font-size:13px;color:${COLOURS.accent}">${renderLink(section.rest, overflowText, target)}</div>`;
  return html`${hasColumns ? html`<div style="columns:2;column-gap:24px">${entries}</div>` : entries}${overflowLink}`;
}

function renderSection(section: Section, target: Target): Html {
  const colour = COLOURS[section.id === "problems" ? "bad" : "accent"];
  return html`<h2 style="margin:24px 0 8px;font-size:17px;font-weight:800;color:${colour}">${section.title}</h2>${renderSectionBody(section, target)}`;
}

/** An HTML fragment with inline styles only. */
export function toHtml(outline: Outline, target: Target): string {
  const sections = outline.sections.map((section) => renderSection(section, target));
  return String(
    html`<h1 style="margin:0;font-size:22px;line-height:28px;font-weight:800">${outline.title}</h1><div style="${NOTE_STYLE}">${outline.subtitle}</div>${renderSummary(outline, target)}${sections}`,
  );
}
