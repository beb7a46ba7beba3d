import type { DirectoryFilter } from "@quarterbeat/contract/directory";
import { optionalText, type Person } from "@quarterbeat/contract/fields";
import type { AccountMatch, TrackerAccount } from "@quarterbeat/contract/integration";
import type { Page } from "@quarterbeat/contract/page";
import type { CompanyId, IntegrationId, UserId } from "@quarterbeat/domain/ids";
import { LIMITS } from "@quarterbeat/domain/limits";
import type { Assignee } from "@quarterbeat/domain/tracker/issue";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { trackerAccounts as accounts, trackerIssues } from "@quarterbeat/drizzle/integrationSchema";
import { members } from "@quarterbeat/drizzle/organisationSchema";
import { and, eq, isNull, not, sql } from "drizzle-orm";
import { z } from "zod";

import type { Database } from "../../infra/database/database";
import { PAGE_SIZE, readCursor, toPage } from "../../lib/paging";
import { isActiveWriter } from "../../query/isActiveWriter";
import { personColumns } from "../../query/personColumns";
import { whereContains } from "../../query/whereContains";
import type { StoredIntegration } from "./integrationRepository";

type AccountRow = Omit<TrackerAccount, "suggestion"> & { isDecided: boolean };

const cursorSchema = z.object({ id: optionalText(LIMITS.name), name: optionalText(LIMITS.name) });
const byName = sql`lower(${accounts.name}), ${accounts.id}`;

export function makeAccountRepository(db: Database) {
  const writersOf = (companyId: CompanyId) =>
    db
      .select({ id: users.id, name: users.name, email: users.email })
      .from(members)
      .innerJoin(users, eq(users.id, members.userId))
      .where(and(eq(members.companyId, companyId), isActiveWriter));

  return {
    /** Those who can be given issues. */
    listWriters: (companyId: CompanyId): Promise<(Person & { email: string | null })[]> =>
      writersOf(companyId),

    async list(id: IntegrationId, { q, cursor }: DirectoryFilter): Promise<Page<AccountRow>> {
      const last = readCursor(cursor, cursorSchema);
      const rows = await db
        .select({
          id: accounts.id,
          name: accounts.name,
          email: accounts.email,
          isDecided: accounts.isDecided,
          person: personColumns,
          openIssues: sql<number>`coalesce(assigned.count, 0)::int`,
        })
        .from(accounts)
        .leftJoin(users, eq(users.id, accounts.userId))
        .leftJoin(
          sql`(select account_id, count(*) from ${trackerIssues} issue, unnest(issue.assignee_ids) account_id
            where issue.integration_id = ${id} and issue.state = 'open' group by account_id) assigned`,
          sql`assigned.account_id = ${accounts.id}`,
        )
        .where(
          and(
            eq(accounts.integrationId, id),
            whereContains(q, accounts.name),
            last && sql`(${byName}) > (lower(${last.name}), ${last.id})`,
          ),
        )
        .orderBy(byName)
        .limit(PAGE_SIZE + 1);
      return toPage(rows, (row) => ({ id: row.id, name: row.name }));
    },

    async save(integrationId: IntegrationId, assignees: Assignee[]): Promise<void> {
      if (assignees.length === 0) return;
      await db
        .insert(accounts)
        .values(assignees.map((assignee) => ({ ...assignee, integrationId })))
        .onConflictDoUpdate({
          target: [accounts.integrationId, accounts.id],
          set: { name: sql`excluded.name`, email: sql`excluded.email` },
          setWhere: sql`(${accounts.name}, ${accounts.email}) is distinct from (excluded.name, excluded.email)`,
        });
    },

    /** Gives the ids of the accounts that it matched. */
    async matchByAddress({ id, companyId }: StoredIntegration): Promise<string[]> {
      const writer = writersOf(companyId).as("writer");
      const matched = await db
        .update(accounts)
        .set({ userId: sql`${writer.id}` })
        .from(writer)
        .where(
          and(
            eq(accounts.integrationId, id),
            isNull(accounts.userId),
            not(accounts.isDecided),
            eq(accounts.email, writer.email),
          ),
        )
        .returning({ id: accounts.id });
      return matched.map((account) => account.id);
    },

    /** False if there is no such account. */
    async decide(id: IntegrationId, { accountId, userId }: AccountMatch): Promise<boolean> {
      const { rowCount } = await db
        .update(accounts)
        .set({ userId, isDecided: true })
        .where(and(eq(accounts.integrationId, id), eq(accounts.id, accountId)));
      return rowCount === 1;
    },

    /** Gives the ids of the accounts that the person had. */
    async release(id: IntegrationId, userId: UserId): Promise<string[]> {
      const released = await db
        .update(accounts)
        .set({ userId: null, isDecided: false })
        .where(and(eq(accounts.integrationId, id), eq(accounts.userId, userId)))
        .returning({ id: accounts.id });
      return released.map((account) => account.id);
    },

    async removeAll(id: IntegrationId): Promise<void> {
      await db.delete(accounts).where(eq(accounts.integrationId, id));
    },
  };
}
