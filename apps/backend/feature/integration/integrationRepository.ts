import type { Integration, ProjectTeam } from "@quarterbeat/contract/integration";
import type { CompanyId, IntegrationId, UserId } from "@quarterbeat/domain/ids";
import type { Instant } from "@quarterbeat/domain/time/instant";
import { addWeeks, type WeekStart } from "@quarterbeat/domain/time/week";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { integrations, trackerIssues, trackerProjects } from "@quarterbeat/drizzle/integrationSchema";
import { members } from "@quarterbeat/drizzle/organisationSchema";
import { and, eq, isNotNull, lte, notInArray, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { personColumns } from "../../query/personColumns";

export type StoredIntegration = typeof integrations.$inferSelect;
export type StoredProject = typeof trackerProjects.$inferSelect;

/** The earliest week that gets resolved issues. */
export function firstWeekOf({ connectedIn, weeksBack }: StoredIntegration): WeekStart {
  return addWeeks(connectedIn, -weeksBack);
}

const ownIssues = sql`from ${trackerIssues} issue where issue.integration_id = ${integrations.id}`;

const viewColumns = {
  id: integrations.id,
  provider: integrations.provider,
  baseUrl: integrations.baseUrl,
  accountEmail: integrations.accountEmail,
  fallback: personColumns,
  weeksBack: integrations.weeksBack,
  importing: integrations.importing,
  issuesRead: integrations.issuesRead,
  lastSyncAt: integrations.lastSyncAt,
  lastError: integrations.lastError,
  needsNewToken: integrations.needsNewToken,
  issueCount: sql<number>`(select count(*)::int ${ownIssues})`,
  issuesWaiting: sql<number>`(select count(*)::int ${ownIssues} and issue.is_waiting)`,
  projectTeams: sql<ProjectTeam[]>`(
    select coalesce(json_agg(json_build_object('key', project.key, 'teamId', project.team_id) order by project.key), '[]')
    from ${trackerProjects} project where project.integration_id = ${integrations.id})`,
};

export function makeIntegrationRepository(db: Database) {
  const byId = (id: IntegrationId) => db.select().from(integrations).where(eq(integrations.id, id));

  return {
    /** Disconnected ones too, and from any company. */
    async find(id: IntegrationId): Promise<StoredIntegration | undefined> {
      const [integration] = await byId(id);
      return integration;
    },

    /** Like `find`. Whatever changes an integration's projects, accounts or issues takes this lock first. */
    async lock(id: IntegrationId): Promise<StoredIntegration | undefined> {
      const [integration] = await byId(id).for("no key update");
      return integration;
    },

    /** A company's connected trackers, or one of them. */
    async listViews(companyId: CompanyId, id?: IntegrationId): Promise<Integration[]> {
      const rows = await db
        .select(viewColumns)
        .from(integrations)
        .leftJoin(users, eq(users.id, integrations.fallbackUserId))
        .where(
          and(
            eq(integrations.companyId, companyId),
            isNotNull(integrations.sealedToken),
            id && eq(integrations.id, id),
          ),
        )
        .orderBy(integrations.createdAt);
      return rows.map((row) => ({ ...row, projectKeys: row.projectTeams.map(({ key }) => key) }));
    },

    async listAdminIds(companyId: CompanyId): Promise<UserId[]> {
      const admins = await db
        .select({ userId: members.userId })
        .from(members)
        .where(and(eq(members.companyId, companyId), eq(members.role, "admin")));
      return admins.map((admin) => admin.userId);
    },

    listDue(now: Instant): Promise<StoredIntegration[]> {
      return db
        .select()
        .from(integrations)
        .where(and(lte(integrations.nextSyncAt, now), isNotNull(integrations.sealedToken)));
    },

    /** Undefined if the id is taken. */
    async add(integration: typeof integrations.$inferInsert): Promise<StoredIntegration | undefined> {
      const [added] = await db.insert(integrations).values(integration).onConflictDoNothing().returning();
      return added;
    },

    async update(id: IntegrationId, changes: Partial<StoredIntegration>): Promise<void> {
      await db.update(integrations).set(changes).where(eq(integrations.id, id));
    },

    async removeAll(companyId: CompanyId): Promise<void> {
      await db.delete(integrations).where(eq(integrations.companyId, companyId));
    },

    /** Those read longest ago come first, so that a rate limit cannot starve the same ones each time. */
    listProjects(id: IntegrationId): Promise<StoredProject[]> {
      return db
        .select()
        .from(trackerProjects)
        .where(eq(trackerProjects.integrationId, id))
        .orderBy(sql`${trackerProjects.readAt} nulls first`, trackerProjects.key);
    },

    /** Those that were chosen before keep their team, and how far they were read. */
    async chooseProjects(integrationId: IntegrationId, keys: string[]): Promise<void> {
      await db
        .delete(trackerProjects)
        .where(and(eq(trackerProjects.integrationId, integrationId), notInArray(trackerProjects.key, keys)));
      if (keys.length === 0) return;
      await db
        .insert(trackerProjects)
        .values(keys.map((key) => ({ integrationId, key })))
        .onConflictDoNothing();
    },

    /** One project, or without a key all of them. False if there was none. */
    async updateProjects(id: IntegrationId, changes: Partial<StoredProject>, key?: string): Promise<boolean> {
      const { rowCount } = await db
        .update(trackerProjects)
        .set(changes)
        .where(and(eq(trackerProjects.integrationId, id), key ? eq(trackerProjects.key, key) : undefined));
      return rowCount !== 0;
    },
  };
}
