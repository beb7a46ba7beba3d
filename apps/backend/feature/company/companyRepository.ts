import type { Setup } from "@quarterbeat/contract/company";
import type { CompanyId } from "@quarterbeat/domain/ids";
import { objectives } from "@quarterbeat/drizzle/goalSchema";
import { companies, invites, members, teams } from "@quarterbeat/drizzle/organisationSchema";
import { submissions } from "@quarterbeat/drizzle/weekSchema";
import { eq, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

import type { Database } from "../../infra/database/database";

export type StoredCompany = typeof companies.$inferSelect;

export function makeCompanyRepository(db: Database) {
  return {
    async find(id: CompanyId): Promise<StoredCompany | undefined> {
      const [company] = await db.select().from(companies).where(eq(companies.id, id));
      return company;
    },

    async add(company: typeof companies.$inferInsert): Promise<StoredCompany | undefined> {
      const [added] = await db.insert(companies).values(company).onConflictDoNothing().returning();
      return added;
    },

    async update(id: CompanyId, changes: Partial<StoredCompany>): Promise<void> {
      await db.update(companies).set(changes).where(eq(companies.id, id));
    },

    async findSetup(id: CompanyId): Promise<Setup | undefined> {
      const hasMoreThan = (count: number, table: PgTable & { companyId: PgColumn }): SQL<boolean> =>
        sql`exists (select from ${table} where ${eq(table.companyId, id)} offset ${count})`;
      const [setup] = await db
        .select({
          dismissed: companies.setupDismissed,
          done: {
            teams: hasMoreThan(1, teams),
            invite: sql<boolean>`${hasMoreThan(0, invites)} or ${hasMoreThan(1, members)}`,
            objective: hasMoreThan(0, objectives),
            report: hasMoreThan(0, submissions),
          },
        })
        .from(companies)
        .where(eq(companies.id, id));
      return setup;
    },

    /** Takes a turn among the changes to teams and roles, until the transaction ends. */
    async lock(id: CompanyId): Promise<void> {
      await db.select({ id: companies.id }).from(companies).where(eq(companies.id, id)).for("no key update");
    },

    /** Retires every cached team tree, and holds the company's row until the transaction ends. */
    async revise(id: CompanyId): Promise<void> {
      await db.update(companies).set({ revision: sql`gen_random_uuid()` }).where(eq(companies.id, id));
    },
  };
}
