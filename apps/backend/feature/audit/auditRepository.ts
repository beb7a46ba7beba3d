import type { AuditEntry, AuditFilter } from "@quarterbeat/contract/audit";
import { type CompanyId, type UserId, uuidSchema } from "@quarterbeat/domain/ids";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { auditEntries } from "@quarterbeat/drizzle/auditSchema";
import { members } from "@quarterbeat/drizzle/organisationSchema";
import { and, desc, eq, lt } from "drizzle-orm";

import { isAnyOf } from "../../infra/database/conditions";
import type { Database } from "../../infra/database/database";
import { PAGE_SIZE, readCursor } from "../../lib/paging";
import { personColumns } from "../../query/personColumns";

export function makeAuditRepository(db: Database) {
  return {
    async add(entry: typeof auditEntries.$inferInsert): Promise<void> {
      await db.insert(auditEntries).values(entry);
    },

    list(companyId: CompanyId, filter: AuditFilter): Promise<AuditEntry[]> {
      const { id, at, area, text } = auditEntries;
      const before = readCursor(filter.cursor, uuidSchema);
      return db
        .select({ id, at, area, text, actor: personColumns })
        .from(auditEntries)
        .innerJoin(users, eq(users.id, auditEntries.actorId))
        .where(
          and(
            eq(auditEntries.companyId, companyId),
            filter.area && eq(area, filter.area),
            before ? lt(id, before) : undefined,
          ),
        )
        .orderBy(desc(id))
        .limit(PAGE_SIZE + 1);
    },

    /** Of this company's people only: a team's name could be made to look like a mention. */
    async namesOf(companyId: CompanyId, userIds: UserId[]): Promise<Map<UserId, string>> {
      const people = await db
        .select(personColumns)
        .from(members)
        .innerJoin(users, eq(users.id, members.userId))
        .where(and(eq(members.companyId, companyId), isAnyOf(members.userId, userIds)));
      return new Map(people.map(({ id, name }) => [id, name]));
    },
  };
}
