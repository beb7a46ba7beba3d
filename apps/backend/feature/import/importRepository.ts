import type { CompanyId } from "@quarterbeat/domain/ids";
import type { Team } from "@quarterbeat/domain/organisation/teamTree";
import type { Quarter } from "@quarterbeat/domain/time/quarter";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { checkIns, keyResults, objectives } from "@quarterbeat/drizzle/goalSchema";
import { invites, members, teams } from "@quarterbeat/drizzle/organisationSchema";
import { and, eq, inArray, isNotNull, sql } from "drizzle-orm";
import type { PgInsertValue, PgTable } from "drizzle-orm/pg-core";
import { chunk } from "es-toolkit";

import type { Actor } from "../../access/actor";
import { memberColumns } from "../../access/actorRepository";
import type { Database } from "../../infra/database/database";
import { selectOwner } from "../../query/goalOwner";
import { isPendingInvite, type StoredInvite } from "../invite/inviteRepository";
import type { InviteOffer } from "../invite/inviteStanding";
import type { StoredKeyResult } from "../keyResult/keyResultRepository";
import type { NewObjective, StoredObjective } from "../objective/objectiveRepository";

// Drizzle builds a statement synchronously, so this bounds how long an insert holds the event loop.
const INSERT_BATCH_SIZE = 250;

export type PendingInvite = InviteOffer & Pick<StoredInvite, "id" | "name"> & { email: string };

/** `members` includes deactivated ones. `invites` has the latest pending invite of each address. */
export type CompanyPeople = { members: Actor[]; invites: PendingInvite[] };

export type ExistingObjective = Pick<
  StoredObjective,
  "id" | "title" | "level" | "quarter" | "closedAt" | "pendingOwnerEmail" | "goal"
> & { keyResultTitles: string[] };

export type GoalRecords = {
  objectives: NewObjective[];
  keyResults: StoredKeyResult[];
  checkIns: (typeof checkIns.$inferInsert)[];
};

export function makeImportRepository(db: Database) {
  async function insertRows<Table extends PgTable>(
    table: Table,
    rows: PgInsertValue<Table>[],
  ): Promise<void> {
    for (const batch of chunk(rows, INSERT_BATCH_SIZE)) await db.insert(table).values(batch);
  }

  return {
    /** Reads only `actor`'s company, so no result depends on whether an address has an account. */
    async readPeople(actor: Actor): Promise<CompanyPeople> {
      const memberRows = await db
        .select(memberColumns)
        .from(members)
        .innerJoin(users, eq(users.id, members.userId))
        .where(eq(members.companyId, actor.companyId));
      const { id, name, role, teamId, extraSeats, observerTeamIds, email } = invites;
      const inviteRows = await db
        .selectDistinctOn([email], {
          id,
          name,
          role,
          teamId,
          extraSeats,
          observerTeamIds,
          email: sql<string>`${email}`,
        })
        .from(invites)
        .where(and(eq(invites.companyId, actor.companyId), isNotNull(email), isPendingInvite))
        .orderBy(email, sql`${invites.createdAt} desc`);
      return { members: memberRows.map((member) => ({ ...actor, ...member })), invites: inviteRows };
    },

    /** In creation order, which is also the order of an export. */
    listObjectives(companyId: CompanyId, quarters: Quarter[]): Promise<ExistingObjective[]> {
      const { id, title, level, quarter, closedAt, pendingOwnerEmail } = objectives;
      const keyResultTitles = sql<string[]>`array_remove(array_agg(${keyResults.title}), null)`;
      return db
        .select({
          id,
          title,
          level,
          quarter,
          closedAt,
          pendingOwnerEmail,
          keyResultTitles,
          goal: selectOwner(objectives),
        })
        .from(objectives)
        .leftJoin(keyResults, eq(keyResults.objectiveId, id))
        .where(and(eq(objectives.companyId, companyId), inArray(quarter, quarters)))
        .groupBy(id)
        .orderBy(objectives.createdAt, id);
    },

    addTeams(companyId: CompanyId, newTeams: Team[]): Promise<void> {
      return insertRows(
        teams,
        newTeams.map((team) => ({ ...team, companyId })),
      );
    },

    /** `records.objectives` must list parents before their children. */
    async addGoals(records: GoalRecords): Promise<void> {
      await insertRows(objectives, records.objectives);
      await insertRows(keyResults, records.keyResults);
      await insertRows(checkIns, records.checkIns);
    },
  };
}
