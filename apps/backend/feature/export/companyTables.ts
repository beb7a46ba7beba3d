import type { CompanyId } from "@quarterbeat/domain/ids";
import { users } from "@quarterbeat/drizzle/accountSchema";
import { auditEntries } from "@quarterbeat/drizzle/auditSchema";
import { comments, likes, reviews, upvotes } from "@quarterbeat/drizzle/feedbackSchema";
import { checkIns, earlierParents, keyResults, objectives } from "@quarterbeat/drizzle/goalSchema";
import { integrations, trackerAccounts, trackerProjects } from "@quarterbeat/drizzle/integrationSchema";
import { items } from "@quarterbeat/drizzle/itemSchema";
import { kpis, kpiValues } from "@quarterbeat/drizzle/kpiSchema";
import {
  awayWeeks,
  companies,
  invites,
  members,
  reportingSpans,
  teamMembers,
  teams,
} from "@quarterbeat/drizzle/organisationSchema";
import { projects } from "@quarterbeat/drizzle/projectSchema";
import { reminders } from "@quarterbeat/drizzle/reminderSchema";
import { categories, questions } from "@quarterbeat/drizzle/reportFormSchema";
import { answers, submissions } from "@quarterbeat/drizzle/weekSchema";
import { and, eq, isNull, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

export type ExportedTable = {
  table: PgTable;
  whereExported(companyId: CompanyId): SQL | undefined;
  omittedColumns?: PgColumn[];
};

function exportByCompany(
  table: PgTable & { companyId: PgColumn },
  { where, omittedColumns }: { where?: SQL; omittedColumns?: PgColumn[] } = {},
): ExportedTable {
  return { table, omittedColumns, whereExported: (companyId) => and(eq(table.companyId, companyId), where) };
}

function exportByIntegration(table: PgTable & { integrationId: PgColumn }): ExportedTable {
  return {
    table,
    whereExported: (companyId) =>
      sql`${table.integrationId} in (select id from ${integrations} where company_id = ${companyId})`,
  };
}

const isOnDeletedItem = sql`exists (
  select from ${items} item where item.id = ${comments.itemId} and item.deleted_at is not null)`;

/** The tables of the company export. test/companyExport.test.ts lists the others, each with its reason. */
export const EXPORTED_TABLES: ExportedTable[] = [
  {
    table: companies,
    whereExported: (companyId) => eq(companies.id, companyId),
    omittedColumns: [companies.revision],
  },
  {
    table: users,
    whereExported: (companyId) =>
      sql`${users.id} in (select user_id from ${members} where company_id = ${companyId})`,
    omittedColumns: [users.passwordHash],
  },
  exportByCompany(members, { omittedColumns: [members.inboundAlias] }),
  exportByCompany(invites, { omittedColumns: [invites.codeSeed, invites.codeHash] }),
  exportByCompany(integrations, { omittedColumns: [integrations.sealedToken] }),
  exportByIntegration(trackerProjects),
  exportByIntegration(trackerAccounts),
  exportByCompany(items, { where: isNull(items.deletedAt) }),
  exportByCompany(comments, { where: and(isNull(comments.deletedAt), sql`not ${isOnDeletedItem}`) }),
  ...[
    teams,
    teamMembers,
    reportingSpans,
    awayWeeks,
    categories,
    questions,
    submissions,
    answers,
    likes,
    upvotes,
    reviews,
    objectives,
    earlierParents,
    keyResults,
    checkIns,
    kpis,
    kpiValues,
    projects,
    reminders,
    auditEntries,
  ].map((table) => exportByCompany(table)),
];
