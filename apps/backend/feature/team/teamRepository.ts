import type { TeamId } from "@quarterbeat/domain/ids";
import { teams } from "@quarterbeat/drizzle/organisationSchema";
import { eq } from "drizzle-orm";

import type { Database } from "../../infra/database/database";

export type StoredTeam = typeof teams.$inferSelect;

export function makeTeamRepository(db: Database) {
  return {
    async find(id: TeamId): Promise<StoredTeam | undefined> {
      const [team] = await db.select().from(teams).where(eq(teams.id, id));
      return team;
    },

    async add(team: typeof teams.$inferInsert): Promise<StoredTeam | undefined> {
      const [added] = await db.insert(teams).values(team).onConflictDoNothing().returning();
      return added;
    },
  };
}
