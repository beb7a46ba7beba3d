import type { DirectoryFilter } from "@quarterbeat/contract/directory";
import type { Person } from "@quarterbeat/contract/fields";
import type { Page } from "@quarterbeat/contract/page";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { members, teamMembers } from "@quarterbeat/drizzle/organisationSchema";
import { and, eq, inArray, isNull } from "drizzle-orm";

import type { Actor } from "../access/actor";
import { whereTeamVisible } from "../access/audience";
import type { Database } from "../infra/database/database";
import { PAGE_SIZE, toPage } from "../lib/paging";
import { byName, whereAfterName } from "./byName";
import { personColumns } from "./personColumns";
import { whereNameMatches } from "./wordMatch";

export function makeDirectoryQuery(db: Database) {
  return {
    async list(actor: Actor, { q, cursor }: DirectoryFilter): Promise<Page<Person>> {
      const inVisibleTeams = db
        .select({ id: teamMembers.userId })
        .from(teamMembers)
        .where(and(eq(teamMembers.companyId, actor.companyId), whereTeamVisible(actor, teamMembers.teamId)));
      const people = await db
        .select(personColumns)
        .from(members)
        .innerJoin(users, eq(users.id, members.userId))
        .where(
          and(
            eq(members.companyId, actor.companyId),
            isNull(members.deactivatedAt),
            inArray(members.userId, inVisibleTeams),
            q ? whereNameMatches(users.name, q) : undefined,
            whereAfterName(cursor),
          ),
        )
        .orderBy(byName)
        .limit(PAGE_SIZE + 1);
      return toPage(people, (person) => person);
    },
  };
}

export type DirectoryQuery = ReturnType<typeof makeDirectoryQuery>;
