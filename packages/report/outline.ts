import type { Person } from "@quarterbeat/contract/fields";
import type { Destination } from "@quarterbeat/contract/links";
import type { Shortlist } from "@quarterbeat/contract/weeklyReport";
import { t } from "@quarterbeat/i18n";
import type { ScoreChange } from "@quarterbeat/i18n/formatHealth";

export type Tone = "neutral" | "accent" | "good" | "warn" | "bad";

export type Line = { id: string; text: string; note?: string; to: Destination };

export type List = { title: string; tone: Tone; lines: Shortlist<Line> };

export type Entry = Line & {
  person?: Person;
  value?: string;
  chip?: { label: string; tone: Tone };
  bar?: { value: number; pace: number };
  lists?: List[];
};

export type Section = {
  id: "problems" | "objectives" | "kpis" | "teams" | "people" | "upvotes" | "missing";
  title: string;
  entries: Shortlist<Entry>;
  /** Where to find the entries that were left out. */
  rest: Destination;
};

export type Figure = { label: string; value: string; change?: ScoreChange };

/** A weekly report in words. The screen, the mail, the printout and the Markdown only lay it out. */
export type Outline = {
  title: string;
  subtitle: string;
  to: Destination;
  /** Set for a reader who may open the Dashboard. */
  dashboard?: Destination;
  figures: Figure[];
  /** Only those that have something to say. */
  sections: Section[];
};

/** Names what a list leaves out, if anything. */
export function describeRest({ shown, total }: Shortlist<unknown>): string | undefined {
  if (total === null) return t("weeklyReport.andMore");
  return total > shown.length ? t("weeklyReport.andSoManyMore", { count: total - shown.length }) : undefined;
}

/** The parts that there are, with dots between them. */
export function joinNotes(...notes: (string | false | null | undefined)[]): string {
  return notes.filter(Boolean).join(" · ");
}

/** A section of bare names, as one sentence. */
export function listNames({ entries }: Section): string {
  return [entries.shown.map(({ text }) => text).join(", "), describeRest(entries)].join(" ").trim();
}
