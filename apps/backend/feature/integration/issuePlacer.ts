import { type CategoryId, itemIdSchema, newId, type TeamId } from "@quarterbeat/domain/ids";
import type { CategoryKind } from "@quarterbeat/domain/item/item";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { type WeekStart, weekAt } from "@quarterbeat/domain/time/week";
import {
  followIssue,
  type Imported,
  type IssueNow,
  lifeForIssue,
  toImported,
} from "@quarterbeat/domain/tracker/followIssue";
import { compact, isEqual, uniq } from "es-toolkit";

import { abilitiesOf } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { placeIn } from "../../access/audience";
import type { Dependencies } from "../../dependencies";
import { orNotFound } from "../../error";
import type { StoredItem } from "../item/itemRepository";
import { type ItemDraft, makeItemWriter } from "../item/itemWriter";
import { makeWeekRepository } from "../week/weekRepository";
import { firstWeekOf, type StoredIntegration } from "./integrationRepository";
import { makeIssueRepository, type WaitingIssue } from "./issueRepository";

const BATCH_SIZE = 200;

type BatchContext = {
  integration: StoredIntegration;
  now: Instant;
  people: Map<string | null | undefined, Actor>;
  getCategoryId(kind: CategoryKind): CategoryId;
  isTeamPrivate(teamId: TeamId): boolean;
};

type PlannedChange = {
  ref: string;
  imported: Imported | null;
  edit?: { before: StoredItem; after: StoredItem };
  draft?: ItemDraft;
};

function describeIssue(
  issue: WaitingIssue,
  item: StoredItem | undefined,
  { integration, now, people }: BatchContext,
): IssueNow & { currentWeek: WeekStart } {
  const assignee = people.get(issue.assigneeId);
  const person = issue.state === "gone" ? undefined : (assignee ?? people.get(integration.fallbackUserId));
  const timezone = (person ?? people.get(item?.userId))?.timezone ?? "UTC";
  const teamId = issue.tiedTeamId ?? person?.homeTeamId;
  return {
    ...issue,
    // An open issue that is now to be skipped leaves the report like one that has vanished.
    state: issue.state === "open" && !person ? "gone" : issue.state,
    holder:
      person && teamId
        ? { userId: person.userId, unassigned: !assignee, ...placeIn(person, teamId) }
        : undefined,
    closedIn: weekAt(issue.closedAt && issue.closedAt < now ? issue.closedAt : now, timezone),
    currentWeek: weekAt(now, timezone),
  };
}

function planItemChange(
  waiting: WaitingIssue,
  before: StoredItem | undefined,
  context: BatchContext,
): PlannedChange {
  const { externalRef: ref, companyId } = waiting;
  if (before?.deletedAt) return { ref, imported: waiting.imported };
  const { currentWeek, ...issue } = describeIssue(waiting, before, context);
  const link = { externalKey: waiting.key, externalUrl: waiting.url };
  const change: PlannedChange = { ref, imported: null };

  if (before) {
    const { item, imported, isRetired } = followIssue(before, issue, waiting.imported, currentWeek);
    const categoryId = item.kind === before.kind ? item.categoryId : context.getCategoryId(item.kind);
    const writtenInPrivate =
      item.writtenInPrivate || (item.text !== before.text && context.isTeamPrivate(item.teamId));
    const after = { ...item, ...link, categoryId, writtenInPrivate, externalRef: isRetired ? null : ref };
    if (!isEqual(before, after)) change.edit = { before, after };
    if (!isRetired) return { ...change, imported };
  }

  const life = lifeForIssue(issue, firstWeekOf(context.integration), currentWeek);
  if (!life || !issue.holder) return change;
  const draft: ItemDraft = {
    ...life,
    ...link,
    ...issue.holder,
    id: newId(itemIdSchema),
    companyId,
    categoryId: context.getCategoryId(life.kind),
    text: issue.title,
    dueDate: issue.dueDate,
    source: "tracker",
    externalRef: ref,
  };
  return { ...change, draft, imported: toImported(issue) };
}

/** Turns the issues that a sync has read into items. */
export function makeIssuePlacer(dependencies: Dependencies) {
  const { db, actors, clock } = dependencies;
  const issues = makeIssueRepository(db);
  const weeks = makeWeekRepository(db);
  const writer = makeItemWriter(dependencies);

  return {
    /** Call it holding the integration's lock. True if more may be waiting. */
    async placeBatch(integration: StoredIntegration): Promise<boolean> {
      const { companyId, fallbackUserId } = integration;
      const waiting = integration.importing ? await issues.listWaiting(integration.id, BATCH_SIZE) : [];
      if (waiting.length === 0) return false;

      const refs = waiting.map((issue) => issue.externalRef);
      const items = await issues.lockItems(companyId, refs);
      const userIds = [
        fallbackUserId,
        ...waiting.map((issue) => issue.assigneeId),
        ...items.map((item) => item.userId),
      ];
      const writers = (await actors.list(companyId, uniq(compact(userIds)))).filter(
        (person) => abilitiesOf(person).write,
      );
      const categories = await weeks.listCategories(companyId, [], []);
      // Any author supplies the team tree, even if `writers` is empty.
      const author = items[0] && (await actors.find(companyId, items[0].userId));
      const context: BatchContext = {
        integration,
        now: clock.now(),
        people: new Map(writers.map((person) => [person.userId, person])),
        getCategoryId: (kind) => orNotFound(categories.find((category) => category.kind === kind)).id,
        isTeamPrivate: (teamId) => placeIn(orNotFound(author), teamId).writtenInPrivate,
      };

      const itemsByRef = new Map(items.map((item) => [item.externalRef, item]));
      const changes = waiting.map((issue) =>
        planItemChange(issue, itemsByRef.get(issue.externalRef), context),
      );
      // Edits go first, as a retired item frees its reference for the new one.
      await writer.changeAll(changes.flatMap(({ edit }) => edit ?? []));
      await writer.add(changes.flatMap(({ draft }) => draft ?? []));
      await issues.markPlaced(
        companyId,
        changes.map(({ ref, imported }) => ({ ref, imported })),
      );
      return waiting.length === BATCH_SIZE;
    },
  };
}
