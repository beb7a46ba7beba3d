import type { CompanyId, IntegrationId, TeamId, UserId } from "@quarterbeat/domain/ids";
import type { Imported } from "@quarterbeat/domain/tracker/followIssue";
import {
  trackerIssues as issues,
  trackerAccounts,
  trackerProjects,
} from "@quarterbeat/drizzle/integrationSchema";
import { items } from "@quarterbeat/drizzle/itemSchema";
import {
  and,
  arrayOverlaps,
  eq,
  getTableColumns,
  inArray,
  isNull,
  ne,
  notInArray,
  type SQL,
  sql,
} from "drizzle-orm";
import { snakeCase } from "es-toolkit";

import type { Database } from "../../infra/database/database";
import type { StoredItem } from "../item/itemRepository";

export type StoredIssue = typeof issues.$inferSelect;
export type WaitingIssue = StoredIssue & { assigneeId: UserId | null; tiedTeamId: TeamId | null };

/** The person who matches the first of an issue's assignees that matches anyone. */
export const matchedAssignee = sql<UserId | null>`(
  select account.user_id
  from unnest(${issues.assigneeIds}) with ordinality as assignee (id, position)
  join ${trackerAccounts} account on account.integration_id = ${issues.integrationId} and account.id = assignee.id
  where account.user_id is not null
  order by assignee.position limit 1)`;

export const isIssuesProject = and(
  eq(trackerProjects.integrationId, issues.integrationId),
  eq(trackerProjects.key, issues.projectKey),
);

/** What an item depends on. An issue that has only got a comment is not placed again. */
const SHOWN = [
  "integrationId",
  "projectKey",
  "key",
  "url",
  "title",
  "state",
  "dueDate",
  "assigneeIds",
] as const;
const READ = [...SHOWN, "syncId", "closedAt", "changedAt"] as const;
const asRead = (column: string): SQL => sql`excluded.${sql.identifier(snakeCase(column))}`;
const hasChanged = sql`${SHOWN.map((column) => issues[column])} is distinct from ${SHOWN.map(asRead)}`;

export function makeIssueRepository(db: Database) {
  const of = (id: IntegrationId, ...conditions: (SQL | undefined)[]): SQL | undefined =>
    and(eq(issues.integrationId, id), ...conditions);

  async function markGone(where: SQL | undefined): Promise<void> {
    await db
      .update(issues)
      .set({ state: "gone", isWaiting: true })
      .where(and(where, ne(issues.state, "gone")));
  }

  return {
    async save(read: (typeof issues.$inferInsert)[]): Promise<void> {
      if (read.length === 0) return;
      await db
        .insert(issues)
        .values(read)
        .onConflictDoUpdate({
          target: [issues.companyId, issues.externalRef],
          set: {
            ...Object.fromEntries(READ.map((column) => [column, asRead(column)])),
            isWaiting: sql`${issues.isWaiting} or ${hasChanged}`,
          },
        });
    },

    /** A project's open issues that a sync did not come across. */
    listMissed(id: IntegrationId, projectKey: string, syncId: string): Promise<StoredIssue[]> {
      return db
        .select()
        .from(issues)
        .where(
          of(id, eq(issues.projectKey, projectKey), eq(issues.state, "open"), ne(issues.syncId, syncId)),
        );
    },

    markGone({ integrationId, companyId, externalRef }: StoredIssue): Promise<void> {
      return markGone(
        of(integrationId, eq(issues.companyId, companyId), eq(issues.externalRef, externalRef)),
      );
    },

    /** Lets go of the issues in every other project. */
    async keepToProjects(id: IntegrationId, keys: string[]): Promise<void> {
      await db.delete(issues).where(of(id, notInArray(issues.projectKey, keys), isNull(issues.imported)));
      await markGone(of(id, notInArray(issues.projectKey, keys)));
    },

    /** All of an integration's issues, or those of some accounts. */
    async placeAgain(id: IntegrationId, accountIds?: string[]): Promise<void> {
      if (accountIds?.length === 0) return;
      await db
        .update(issues)
        .set({ isWaiting: true })
        .where(of(id, ne(issues.state, "gone"), accountIds && arrayOverlaps(issues.assigneeIds, accountIds)));
    },

    listWaiting(id: IntegrationId, limit: number): Promise<WaitingIssue[]> {
      return db
        .select({
          ...getTableColumns(issues),
          assigneeId: matchedAssignee,
          tiedTeamId: trackerProjects.teamId,
        })
        .from(issues)
        .leftJoin(trackerProjects, isIssuesProject)
        .where(of(id, sql`${issues.isWaiting}`))
        .orderBy(issues.externalRef)
        .limit(limit);
    },

    async markPlaced(
      companyId: CompanyId,
      placed: { ref: string; imported: Imported | null }[],
    ): Promise<void> {
      await db
        .update(issues)
        .set({ isWaiting: false, imported: sql`placed.imported` })
        .from(sql`jsonb_to_recordset(${JSON.stringify(placed)}) as placed (ref text, imported jsonb)`)
        .where(and(eq(issues.companyId, companyId), eq(issues.externalRef, sql`placed.ref`)));
    },

    /** Deleted items too. */
    lockItems(companyId: CompanyId, externalRefs: string[]): Promise<StoredItem[]> {
      return db
        .select()
        .from(items)
        .where(and(eq(items.companyId, companyId), inArray(items.externalRef, externalRefs)))
        .orderBy(items.id)
        .for("no key update");
    },
  };
}
