import type { Destination } from "@quarterbeat/contract/links";
import type { Shortlist } from "@quarterbeat/contract/weeklyReport";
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
type LinkTo = (...destination: Destination) => string;

// Mail and paper are always light, and mail clients drop style sheets.
const INK: Record<Tone, string> = {
  neutral: "#6b645f",
  accent: "#4338ca",
  good: "#047857",
  warn: "#b45309",
  bad: "#be123c",
};
const NOTE = `font-size:13px;color:${INK.neutral}`;

function renderFigure({ label, value, change }: Figure): Html {
  const changeHtml = change && html` <b style="font-size:13px;color:${INK[change.tone]}">${change.text}</b>`;
  return html`<div style="display:inline-block;min-width:92px;margin:8px 8px 0 0;padding:8px 12px;border-radius:12px;background:#f7f6f4"><span style="display:block;${NOTE}">${label} </span><b style="font-size:20px;line-height:26px">${value}</b>${changeHtml}</div>`;
}

function list({ title, tone, lines }: List): Html {
  const rest = describeRest(lines);
  const rows = lines.shown.map(
    ({ text, note }) => html`<li>${text}${note && html` <span style="${NOTE}">(${note})</span>`}</li>`,
  );
  return html`<div style="margin-top:6px;font-size:13px;color:${INK[tone]}"><b>${title}</b></div><ul style="margin:0;padding-left:20px;list-style:disc">${rows}${rest && html`<li style="${NOTE}">${rest}</li>`}</ul>`;
}

function bar(share: number, tone: Tone = "accent"): Html {
  return html`<div style="margin-top:6px;border-radius:3px;background:#e9e7e4"><div style="width:${Math.round(share * 100)}%;height:6px;border-radius:3px;background:${INK[tone]}"></div></div>`;
}

/** A report as a piece of HTML that needs no style sheet. With `linkTo`, its entries open the app. */
export function toHtml(outline: Outline, linkTo?: LinkTo): string {
  function link(to: Destination, words: string): Html | string {
    return linkTo
      ? html`<a href="${linkTo(...to)}" class="quiet" style="color:inherit;text-decoration:none">${words}</a>`
      : words;
  }

  function entry({ text, note, to, value, chip, bar: progress, lists }: Entry): Html {
    const parts = [
      html`<b>${link(to, text)}${value && `: ${value}`}</b>`,
      chip && html` <b style="font-size:13px;white-space:nowrap;color:${INK[chip.tone]}">· ${chip.label}</b>`,
      note && html`<div style="${NOTE}">${note}</div>`,
      progress && bar(progress.value, chip?.tone),
      lists?.map(list),
    ];
    return html`<div class="entry" style="padding:10px 0;border-top:1px solid #e9e7e4">${parts}</div>`;
  }

  function entries(all: Shortlist<Entry>, to: Destination): Html {
    const rest = describeRest(all);
    return html`${all.shown.map(entry)}${rest && html`<div style="font-size:13px;color:${INK.accent}">${link(to, rest)}</div>`}`;
  }

  function section(part: Section): Html {
    const body =
      part.id === "missing" ? html`<div>${listNames(part)}</div>` : entries(part.entries, part.rest);
    return html`<h2 style="margin:24px 0 8px;font-size:17px;font-weight:800;color:${INK[part.id === "problems" ? "bad" : "accent"]}">${part.title}</h2>${body}`;
  }

  const { title, subtitle, dashboard, figures, sections } = outline;
  const dashboardLink =
    linkTo &&
    dashboard &&
    html`<div style="margin-top:12px"><a href="${linkTo(...dashboard)}" style="font-weight:700;color:${INK.accent}">${t("weeklyReport.mail.openDashboard")}</a></div>`;
  return String(
    html`<h1 style="margin:0;font-size:22px;line-height:28px;font-weight:800">${title}</h1><div style="${NOTE}">${subtitle}</div>${figures.map(renderFigure)}${dashboardLink}${sections.map(section)}`,
  );
}
