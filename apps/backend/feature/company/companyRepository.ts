import type { CompanyId } from "@quarterbeat/domain/ids";
import { companies } from "@quarterbeat/drizzle/organisationSchema";
import { eq, sql } from "drizzle-orm";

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

    /** Retires every cached team tree, and holds the company's row until the transaction ends. */
    async revise(id: CompanyId): Promise<void> {
      await db.update(companies).set({ revision: sql`gen_random_uuid()` }).where(eq(companies.id, id));
    },
  };
}
