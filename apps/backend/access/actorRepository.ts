import type { CompanyId, UserId } from "@quarterbeat/domain/ids";
import type { TeamSeat } from "@quarterbeat/domain/organisation/standing";
import { buildTeamTree, type TeamTree } from "@quarterbeat/domain/organisation/teamTree";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { companies, members, teamMembers, teams } from "@quarterbeat/drizzle/organisationSchema";
import { and, eq, getTableColumns, isNull, type SQL, sql } from "drizzle-orm";
import { LRUCache } from "lru-cache";

import { isAnyOf } from "../infra/database/conditions";
import type { Database } from "../infra/database/database";
import type { Actor } from "./actor";

type ActorRow = Omit<Actor, "tree"> & { revision: string };

const { companyId: _companyId, ...teamColumns } = getTableColumns(teams);

/** A column for any query on `members`. */
export const seatsOfMember = sql<TeamSeat[]>`(
  select coalesce(json_agg(json_build_object('teamId', seat.team_id, 'role', seat.role)), '[]')
  from ${teamMembers} seat
  where seat.user_id = ${members.userId} and seat.company_id = ${members.companyId})`;

/** The fields of an `Actor` that differ within a company, for a query that joins `members` and `users`. */
export const memberColumns = {
  userId: members.userId,
  name: users.name,
  email: users.email,
  timezone: users.timezone,
  active: sql<boolean>`${members.deactivatedAt} is null`,
  role: members.role,
  homeTeamId: members.homeTeamId,
  observerTeamIds: members.observerTeamIds,
  inboundAlias: members.inboundAlias,
  teams: seatsOfMember,
};

export function makeActorRepository(db: Database) {
  const select = (where: SQL | undefined) =>
    db
      .select({
        ...memberColumns,
        companyId: members.companyId,
        companyName: companies.name,
        quarterStartMonth: companies.quarterStartMonth,
        revision: companies.revision,
      })
      .from(members)
      .innerJoin(users, eq(users.id, members.userId))
      .innerJoin(companies, eq(companies.id, members.companyId))
      .where(where);

  const selectOne = select(
    and(eq(members.companyId, sql.placeholder("companyId")), eq(members.userId, sql.placeholder("userId"))),
  ).prepare("actor");
  const selectActive = (where: SQL | undefined) =>
    select(and(where, isNull(members.deactivatedAt))).orderBy(members.joinedAt);
  const selectMany = selectActive(
    and(
      eq(members.companyId, sql.placeholder("companyId")),
      isAnyOf(members.userId, sql.placeholder("userIds")),
    ),
  ).prepare("actors");

  const trees = new LRUCache<CompanyId, { revision: string; tree: TeamTree }>({ max: 500 });

  async function withTree({ revision, ...row }: ActorRow): Promise<Actor> {
    const cached = trees.get(row.companyId);
    if (cached?.revision === revision) return { ...row, tree: cached.tree };
    const tree = buildTeamTree(
      await db
        .select(teamColumns)
        .from(teams)
        .where(eq(teams.companyId, row.companyId))
        .orderBy(sql`lower(${teams.name})`),
    );
    trees.set(row.companyId, { revision, tree });
    return { ...row, tree };
  }

  async function withTrees(rows: ActorRow[]): Promise<Actor[]> {
    const actors: Actor[] = [];
    for (const row of rows) actors.push(await withTree(row));
    return actors;
  }

  return {
    /** Finds leavers too: check `active` before acting as the person. */
    async find(companyId: CompanyId, userId: UserId): Promise<Actor | undefined> {
      const [row] = await selectOne.execute({ companyId, userId });
      return row && withTree(row);
    },

    /** Those of the people who are active members. */
    async list(companyId: CompanyId, userIds: UserId[]): Promise<Actor[]> {
      return withTrees(await selectMany.execute({ companyId, userIds }));
    },

    /** The person in each company where they are active. */
    async listForUser(userId: UserId): Promise<Actor[]> {
      return withTrees(await selectActive(eq(members.userId, userId)));
    },
  };
}

export type ActorRepository = ReturnType<typeof makeActorRepository>;
