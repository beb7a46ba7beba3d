import type { Page } from "@quarterbeat/contract/page";
import type { Hit, SearchFilter } from "@quarterbeat/contract/search";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { keyResults, objectives } from "@quarterbeat/drizzle/goalSchema";
import { kpis } from "@quarterbeat/drizzle/kpiSchema";
import { members } from "@quarterbeat/drizzle/organisationSchema";
import { projects } from "@quarterbeat/drizzle/projectSchema";
import { and, desc, eq, or, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgSelect } from "drizzle-orm/pg-core";

import type { Actor } from "../access/actor";
import { whereVisible } from "../access/audience";
import { isAnyOf } from "../infra/database/conditions";
import type { Database } from "../infra/database/database";
import { mapPage, toPage } from "../lib/paging";
import { whereBeyond } from "./byTime";
import { fewVisibleTeams } from "./fewTeams";
import { describeOwner, type GoalColumns, selectOwner } from "./goalOwner";
import { whereNameMatches } from "./wordMatch";

type Search = [actor: Actor, filter: SearchFilter, size: number];
type Searched = Record<"id" | "text" | "createdAt", PgColumn>;
type Row = { id: string; createdAt: Instant; owner: Parameters<typeof describeOwner>[1] };

function narrowFor(actor: Actor, goal: GoalColumns): SQL | undefined {
  const teamIds = fewVisibleTeams(actor);
  if (!teamIds) return undefined;
  return or(
    sql`${goal.companyId} = ${actor.companyId} and ${goal.level} = 'company'`,
    isAnyOf(goal.teamId, teamIds),
    sql`${goal.userId} = any(array(select ${members.userId} from ${members} where ${isAnyOf(members.homeTeamId, teamIds)}))`,
  );
}

function newestMatches<Query extends PgSelect>(
  query: Query,
  { id, text, createdAt }: Searched,
  goal: GoalColumns,
  [actor, { q, cursor }, size]: Search,
) {
  // Joined once, where `goalPlacement` would look up the owner's team for each of thousands of matches.
  const teamId = sql`coalesce(${goal.teamId}, ${members.homeTeamId})`;
  return query
    .leftJoin(members, and(eq(members.companyId, actor.companyId), eq(members.userId, goal.userId)))
    .where(
      and(
        whereNameMatches(text, q),
        narrowFor(actor, goal),
        whereVisible(actor, { ...goal, teamId }),
        whereBeyond(cursor, "earlier", createdAt, id),
      ),
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(size + 1);
}

function toHits<const Kind, Found extends Row>(kind: Kind, rows: Found[], [actor, , size]: Search) {
  const page = toPage(rows, (row) => [row.createdAt, row.id], size);
  return mapPage(page, ({ owner, ...row }) => ({
    kind,
    ...row,
    ownerName: describeOwner(actor, owner).ownerName,
  }));
}

export function makeGoalSearch(db: Database) {
  return {
    async objective(...search: Search): Promise<Page<Hit>> {
      const { id, title, quarter, createdAt } = objectives;
      const columns = { id, text: title, quarter, createdAt, owner: selectOwner(objectives) };
      const query = db.select(columns).from(objectives).$dynamic();
      return toHits("objective", await newestMatches(query, columns, objectives, search), search);
    },

    async keyResult(...search: Search): Promise<Page<Hit>> {
      const { id, title, objectiveId, quarter, createdAt } = keyResults;
      const columns = { id, text: title, objectiveId, quarter, createdAt, owner: selectOwner(objectives) };
      const query = db
        .select(columns)
        .from(keyResults)
        .innerJoin(objectives, eq(objectives.id, objectiveId))
        .$dynamic();
      return toHits("keyResult", await newestMatches(query, columns, objectives, search), search);
    },

    async kpi(...search: Search): Promise<Page<Hit>> {
      const columns = { id: kpis.id, text: kpis.name, createdAt: kpis.createdAt, owner: selectOwner(kpis) };
      const query = db.select(columns).from(kpis).$dynamic();
      return toHits("kpi", await newestMatches(query, columns, kpis, search), search);
    },

    async project(...search: Search): Promise<Page<Hit>> {
      const { id, name, createdAt } = projects;
      const columns = { id, text: name, createdAt, owner: selectOwner(projects) };
      const query = db.select(columns).from(projects).$dynamic();
      return toHits("project", await newestMatches(query, columns, projects, search), search);
    },
  };
}
