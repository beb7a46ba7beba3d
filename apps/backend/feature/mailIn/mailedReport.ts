import type { Category } from "@quarterbeat/contract/week";
import { itemIdSchema, newId, type TeamId } from "@quarterbeat/domain/ids";
import {
  beginLife,
  finish,
  isDropped,
  isOutstanding,
  sectionOf,
  showsIn,
} from "@quarterbeat/domain/item/item";
import { LIMITS } from "@quarterbeat/domain/limits";
import type { Heading } from "@quarterbeat/domain/mail/headings";
import { type MailedLine, readReport, toComparisonKey } from "@quarterbeat/domain/mail/readReport";
import type { Receipt, SkippedLine } from "@quarterbeat/domain/mail/receipt";
import { addWeeks, isWeekLocked, type WeekStart, weekAt } from "@quarterbeat/domain/time/week";
import { t } from "@quarterbeat/i18n";

import type { Actor } from "../../access/actor";
import { placeIn } from "../../access/audience";
import { writingTeamIds } from "../../access/reportForm";
import type { Dependencies } from "../../dependencies";
import type { StoredItem } from "../item/itemRepository";
import { type ItemDraft, makeItemWriter } from "../item/itemWriter";
import { makeSubmitUsecase } from "../week/submitUsecase";
import { makeWeekRepository } from "../week/weekRepository";
import { makeMailInRepository } from "./mailInRepository";
import type { InboundMail } from "./parseMail";

type Section = { title: string; category: Category; week: WeekStart };
type Line = MailedLine<Section>;
type ClassifiedLines = { newLines: Line[]; finishedPlans: StoredItem[]; skipped: SkippedLine[] };

function toHeadings(names: string[], section: Section): Heading<Section>[] {
  return names.map((name) => ({ name, section }));
}

function listAliases(section: Section): Heading<Section>[] {
  const { category, week } = section;
  if (category.kind === "custom") return [];
  const aliases = toHeadings(t(`mailIn.headings.${category.kind}`).split("|"), section);
  if (category.kind !== "plans") return aliases;
  const nextWeek = { title: t("mailIn.nextWeek"), category, week: addWeeks(week, 1) };
  return [...aliases, ...toHeadings(t("mailIn.headings.nextWeek").split("|"), nextWeek)];
}

/** Category names come first, so a custom "Blockers" category takes precedence over the alias of Problems. */
function listHeadings(categories: Category[], week: WeekStart): Heading<Section>[] {
  const sections = categories.map((category) => ({ title: category.name, category, week }));
  return [...sections.map((section) => ({ name: section.title, section })), ...sections.flatMap(listAliases)];
}

function isListedIn({ category, week }: Section, item: StoredItem): boolean {
  if (!showsIn(item, week) || isDropped(item)) return false;
  return category.kind === "custom" ? item.categoryId === category.id : sectionOf(item) === category.kind;
}

/** Separates new lines from those that finish an open plan and those that `items` already has. */
function classifyLines(lines: Line[], items: StoredItem[]): ClassifiedLines {
  const result: ClassifiedLines = { newLines: [], finishedPlans: [], skipped: [] };
  const itemKeys = items.map((item) => toComparisonKey(item.text));
  const seenKeys = new Set<string>();
  for (const line of lines) {
    const { text, section } = line;
    if ([...text].length > LIMITS.itemText) {
      result.skipped.push({ text, reason: "tooLong" });
      continue;
    }
    const textKey = toComparisonKey(text);
    const matchingItems = items.filter((_, index) => itemKeys[index] === textKey);
    const plan = matchingItems.find(
      (item) => item.kind === "plans" && isOutstanding(item) && showsIn(item, section.week),
    );
    const lineKey = section.week + section.category.id + textKey;
    const isRepeated = seenKeys.has(lineKey);
    if (!isRepeated && plan && section.category.kind === "progress") result.finishedPlans.push(plan);
    else if (isRepeated || matchingItems.some((item) => isListedIn(section, item)))
      result.skipped.push({ text, reason: "alreadyThere" });
    else result.newLines.push(line);
    seenKeys.add(lineKey);
  }
  return result;
}

function toDraft(author: Actor, homeTeamId: TeamId, { text, section: { category, week } }: Line): ItemDraft {
  return {
    id: newId(itemIdSchema),
    companyId: author.companyId,
    userId: author.userId,
    categoryId: category.id,
    text,
    source: "email",
    ...placeIn(author, category.teamId ?? homeTeamId),
    ...beginLife(category.kind, week),
  };
}

export function makeMailedReport(dependencies: Dependencies) {
  const { db, clock } = dependencies;
  const mailIn = makeMailInRepository(db);
  const weeks = makeWeekRepository(db);
  const writer = makeItemWriter(dependencies);
  const { submit } = makeSubmitUsecase(dependencies);

  return {
    /** Writes a mail into one of its author's weeks. Call it in a transaction. */
    async write(author: Actor, week: WeekStart, body: InboundMail["body"]): Promise<Receipt> {
      const teamIds = writingTeamIds(author);
      const homeTeamId = teamIds.find((id) => id === author.homeTeamId);
      if (!homeTeamId) return { refusal: "noTeam" };
      if (isWeekLocked(week, weekAt(clock.now(), author.timezone))) return { refusal: "weekLocked" };

      const categories = await weeks.listCategories(author.companyId, teamIds, []);
      const { sections, lines, ignored } = readReport(body, listHeadings(categories, week), author.name);
      if (sections.length === 0) return { refusal: body.isTruncated ? "unreadable" : "nothingFound" };
      if (lines.length > LIMITS.mailItems) return { refusal: "tooManyItems" };

      const { newLines, finishedPlans, skipped } = classifyLines(lines, await mailIn.lockItems(author, week));
      // The Feed attributes a batch of changes to imported items to a sync, so each plan is its own change.
      for (const plan of finishedPlans) await writer.change(plan, finish(plan, week));
      await writer.add(newLines.map((line) => toDraft(author, homeTeamId, line)));
      const isSubmitted = sections.some(({ category }) => category.kind === "progress");
      if (isSubmitted) await submit(author, week);

      return {
        added: newLines.map(({ section, text }) => ({ heading: section.title, text })),
        finished: finishedPlans.map(({ text }) => text),
        skipped: [...skipped, ...ignored],
        isSubmitted,
        isTruncated: body.isTruncated,
      };
    },
  };
}
