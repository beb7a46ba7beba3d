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
import { type MailedLine, readReport, wordingOf } from "@quarterbeat/domain/mail/readReport";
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
type Sorted = { fresh: Line[]; plansDone: StoredItem[]; skipped: SkippedLine[] };

function headingsOf(category: Category, week: WeekStart): Heading<Section>[] {
  const section = { title: category.name, category, week };
  if (category.kind === "custom") return [{ name: category.name, section }];
  const nextWeek = { title: t("mailIn.nextWeek"), category, week: addWeeks(week, 1) };
  const nextWeekNames = category.kind === "plans" ? t("mailIn.nextWeekHeadings").split("|") : [];
  return [
    ...[category.kind, category.name].map((name) => ({ name, section })),
    ...nextWeekNames.map((name) => ({ name, section: nextWeek })),
  ];
}

function isListedIn({ category, week }: Section, item: StoredItem): boolean {
  if (!showsIn(item, week) || isDropped(item)) return false;
  return category.kind === "custom" ? item.categoryId === category.id : sectionOf(item) === category.kind;
}

/** Tells new lines from those that finish an open plan, and from those that the report has already. */
function sortLines(lines: Line[], items: StoredItem[]): Sorted {
  const sorted: Sorted = { fresh: [], plansDone: [], skipped: [] };
  const wordings = items.map((item) => wordingOf(item.text));
  const seen = new Set<string>();
  for (const line of lines) {
    const { text, section } = line;
    if ([...text].length > LIMITS.itemText) {
      sorted.skipped.push({ text, reason: "tooLong" });
      continue;
    }
    const wording = wordingOf(text);
    const namesakes = items.filter((_, index) => wordings[index] === wording);
    const plan = namesakes.find(
      (item) => item.kind === "plans" && isOutstanding(item) && showsIn(item, section.week),
    );
    const key = section.week + section.category.id + wording;
    if (!seen.has(key) && plan && section.category.kind === "progress") sorted.plansDone.push(plan);
    else if (seen.has(key) || namesakes.some((item) => isListedIn(section, item)))
      sorted.skipped.push({ text, reason: "alreadyThere" });
    else sorted.fresh.push(line);
    seen.add(key);
  }
  return sorted;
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
      const headings = categories.flatMap((category) => headingsOf(category, week));
      const { sections, lines, strays } = readReport(body, headings, author.name);
      if (sections.size === 0) return { refusal: body.isCut ? "unreadable" : "nothingFound" };
      if (lines.length > LIMITS.mailItems) return { refusal: "tooManyItems" };

      const { fresh, plansDone, skipped } = sortLines(lines, await mailIn.lockItems(author, week));
      await writer.changeAll(plansDone.map((plan) => ({ before: plan, after: finish(plan, week) })));
      await writer.add(fresh.map((line) => toDraft(author, homeTeamId, line)));
      const isSubmitted = [...sections].some(({ category }) => category.kind === "progress");
      if (isSubmitted) await submit(author, week);

      return {
        added: fresh.map(({ section, text }) => ({ heading: section.title, text })),
        finished: plansDone.map(({ text }) => text),
        skipped: [...skipped, ...strays],
        isSubmitted,
        isCut: body.isCut,
      };
    },
  };
}
