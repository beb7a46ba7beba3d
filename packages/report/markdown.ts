import type { Shortlist } from "@quarterbeat/contract/weeklyReport";

import {
  describeRest,
  type Entry,
  joinNotes,
  type List,
  listNames,
  type Outline,
  type Section,
} from "./outline";

/** People's words stay words: they start no heading, list, link or HTML. */
function literal(text: string): string {
  return text
    .replace(/\s+/g, " ")
    .replace(/[\\`*_[\]<>~]|&(?=#?\w+;)/g, "\\$&")
    .replace(/^(?:[-+]|#(?!\w))/, "\\$&")
    .replace(/^(\d+)([.)])(?= |$)/, "$1\\$2");
}

function withNotes({ text, value, chip, note }: Entry): string {
  const notes = joinNotes(chip?.label, note);
  return `${literal(text)}${value ? `: **${literal(value)}**` : ""}${notes ? ` (${literal(notes)})` : ""}`;
}

function bullets(entries: Shortlist<Entry>): string {
  return [...entries.shown.map(withNotes), describeRest(entries)]
    .flatMap((line) => (line ? `- ${line}` : []))
    .join("\n");
}

function listBlocks({ title, lines }: List): string[] {
  return [`**${literal(title)}**`, bullets(lines)];
}

function sectionBlocks(section: Section): (string | undefined)[] {
  const { id, entries } = section;
  if (id === "missing") return [literal(listNames(section))];
  if (id !== "people") return [bullets(entries)];
  const weeks = entries.shown.flatMap((entry) => [
    `### ${withNotes(entry)}`,
    ...(entry.lists ?? []).flatMap(listBlocks),
  ]);
  return [...weeks, describeRest(entries)];
}

export function toMarkdown({ title, subtitle, figures, sections }: Outline): string {
  const blocks = [
    `# ${literal(title)}`,
    subtitle,
    joinNotes(...figures.map(({ label, value }) => `${label}: **${value}**`)),
    ...sections.flatMap((section) => [`## ${section.title}`, ...sectionBlocks(section)]),
  ];
  return `${blocks.filter(Boolean).join("\n\n")}\n`;
}
