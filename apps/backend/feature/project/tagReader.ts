import type { Item } from "@quarterbeat/contract/item";
import type { Page, PageQuery } from "@quarterbeat/contract/page";
import type { TagWork } from "@quarterbeat/contract/tag";
import { addWeeks, weekAt } from "@quarterbeat/domain/time/week";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { teamMembers } from "@quarterbeat/drizzle/organisationSchema";
import { projects } from "@quarterbeat/drizzle/projectSchema";
import { and, desc, inArray, ne, sql } from "drizzle-orm";

import type { Actor } from "../../access/actor";
import { whereVisible } from "../../access/audience";
import { writingTeamIds } from "../../access/reportForm";
import type { Dependencies } from "../../dependencies";
import { isAnyOf } from "../../infra/database/conditions";
import { toSinglePage } from "../../lib/paging";
import { whereGoalVisible } from "../../query/goalOwner";
import { whereShownBetween } from "../../query/itemQuery";
import { makeLinkedItemQuery } from "../../query/linkedItemQuery";
import { loadTagWork, whereTagged } from "./taggedItems";

const RECENT_WEEKS = 8;
const SUGGESTED_OF_A_KIND = 100;

export function makeTagReader(dependencies: Dependencies) {
  const { db, clock } = dependencies;
  const linkedItems = makeLinkedItemQuery(dependencies);

  function listUsedByTeammates(actor: Actor): Promise<{ tag: string }[]> {
    const week = weekAt(clock.now(), actor.timezone);
    const teammates = db
      .select({ id: teamMembers.userId })
      .from(teamMembers)
      .where(isAnyOf(teamMembers.teamId, writingTeamIds(actor)));
    const recent = whereShownBetween(addWeeks(week, -RECENT_WEEKS), addWeeks(week, 1));
    return db
      .select({ tag: sql<string>`unnest(${items.tags})`.as("tag") })
      .from(items)
      .where(and(inArray(items.userId, teammates), recent, whereVisible(actor, items)))
      .groupBy(sql`tag`)
      .orderBy(sql`count(*) desc, tag`)
      .limit(SUGGESTED_OF_A_KIND);
  }

  function listOfProjects(actor: Actor): Promise<{ tag: string }[]> {
    const isNear = sql`(${projects.level} = 'company' or ${projects.leadId} = ${actor.userId}
      or ${isAnyOf(projects.teamId, writingTeamIds(actor))}) is true`;
    return db
      .select({ tag: projects.tag })
      .from(projects)
      .where(and(ne(projects.status, "done"), whereGoalVisible(actor, projects)))
      .orderBy(desc(isNear), desc(projects.createdAt))
      .limit(SUGGESTED_OF_A_KIND);
  }

  return {
    async get(actor: Actor, tag: string): Promise<TagWork> {
      const getWork = await loadTagWork(db, actor, [tag]);
      return getWork(tag);
    },

    listItems(actor: Actor, tag: string, page: PageQuery): Promise<Page<Item>> {
      return linkedItems.list(actor, whereTagged(tag), page);
    },

    /** The tags that the actor is likely to type, likeliest first. The app keeps them, and matches offline. */
    async suggest(actor: Actor): Promise<Page<string>> {
      const found = [...(await listUsedByTeammates(actor)), ...(await listOfProjects(actor))];
      return toSinglePage([...new Set(found.map(({ tag }) => tag))]);
    },
  };
}

export type TagReader = ReturnType<typeof makeTagReader>;
